import { act, screen } from '@testing-library/react-native';

import {
    createFakeServices,
    InMemoryServer,
    pressButton,
    renderApp,
    setAppState,
    type FakeServices,
} from '../../dev/testing';

const APP_LINK = 'photochallenge://join/K7P2QX';

function createServicesWithEvent() {
    const services = createFakeServices(new InMemoryServer());
    services.server.createEvent({ joinCode: 'K7P2QX' });
    return services;
}

async function openScanner(services: FakeServices) {
    await renderApp({ services, token: services.server.createUser().token });
    await pressButton('Join event');
    await pressButton('Scan QR');
}

async function scanQrCodes(services: FakeServices, ...texts: string[]) {
    await screen.findByTestId('camera');
    await act(async () => texts.forEach((text) => services.camera.scanQrCode(text)));
}

test.each([APP_LINK, 'https://api.knipsfest.test/join/K7P2QX'])('scanning %s opens the event', async (link) => {
    const services = createServicesWithEvent();
    await openScanner(services);

    await scanQrCodes(services, link);

    expect(await screen.findByRole('tab', { name: 'Tasks' })).toBeOnTheScreen();
});

test('a code that the camera reports many times joins once', async () => {
    const services = createServicesWithEvent();
    await openScanner(services);

    await scanQrCodes(services, APP_LINK, APP_LINK, APP_LINK);

    await screen.findByRole('tab', { name: 'Tasks' });
    expect(services.server.findRequests(/events\/join/)).toHaveLength(1);
});

test('the same code can be scanned again after a failed join', async () => {
    const services = createServicesWithEvent();
    services.server.setMode({ type: 'refusing', status: 503 }, /events\/join/);
    await openScanner(services);
    await scanQrCodes(services, APP_LINK);
    await screen.findByRole('alert');
    services.server.setMode({ type: 'normal' });

    await pressButton('Scan QR');
    await scanQrCodes(services, APP_LINK);

    expect(await screen.findByRole('tab', { name: 'Tasks' })).toBeOnTheScreen();
});

test('the camera is unmounted while another screen covers the scanner', async () => {
    const services = createServicesWithEvent();
    await openScanner(services);
    await screen.findByTestId('camera');

    act(() => services.links.openLink('photochallenge://join/ZZZZZZ'));

    await screen.findByText('Event not found or no longer available');
    expect(screen.queryByTestId('camera', { includeHiddenElements: true })).toBeNull();
});

test('a QR code that is no invitation gets a message', async () => {
    const services = createServicesWithEvent();
    await openScanner(services);

    await scanQrCodes(services, 'https://example.org/menu');

    expect(screen.getByText('That QR code isn’t a Knipsfest invitation.')).toBeOnTheScreen();
});

test('a camera that fails to start gets a message', async () => {
    const services = createServicesWithEvent();
    services.camera.isAvailable = false;

    await openScanner(services);

    expect(await screen.findByText('The camera didn’t start')).toBeOnTheScreen();
});

describe('with the permission denied', () => {
    async function openDeniedScanner() {
        const services = createServicesWithEvent();
        services.cameraPermission.promptAnswer = 'denied';
        await openScanner(services);
        await screen.findByText('The camera is off');
        return services;
    }

    test('"Open settings" opens the system settings', async () => {
        const services = await openDeniedScanner();

        await pressButton('Open settings');

        expect(services.systemSettings.openCount).toBe(1);
    });

    test('code entry stays available', async () => {
        await openDeniedScanner();

        await pressButton('Type the code instead');

        expect(screen.getByLabelText('Event code')).toBeOnTheScreen();
    });

    test('the camera starts on returning from the settings with the permission', async () => {
        const services = await openDeniedScanner();
        services.cameraPermission.status = 'granted';

        await setAppState('active');

        expect(screen.getByTestId('camera')).toBeOnTheScreen();
    });
});
