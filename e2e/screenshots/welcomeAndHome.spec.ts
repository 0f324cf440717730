import { DAY_MS } from '../../src/utils/duration';
import { captureScreen, expect, signUp, t, test } from '../support';
import { LONGEST_EVENT_NAME, LONGEST_NICKNAME } from './names';

test('Welcome', async ({ api, openPhone }) => {
    const { page } = await openPhone();
    const nicknameField = page.getByRole('textbox', { name: t('session.nicknameLabel') });
    await nicknameField.fill('Jo');
    await nicknameField.blur();
    await captureScreen(page, 'welcome-too-short');

    await nicknameField.fill('Jil');
    await captureScreen(page, 'welcome-valid');

    const sessionRequest = new Promise<() => Promise<void>>((resolve) =>
        page.route(`${api.baseUrl}/sessions`, (route) => resolve(() => route.abort())),
    );
    await page.getByRole('button', { name: t('common.continue') }).click();
    const abortRequest = await sessionRequest;
    await captureScreen(page, 'welcome-submitting');

    await abortRequest();
    await expect(page.getByRole('button', { name: t('common.retry') })).toBeVisible();
    await captureScreen(page, 'welcome-failed');
});

test('Welcome from an invitation', async ({ openPhone }) => {
    const { page } = await openPhone({ link: 'photochallenge://join/K7P2QX' });

    await expect(page.getByText(t('session.invitedTitle'))).toBeVisible();
    await captureScreen(page, 'welcome-invited');
});

test('Home without events', async ({ api, openPhone }) => {
    const { page } = await openPhone(await api.createUser('Jil'));

    await expect(page.getByText(t('home.emptyTitle'))).toBeVisible();
    await captureScreen(page, 'home-empty');
});

test('Home with events in every status', async ({ api, openPhone }) => {
    const [login] = await api.getLogins();
    const phone = await openPhone({ token: login?.token });
    await expect(phone.page.getByText(t('home.status.live'), { exact: true })).toBeVisible();
    await captureScreen(phone.page, 'home');

    await phone.page.getByText(t('home.status.purged')).scrollIntoViewIfNeeded();
    await captureScreen(phone.page, 'home-past-events');

    await phone.setOffline(true);
    await expect(phone.page.getByText(t('home.offlineReason'))).toBeVisible();
    await captureScreen(phone.page, 'home-offline');
});

test('Home with the longest names and no photo', async ({ api, openPhone }) => {
    const host = await api.createUser(LONGEST_NICKNAME);
    const name = LONGEST_EVENT_NAME;
    const tasks = Array.from({ length: 30 }, (_, index) => ({ title: `Task ${index + 1}` }));
    const startsAt = Date.now() + 3 * DAY_MS;
    await api.createEvent(host, { name, tasks });
    await api.createEvent(host, { name, startsAt, endsAt: startsAt + 7 * DAY_MS });
    const { page } = await openPhone(host);

    await expect(page.getByText(t('home.status.upcoming'))).toBeVisible();
    await captureScreen(page, 'home-long-names');
});

test('Home with a pending upload', async ({ api, openPhone }) => {
    const guest = await api.createGuest('Jil', await api.createEvent(await api.createUser('Lena')));
    const phone = await openPhone(guest);
    await phone.page.getByRole('button', { name: /Lena & Jonas/ }).click();
    await phone.page.getByRole('button', { name: /^The first dance/ }).click();
    await phone.setOffline(true);
    await phone.chooseLibraryPhoto(phone.page.getByRole('button', { name: t('tasks.chooseFromLibrary') }));
    await expect(phone.page.getByText(t('uploads.phases.offline')).last()).toBeVisible();

    await phone.restart();

    await expect(phone.page.getByText(t('home.offlineReason'))).toBeVisible();
    await captureScreen(phone.page, 'home-pending-upload');
});

test('Home while loading and after an error', async ({ api, openPhone }) => {
    const phone = await openPhone();
    await phone.page.route(`${api.baseUrl}/events?*`, () => undefined);
    await signUp(phone.page, 'Jil');
    await expect(phone.page.getByRole('progressbar', { name: t('common.loading') })).toBeVisible();
    await captureScreen(phone.page, 'home-loading');

    await phone.page.route(`${api.baseUrl}/events?*`, (route) => route.abort());
    await phone.restart();
    await expect(phone.page.getByText(t('common.loadErrorTitle'))).toBeVisible();
    await captureScreen(phone.page, 'home-error');
});
