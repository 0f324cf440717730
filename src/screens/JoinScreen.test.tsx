import { act, fireEvent, screen } from '@testing-library/react-native';

import { InMemoryServer, pressBackButton, pressButton, renderApp } from '../../dev/testing';

const NOT_FOUND_MESSAGE = 'Event not found or no longer available';
const JOIN_REQUEST = /events\/join/;

async function openJoinScreen() {
    const server = new InMemoryServer();
    const user = server.createUser();
    const event = server.createEvent({ joinCode: 'K7P2QX' });
    const app = await renderApp({ server, token: user.token });
    await pressButton('Join event');
    return { ...app, user, event };
}

function enterCode(text: string) {
    fireEvent.changeText(screen.getByLabelText('Event code'), text);
}

function findEventScreen() {
    return screen.findByRole('tab', { name: 'Tasks' });
}

test.each(['k7p 2qx', 'Come along! https://api.knipsfest.test/join/K7P2QX'])('%j opens the event', async (text) => {
    await openJoinScreen();

    enterCode(text);

    expect(await findEventScreen()).toBeOnTheScreen();
});

test('Back leads from the joined event to Home, which lists it', async () => {
    await openJoinScreen();
    enterCode('K7P2QX');
    await findEventScreen();

    await pressBackButton();

    expect(await screen.findByText('0 of 3 tasks')).toBeOnTheScreen();
});

test('an impossible character is named', async () => {
    await openJoinScreen();

    enterCode('k7o');

    expect(screen.getByRole('alert')).toHaveTextContent(/Codes never contain “O”/);
});

test('pasted text without a code gets the reason', async () => {
    await openJoinScreen();

    enterCode('See you on Saturday');

    expect(screen.getByRole('alert')).toHaveTextContent(/no event code in that text/);
});

test('correcting an unknown code removes its error', async () => {
    await openJoinScreen();
    enterCode('ZZZZZZ');
    await screen.findByText(NOT_FOUND_MESSAGE);

    enterCode('ZZZZZ');

    expect(screen.queryByText(NOT_FOUND_MESSAGE)).toBeNull();
});

test('a removed guest is told so', async () => {
    const { server, event, user } = await openJoinScreen();
    server.addMember(event, user);
    await act(async () => server.removeMember(event, user));

    enterCode('K7P2QX');

    expect(await screen.findByText('The host has removed you from this event.')).toBeOnTheScreen();
});

test('too many tries get their own message', async () => {
    const { server } = await openJoinScreen();
    server.setMode({ type: 'refusing', status: 429 }, JOIN_REQUEST);

    enterCode('K7P2QX');

    expect(await screen.findByText('Too many tries. Wait a minute and try again.')).toBeOnTheScreen();
});

test('a network error is not reported as an unknown event', async () => {
    const { server } = await openJoinScreen();
    server.setMode({ type: 'unreachable' }, JOIN_REQUEST);

    enterCode('K7P2QX');

    expect(await screen.findByRole('alert')).toHaveTextContent('No connection. Check your signal and try again.');
});

test('Join is disabled offline, with the reason', async () => {
    const { services } = await openJoinScreen();
    act(() => services.networkStatus.setConnected(false));
    await screen.findByText(/Joining needs a connection/);

    enterCode('K7P2QX');

    expect(screen.getByRole('button', { name: 'Join' })).toBeDisabled();
});

test('a link replaces the code that was being typed', async () => {
    const { services } = await openJoinScreen();
    enterCode('AB');

    act(() => services.links.openLink('photochallenge://join/K7P2QX'));

    expect(await findEventScreen()).toBeOnTheScreen();
});
