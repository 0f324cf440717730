import { HOUR_MS } from '../../src/utils/duration';
import { captureScreen, expect, openEvent, pressButton, selectTab, t, test } from '../support';
import { LONGEST_EVENT_NAME, LONGEST_NICKNAME, LONGEST_TASK_TITLE } from './names';

async function openSeededEvent(api, openPhone, eventName) {
    const login = (await api.getLogins()).find(({ nickname }) => nickname === 'Jil');
    const phone = await openPhone({ token: login.token });
    await openEvent(phone.page, { name: eventName });
    return phone;
}

test('countdown', async ({ api, openPhone }) => {
    const { page } = await openSeededEvent(api, openPhone, 'Lena & Jonas');

    await selectTab(page, 'winners');
    await captureScreen(page, 'winners-countdown');
    await pressButton(page, t('winners.rules.title'));
    await captureScreen(page, 'winners-rules');
    await pressButton(page, t('winners.rules.confirm'));
    await pressButton(page, t('event.menu'));
    await captureScreen(page, 'event-menu');
});

test('reveal and results', async ({ api, openPhone }) => {
    const { page } = await openSeededEvent(api, openPhone, 'Summer party');

    await expect(page.getByText(t('winners.reveal.teaser'))).toBeVisible();
    await captureScreen(page, 'reveal-task');
    await expect(page.getByRole('button', { name: t('winners.reveal.next') })).toBeVisible();
    await captureScreen(page, 'reveal-winner');
    await pressButton(page, t('winners.reveal.skip'));
    await captureScreen(page, 'winners-results');
    await page.getByRole('button', { name: t('winners.rules.title') }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'winners-no-winner-and-leaderboard');
});

test('longest names and a removed winner', async ({ api, openPhone }) => {
    const jpegs = [await api.getSeedPhoto(1), await api.getSeedPhoto(2)];
    await api.setClock(Date.now() - 10 * HOUR_MS);
    const host = await api.createUser('Lena');
    const event = await api.createEvent(host, {
        name: LONGEST_EVENT_NAME,
        tasks: [{ title: LONGEST_TASK_TITLE }, { title: 'Happy tears' }],
    });
    const guest = await api.createGuest(LONGEST_NICKNAME, event);
    await api.ratePhoto(host, await api.uploadPhoto(guest, event.tasks[0], jpegs[0]), 5);
    await api.ratePhoto(guest, await api.uploadPhoto(host, event.tasks[0], jpegs[1]), 3);
    const removedPhoto = await api.ratePhoto(host, await api.uploadPhoto(guest, event.tasks[1]), 4);
    await api.setClock(Date.now());
    await host.client.DELETE('/photos/{photoId}', { params: { path: { photoId: removedPhoto.id } } });
    const { page } = await openPhone({ token: guest.token });

    await page.getByText(LONGEST_EVENT_NAME).click();
    await expect(page.getByRole('button', { name: t('winners.reveal.finish') })).toBeVisible();
    await captureScreen(page, 'reveal-longest-names');
    await pressButton(page, t('winners.reveal.finish'));
    await captureScreen(page, 'winners-longest-names');
    await page.getByRole('button', { name: t('winners.rules.title') }).scrollIntoViewIfNeeded();
    await captureScreen(page, 'winners-removed');
});

test('download all', async ({ api, openPhone }) => {
    const phone = await openSeededEvent(api, openPhone, /Opa.s 80th/);
    const { page } = phone;
    await pressButton(page, t('winners.reveal.skip'));
    await captureScreen(page, 'event-expiring');

    await page.getByText(t('downloads.expiryMessage')).click();
    await captureScreen(page, 'download-choice');
    await phone.setOffline(true);
    await captureScreen(page, 'download-offline');
    await phone.setOffline(false);

    await page.route('**/archive*', () => {});
    await pressButton(page, t('downloads.downloadArchive'));
    await captureScreen(page, 'download-archive');
    await pressButton(page, t('common.cancel'));

    let requestCount = 0;
    await page.route('**/media/**', (route) => (++requestCount <= 3 ? route.continue() : undefined));
    await pressButton(page, t('downloads.saveToPhone'));
    await expect.poll(() => requestCount).toBe(4);
    await captureScreen(page, 'download-progress');
    await pressButton(page, t('common.cancel'));
    await captureScreen(page, 'download-cancelled');

    await page.route('**/media/**', (route) => route.abort());
    await pressButton(page, t('downloads.resume'));
    await expect(page.getByText(t('downloads.failedTitle'))).toBeVisible();
    await captureScreen(page, 'download-failed');

    await page.unrouteAll({ behavior: 'ignoreErrors' });
    await pressButton(page, t('common.retry'));
    await expect(page.getByText(t('downloads.doneTitle'))).toBeVisible();
    await captureScreen(page, 'download-done');
});
