import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createLocalNotifications, pushService } from './notifications';

const mockSystem = { scheduledIds: [], lastResponse: null, responseListeners: new Set() };

jest.mock('expo-notifications', () => ({
    AndroidImportance: { HIGH: 6 },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    setNotificationHandler: jest.fn(),
    setNotificationChannelAsync: jest.fn(),
    getDevicePushTokenAsync: jest.fn(),
    requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
    scheduleNotificationAsync: jest.fn(async ({ identifier }) => mockSystem.scheduledIds.push(identifier)),
    cancelAllScheduledNotificationsAsync: async () => (mockSystem.scheduledIds = []),
    getLastNotificationResponse: () => mockSystem.lastResponse,
    clearLastNotificationResponse: () => (mockSystem.lastResponse = null),
    addNotificationResponseReceivedListener: (listener) => {
        mockSystem.responseListeners.add(listener);
        return { remove: () => mockSystem.responseListeners.delete(listener) };
    },
}));

beforeEach(() => Object.assign(mockSystem, { scheduledIds: [], lastResponse: null, responseListeners: new Set() }));

function createNotification(id, delayMs = 60_000) {
    return { id, title: 'Title', body: 'Body', triggerAt: Date.now() + delayMs, target: { eventId: 'event-1' } };
}

function tapNotification(triggerType, data) {
    const response = { notification: { request: { trigger: { type: triggerType }, content: { data } } } };
    mockSystem.lastResponse = response;
    mockSystem.responseListeners.forEach((listener) => listener(response));
}

function subscribeToBothSources() {
    const listeners = { onOpen: jest.fn(), onReminder: jest.fn() };
    createLocalNotifications().onOpen(listeners.onOpen);
    pushService.onReminder(listeners.onReminder);
    return listeners;
}

describe('scheduling', () => {
    test('the last of two overlapping replacements wins', async () => {
        const { replaceScheduled } = createLocalNotifications();

        await Promise.all([
            replaceScheduled([createNotification('a'), createNotification('b')]),
            replaceScheduled([createNotification('c')]),
        ]);

        expect(mockSystem.scheduledIds).toEqual(['c']);
    });

    test('a failed replacement does not block the next one', async () => {
        const { replaceScheduled } = createLocalNotifications();
        Notifications.scheduleNotificationAsync.mockRejectedValueOnce(new Error('Failed'));
        await expect(replaceScheduled([createNotification('a')])).rejects.toThrow('Failed');

        await replaceScheduled([createNotification('b')]);

        expect(mockSystem.scheduledIds).toEqual(['b']);
    });

    test('a notification whose time has passed is left out', async () => {
        await createLocalNotifications().replaceScheduled([
            createNotification('past', -1),
            createNotification('future'),
        ]);

        expect(mockSystem.scheduledIds).toEqual(['future']);
    });

    test('asking for the permission creates a channel on Android only', async () => {
        await createLocalNotifications().permission.request();

        expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
    });
});

describe('taps', () => {
    test('a tap on a local notification reaches onOpen only', () => {
        const { onOpen, onReminder } = subscribeToBothSources();

        tapNotification('date', { eventId: 'event-1', taskId: 'task-1' });

        expect(onOpen.mock.calls).toEqual([[{ eventId: 'event-1', taskId: 'task-1' }]]);
        expect(onReminder).not.toHaveBeenCalled();
    });

    test('a tap on a push message reaches onReminder only', () => {
        const { onOpen, onReminder } = subscribeToBothSources();

        tapNotification('push', { eventId: 'event-1' });

        expect(onReminder.mock.calls).toEqual([[{ eventId: 'event-1' }]]);
        expect(onOpen).not.toHaveBeenCalled();
    });

    test('the tap that launched the app reaches its listener', () => {
        tapNotification('push', { eventId: 'event-1' });

        const { onReminder } = subscribeToBothSources();

        expect(onReminder.mock.calls).toEqual([[{ eventId: 'event-1' }]]);
    });

    test('a handled tap is not repeated to a later subscriber', () => {
        subscribeToBothSources();
        tapNotification('date', { eventId: 'event-1' });

        const { onOpen } = subscribeToBothSources();

        expect(onOpen).not.toHaveBeenCalled();
    });

    test('a message without an event id is ignored', () => {
        const { onReminder } = subscribeToBothSources();

        tapNotification('push', null);

        expect(onReminder).not.toHaveBeenCalled();
    });
});

describe('register', () => {
    test("resolves to the device's token", async () => {
        Notifications.getDevicePushTokenAsync.mockResolvedValue({ type: 'ios', data: 'device-token' });

        await expect(pushService.register()).resolves.toBe('device-token');
    });

    test('resolves to null where push is unavailable', async () => {
        Notifications.getDevicePushTokenAsync.mockRejectedValue(new Error('Default FirebaseApp is not initialized'));

        await expect(pushService.register()).resolves.toBeNull();
    });
});
