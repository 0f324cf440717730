import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createHostPhone, InMemoryServer, pressButton } from '../../dev/testing';

function createHostedEvent({ status = 'live', guestNames = ['Anna'] } = {}) {
    const server = new InMemoryServer();
    const guests = guestNames.map((nickname) => server.createUser({ nickname }));
    return createHostPhone({ status, guests, name: 'Summer party' }, server);
}

async function openSettings(fixture = createHostedEvent()) {
    const app = await fixture.openEvent();
    await pressButton('Event menu');
    await pressButton('Event settings');
    await screen.findByText('Name and times');
    return { ...fixture, ...app };
}

test('the rating count is shown', async () => {
    const fixture = createHostedEvent();
    fixture.server.addPhoto({ task: fixture.event.tasks[0], stars: [5, 4, 4, 3, 3, 2, 1] });

    await openSettings(fixture);

    expect(await screen.findByText('7')).toBeOnTheScreen();
});

test.each([
    ['upcoming', 0],
    ['live', 1],
])('an event that is %s has %i lock on its name and times', async (status, expectedCount) => {
    await openSettings(createHostedEvent({ status }));

    expect(screen.queryAllByText('Locked since start')).toHaveLength(expectedCount);
});

test('a host without guests is led to the invitation', async () => {
    await openSettings(createHostedEvent({ guestNames: [] }));

    await pressButton(/It’s just you so far/);

    expect(await screen.findByRole('button', { name: 'Share invitation' })).toBeOnTheScreen();
});

describe('removing a guest', () => {
    test('takes them off the list', async () => {
        await openSettings();

        await pressButton('Remove Anna');
        await pressButton('Remove guest');

        await screen.findByText('It’s just you so far');
        expect(screen.queryByText('Anna')).toBeNull();
    });

    test('is not offered for the host', async () => {
        await openSettings();

        await screen.findByRole('button', { name: 'Remove Anna' });

        expect(screen.queryByRole('button', { name: 'Remove Lena' })).toBeNull();
    });

    test('offline says why it failed', async () => {
        const { services } = await openSettings();
        await pressButton('Remove Anna');
        act(() => services.networkStatus.setConnected(false));

        await pressButton('Remove guest');

        expect(await screen.findByText(/^No connection/)).toBeOnTheScreen();
    });
});

describe('the guest list', () => {
    async function searchGuests(guestNames, searchText) {
        await openSettings(createHostedEvent({ guestNames }));
        await pressButton('Show all guests');
        fireEvent.changeText(await screen.findByLabelText('Search by name'), searchText);
    }

    test('finds the last of 600 guests', async () => {
        await searchGuests([...Array.from({ length: 599 }, (_, index) => `Guest ${index}`), 'Zoë'], 'zoe');

        expect(await screen.findByRole('button', { name: 'Remove Zoë' })).toBeOnTheScreen();
    });

    test('says when nobody matches', async () => {
        await searchGuests(['Anna'], 'xyz');

        expect(await screen.findByText('Nobody by that name')).toBeOnTheScreen();
    });
});

describe('deleting the event', () => {
    test('returns to a Home without the event', async () => {
        await openSettings();

        await pressButton('Delete event');
        await pressButton('Delete for everyone');

        await screen.findByRole('button', { name: 'Join event' });
        await waitFor(() => expect(screen.queryByText('Summer party')).not.toBeOnTheScreen());
    });

    test('succeeds on the second try after a lost reply', async () => {
        const { server, services } = await openSettings();
        services.liveUpdates.isSocketDown = true;
        server.dropNextReply(/DELETE/);
        await pressButton('Delete event');
        await pressButton('Delete for everyone');
        await screen.findByText(/^No connection/);

        await pressButton('Delete for everyone');

        expect(await screen.findByText('Event deleted')).toBeOnTheScreen();
    });

    test('cancelling deletes nothing', async () => {
        const { server } = await openSettings();
        await pressButton('Delete event');

        await pressButton('Cancel');

        await waitFor(() => expect(screen.queryByText('Delete for everyone')).not.toBeOnTheScreen());
        expect(server.getEvents()).toHaveLength(1);
    });
});

describe('a reported photo', () => {
    async function openReportedPhoto() {
        const fixture = createHostedEvent();
        const photo = fixture.server.addPhoto({ task: fixture.event.tasks[0] });
        fixture.server.addReport({ photo, reason: 'i_am_in_photo' });
        await openSettings(fixture);
        await pressButton(/1 to review/);
        return photo;
    }

    test('is shown with its reason', async () => {
        await openReportedPhoto();

        expect(await screen.findByText('I am in this photo')).toBeOnTheScreen();
    });

    test('can be kept', async () => {
        const photo = await openReportedPhoto();

        await pressButton('Keep the photo by Marie');

        await screen.findByText('Nothing to review');
        expect(photo.isRemoved).toBe(false);
    });

    test('can be removed', async () => {
        const photo = await openReportedPhoto();

        await pressButton('Remove the photo by Marie');
        await pressButton('Remove photo');

        await screen.findByText('Nothing to review');
        expect(photo.isRemoved).toBe(true);
    });
});
