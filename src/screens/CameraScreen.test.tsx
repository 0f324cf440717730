import { act, screen, waitFor } from '@testing-library/react-native';

import { advanceAppTime, createGuestPhone, pressBackButton, pressButton } from '../../dev/testing';
import { SECOND_MS } from '../utils/duration';

async function openCamera(phone = createGuestPhone()) {
    await phone.openEvent();
    await pressButton('Take photo: The first dance');
    return phone;
}

async function openReview(phone = createGuestPhone()) {
    await openCamera(phone);
    await pressButton('Take photo');
    await screen.findByRole('button', { name: 'Use photo' });
    return phone;
}

test('the flip button switches to the front camera', async () => {
    await openCamera();

    await pressButton('Flip camera');

    expect(screen.getByTestId('camera')).toHaveAccessibilityValue({ text: 'front camera, flash auto' });
});

test('the flash button switches the flash on', async () => {
    await openCamera();

    await pressButton('Flash: automatic');

    expect(screen.getByTestId('camera')).toHaveAccessibilityValue({ text: 'back camera, flash on' });
});

test('"Use photo" sends the capture taken after "Retake", and no other', async () => {
    const { services } = await openReview();
    const persistFile = jest.spyOn(services.photoFiles, 'persistFile');

    await pressButton('Retake');
    await pressButton('Take photo');
    await pressButton('Use photo');

    await screen.findByText('1 of 3 done');
    expect(persistFile.mock.calls[0][0]).toBe('file:///cache/capture-2.jpg');
    expect(services.photoFiles.uploadRequests).toHaveLength(1);
});

test('Android’s back button asks before it discards a capture', async () => {
    await openReview();

    await pressBackButton();

    expect(await screen.findByText('Discard this photo?')).toBeOnTheScreen();
});

test('Android’s back button closes a screen that covers a capture', async () => {
    const { services } = await openReview();
    await act(async () => services.links.openLink('photochallenge://join/ZZZZZZ'));
    await screen.findByText('Event not found or no longer available');

    await pressBackButton();

    expect(await screen.findByRole('button', { name: 'Use photo' })).toBeOnTheScreen();
});

test('discarding a capture closes the camera and sends nothing', async () => {
    const { services } = await openReview();

    await pressButton('Close');
    await pressButton('Discard photo');

    await screen.findByRole('button', { name: 'Take photo: The first dance' });
    expect(services.photoFiles.uploadRequests).toEqual([]);
});

test('a full disk gives a clear message', async () => {
    const { services } = await openReview();
    services.disk.isFull = true;

    await pressButton('Use photo');

    expect(await screen.findByRole('alert')).toHaveTextContent(
        'Your phone’s storage is full. Free up some space, then try again.',
    );
});

test('a capture that met a full disk is sent once there is space', async () => {
    const { services, event } = await openReview();
    services.disk.isFull = true;
    await pressButton('Use photo');
    await screen.findByRole('alert');
    services.disk.isFull = false;

    await pressButton('Use photo');

    await waitFor(() => expect(event.photos).toHaveLength(1));
});

test('a capture whose task closes during the review can be saved to the phone', async () => {
    const tasks = [{ title: 'The first dance', closesAt: Date.now() + 30 * SECOND_MS }];
    const { services } = await openReview(createGuestPhone({ tasks }));
    await advanceAppTime(31 * SECOND_MS);

    await pressButton('Save to phone');

    await waitFor(() => expect(services.photoLibrary.savedUris).toEqual(services.camera.capturedUris));
    expect(screen.queryByRole('button', { name: 'Use photo' })).toBeNull();
});

test('a camera that did not start can be retried', async () => {
    const phone = createGuestPhone();
    phone.services.camera.isAvailable = false;
    await openCamera(phone);
    await screen.findByText('The camera didn’t start');
    phone.services.camera.isAvailable = true;

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Take photo' })).toBeEnabled();
});
