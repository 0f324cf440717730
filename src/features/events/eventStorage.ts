import type { KeyValueStorage } from '../../services/ports';
import { trySetValue } from '../../services/trySetValue';

const EVENT_STATE_STORAGE_KEY = 'eventState.v1';

/** What only this phone knows about an event. Unlike the query cache, it is written at once. */
export interface EventState {
    isRevealShown?: boolean;
    /** The photos that "Download all" has saved to the library. */
    savedPhotoIds?: string[];
}

function readEventStates(storage: KeyValueStorage): Record<string, EventState> {
    return JSON.parse(storage.get(EVENT_STATE_STORAGE_KEY) ?? '{}');
}

export function readEventState(storage: KeyValueStorage, eventId: string): EventState {
    return readEventStates(storage)[eventId] ?? {};
}

/** Returns false when a full disk refuses the write. */
export function updateEventState(storage: KeyValueStorage, eventId: string, changes: EventState): boolean {
    const states = readEventStates(storage);
    states[eventId] = { ...states[eventId], ...changes };
    return trySetValue(storage, EVENT_STATE_STORAGE_KEY, JSON.stringify(states));
}

export function removeEventStates(storage: KeyValueStorage, eventIds: string[]): void {
    const states = readEventStates(storage);
    eventIds.forEach((eventId) => delete states[eventId]);
    trySetValue(storage, EVENT_STATE_STORAGE_KEY, JSON.stringify(states));
}

export function removeAllEventStates(storage: KeyValueStorage): void {
    storage.remove(EVENT_STATE_STORAGE_KEY);
}
