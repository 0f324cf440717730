import type { Schemas } from '../../src/api/types';
import { HOUR_MS, MINUTE_MS } from '../../src/utils/duration';
import {
    captureScreen,
    expect,
    getButton,
    getRow,
    openEvent,
    pressButton,
    t,
    takePhoto,
    test,
    type Phone,
    type TestApi,
} from '../support';
import { screenshotLocale, screenshotWidth } from '../support/variant';
import { LONGEST_TASK_TITLE } from './names';

const UPLOAD_URL = '**/tasks/*/photos';
const SLOW_UPLOAD_SECONDS = 40;
const EVENT = { name: 'Lena & Jonas' };

/** Returns one task for each entry of `windows`, which holds minutes from now. The narrowest phone gets the longest title. */
async function createTasks(api: TestApi, windows: ([number, number] | null)[]): Promise<Schemas['TaskInput'][]> {
    const { client } = await api.createUser('Lena');
    const { data } = await client.GET('/templates', { params: { query: { locale: screenshotLocale } } });
    const categories = ['romantic', 'funny', 'creative'];
    const now = await api.getNow();

    return windows.map((window, index) => {
        const template = data?.items.filter(({ category }) => category === categories[index % 3])[index];
        const [opensAt, closesAt] = window?.map((minutes) => new Date(now + minutes * MINUTE_MS).toISOString()) ?? [];
        const title =
            index === 0 && screenshotWidth === 320 ? LONGEST_TASK_TITLE : (template?.title ?? LONGEST_TASK_TITLE);
        return { title, hint: template?.hint, templateId: template?.id, opensAt, closesAt };
    });
}

/** A live event: closing soon, submitted, two open, upcoming, and closed with the guest's photo. */
async function createLiveEvent(api: TestApi) {
    const tasks = await createTasks(api, [[-42, 48], null, null, null, [137, 200], [-55, -5]]);
    const host = await api.createUser('Lena');
    const event = await api.createEvent(host, { ...EVENT, tasks });
    const guest = await api.createGuest('Jil', event);
    const [closingTask, submittedTask, openTask, emptyTask, upcomingTask, closedTask] = event.tasks;
    if (!closingTask || !submittedTask || !openTask || !emptyTask || !upcomingTask || !closedTask) {
        throw new Error(`The event has ${event.tasks.length} tasks instead of 6`);
    }

    await api.setClock(Date.now() - 10 * MINUTE_MS);
    await api.uploadPhoto(guest, closedTask, await api.getSeedPhoto(1));
    await api.setClock(Date.now());
    const ownPhoto = await api.uploadPhoto(guest, submittedTask, await api.getSeedPhoto(2));
    for (const [index, nickname] of ['Marie', 'Anna', 'Tom', 'Oskar', 'Mia', 'Ben'].entries()) {
        const author = await api.createGuest(nickname, event);
        await api.uploadPhoto(author, closingTask, await api.getSeedPhoto(3 + index));
        await api.uploadPhoto(author, submittedTask, await api.getSeedPhoto(9 + index));
        await api.ratePhoto(author, ownPhoto, 5);
    }
    return { guest, closingTask, submittedTask, openTask, emptyTask, upcomingTask, closedTask };
}

async function photographImage(phone: Phone, title: string, image: Buffer) {
    await phone.showToCamera(image);
    await takePhoto(phone.page, title);
}

test('tasks and task detail', async ({ api, openPhone }) => {
    const { guest, closingTask, submittedTask, emptyTask, upcomingTask, closedTask } = await createLiveEvent(api);
    const phone = await openPhone({ token: guest.token });
    const { page } = phone;
    await openEvent(page, EVENT);
    await expect(getRow(page, closingTask.title)).toBeVisible();
    await captureScreen(page, 'tasks');
    await getRow(page, closedTask.title).scrollIntoViewIfNeeded();
    await captureScreen(page, 'tasks-scrolled');

    const tasksByState = { open: closingTask, empty: emptyTask, upcoming: upcomingTask, closed: closedTask };
    for (const [state, task] of Object.entries(tasksByState)) {
        await getRow(page, task.title).click();
        await captureScreen(page, `task-${state}`);
        await pressButton(page, t('common.back'));
    }

    await getRow(page, submittedTask.title).click();
    await captureScreen(page, 'task-submitted');
    await pressButton(page, t('common.delete'));
    await captureScreen(page, 'task-delete');
    await pressButton(page, t('common.cancel'));
    await pressButton(page, t('tasks.replace'));
    await captureScreen(page, 'task-replace');
    await phone.denyPermission('camera');
    await pressButton(page, t('tasks.takePhoto'));
    await expect(page.getByText(t('tasks.cameraDeniedTitle'))).toBeVisible();
    await captureScreen(page, 'task-camera-denied');
});

test('tasks before the start', async ({ api, openPhone }) => {
    const host = await api.createUser('Lena');
    const tasks = await createTasks(api, [null, null, null, null]);
    await api.createEvent(host, { ...EVENT, tasks, startsAt: Date.now() + 2.3 * HOUR_MS });
    const { page } = await openPhone({ token: host.token });

    await openEvent(page, EVENT);

    await expect(page.getByText(t('tasks.startsIn'))).toBeVisible();
    await captureScreen(page, 'tasks-before-start');
});

