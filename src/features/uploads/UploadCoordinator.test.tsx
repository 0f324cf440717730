import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createGuestPhone, pressButton, renderApp, takePhoto, UPLOAD_REQUEST } from '../../../dev/testing';

async function endSessionDuringUpload() {
    const phone = createGuestPhone();
    phone.server.setMode({ type: 'refusing', status: 401 }, UPLOAD_REQUEST);
    await phone.openEvent();
    await takePhoto();
    await screen.findByRole('button', { name: 'Continue' });
    phone.server.setMode({ type: 'normal' });
    return phone;
}

test('a photo picked while Android had destroyed the app is sent for its task', async () => {
    const { services, event, openTask } = createGuestPhone();
    jest.spyOn(services.imagePicker, 'pickImage').mockReturnValue(new Promise(() => {}));
    await openTask('Best dance move');
    await pressButton('Choose from library');
    screen.unmount();
    services.imagePicker.pendingImageUri = 'file:///cache/picked.jpg';

    await renderApp({ services });

    expect(await screen.findByRole('button', { name: 'Open your photo' })).toBeOnTheScreen();
    expect(event.photos.map(({ task }) => task.title)).toEqual(['Best dance move']);
});

test('a 401 returns to Welcome and keeps the queued file', async () => {
    const { services } = await endSessionDuringUpload();

    expect(services.tokenStorage.token).toBeNull();
    expect(services.photoFiles.persistedFiles.size).toBe(1);
});

test('a photo from an ended session is sent once the new user has joined the event', async () => {
    const { server, services, event } = await endSessionDuringUpload();
    fireEvent.changeText(screen.getByLabelText('What should we call you?'), 'Jil again');
    await pressButton('Continue');
    await screen.findByRole('button', { name: /1 photo hasn’t arrived/ });

    await act(async () => services.links.openLink(`photochallenge://join/${event.joinCode}`));

    await waitFor(() => expect(event.photos).toHaveLength(1));
    expect(event.photos[0].author.user).toBe(server.getUsers().at(-1));
});

test('losing access keeps the queued photo', async () => {
    const { server, event, user, openEvent, setConnected } = createGuestPhone();
    await openEvent();
    await setConnected(false);
    await takePhoto();
    await pressButton('Back');
    server.removeMember(event, user);

    await setConnected(true);
    await pressButton(/1 photo hasn’t arrived/);

    expect(await screen.findByRole('button', { name: 'Save to phone' })).toBeEnabled();
});
