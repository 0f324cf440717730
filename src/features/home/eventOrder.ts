import { getEventStatus, type EventStatus, type EventTimes } from '../events/eventStatus';

const STATUS_ORDER: EventStatus[] = ['live', 'upcoming', 'ended', 'purged'];

/** Live events first, then upcoming ones with the next first, then past ones with the latest first. */
export function sortEvents<Item extends EventTimes>(events: Item[], now: number): Item[] {
    function getStatusIndex(event: Item): number {
        return STATUS_ORDER.indexOf(getEventStatus(event, now));
    }

    function getTimeKey(event: Item): number {
        return getEventStatus(event, now) === 'upcoming' ? Date.parse(event.startsAt) : -Date.parse(event.startsAt);
    }

    return [...events].sort(
        (first, second) => getStatusIndex(first) - getStatusIndex(second) || getTimeKey(first) - getTimeKey(second),
    );
}
