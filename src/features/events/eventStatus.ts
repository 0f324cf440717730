import { useClockValue } from '../../api/ConnectionProvider';
import type { Event } from '../../api/types';
import { DAY_MS } from '../../utils/duration';

export type EventStatus = Event['status'];

export type EventTimes = Pick<Event, 'startsAt' | 'endsAt' | 'purgeAt'>;

const EXPIRING_DAY_COUNT = 7;

/** Derived from the clock, never read from `event.status`, which is only as recent as the last reply. */
export function getEventStatus(event: EventTimes, now: number): EventStatus {
    if (now >= Date.parse(event.purgeAt)) {
        return 'purged';
    }
    if (now >= Date.parse(event.endsAt)) {
        return 'ended';
    }
    return now >= Date.parse(event.startsAt) ? 'live' : 'upcoming';
}

/** Rounded up, so the last day reads 1. */
export function getDaysUntilPurge(event: EventTimes, now: number): number {
    return Math.ceil((Date.parse(event.purgeAt) - now) / DAY_MS);
}

export function isExpiring(event: EventTimes, now: number): boolean {
    return getEventStatus(event, now) === 'ended' && getDaysUntilPurge(event, now) <= EXPIRING_DAY_COUNT;
}

export function useEventStatus(event: EventTimes): EventStatus {
    return useClockValue((now) => getEventStatus(event, now));
}
