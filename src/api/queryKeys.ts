export const EVENT_LIST_KEY = ['events'] as const;

/** Every query about one event has this prefix, so that its data can be refreshed or dropped as a whole. */
export function getEventScopeKey(eventId: string) {
    return ['event', eventId] as const;
}

export function getEventKey(eventId: string, resource: EventResource) {
    return [...getEventScopeKey(eventId), resource] as const;
}

/** A resource's own module may append its parameters to the key. */
export type EventResource = 'detail' | 'photos' | 'ratingQueue' | 'winners' | 'memberships' | 'statistics' | 'reports';
