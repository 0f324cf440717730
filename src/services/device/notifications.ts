import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { SECOND_MS } from '../../utils/duration';
import type { LocalNotification, LocalNotifications, NotificationTarget, PushService, Unsubscribe } from '../ports';
import { toPermissionStatus } from './permissions';

const ANDROID_CHANNEL_ID = 'reminders';

/** iOS truncates a trigger to whole seconds and rejects one that is not in the future. */
const MIN_TRIGGER_DELAY_MS = 2 * SECOND_MS;

type NotificationSource = 'local' | 'push';

function getSource({ trigger }: Notifications.NotificationRequest): NotificationSource {
    return trigger && 'type' in trigger && trigger.type === 'push' ? 'push' : 'local';
}

function parseTarget({ content }: Notifications.NotificationRequest): NotificationTarget | null {
    const { eventId, taskId } = content.data ?? {};
    if (typeof eventId !== 'string') {
        return null;
    }
    return typeof taskId === 'string' ? { eventId, taskId } : { eventId };
}

/** Reports each tap on a notification from `source` once, including a tap from before the subscription. */
function subscribeToTaps(source: NotificationSource, listener: (target: NotificationTarget) => void): Unsubscribe {
    function handleResponse(response: Notifications.NotificationResponse | null): void {
        const request = response?.notification.request;
        const target = request && getSource(request) === source ? parseTarget(request) : null;
        if (target) {
            // The system would hand the same response to the next subscriber.
            Notifications.clearLastNotificationResponse();
            listener(target);
        }
    }

    handleResponse(Notifications.getLastNotificationResponse());
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    return () => subscription.remove();
}

/** Android 13 and later show the permission prompt only once a channel exists. */
async function createAndroidChannel(): Promise<void> {
    if (Platform.OS === 'android') {
        await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
            name: 'Knipsfest',
            importance: Notifications.AndroidImportance.HIGH,
        });
    }
}

async function scheduleNotifications(notifications: LocalNotification[]): Promise<void> {
    await createAndroidChannel();
    await Notifications.cancelAllScheduledNotificationsAsync();
    for (const { id, title, body, target, triggerAt } of notifications) {
        if (triggerAt >= Date.now() + MIN_TRIGGER_DELAY_MS) {
            await Notifications.scheduleNotificationAsync({
                identifier: id,
                content: { title, body, sound: true, data: { ...target } },
                trigger: {
                    type: Notifications.SchedulableTriggerInputTypes.DATE,
                    date: triggerAt,
                    channelId: ANDROID_CHANNEL_ID,
                },
            });
        }
    }
}

export function createLocalNotifications(): LocalNotifications {
    // Without a handler, a notification that is due while the app is in front is dropped.
    Notifications.setNotificationHandler({
        handleNotification: async () => ({
            shouldShowBanner: true,
            shouldShowList: true,
            shouldPlaySound: false,
            shouldSetBadge: false,
        }),
    });
    let lastReplacement = Promise.resolve();

    return {
        permission: {
            getStatus: async () => toPermissionStatus(await Notifications.getPermissionsAsync()),
            async request() {
                await createAndroidChannel();
                return toPermissionStatus(await Notifications.requestPermissionsAsync());
            },
        },
        replaceScheduled(notifications) {
            // The previous call's failure has been reported to its own caller.
            lastReplacement = lastReplacement.catch(() => undefined).then(() => scheduleNotifications(notifications));
            return lastReplacement;
        },
        onOpen: (listener) => subscribeToTaps('local', listener),
    };
}

export const pushService: PushService = {
    // The request rejects on Android, where the build has no Firebase project, and wherever APNs is unavailable.
    register: () =>
        Notifications.getDevicePushTokenAsync().then(
            ({ data }) => String(data),
            () => null,
        ),
    onReminder: (callback) => subscribeToTaps('push', callback),
};
