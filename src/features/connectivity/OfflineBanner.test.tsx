import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';

import { advanceAppTime, createGuestPhone, InMemoryServer, selectTab, type Phone } from '../../../dev/testing';
import { PROBE_INTERVAL_MS, PROBE_TIMEOUT_MS } from '../../api/connectivity';
import { HOUR_MS, MINUTE_MS } from '../../utils/duration';

const BANNER = 'Offline – showing saved data';
const EVENT_NAME = /Lena & Jonas/;

describe('a cold start without a network', () => {
    async function restartOffline(phone: Phone) {
        screen.unmount();
        phone.services.networkStatus.setConnected(false);
        await phone.openEvent();
    }

    test('shows the saved tasks under the banner', async () => {
        const phone = createGuestPhone();
        await phone.launchApp();
        await screen.findByText(EVENT_NAME);

        await restartOffline(phone);

        expect(await screen.findByText('Best dance move')).toBeOnTheScreen();
        expect(screen.getByText(BANNER)).toBeOnTheScreen();
    });

    test('shows the saved gallery', async () => {
        const phone = createGuestPhone();
        phone.server.addPhoto({ task: phone.event.tasks[0] });
        await phone.openEvent();
        await selectTab('Gallery');
        await screen.findByRole('button', { name: /Photo by Marie/ });

        await restartOffline(phone);
        await selectTab('Gallery');

        expect(await screen.findByRole('button', { name: /Photo by Marie/ })).toBeOnTheScreen();
    });

    test('shows the saved winners', async () => {
        const phone = createGuestPhone({ status: 'ended' });
        phone.server.addPhoto({ task: phone.event.tasks[0], stars: [5, 4] });
        await phone.openEvent();
        await screen.findByText('Marie');

        await restartOffline(phone);

        expect(await screen.findByText('4.5')).toBeOnTheScreen();
    });

    test('corrects a wrong phone clock with the saved offset', async () => {
        const server = new InMemoryServer();
        server.setClock(Date.now() + 2 * HOUR_MS);
        const tasks = [{ title: 'The first dance', closesAt: server.getNow().getTime() + 48.5 * MINUTE_MS }];
        const phone = createGuestPhone({ tasks }, server);
        await phone.openEvent();

        await restartOffline(phone);

        expect(await screen.findByText('Open · 48 min left')).toBeOnTheScreen();
    });
});

test.each([200, 401])('a captive portal that answers %d counts as offline and ends no session', async (status) => {
    const { server, services, user, launchApp } = createGuestPhone();
    server.setMode({ type: 'captivePortal', status });

    await launchApp();

    expect(await screen.findByText(BANNER)).toBeOnTheScreen();
    expect(services.tokenStorage.token).toBe(user.token);
});

test('a connection on which nothing passes counts as offline', async () => {
    const { server, launchApp } = createGuestPhone();
    server.setMode({ type: 'slow', delayMs: HOUR_MS });
    await launchApp();

    await advanceAppTime(PROBE_TIMEOUT_MS);

    expect(screen.getByText(BANNER)).toBeOnTheScreen();
});

test('the banner goes and the events load once the API answers, without any network change', async () => {
    const { server, launchApp } = createGuestPhone();
    server.setMode({ type: 'captivePortal' });
    await launchApp();
    await screen.findByText(BANNER);

    server.setMode({ type: 'normal' });
    await waitForElementToBeRemoved(() => screen.queryByText(BANNER), { timeout: 2 * PROBE_INTERVAL_MS });

    expect(await screen.findByText(EVENT_NAME)).toBeOnTheScreen();
});
