import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createGuestPhone, createHostPhone, pressButton, UPLOAD_REQUEST } from '../../dev/testing';

const EVENT_OPTIONS = { name: 'Summer party' };

async function openProfile(phone = createGuestPhone(EVENT_OPTIONS)) {
    await phone.launchApp();
    await pressButton('Profile');
    await screen.findByRole('button', { name: 'Change nickname' });
    return phone;
}

describe('the nickname', () => {
    async function typeNickname(nickname) {
        await pressButton('Change nickname');
        fireEvent.changeText(await screen.findByLabelText('Nickname'), nickname);
    }

    test('is saved trimmed', async () => {
        const { user } = await openProfile();

        await typeNickname('  Jördis ');
        await pressButton('Save');

        await screen.findByText('Nickname saved');
        expect(user.nickname).toBe('Jördis');
    });

    test('cannot be saved with two letters', async () => {
        await openProfile();

        await typeNickname('Jo');

        expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
    });

    test('stays in the field after a failed save', async () => {
        const { server } = await openProfile();
        server.setMode({ type: 'refusing', status: 503 }, /PATCH/);

        await typeNickname('Jördis');
        await pressButton('Save');

        await screen.findByText(/unavailable right now/);
        expect(screen.getByLabelText('Nickname')).toHaveDisplayValue('Jördis');
    });
});

describe('the language', () => {
    test('changes the app at once', async () => {
        await openProfile();

        fireEvent.press(screen.getByRole('radio', { name: 'Deutsch' }));

        expect(await screen.findByText('Meine Daten löschen')).toBeOnTheScreen();
    });

    test('changes although a full disk cannot store it', async () => {
        const { services } = await openProfile();
        services.disk.isFull = true;

        fireEvent.press(screen.getByRole('radio', { name: 'Deutsch' }));

        expect(await screen.findByText('Meine Daten löschen')).toBeOnTheScreen();
    });

    test('chosen offline reaches the server on reconnect', async () => {
        const { services, user } = await openProfile();
        act(() => services.networkStatus.setConnected(false));
        fireEvent.press(screen.getByRole('radio', { name: 'Deutsch' }));

        act(() => services.networkStatus.setConnected(true));

        await waitFor(() => expect(user.locale).toBe('de'));
    });
});

describe('leaving an event', () => {
    async function leaveEvent() {
        await pressButton('Leave Summer party');
        await pressButton('Leave event');
        await screen.findByText('You left “Summer party”');
    }

    test('leaves no row on Home', async () => {
        await openProfile();

        await leaveEvent();
        await pressButton('Back');

        await screen.findByRole('button', { name: 'Join event' });
        expect(screen.queryByText('Summer party')).toBeNull();
    });

    test('allows joining again', async () => {
        const { services, event } = await openProfile();
        await leaveEvent();

        act(() => services.links.openLink(`photochallenge://join/${event.joinCode}`));

        expect(await screen.findByText('The first dance')).toBeOnTheScreen();
    });

    test('is not offered to the host', async () => {
        await openProfile(createHostPhone(EVENT_OPTIONS));

        await screen.findByRole('button', { name: /Summer party/ });

        expect(screen.queryByText('Leave')).toBeNull();
    });
});

test('a host deletes an expired event here', async () => {
    const { server } = await openProfile(createHostPhone({ ...EVENT_OPTIONS, status: 'purged' }));

    await pressButton('Delete Summer party');
    await pressButton('Delete for everyone');

    await screen.findByText('Event deleted');
    expect(server.getEvents()).toEqual([]);
});

test('a legal page opens in the language of the app', async () => {
    const { services } = await openProfile();

    await pressButton('Privacy notice');

    expect(services.links.openedWebPages).toEqual([`${services.apiBaseUrl}/legal/privacy?locale=en`]);
});

test('notifications that the system has blocked lead to its settings', async () => {
    const phone = createGuestPhone(EVENT_OPTIONS);
    phone.services.localNotifications.permission.status = 'denied';
    await openProfile(phone);

    await pressButton(/^Notifications/);

    expect(phone.services.systemSettings.openCount).toBe(1);
});

describe('deleting the data', () => {
    async function openProfileWithQueuedPhoto() {
        const phone = await openProfile();
        const { server, services, event } = phone;
        server.setMode({ type: 'refusing', status: 503 }, /POST .*photos|DELETE \/me/);
        act(() => services.localNotifications.tapNotification({ eventId: event.id, taskId: event.tasks[0].id }));
        await pressButton('Choose from library');
        await waitFor(() => expect(services.photoFiles.uploadRequests).toHaveLength(1));
        await pressButton('Back');
        await pressButton('Back');
        await pressButton('Delete my data');
        return phone;
    }

    test('names the hosted events that go with it', async () => {
        await openProfile(createHostPhone(EVENT_OPTIONS));

        await pressButton('Delete my data');

        expect(await screen.findByText(/^The event you host.*: Summer party$/)).toBeOnTheScreen();
    });

    test('deletes the user and returns to Welcome', async () => {
        const { server, user } = await openProfile();

        await pressButton('Delete my data');
        await pressButton('Delete everything');

        await screen.findByRole('button', { name: 'Continue' });
        expect(server.getUsers()).not.toContain(user);
    });

    test('warns of a photo that was not uploaded', async () => {
        await openProfileWithQueuedPhoto();

        expect(await screen.findByText('1 photo on this phone that hasn’t been uploaded')).toBeOnTheScreen();
    });

    test('discards the queued photo', async () => {
        const { server, services } = await openProfileWithQueuedPhoto();
        server.setMode({ type: 'refusing', status: 503 }, /POST .*photos/);

        await pressButton('Delete everything');

        await screen.findByText('Your data has been deleted');
        expect(services.photoFiles.persistedFiles.size).toBe(0);
    });

    test('discards the queued photo on the second try after a lost reply', async () => {
        const { server, services } = await openProfileWithQueuedPhoto();
        server.setMode({ type: 'refusing', status: 503 }, /POST .*photos/);
        services.liveUpdates.isSocketDown = true;
        server.dropNextReply(/DELETE \/me/);
        await pressButton('Delete everything');
        await screen.findByText(/^No connection/);

        await pressButton('Delete everything');

        await screen.findByText('Your data has been deleted');
        expect(services.photoFiles.persistedFiles.size).toBe(0);
    });

    test('discards the queued photo at the next launch after a lost reply', async () => {
        const { server, services, launchApp } = await openProfileWithQueuedPhoto();
        server.setMode({ type: 'refusing', status: 503 }, UPLOAD_REQUEST);
        services.liveUpdates.isSocketDown = true;
        server.dropNextReply(/DELETE \/me/);
        await pressButton('Delete everything');
        await screen.findByText(/^No connection/);

        screen.unmount();
        await launchApp();

        await screen.findByRole('button', { name: 'Continue' });
        expect(services.photoFiles.persistedFiles.size).toBe(0);
    });

    test('is confirmed although the image cache cannot be emptied', async () => {
        const { services } = await openProfile();
        jest.spyOn(services.imageCache, 'clear').mockRejectedValue(new Error('The cache directory is busy'));

        await pressButton('Delete my data');
        await pressButton('Delete everything');

        expect(await screen.findByText('Your data has been deleted')).toBeOnTheScreen();
    });

    test('keeps the queued photo when the server refuses', async () => {
        const { services } = await openProfileWithQueuedPhoto();

        await pressButton('Delete everything');

        await screen.findByText(/unavailable right now/);
        expect(services.photoFiles.persistedFiles.size).toBe(1);
    });
});
