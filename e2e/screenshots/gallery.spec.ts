import { HOUR_MS } from '../../src/utils/duration';
import { captureScreen, expect, openEvent, pressButton, pressStars, selectTab, t, test } from '../support';
import { LONGEST_NICKNAME, LONGEST_TASK_TITLE } from './names';

const TASKS = [{ title: 'Happy tears' }, { title: 'The first dance' }, { title: LONGEST_TASK_TITLE }];
const PHOTO_LIST_URL = /\/events\/[^/]+\/photos/;

function getPhotoButton(page, author) {
    return page.getByRole('button', { name: t('photos.photoLabel', { author }) }).first();
}

async function launchIntoEvent(openPhone, user, eventName) {
    const phone = await openPhone({ token: user.token });
    await openEvent(phone.page, { name: eventName });
    return phone;
}

/** Has photos by Jil, Tom, Marie and the guest with the longest nickname, in order of upload. */
async function createEventWithPhotos(api) {
    const host = await api.createUser('Lena');
    const event = await api.createEvent(host, { tasks: TASKS });
    const guests = [];
    const photos = [];
    for (const [index, nickname] of ['Jil', 'Tom', 'Marie', LONGEST_NICKNAME].entries()) {
        const guest = await api.createGuest(nickname, event);
        const task = event.tasks[nickname === LONGEST_NICKNAME ? 2 : 0];
        guests.push(guest);
        photos.push(await api.uploadPhoto(guest, task, await api.getSeedPhoto(index)));
    }
    await api.ratePhoto(guests[1], photos[0], 4);
    await api.ratePhoto(guests[0], photos[2], 5);
    await api.ratePhoto(guests[1], photos[2], 4);
    return { event, host, jil: guests[0] };
}

test('gallery', async ({ api, openPhone }) => {
    const jil = (await api.getLogins()).find(({ nickname }) => nickname === 'Jil');
    const { page } = await launchIntoEvent(openPhone, jil, 'Lena & Jonas');
    await expect(page.getByText(t('ratings.ratePhotos'))).toBeVisible();
    await captureScreen(page, 'rate-photos-card');

    await selectTab(page, 'gallery');
    await expect(page.getByTestId('photo-grid').getByRole('button').first()).toBeVisible();
    await captureScreen(page, 'gallery');
    await page.getByRole('radio').nth(2).click();
    await expect(page.getByTestId('photo-grid').getByRole('button').first()).toBeVisible();
    await captureScreen(page, 'gallery-filtered');
});

test('gallery without photos', async ({ api, openPhone }) => {
    const host = await api.createUser('Lena');
    const event = await api.createEvent(host, { tasks: TASKS });
    const phone = await launchIntoEvent(openPhone, host, event.name);
    const { page } = phone;

    await selectTab(page, 'gallery');
    await expect(page.getByText(t('photos.empty.live'))).toBeVisible();
    await captureScreen(page, 'gallery-empty');
    await page.getByRole('radio').nth(3).click();
    await expect(page.getByText(t('photos.empty.taskOpen'))).toBeVisible();
    await captureScreen(page, 'gallery-filtered-empty');

    await page.route(PHOTO_LIST_URL, () => {});
    await page.getByRole('radio').nth(2).click();
    await captureScreen(page, 'gallery-loading');
    await phone.setOffline(true);
    await captureScreen(page, 'gallery-offline');
});

test('gallery while paging, with new photos', async ({ api, openPhone }) => {
    const host = await api.createUser('Lena');
    const event = await api.createEvent(host, { tasks: TASKS });
    const jpegs = await Promise.all(Array.from({ length: 11 }, (_jpeg, index) => api.getSeedPhoto(index)));
    for (let index = 0; index < 63; index++) {
        await api.uploadPhoto(await api.createGuest('Guest', event), event.tasks[0], jpegs[index % jpegs.length]);
    }
    const { page } = await launchIntoEvent(openPhone, host, event.name);
    await selectTab(page, 'gallery');
    const grid = page.getByTestId('photo-grid');
    await expect(grid.getByRole('button').first()).toBeVisible();

    await page.route(/cursor=/, () => {});
    await grid.evaluate((element) => element.scrollBy(0, element.scrollHeight));
    await captureScreen(page, 'gallery-paging');
    await api.uploadPhoto(await api.createGuest('Marie', event), event.tasks[0], jpegs[3]);
    await expect(page.getByText(t('photos.newPhotos'))).toBeVisible({ timeout: 25_000 });
    await captureScreen(page, 'gallery-new-photos');
    await pressButton(page, t('photos.newPhotos'));
    await expect(getPhotoButton(page, 'Marie')).toBeInViewport();
});

