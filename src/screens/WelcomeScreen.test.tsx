import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeServices, InMemoryServer, pressButton, renderApp } from '../../dev/testing';

function typeNickname(nickname: string) {
    fireEvent.changeText(screen.getByLabelText('What should we call you?'), nickname);
}

test('a valid nickname creates a session and leads to Home', async () => {
    const { server } = await renderApp();

    typeNickname('  Jil ');
    await pressButton('Continue');

    await screen.findByRole('button', { name: 'Join event' });
    expect(server.getUsers()).toMatchObject([{ nickname: 'Jil' }]);
});

test('three characters with two letters get the reason', async () => {
    await renderApp();

    typeNickname('Jo1');

    expect(screen.getByText('Your nickname needs at least 3 letters.')).toBeOnTheScreen();
});

test('the first letters of a nickname show no error', async () => {
    await renderApp();

    typeNickname('Jo');

    expect(screen.queryByText('Your nickname needs at least 3 letters.')).toBeNull();
});

test('a failed session can be retried', async () => {
    const { server } = await renderApp();
    server.setMode({ type: 'refusing', status: 503 });
    typeNickname('Jil');
    await pressButton('Continue');
    await screen.findByText('Knipsfest is unavailable right now. Please try again shortly.');
    server.setMode({ type: 'normal' });

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Join event' })).toBeOnTheScreen();
});

test('a legal link opens its page in the app’s language', async () => {
    const services = createFakeServices(new InMemoryServer());
    services.systemSettings.languageCodes = ['de'];
    await renderApp({ services });

    fireEvent.press(screen.getByRole('link', { name: 'Datenschutz' }));

    expect(services.links.openedWebPages).toEqual([`${services.apiBaseUrl}/legal/privacy?locale=de`]);
});

test('an invitation link that was opened before Welcome joins after it', async () => {
    const services = createFakeServices(new InMemoryServer());
    services.server.createEvent({ joinCode: 'K7P2QX' });
    services.links.initialUrl = 'photochallenge://join/K7P2QX';
    await renderApp({ services });
    await screen.findByText('You’re invited!');

    typeNickname('Jil');
    await pressButton('Continue');

    expect(await screen.findByRole('tab', { name: 'Tasks' })).toBeOnTheScreen();
});
