import { screen, waitFor } from '@testing-library/react-native';

import { advanceAppTime, createGuestPhone, pressButton, takePhoto, UPLOAD_REQUEST } from '../../../dev/testing';
import { MINUTE_MS } from '../../utils/duration';

async function openSheetWithRefusedPhoto() {
    const phone = createGuestPhone();
    phone.server.setMode({ type: 'refusing', status: 409, errorCode: 'task_closed' }, UPLOAD_REQUEST);
    await phone.openEvent();
    await takePhoto();
    await pressButton(/1 photo hasn’t arrived/);
    return phone;
}

test('Home counts the photos that wait for a signal', async () => {
    const { openEvent, setConnected } = createGuestPhone();
    await openEvent();
    await setConnected(false);
    await takePhoto('The first dance');
    await takePhoto('Best dance move');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: /2 photos are waiting to upload/ })).toBeOnTheScreen();
});

test('a refused photo shows its reason', async () => {
    await openSheetWithRefusedPhoto();

    expect(await screen.findByText('The task closed before it arrived')).toBeOnTheScreen();
});

test('"Save to phone" saves the refused photo and keeps it in the list', async () => {
    const { services } = await openSheetWithRefusedPhoto();

    await pressButton('Save to phone');

    await screen.findByRole('button', { name: 'Saved to phone' });
    const [fileName] = services.photoFiles.persistedFiles.keys();
    expect(services.photoLibrary.savedUris).toEqual([services.photoFiles.getFileUri(fileName)]);
});

test('"Save to phone" explains a denied library', async () => {
    const { services } = await openSheetWithRefusedPhoto();
    services.photoLibrary.permission.status = 'denied';

    await pressButton('Save to phone');

    expect(await screen.findByText('Allow saving photos')).toBeOnTheScreen();
});

test('"Discard" deletes the photo after a confirmation', async () => {
    const { services } = await openSheetWithRefusedPhoto();

    await pressButton('Discard');
    expect(services.photoFiles.persistedFiles.size).toBe(1);
    await pressButton('Discard photo');

    expect(await screen.findByText('Nothing is waiting')).toBeOnTheScreen();
    expect(services.photoFiles.persistedFiles.size).toBe(0);
});

test('the confirmation of a discard offers to save a waiting photo', async () => {
    const { services, openEvent, setConnected } = createGuestPhone();
    await openEvent();
    await setConnected(false);
    await takePhoto();
    await pressButton(/1 photo is waiting to upload/);
    await pressButton('Discard');

    await pressButton('Save to phone');

    await waitFor(() => expect(services.photoLibrary.savedUris).toHaveLength(1));
});

test('"Retry" sends a failed photo', async () => {
    const { server, event, openEvent } = createGuestPhone();
    server.setMode({ type: 'refusing', status: 500 }, UPLOAD_REQUEST);
    await openEvent();
    await takePhoto();
    await advanceAppTime(3 * MINUTE_MS);
    server.setMode({ type: 'normal' });
    await pressButton(/1 photo hasn’t arrived/);

    await pressButton('Retry');

    await waitFor(() => expect(event.photos).toHaveLength(1));
});
