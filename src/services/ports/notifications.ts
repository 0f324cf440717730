import type { Unsubscribe } from './network';
import type { Permission } from './system';

export interface NotificationTarget {
    eventId: string;
    taskId?: string;
}

export interface LocalNotification {
    id: string;
    title: string;
    body: string;
    /** Milliseconds since the epoch on the phone's clock, not the server's. */
    triggerAt: number;
    target: NotificationTarget;
}

export interface LocalNotifications {
    permission: Permission;
    /** Cancels every scheduled notification and schedules `notifications`. Calls take effect in call order. */
    replaceScheduled(notifications: LocalNotification[]): Promise<void>;
    /** Reports taps on local notifications, including the tap that launched the app. */
    onOpen(listener: (target: NotificationTarget) => void): Unsubscribe;
}

export interface PushService {
    /** Resolves to the device's push token, or to null where push is unavailable. */
    register(): Promise<string | null>;
    /** Reports taps on the server's expiry reminder. */
    onReminder(callback: (reminder: { eventId: string }) => void): Unsubscribe;
}
