import { DAY_MS } from '../../src/utils/duration';
import { captureScreen, closeSheet, expect, pressButton, t, test } from '../support';
import { EVENT_NAME, GUEST_NAME } from './names';

test('profile', async ({ api, openPhone }) => {
    const user = await api.createUser(GUEST_NAME);
    await api.joinEvent(user, await api.createEvent(await api.createUser('Lena'), { name: EVENT_NAME }));
    await api.createEvent(user, { name: 'Mia turns 30', startsAt: Date.now() + 7 * DAY_MS });
    const { page } = await openPhone({ token: user.token });

    await pressButton(page, t('home.profile'));
    await expect(page.getByText(t('profile.nickname.change'))).toBeVisible();
    await captureScreen(page, 'profile');
    await pressButton(page, t('profile.nickname.change'));
    await captureScreen(page, 'profile-nickname');
    await closeSheet(page);
    await pressButton(page, t('profile.leave.label', { name: EVENT_NAME }));
    await captureScreen(page, 'profile-leave');
    await closeSheet(page);
    await pressButton(page, t('profile.deleteData.action'));
    await captureScreen(page, 'profile-delete-data');
    await closeSheet(page);
    await captureScreen(page, 'profile-bottom');
    await pressButton(page, t('moderation.hiddenMembers.title'));
    await expect(page.getByText(t('moderation.hiddenMembers.emptyTitle'))).toBeVisible();
    await captureScreen(page, 'hidden-members-empty');
});

test('notification prompt, reporting and hiding', async ({ api, openPhone }) => {
    const event = await api.createEvent(await api.createUser('Lena'), { name: EVENT_NAME });
    const user = await api.createGuest('Jil', event);
    await api.uploadPhoto(await api.createGuest(GUEST_NAME, event), event.tasks[0], await api.getSeedPhoto(2));
    const { page } = await openPhone({ token: user.token });

    await page.getByText(EVENT_NAME).click();
    await page.getByText(t('notifications.prompt.accept')).scrollIntoViewIfNeeded();
    await captureScreen(page, 'notification-prompt');
    await page.getByRole('tab', { name: t('event.tabs.gallery') }).click();
    await pressButton(page, t('photos.photoLabel', { author: GUEST_NAME }));
    await pressButton(page, t('photos.viewer.menu'));
    await pressButton(page, t('photos.viewer.report'));
    await page.getByRole('radio', { name: t('moderation.reasons.i_am_in_photo') }).click();
    await captureScreen(page, 'report-photo');
    await closeSheet(page);
    await pressButton(page, t('photos.viewer.menu'));
    await pressButton(page, t('photos.viewer.hideMember', { author: GUEST_NAME }));
    await expect(page.getByText(t('moderation.hide.description'))).toBeVisible();
    await captureScreen(page, 'hide-member');
    await pressButton(page, t('moderation.hide.confirm'));
    await expect(page.getByText(t('photos.empty.title'))).toBeVisible();

    await pressButton(page, t('common.back'));
    await pressButton(page, t('home.profile'));
    await pressButton(page, t('moderation.hiddenMembers.title'));
    await expect(page.getByText(t('moderation.hide.done', { name: GUEST_NAME }))).toBeHidden();
    await captureScreen(page, 'hidden-members');
});
