import { screen } from '@testing-library/react-native';

import { advanceAppTime, createGuestPhone, pressButton, renderApp, setAppState } from '../../../dev/testing';
import { QUERY_CACHE_STORAGE_KEY } from '../../api/queryPersistence';
import { MINUTE_MS } from '../../utils/duration';

const EVENT_NAME = 'Lena & Jonas';

test('a 401 deletes the saved data', async () => {
    const { server, services, openEvent } = createGuestPhone();
    const { restart } = await openEvent();
    server.setMode({ type: 'refusing', status: 401 }, /^GET \/events$/);

    await restart();
    await screen.findByRole('button', { name: 'Continue' });
    await advanceAppTime(MINUTE_MS);

    expect(services.keyValueStorage.get(QUERY_CACHE_STORAGE_KEY) ?? '').not.toContain(EVENT_NAME);
});

test('a token that outlived the saved data loads the events again', async () => {
    const { services, openEvent } = createGuestPhone();
    await openEvent();
    screen.unmount();
    services.keyValueStorage.values.clear();

    await renderApp({ services });

    expect(await screen.findByText(EVENT_NAME)).toBeOnTheScreen();
});

test('saved data that outlived the token is deleted', async () => {
    const { services, openEvent } = createGuestPhone();
    const { restart } = await openEvent();
    services.tokenStorage.token = null;

    await restart();

    await screen.findByRole('button', { name: 'Continue' });
    expect(services.keyValueStorage.get(QUERY_CACHE_STORAGE_KEY)).toBeUndefined();
});

test('a locked keychain does not lead to Welcome, and is read again on foreground', async () => {
    const { services, launchApp } = createGuestPhone();
    services.tokenStorage.isLocked = true;
    await launchApp();
    await screen.findByText('Something went wrong');

    services.tokenStorage.isLocked = false;
    await setAppState('active');

    expect(await screen.findByText(EVENT_NAME)).toBeOnTheScreen();
});

test('a failed keychain read keeps the saved data', async () => {
    const { services, openEvent } = createGuestPhone();
    const { restart } = await openEvent();
    services.tokenStorage.isLocked = true;
    services.networkStatus.isConnected = false;
    await restart();

    services.tokenStorage.isLocked = false;
    await pressButton('Retry');

    expect(await screen.findByText(EVENT_NAME)).toBeOnTheScreen();
});
