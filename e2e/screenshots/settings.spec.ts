import type { Route } from '@playwright/test';

import { DAY_MS } from '../../src/utils/duration';
import {
    captureScreen,
    closeSheet,
    expect,
    getButton,
    getRow,
    openEventSettings,
    pressButton,
    t,
    test,
} from '../support';
import { EVENT_NAME, GUEST_NAME } from './names';

const OTHER_GUEST_NAMES = ['Ben', 'Clara', 'Deniz', 'Emil', 'José', 'Marie', 'Oma Gerda', 'Paul', 'Sophie', 'Zoë'];

test('event settings, guest list and reported photos', async ({ api, openPhone }) => {
    const host = await api.createUser('Lena');
    const event = await api.createEvent(host, { name: EVENT_NAME });
    const author = await api.createGuest(GUEST_NAME, event);
    const reporter = await api.createGuest(GUEST_NAME, event);
    await Promise.all(OTHER_GUEST_NAMES.map((name) => api.createGuest(name, event)));
    for (const [index, task] of event.tasks.slice(0, 2).entries()) {
        const photo = await api.uploadPhoto(author, task, await api.getSeedPhoto(index));
        await api.ratePhoto(host, photo, 4);
        await reporter.client.POST('/photos/{photoId}/reports', {
            params: { path: { photoId: photo.id } },
            body: { reason: index === 0 ? 'i_am_in_photo' : 'inappropriate' },
        });
    }
    const { page } = await openPhone({ token: host.token });

    await openEventSettings(page, { name: EVENT_NAME });
    await captureScreen(page, 'settings-live');
    await pressButton(page, t('settings.deleteEvent.action'));
    await captureScreen(page, 'settings-delete-event');
    await closeSheet(page);

    await getRow(page, t('moderation.reportedPhotos.title')).click();
    await expect(page.getByText(t('moderation.reasons.i_am_in_photo'))).toBeVisible();
    await captureScreen(page, 'reported-photos');
    await getButton(page, t('moderation.reportedPhotos.removeLabel', { name: GUEST_NAME }))
        .first()
        .click();
    await captureScreen(page, 'reported-photos-remove');
    await closeSheet(page);
    await pressButton(page, t('common.back'));

    await pressButton(page, t('settings.guests.showAll'));
    await expect(page.getByText('Clara')).toBeVisible();
    await captureScreen(page, 'guest-list');
    await page.getByRole('searchbox').fill('xyz');
    await captureScreen(page, 'guest-list-no-match');
    await page.getByRole('searchbox').fill('ann');
    await captureScreen(page, 'guest-list-search');
    await pressButton(page, t('settings.removeGuest.action', { name: GUEST_NAME }));
    await captureScreen(page, 'guest-list-remove');
});

test('guest list while loading, after an error and offline', async ({ api, openPhone }) => {
    const host = await api.createUser('Lena');
    await api.createGuest(GUEST_NAME, await api.createEvent(host, { name: EVENT_NAME }));
    const phone = await openPhone({ token: host.token });
    const { page } = phone;
    await openEventSettings(page, { name: EVENT_NAME });
    await expect(page.getByText(GUEST_NAME)).toBeVisible();
    const heldRequest = new Promise<Route>(
        (resolve) => void page.route('**/memberships?limit=100', resolve, { times: 1 }),
    );

    await pressButton(page, t('settings.guests.showAll'));
    await captureScreen(page, 'guest-list-loading');
    await page.route('**/memberships?limit=100', (route) => route.abort());
    await (await heldRequest).abort();
    await expect(page.getByText(t('common.loadErrorTitle'))).toBeVisible();
    await captureScreen(page, 'guest-list-error');
    await phone.setOffline(true);
    await expect(page.getByText(t('common.offlineTitle'))).toBeVisible();
    await captureScreen(page, 'guest-list-offline');
});

test('event settings before the start', async ({ api, openPhone }) => {
    const host = await api.createUser('Lena');
    await api.createEvent(host, { name: EVENT_NAME, startsAt: Date.now() + 7 * DAY_MS });
    const { page } = await openPhone({ token: host.token });

    await openEventSettings(page, { name: EVENT_NAME });
    await captureScreen(page, 'settings-upcoming');
    await getRow(page, t('moderation.reportedPhotos.title')).click();
    await expect(page.getByText(t('moderation.reportedPhotos.emptyTitle'))).toBeVisible();
    await captureScreen(page, 'reported-photos-empty');
});
