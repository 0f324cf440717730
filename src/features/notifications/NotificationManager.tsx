import { useLocaleSync, usePushTokenSync } from './pushSync';
import { useNotificationTaps } from './useNotificationTaps';
import { useScheduledNotifications } from './useScheduledNotifications';

/** Keeps the scheduled notifications and the server's push settings current, and opens what a tap is about. */
export function NotificationManager() {
    useScheduledNotifications();
    useNotificationTaps();
    usePushTokenSync();
    useLocaleSync();
    return null;
}
