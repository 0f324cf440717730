import type { Page } from '@playwright/test';

import { DAY_MS, SECOND_MS } from '../src/utils/duration';
import { expect, openEventSettings, selectTab, test, type Phone, type TestApi } from './support';

const EVENT_NAME = 'Lena & Jonas';
/** The app delays saving its cache by up to 10 seconds. */
const CACHE_SAVE_TIMEOUT_MS = 20 * SECOND_MS;
const DENIED_TITLE = 'You no longer have access';

function pollSavedCache(page: Page) {
    return expect.poll(() => page.evaluate(() => Object.values(localStorage).join()), {
        timeout: CACHE_SAVE_TIMEOUT_MS,
    });
}

function fetchStatuses(urls: string[]): Promise<number[]> {
    return Promise.all(urls.map(async (url) => (await fetch(url)).status));
}

async function createEventWithPhoto(api: TestApi) {
    const host = await api.createUser('Lena');
    const event = await api.createEvent(host, { name: EVENT_NAME });
    const guest = await api.createGuest('Jil', event);
    const photo = await api.uploadPhoto(host, event.tasks[0]);
    return { host, event, guest, photo };
}

async function openGallery({ page }: Phone, photoId: string) {
    await page.getByText(EVENT_NAME).click();
    await selectTab(page, 'gallery');
    await expect(page.getByRole('button', { name: 'Photo by Lena' })).toBeVisible();
    await pollSavedCache(page).toContain(photoId);
}

test('acceptance check 10: a removed guest who reopens the event has no access, and the photo links fail', async ({
    api,
    openPhone,
}) => {
    const { event, guest, host, photo } = await createEventWithPhoto(api);
    const [{ thumbnailUrl, mediumUrl, originalUrl }] = await api.listPhotos(guest, event);
    const links = [thumbnailUrl, mediumUrl, originalUrl].map((url) => api.baseUrl + url);
    expect(await fetchStatuses(links)).toEqual([200, 200, 200]);
    const phone = await openPhone({ token: guest.token });
    await openGallery(phone, photo.id);
    await phone.page.goto('about:blank');

    const { membershipId } = await api.getEvent(guest, event);
    await host.client.DELETE('/memberships/{membershipId}', { params: { path: { membershipId } } });
    await phone.restart();
    await phone.page.getByRole('button', { name: EVENT_NAME, exact: true }).click();

    await expect(phone.page.getByRole('heading', { name: DENIED_TITLE })).toBeVisible();
    await pollSavedCache(phone.page).not.toContain(photo.id);
    expect(await fetchStatuses(links)).toEqual([403, 403, 403]);
});

test('acceptance check 10: a guest looking at a photo loses it as the host removes them', async ({
    api,
    openPhone,
}) => {
    const { event, guest, host, photo } = await createEventWithPhoto(api);
    const guestPhone = await openPhone({ token: guest.token });
    await openGallery(guestPhone, photo.id);
    await guestPhone.page.getByRole('button', { name: 'Photo by Lena' }).click();
    const hostPhone = await openPhone({ token: host.token });
    await openEventSettings(hostPhone.page, event);

    await hostPhone.page.getByRole('button', { name: 'Remove Jil' }).click();
    await hostPhone.page.getByRole('button', { name: 'Remove guest' }).click();

    await expect(guestPhone.page.getByRole('heading', { name: DENIED_TITLE })).toBeVisible();
    await expect(guestPhone.page.locator('img[src*="/media/"]')).toHaveCount(0);
    await pollSavedCache(guestPhone.page).not.toContain(photo.id);
});

test('acceptance check 12: 30 days after the end the photos have expired and the code no longer joins', async ({
    api,
    openPhone,
}) => {
    const { event, guest, photo } = await createEventWithPhoto(api);
    const phone = await openPhone({ token: guest.token });
    await openGallery(phone, photo.id);

    await api.setClock(Date.parse(event.endsAt) + 30 * DAY_MS + SECOND_MS);
    await phone.restart();

    await phone.page.getByText('Photos expired').click();
    await expect(phone.page.getByRole('heading', { name: 'Photos expired' })).toBeVisible();
    await pollSavedCache(phone.page).not.toContain(photo.id);
    const lateGuest = await api.createUser('Tom');
    const latePhone = await openPhone({ token: lateGuest.token, link: `photochallenge://join/${event.joinCode}` });
    await expect(latePhone.page.getByText('Event not found or no longer available')).toBeVisible();
});

test('a guest sees at once that the host has deleted the event', async ({ api, openPhone }) => {
    const { event, guest, host, photo } = await createEventWithPhoto(api);
    const guestPhone = await openPhone({ token: guest.token });
    await openGallery(guestPhone, photo.id);
    const hostPhone = await openPhone({ token: host.token });
    await openEventSettings(hostPhone.page, event);

    await hostPhone.page.getByRole('button', { name: 'Delete event' }).click();
    await hostPhone.page.getByRole('button', { name: 'Delete for everyone' }).click();

    await expect(guestPhone.page.getByRole('heading', { name: 'This event was deleted' })).toBeVisible();
    await expect(hostPhone.page.getByRole('button', { name: 'Join event' })).toBeVisible();
    await expect(hostPhone.page.getByText(EVENT_NAME)).toHaveCount(0);
});
