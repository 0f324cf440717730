import { HOUR_MS, SECOND_MS } from '../src/utils/duration';
import { createJpeg, expect, getRow, openEvent, selectTab, takePhoto, test, type TestApi } from './support';

const OFFLINE_BANNER = 'Offline – showing saved data';

async function createEventWithGuest(api: TestApi) {
    const host = await api.createUser('Lena');
    const event = await api.createEvent(host);
    return { host, event, guest: await api.createGuest('Jil', event) };
}

test('acceptance check 5: a task with a custom window is upcoming and has no upload buttons until it opens', async ({
    api,
    openPhone,
}) => {
    const host = await api.createUser('Lena');
    const startsAt = await api.getNow();
    const opensAt = startsAt + HOUR_MS;
    const window = { opensAt: new Date(opensAt).toISOString(), closesAt: new Date(opensAt + HOUR_MS).toISOString() };
    const event = await api.createEvent(host, { startsAt, tasks: [{ title: 'Sparklers', ...window }] });
    const guest = await api.createGuest('Jil', event);
    const phone = await openPhone({ token: guest.token });
    const { page } = phone;
    const uploadButtons = page.getByRole('button', { name: /^(Take photo|Choose from library)/ });

    await openEvent(page, event);
    await expect(getRow(page, 'Sparklers')).toContainText(/Upcoming · in 0:5\d:\d\d/);
    await getRow(page, 'Sparklers').click();
    await expect(page.getByText('Not open yet')).toBeVisible();
    await expect(uploadButtons).toHaveCount(0);

    // Pulls the clock to just before the window, and lets the open screen cross it by itself.
    await api.setClock(opensAt - 8 * SECOND_MS);
    await phone.setOffline(true);
    await phone.setOffline(false);
    await expect(page.getByText(/Upcoming · in 0:00:0\d/).last()).toBeVisible();
    await expect(uploadButtons).toHaveCount(2, { timeout: 15 * SECOND_MS });
});

test('acceptance check 6: replacing a photo leaves only the new one, without ratings', async ({ api, openPhone }) => {
    const { host, event, guest } = await createEventWithGuest(api);
    const phone = await openPhone({ token: guest.token });
    const { page } = phone;
    const libraryButton = page.getByRole('button', { name: 'Choose from library' });
    await openEvent(page, event);
    await getRow(page, 'The first dance').click();
    await phone.chooseLibraryPhoto(libraryButton, createJpeg({ width: 600, height: 800 }));
    await expect(page.getByRole('button', { name: 'Open your photo' })).toBeVisible();
    for (const photo of await api.listPhotos(host, event)) {
        await api.ratePhoto(host, photo, 5);
    }
    await expect(page.getByText('1 rating', { exact: true })).toBeVisible({ timeout: 25 * SECOND_MS });

    await page.getByRole('button', { name: 'Replace' }).click();
    await expect(page.getByText('its rating is lost')).toBeVisible();
    await phone.chooseLibraryPhoto(libraryButton, createJpeg({ width: 800, height: 600, colorIndex: 1 }));

    await expect(page.getByText('0 ratings')).toBeVisible();
    expect(await api.listPhotos(host, event)).toMatchObject([{ width: 800, height: 600, ratingCount: 0 }]);
});

test('acceptance check 11: a capture in airplane mode is queued, then uploaded to the gallery', async ({
    api,
    openPhone,
}) => {
    const { host, event, guest } = await createEventWithGuest(api);
    const phone = await openPhone({ token: guest.token });
    const { page } = phone;
    await openEvent(page, event);
    await phone.setOffline(true);
    await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();

    await takePhoto(page, 'The first dance');
    await expect(getRow(page, 'The first dance')).toContainText('Waiting for signal');
    expect(await api.listPhotos(host, event)).toEqual([]);
    await phone.setOffline(false);

    await selectTab(page, 'gallery');
    await expect(page.getByRole('button', { name: /^Your photo/ })).toBeVisible();
    expect(await api.listPhotos(host, event)).toMatchObject([{ authorName: 'Jil' }]);
});

test('acceptance check 11: the queued capture survives a restart while offline', async ({ api, openPhone }) => {
    const { host, event, guest } = await createEventWithGuest(api);
    const phone = await openPhone({ token: guest.token });
    const { page } = phone;
    await openEvent(page, event);
    await phone.setOffline(true);
    await takePhoto(page, 'The first dance');
    await expect(getRow(page, 'The first dance')).toContainText('Waiting for signal');

    await phone.restart();
    await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
    await expect(page.getByRole('button', { name: /1 photo is waiting to upload/ })).toBeVisible();
    await openEvent(page, event);
    await phone.setOffline(false);

    await selectTab(page, 'gallery');
    await expect(page.getByRole('button', { name: /^Your photo/ })).toBeVisible();
    expect(await api.listPhotos(host, event)).toMatchObject([{ authorName: 'Jil' }]);
});

test('a second phone sees a new photo without a refresh', async ({ api, openPhone }) => {
    const { host, event, guest } = await createEventWithGuest(api);
    const guestPhone = await openPhone({ token: guest.token });
    const hostPhone = await openPhone({ token: host.token });
    await openEvent(guestPhone.page, event);
    await openEvent(hostPhone.page, event);
    const emptyPage = hostPhone.page.waitForResponse(/\/photos\?/);
    await selectTab(hostPhone.page, 'gallery');
    await emptyPage;

    await takePhoto(guestPhone.page, 'The first dance');

    // Shorter than the polling interval, so only the socket can have announced the photo.
    const newPhoto = hostPhone.page.getByRole('button', { name: /^Photo by Jil/ });
    await expect(newPhoto).toBeVisible({ timeout: 25 * SECOND_MS });
});
