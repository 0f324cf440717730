import { HOUR_MS } from '../src/utils/duration';
import { expect, openEvent, selectTab, test } from './support';

/** Jil has one photo, and two newer ones are by Marie and Tom. */
async function openGallery(api, openPhone) {
    const event = await api.createEvent(await api.createUser('Lena'));
    const guest = await api.createGuest('Jil', event);
    await api.uploadPhoto(guest, event.tasks[0]);
    await api.uploadPhoto(await api.createGuest('Tom', event), event.tasks[0]);
    await api.uploadPhoto(await api.createGuest('Marie', event), event.tasks[0]);
    const phone = await openPhone({ token: guest.token });
    await openEvent(phone.page, event);
    await selectTab(phone.page, 'gallery');
    return { phone, page: phone.page, event, guest };
}

async function openPhoto(page, label) {
    await page.getByRole('button', { name: label }).click();
    await expect(page.getByRole('img', { name: label })).toBeVisible();
}

async function getStarsByAuthor(api, guest, event) {
    const photos = await api.listPhotos(guest, event);
    return Object.fromEntries(photos.map(({ authorName, callerStars }) => [authorName, callerStars]));
}

test('acceptance check 7: the viewer shows no star control on the own photo', async ({ api, openPhone }) => {
    const { phone, page } = await openGallery(api, openPhone);
    await openPhoto(page, 'Photo by Tom');
    await expect(page.getByRole('radiogroup', { name: 'Your rating' })).toBeVisible();

    await phone.swipe('left');

    await expect(page.getByRole('img', { name: 'Your photo' })).toBeVisible();
    await expect(page.getByRole('radiogroup', { name: 'Your rating' })).toHaveCount(0);
});

test('the last of several quick ratings is stored and shown in the gallery', async ({ api, openPhone }) => {
    const { page, event, guest } = await openGallery(api, openPhone);
    await openPhoto(page, 'Photo by Marie');

    for (const name of ['2 stars', '5 stars', '4 stars']) {
        await page.getByRole('radio', { name }).click();
    }
    await page.getByRole('button', { name: 'Close' }).click();

    await expect(page.getByRole('button', { name: 'Photo by Marie, 4 stars' })).toBeVisible();
    await expect.poll(() => getStarsByAuthor(api, guest, event)).toEqual({ Marie: 4, Tom: null, Jil: null });
});

test('the rating queue leads through every photo of the other guests', async ({ api, openPhone }) => {
    const { page, event, guest } = await openGallery(api, openPhone);
    await selectTab(page, 'tasks');
    await page.getByRole('button', { name: /Rate photos/ }).click();

    for (const position of ['1 of 2', '2 of 2']) {
        await expect(page.getByText(position)).toBeVisible();
        await page.getByRole('radio', { name: '5 stars' }).click();
    }

    await expect(page.getByText('All rated!')).toBeVisible();
    await expect.poll(() => getStarsByAuthor(api, guest, event)).toEqual({ Marie: 5, Tom: 5, Jil: null });
});

for (const { button, type } of [
    { button: 'Share', type: 'shareFile' },
    { button: 'Download', type: 'savePhoto' },
]) {
    test(`${button} hands over a named JPEG file`, async ({ api, openPhone }) => {
        const { phone, page } = await openGallery(api, openPhone);
        await openPhoto(page, 'Photo by Marie');

        await page.getByRole('button', { name: button }).click();

        const detail = expect.stringMatching(/^The-first-dance_Marie_[0-9a-f]{8}\.jpg$/);
        await expect.poll(() => phone.getSystemActions()).toMatchObject([{ type, detail }]);
    });
}

test('a vertical swipe closes the viewer', async ({ api, openPhone }) => {
    const { page } = await openGallery(api, openPhone);
    await openPhoto(page, 'Photo by Marie');

    await page.mouse.move(195, 300);
    await page.mouse.down();
    await page.mouse.move(195, 560, { steps: 12 });
    await page.mouse.up();

    await expect(page.getByRole('tab', { name: 'Gallery' })).toBeVisible();
});

test('the gallery mounts no further cells while the viewer covers it', async ({ api, openPhone }) => {
    const host = await api.createUser('Lena');
    const tasks = Array.from({ length: 30 }, (_task, index) => ({ title: `Task ${index + 1}` }));
    const event = await api.createEvent(host, { tasks });
    for (const nickname of ['Tom', 'Marie']) {
        const guest = await api.createGuest(nickname, event);
        for (const task of event.tasks) {
            await api.uploadPhoto(guest, task);
        }
    }
    const { page } = await openPhone({ token: host.token });
    await openEvent(page, event);
    await selectTab(page, 'gallery');
    const cells = page.getByRole('button', { name: /^Photo by/, includeHidden: true });

    await cells.first().click();

    await expect(page.getByText('1 of 60')).toBeVisible();
    expect(await cells.count()).toBeLessThan(30);
});

test('a tap hides the controls', async ({ api, openPhone }) => {
    const { page } = await openGallery(api, openPhone);
    await openPhoto(page, 'Photo by Marie');

    await page.getByRole('img', { name: 'Photo by Marie' }).click();

    await expect(page.getByRole('button', { name: 'Download' })).toHaveCount(0);
});

test('a double tap zooms in and loads the original', async ({ api, openPhone }) => {
    const { page, event, guest } = await openGallery(api, openPhone);
    const [newestPhoto] = await api.listPhotos(guest, event);
    await openPhoto(page, 'Photo by Marie');
    const originalPath = new URL(newestPhoto.originalUrl, api.baseUrl).pathname;

    const [response] = await Promise.all([
        page.waitForResponse((candidate) => new URL(candidate.url()).pathname === originalPath),
        page.getByRole('img', { name: 'Photo by Marie' }).dblclick({ delay: 30 }),
    ]);

    expect(response.status()).toBe(200);
});

test('a photo still opens two hours after the gallery has loaded its links', async ({ api, openPhone }) => {
    const { page } = await openGallery(api, openPhone);
    await expect(page.getByRole('button', { name: 'Photo by Marie' })).toBeVisible();
    await api.setClock((await api.getNow()) + 2 * HOUR_MS);
    const statuses = [];
    page.on('response', (response) => response.url().includes('medium') && statuses.push(response.status()));

    await openPhoto(page, 'Photo by Marie');

    await expect.poll(() => statuses).toContain(200);
});
