import type { Event, User } from '../../api/types';
import type { Translate } from '../../i18n/translate';
import type { LocalNotification } from '../../services/ports';
import { DAY_MS, MINUTE_MS } from '../../utils/duration';

/** iOS keeps 64 scheduled notifications and silently discards the rest. */
const MAX_SCHEDULED_COUNT = 60;

const EXPIRY_REMINDER_LEAD_MS = 3 * DAY_MS;

/** Relative to `closesAt`. The first one still ahead is used; the last lies in the grace period. */
const UPLOAD_REMINDER_OFFSETS_MS = [-10 * MINUTE_MS, -2 * MINUTE_MS, 3 * MINUTE_MS];

export interface NotificationPlanInput {
    events: Event[];
    pendingUploads: { taskId: string }[];
    /** Undefined until it has loaded. */
    user: Pick<User, 'pushEnabled'> | undefined;
    /** The server's time. */
    now: number;
    /** The server's time minus the phone's time. */
    clockOffsetMs: number;
    t: Translate;
}

function planWinners(event: Event, { t }: NotificationPlanInput): LocalNotification {
    return {
        id: `winners-${event.id}`,
        title: t('notifications.winners.title'),
        body: t('notifications.winners.body', { event: event.name }),
        triggerAt: Date.parse(event.endsAt),
        target: { eventId: event.id },
    };
}

/** With `pushEnabled` the server sends this reminder, and a member gets only one. */
function planExpiryReminder(event: Event, { user, t }: NotificationPlanInput): LocalNotification[] {
    if (user === undefined || user.pushEnabled) {
        return [];
    }
    return [
        {
            id: `expiry-${event.id}`,
            title: t('notifications.expiry.title'),
            body: t('notifications.expiry.body', { event: event.name }),
            triggerAt: Date.parse(event.purgeAt) - EXPIRY_REMINDER_LEAD_MS,
            target: { eventId: event.id },
        },
    ];
}

function planTaskOpenings(event: Event, { t }: NotificationPlanInput): LocalNotification[] {
    return event.tasks
        .filter((task) => Date.parse(task.opensAt) > Date.parse(event.startsAt))
        .map((task) => ({
            id: `task-${task.id}`,
            title: t('notifications.taskOpened.title', { task: task.title }),
            body: t('notifications.taskOpened.body', { event: event.name }),
            triggerAt: Date.parse(task.opensAt),
            target: { eventId: event.id, taskId: task.id },
        }));
}

function planUploadReminders(event: Event, { pendingUploads, now, t }: NotificationPlanInput): LocalNotification[] {
    return event.tasks
        .filter((task) => pendingUploads.some(({ taskId }) => taskId === task.id))
        .flatMap((task) =>
            UPLOAD_REMINDER_OFFSETS_MS.map((offsetMs) => Date.parse(task.closesAt) + offsetMs)
                .filter((triggerAt) => triggerAt > now)
                .slice(0, 1)
                .map((triggerAt) => ({
                    id: `upload-${task.id}`,
                    title: t('notifications.pendingUpload.title'),
                    body: t('notifications.pendingUpload.body', { task: task.title }),
                    triggerAt,
                    target: { eventId: event.id, taskId: task.id },
                })),
        );
}

/** Returns every local notification that should be scheduled at `now`, soonest first, on the phone's clock. */
export function planNotifications(input: NotificationPlanInput): LocalNotification[] {
    return input.events
        .flatMap((event) => [
            planWinners(event, input),
            ...planExpiryReminder(event, input),
            ...planTaskOpenings(event, input),
            ...planUploadReminders(event, input),
        ])
        .filter(({ triggerAt }) => triggerAt > input.now)
        .sort((first, second) => first.triggerAt - second.triggerAt)
        .slice(0, MAX_SCHEDULED_COUNT)
        .map((notification) => ({ ...notification, triggerAt: notification.triggerAt - input.clockOffsetMs }));
}
