import { act, screen, waitFor } from '@testing-library/react-native';

import { FAKE_PUSH_TOKEN } from '../../../dev/FakePushService';
import { createGuestPhone, pressButton, pressText, renderApp, setAppState } from '../../../dev/testing';
import { HOUR_MS } from '../../utils/duration';

function getScheduledIds(services) {
    return services.localNotifications.scheduled.map(({ id }) => id);
}

function createPhoneWithPermission(permission = 'granted') {
    const phone = createGuestPhone();
    phone.services.localNotifications.permission.status = permission;
    return phone;
}

async function launchWithSchedule(phone = createPhoneWithPermission()) {
    const app = await phone.launchApp();
    await waitFor(() => expect(phone.services.localNotifications.scheduled).toHaveLength(2));
    return { ...phone, ...app };
}

describe('scheduling', () => {
    test('schedules the winners and the expiry reminder of a joined event', async () => {
        const { services, event } = await launchWithSchedule();

        expect(getScheduledIds(services)).toEqual([`winners-${event.id}`, `expiry-${event.id}`]);
    });

    test('follows a change of the end time', async () => {
        const { services, event } = await launchWithSchedule();
        const [{ triggerAt }] = services.localNotifications.scheduled;

        event.endsAt += HOUR_MS;
        act(() => services.liveUpdates.reportReconnect());

        await waitFor(() =>
            expect(services.localNotifications.scheduled[0].triggerAt).toBeGreaterThan(triggerAt + HOUR_MS / 2),
        );
    });

    test('reminds of a photo that is waiting for a signal', async () => {
        const { services, event } = await launchWithSchedule();
        const [task] = event.tasks;
        act(() => services.localNotifications.tapNotification({ eventId: event.id, taskId: task.id }));
        act(() => services.networkStatus.setConnected(false));

        await pressButton('Choose from library');

        await waitFor(() => expect(getScheduledIds(services)).toContain(`upload-${task.id}`));
    });

    test('a loss of access cancels the notifications', async () => {
        const { server, services, event, user } = await launchWithSchedule();

        act(() => server.removeMember(event, user));

        await waitFor(() => expect(getScheduledIds(services)).toEqual([]));
    });

    test('the end of the session cancels the notifications', async () => {
        const { server, services } = await launchWithSchedule();

        server.setMode({ type: 'refusing', status: 401 });
        act(() => services.liveUpdates.reportReconnect());

        await screen.findByText('Continue');
        expect(getScheduledIds(services)).toEqual([]);
    });

    test('closing the app keeps the notifications', async () => {
        const { services } = await launchWithSchedule();

        screen.unmount();

        expect(getScheduledIds(services)).toHaveLength(2);
    });

    test('a permission granted in the system settings takes effect on return', async () => {
        const { services, event } = createPhoneWithPermission('denied');
        await renderApp({ services });
        await screen.findByText(event.name);

        await setAppState('background');
        services.localNotifications.permission.status = 'granted';
        await setAppState('active');

        await waitFor(() => expect(getScheduledIds(services)).toHaveLength(2));
    });
});

describe('push', () => {
    /** `InMemoryServer` has no gateway, so its `pushEnabled` is always false. */
    function simulatePushGateway(server, services, user) {
        jest.spyOn(services.httpTransport, 'fetch').mockImplementation(async (request) => {
            const response = await server.fetch(request);
            return request.url.endsWith('/me')
                ? Response.json({ ...(await response.json()), pushEnabled: user.pushToken !== null }, response)
                : response;
        });
    }

    test('the token is sent to the server', async () => {
        const { user } = await launchWithSchedule();

        await waitFor(() => expect(user.pushToken).toBe(FAKE_PUSH_TOKEN));
    });

    test('the token is cleared once the permission is withdrawn', async () => {
        const { server, services, user } = createPhoneWithPermission('denied');
        user.pushToken = FAKE_PUSH_TOKEN;
        simulatePushGateway(server, services, user);

        await renderApp({ services });

        await waitFor(() => expect(user.pushToken).toBeNull());
    });

    test('registering replaces the local expiry reminder', async () => {
        const { server, services, user, event } = createPhoneWithPermission();
        simulatePushGateway(server, services, user);

        await renderApp({ services });

        await waitFor(() => expect(user.pushToken).toBe(FAKE_PUSH_TOKEN));
        await waitFor(() => expect(getScheduledIds(services)).toEqual([`winners-${event.id}`]));
    });

    test('a tap on the reminder opens the event', async () => {
        const { services, event } = await launchWithSchedule();

        act(() => services.pushService.fireReminder(event.id));

        expect(await screen.findByRole('tab', { name: 'Tasks' })).toBeOnTheScreen();
    });
});

test('a tap that launches the app opens the task', async () => {
    const { services, event } = createPhoneWithPermission();
    services.localNotifications.launchTarget = { eventId: event.id, taskId: event.tasks[0].id };

    await renderApp({ services });

    expect(await screen.findByRole('button', { name: 'Take photo' })).toBeOnTheScreen();
});

describe('the permission prompt', () => {
    async function launchWithoutPermission() {
        const phone = createPhoneWithPermission('undetermined');
        const app = await phone.launchApp();
        await pressText(phone.event.name);
        await screen.findByText('Don’t miss a moment');
        return { ...phone, ...app };
    }

    test('the system is not asked before the guest agrees', async () => {
        const { services } = await launchWithoutPermission();

        expect(services.localNotifications.permission.promptCount).toBe(0);
    });

    test('agreeing schedules the notifications', async () => {
        const { services } = await launchWithoutPermission();

        await pressButton('Notify me');

        await waitFor(() => expect(getScheduledIds(services)).toHaveLength(2));
    });

    test('declining is remembered after a restart', async () => {
        const { event, restart } = await launchWithoutPermission();
        await pressButton('No thanks');

        await restart();
        await pressText(event.name);

        await screen.findByText('The first dance');
        expect(screen.queryByText('Don’t miss a moment')).toBeNull();
    });
});