test('tasks all done', async ({ api, openPhone }) => {
    const host = await api.createUser('Lena');
    const event = await api.createEvent(host, { tasks: await createTasks(api, [null, null, [90, 120]]) });
    for (const task of event.tasks.slice(0, 2)) {
        await api.uploadPhoto(host, task, await api.getSeedPhoto(task.position));
    }
    const { page } = await openPhone({ token: host.token });

    await openEvent(page, EVENT);

    await expect(page.getByText(t('tasks.allDoneTitle'))).toBeVisible();
    await captureScreen(page, 'tasks-all-done');
});

test('camera', async ({ api, openPhone }) => {
    const host = await api.createUser('Lena');
    await api.createEvent(host, { tasks: await createTasks(api, [[-42, 48]]) });
    const phone = await openPhone({ token: host.token });
    const { page } = phone;
    await phone.showToCamera(await api.getSeedPhoto(2));
    await openEvent(page, EVENT);

    await page.getByRole('button', { name: t('tasks.takePhotoFor', { title: '' }) }).click();
    await captureScreen(page, 'camera');
    await pressButton(page, t('tasks.takePhoto'));
    await expect(getButton(page, t('tasks.camera.usePhoto'))).toBeVisible();
    await captureScreen(page, 'camera-review');
    await phone.setDiskFull(true);
    await pressButton(page, t('tasks.camera.usePhoto'));
    await captureScreen(page, 'camera-disk-full');
});

test('a photo being uploaded', async ({ api, openPhone }) => {
    const { guest, openTask } = await createLiveEvent(api);
    const phone = await openPhone({ token: guest.token });
    const { page } = phone;
    const devTools = await page.context().newCDPSession(page);
    await openEvent(page, EVENT);
    await devTools.send('Network.enable');
    const image = await api.getSeedPhoto(0);
    const uploadThroughput = image.length / SLOW_UPLOAD_SECONDS;
    const conditions = { offline: false, latency: 0, downloadThroughput: -1, uploadThroughput };
    await devTools.send('Network.emulateNetworkConditions', conditions);

    await photographImage(phone, openTask.title, image);
    await getRow(page, openTask.title).scrollIntoViewIfNeeded();
    await captureScreen(page, 'tasks-uploading');
    await getRow(page, openTask.title).click();
    await captureScreen(page, 'task-uploading');
    await pressButton(page, t('common.back'));
    await pressButton(page, t('common.back'));
    await getRow(page, t('uploads.notice.sending', { count: 1 })).click();
    await captureScreen(page, 'uploads-progress');
});

test('a photo being prepared', async ({ api, openPhone }) => {
    const host = await api.createUser('Lena');
    await api.createEvent(host, { tasks: [{ title: 'Sparklers' }] });
    const phone = await openPhone({ token: host.token });
    const { page } = phone;
    await openEvent(page, EVENT);
    await getRow(page, 'Sparklers').click();
    // The preview's resizer waits for this call.
    await page.evaluate(() => void (window.createImageBitmap = () => new Promise(() => {})));

    await phone.chooseLibraryPhoto(getButton(page, t('tasks.chooseFromLibrary')), await api.getSeedPhoto(4));

    await expect(page.getByText(t('uploads.phases.preparing')).last()).toBeVisible();
    await captureScreen(page, 'task-preparing');
});

test('uploads that have not arrived', async ({ api, openPhone }) => {
    const { guest, closingTask, openTask, emptyTask } = await createLiveEvent(api);
    const phone = await openPhone({ token: guest.token });
    const { page } = phone;
    await openEvent(page, EVENT);

    await page.route(UPLOAD_URL, (route) =>
        route.fulfill({
            status: 409,
            json: { errorCode: 'task_closed', message: 'The task has closed' },
            headers: {
                'Server-Time': new Date().toISOString(),
                'Access-Control-Allow-Origin': '*',
                'Access-Control-Expose-Headers': 'Server-Time',
            },
        }),
    );
    await photographImage(phone, emptyTask.title, await api.getSeedPhoto(5));
    await expect(getRow(page, emptyTask.title)).toContainText(t('uploads.phases.refused'));
    await page.unroute(UPLOAD_URL);

    await phone.setOffline(true);
    await photographImage(phone, closingTask.title, await api.getSeedPhoto(0));
    await expect(getRow(page, closingTask.title)).toContainText(t('uploads.phases.offline'));
    await page.evaluate(() => void (window.createImageBitmap = () => Promise.reject(new Error('Cannot decode'))));
    await photographImage(phone, openTask.title, await api.getSeedPhoto(7));
    await expect(getRow(page, openTask.title)).toContainText(t('uploads.phases.failed'));
    await captureScreen(page, 'tasks-upload-problems');

    for (const [state, task] of Object.entries({ waiting: closingTask, failed: openTask, refused: emptyTask })) {
        await getRow(page, task.title).click();
        await captureScreen(page, `task-${state}`);
        await pressButton(page, t('common.back'));
    }

    await page.getByRole('button', { name: t('uploads.notice.failed', { count: 2 }) }).click();
    await captureScreen(page, 'uploads');
    await getButton(page, t('uploads.discard')).first().click();
    await captureScreen(page, 'uploads-discard');
});
