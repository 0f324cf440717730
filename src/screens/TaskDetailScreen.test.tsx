import { screen, waitFor } from '@testing-library/react-native';

import { createGuestPhone, pressButton } from '../../dev/testing';
import { HOUR_MS, MINUTE_MS } from '../utils/duration';

async function openTaskWithRatedPhoto(closesAt?: number) {
    const phone = createGuestPhone({ tasks: [{ title: 'The first dance', closesAt }] });
    const photo = phone.server.addPhoto({ task: phone.event.tasks[0], author: phone.user, stars: [5, 4] });
    await phone.openTask();
    return { ...phone, photo };
}

test('shows the task’s position, title and hint', async () => {
    const tasks = [{ title: 'The first dance' }, { title: 'Happy tears', hint: 'Look at the front row.' }];

    await createGuestPhone({ tasks }).openTask('Happy tears');

    expect(await screen.findByRole('heading', { name: 'Task 2 of 2' })).toBeOnTheScreen();
    expect(screen.getByRole('heading', { name: 'Happy tears' })).toBeOnTheScreen();
    expect(screen.getByText('Look at the front row.')).toBeOnTheScreen();
});

test.each([
    ['an upcoming', { opensAt: Date.now() + HOUR_MS }],
    ['a closed', { closesAt: Date.now() - MINUTE_MS }],
])('%s task has no upload buttons', async (_name, window) => {
    await createGuestPhone({ tasks: [{ title: 'The first dance', ...window }] }).openTask();

    await screen.findByRole('heading', { name: 'Task 1 of 1' });
    expect(screen.queryByRole('button', { name: /Take photo|Choose from library/ })).toBeNull();
});

test('a photo from the library becomes the member’s photo', async () => {
    await createGuestPhone().openTask();

    await pressButton('Choose from library');

    expect(await screen.findByRole('button', { name: 'Open your photo' })).toBeOnTheScreen();
});

test('an uploaded photo is written to the image cache, so it is not downloaded again', async () => {
    const { services, event, openTask } = createGuestPhone();
    await openTask();

    await pressButton('Choose from library');

    await screen.findByRole('button', { name: 'Open your photo' });
    const { id } = event.photos[0];
    expect([...services.imageCache.uriByCacheKey.keys()]).toEqual([
        `${id}-thumbnail`,
        `${id}-medium`,
        `${id}-original`,
    ]);
});

test('a photo that is being resized reads "Preparing photo"', async () => {
    const { services, openTask } = createGuestPhone();
    jest.spyOn(services.imageResizer, 'resizeImage').mockReturnValue(new Promise(() => {}));
    await openTask();

    await pressButton('Choose from library');

    expect(await screen.findByText('Preparing photo')).toBeOnTheScreen();
});

test('a photo can be discarded while it is uploading', async () => {
    const { services, openTask } = createGuestPhone();
    services.photoFiles.uploadMode = { type: 'stalled' };
    await openTask();
    await pressButton('Choose from library');

    await pressButton('Discard');
    await pressButton('Discard photo');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
    expect(services.photoFiles.persistedFiles.size).toBe(0);
});

test('a file that is no photo says so', async () => {
    const { services, openTask } = createGuestPhone();
    services.imageResizer.isImageReadable = false;
    await openTask();

    await pressButton('Choose from library');

    expect(await screen.findByText('This file can’t be read as a photo.')).toBeOnTheScreen();
});

test('"Replace" warns of the ratings that will be lost', async () => {
    await openTaskWithRatedPhoto();

    await pressButton('Replace');

    expect(await screen.findByText('Your current photo is deleted, and its 2 ratings are lost.')).toBeOnTheScreen();
});

test('a replacement starts without ratings', async () => {
    await openTaskWithRatedPhoto();

    await pressButton('Replace');
    await pressButton('Choose from library');

    expect(await screen.findByText('0 ratings')).toBeOnTheScreen();
});

test('cancelling the picker of a replacement keeps the photo', async () => {
    const { services } = await openTaskWithRatedPhoto();
    services.imagePicker.nextResult = { status: 'cancelled' };

    await pressButton('Replace');
    await pressButton('Choose from library');

    await waitFor(() => expect(services.imagePicker.pickCount).toBe(1));
    expect(services.photoFiles.persistedFiles.size).toBe(0);
    expect(screen.getByText('2 ratings')).toBeOnTheScreen();
});

test('"Delete" removes the photo after a confirmation', async () => {
    const { photo } = await openTaskWithRatedPhoto();

    await pressButton('Delete');
    expect(photo.isRemoved).toBe(false);
    await pressButton('Delete photo');

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
    expect(photo.isRemoved).toBe(true);
});

test('deleting while offline says why it failed', async () => {
    const { setConnected } = await openTaskWithRatedPhoto();
    await setConnected(false);

    await pressButton('Delete');
    await pressButton('Delete photo');

    expect(await screen.findByText('No connection. Check your signal and try again.')).toBeOnTheScreen();
});

test('the photo of a closed task cannot be replaced or deleted', async () => {
    await openTaskWithRatedPhoto(Date.now() - MINUTE_MS);

    await screen.findByRole('button', { name: 'Open your photo' });
    expect(screen.queryByRole('button', { name: /Replace|Delete/ })).toBeNull();
});

test('a denied camera is explained, and leads to the settings', async () => {
    const { services, openTask } = createGuestPhone();
    services.cameraPermission.promptAnswer = 'denied';
    await openTask();

    await pressButton('Take photo');
    await screen.findByText(/^Knipsfest needs the camera/);
    await pressButton('Open settings');

    expect(services.systemSettings.openCount).toBe(1);
});

test('a denied library is explained', async () => {
    const { services, openTask } = createGuestPhone();
    services.imagePicker.nextResult = { status: 'denied' };
    await openTask();

    await pressButton('Choose from library');

    expect(await screen.findByText(/^Knipsfest needs your library/)).toBeOnTheScreen();
});
