import { act, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { createGuestPhone, InMemoryServer, pressBackButton, pressButton, renderApp } from '../../dev/testing';

async function renderEmptyHome() {
    const server = new InMemoryServer();
    const user = server.createUser();
    const app = await renderApp({ server, token: user.token });
    await screen.findByText('Let the party begin');
    return { ...app, user };
}

test.each([
    ['upcoming', 'Upcoming'],
    ['live', 'Live'],
    ['ended', 'Ended'],
    ['expiring', 'Expiring in 2 days'],
    ['purged', 'Photos expired'],
] as const)('an event that is %s has the chip "%s"', async (status, expectedChip) => {
    await createGuestPhone({ status }).launchApp();

    expect(await screen.findByText(expectedChip)).toBeOnTheScreen();
});

test('a live event counts the tasks that have the user’s own photo', async () => {
    const { server, event, user, launchApp } = createGuestPhone();
    server.addPhoto({ task: event.tasks[0], author: user });
    server.addPhoto({ task: event.tasks[1] });

    await launchApp();

    expect(await screen.findByText('1 of 3 tasks')).toBeOnTheScreen();
});

test.each(['Join event', 'Create event'])('"%s" is disabled offline, with the reason', async (name) => {
    const { services } = await renderEmptyHome();

    act(() => services.networkStatus.setConnected(false));

    await screen.findByText('Joining and creating need a connection.');
    expect(screen.getByRole('button', { name })).toBeDisabled();
});

test('pulling down loads the events again', async () => {
    const { server, services, user } = await renderEmptyHome();
    services.liveUpdates.isSocketDown = true;
    server.createEvent({ name: 'Summer party', guests: [user] });

    await act(() => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());

    expect(await screen.findByText('Summer party')).toBeOnTheScreen();
});

test('returning to Home loads the events again', async () => {
    const { server, services, user } = await renderEmptyHome();
    services.liveUpdates.isSocketDown = true;
    await pressButton('Join event');
    server.createEvent({ name: 'Summer party', guests: [user] });

    await pressBackButton();

    expect(await screen.findByText('Summer party')).toBeOnTheScreen();
});