test('a photo that fails to load', async ({ api, openPhone }) => {
    const { event, jil } = await createEventWithPhotos(api);
    const tomsPhoto = (await api.listPhotos(jil, event)).find(({ authorName }) => authorName === 'Tom');
    const { page } = await openPhone({ token: jil.token });
    await page.route(new RegExp(`/media/.*${tomsPhoto.id}`), (route) => route.abort());
    await openEvent(page, event);

    await selectTab(page, 'gallery');
    await expect(getPhotoButton(page, 'Tom').getByTestId('photo-load-failure')).toBeVisible();
    await captureScreen(page, 'gallery-photo-failed');
    await getPhotoButton(page, 'Tom').click();
    await expect(page.getByText(t('photos.viewer.loadFailedTitle'))).toBeVisible();
    await captureScreen(page, 'viewer-photo-failed');
});

test('viewer', async ({ api, openPhone }) => {
    const { event, jil } = await createEventWithPhotos(api);
    const phone = await launchIntoEvent(openPhone, jil, event.name);
    const { page } = phone;
    await selectTab(page, 'gallery');

    await getPhotoButton(page, LONGEST_NICKNAME).click();
    await captureScreen(page, 'viewer-unrated');
    await phone.swipe('left');
    await pressStars(page, 4);
    await captureScreen(page, 'viewer-rated');
    await phone.swipe('left');
    await phone.swipe('left');
    await expect(page.getByText(t('ratings.ownPhotoHint'))).toBeVisible();
    await captureScreen(page, 'viewer-own-photo');
    await phone.swipe('right');

    await phone.denyPermission('photoLibrary');
    await pressButton(page, t('photos.viewer.download'));
    await captureScreen(page, 'viewer-library-denied');
    await pressButton(page, t('common.cancel'));
    await phone.setPermission('photoLibrary', 'granted');
    await phone.setOffline(true);
    await captureScreen(page, 'viewer-offline');
    await phone.setOffline(false);

    await page.getByRole('img', { name: t('photos.photoLabel', { author: 'Tom' }) }).dblclick({ delay: 30 });
    await captureScreen(page, 'viewer-zoomed');
    await pressButton(page, t('photos.viewer.download'));
    await expect(page.getByText(t('photos.viewer.saved'))).toBeVisible();
    await captureScreen(page, 'viewer-saved');
});

test('viewer menu of the host', async ({ api, openPhone }) => {
    const { event, host } = await createEventWithPhotos(api);
    const { page } = await launchIntoEvent(openPhone, host, event.name);
    await selectTab(page, 'gallery');
    await getPhotoButton(page, LONGEST_NICKNAME).click();

    await pressButton(page, t('photos.viewer.menu'));
    await captureScreen(page, 'viewer-menu');
    await pressButton(page, t('photos.viewer.remove'));
    await expect(page.getByText(t('photos.viewer.removeTitle'))).toBeVisible();
    await captureScreen(page, 'viewer-remove');
});

test('gallery and viewer after the end', async ({ api, openPhone }) => {
    await api.setClock(Date.now() - 6 * HOUR_MS);
    const { event, jil } = await createEventWithPhotos(api);
    await api.setClock(Date.now());
    const { page } = await launchIntoEvent(openPhone, jil, event.name);
    await pressButton(page, t('winners.reveal.skip'));

    await selectTab(page, 'gallery');
    await expect(getPhotoButton(page, 'Marie')).toBeVisible();
    await captureScreen(page, 'gallery-ended');
    await getPhotoButton(page, 'Marie').click();
    await captureScreen(page, 'viewer-locked');
});

test('rating queue', async ({ api, openPhone }) => {
    const { event, host } = await createEventWithPhotos(api);
    const { page } = await launchIntoEvent(openPhone, host, event.name);
    await page.getByText(t('ratings.ratePhotos')).click();

    async function expectPosition(position) {
        await expect(page.getByText(t('photos.viewer.position', { position, total: 4 }))).toBeVisible();
    }
    await pressButton(page, t('ratings.queue.skip'));
    await expectPosition(2);
    await captureScreen(page, 'rating-queue');
    for (const position of [2, 3, 4]) {
        await expectPosition(position);
        await pressStars(page, position + 1);
    }
    await expect(page.getByText(t('ratings.queue.skippedTitle'))).toBeVisible();
    await captureScreen(page, 'rating-queue-skipped');
    await pressButton(page, t('ratings.queue.rateSkipped'));
    await pressStars(page, 4);
    await expect(page.getByText(t('ratings.queue.finishedTitle'))).toBeVisible();
    await captureScreen(page, 'rating-queue-finished');
});

test('rating queue when the event ends', async ({ api, openPhone }) => {
    await api.setClock(Date.now() - 6 * HOUR_MS);
    const { event, host } = await createEventWithPhotos(api);
    const { page } = await launchIntoEvent(openPhone, host, event.name);
    await page.getByText(t('ratings.ratePhotos')).click();
    await expect(page.getByRole('radiogroup', { name: t('ratings.controlLabel') })).toBeVisible();

    await api.setClock(Date.now());
    await expect(page.getByText(t('ratings.queue.endedTitle'))).toBeVisible();
    await captureScreen(page, 'rating-queue-ended');
});
