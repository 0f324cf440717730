import type { EventRecord, Schemas, TaskRecord, TimeWindow } from './records';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

const RETENTION_MS = 30 * DAY_MS;

export type Instant = Date | string | number;

export function toEpochMs(instant: Instant): number {
    return new Date(instant).getTime();
}

export function formatInstant(epochMs: number): string {
    return new Date(epochMs).toISOString();
}

export function getPurgeAt(event: EventRecord): number {
    return event.endsAt + RETENTION_MS;
}

export function getEventStatus(event: EventRecord, now: number): Schemas['Event']['status'] {
    if (now >= getPurgeAt(event)) return 'purged';
    if (now >= event.endsAt) return 'ended';
    return now >= event.startsAt ? 'live' : 'upcoming';
}

export function getTaskWindow(task: TaskRecord): TimeWindow {
    return task.customWindow ?? { opensAt: task.event.startsAt, closesAt: task.event.endsAt };
}

export function getTaskState(task: TaskRecord, now: number): Schemas['Task']['state'] {
    const { opensAt, closesAt } = getTaskWindow(task);
    if (now >= closesAt) return 'closed';
    return now >= opensAt ? 'open' : 'upcoming';
}

export function isWindowInside(window: TimeWindow, event: Pick<EventRecord, 'startsAt' | 'endsAt'>): boolean {
    return event.startsAt <= window.opensAt && window.closesAt <= event.endsAt;
}
