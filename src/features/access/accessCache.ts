import type { QueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '../../api/errors';
import { EVENT_LIST_KEY, getEventKey, getEventScopeKey } from '../../api/queryKeys';
import { restartRunningQueries } from '../../api/restartRunningQueries';
import type { Event } from '../../api/types';

/** Client state. It lives in the query cache, so it is saved and discarded together with the events it describes. */
export const ACCESS_LOSSES_KEY = ['accessLosses'] as const;

export type AccessLossReason = 'denied' | 'deleted';

/** All that the app keeps of an event that the user can no longer open. */
export interface AccessLoss {
    eventId: string;
    reason: AccessLossReason;
    /** Null when Home shows no row: the user ended the membership, dismissed the row, or never had the event. */
    eventName: string | null;
}

export function getAccessLossReason(error: unknown): AccessLossReason | null {
    if (hasErrorCode(error, 'access_denied')) {
        return 'denied';
    }
    return hasErrorCode(error, 'event_deleted', 'event_not_found') ? 'deleted' : null;
}

function updateAccessLosses(queryClient: QueryClient, update: (losses: AccessLoss[]) => AccessLoss[]) {
    queryClient.setQueryData<AccessLoss[]>(ACCESS_LOSSES_KEY, (losses = []) => update(losses));
}

/** Replaces everything cached about an event with an `AccessLoss`. An earlier loss of the same event stands. */
export function recordAccessLoss(queryClient: QueryClient, eventId: string, reason: AccessLossReason) {
    const eventName = queryClient.getQueryData<Event>(getEventKey(eventId, 'detail'))?.name ?? null;
    updateAccessLosses(queryClient, (losses) =>
        losses.some((loss) => loss.eventId === eventId) ? losses : [...losses, { eventId, reason, eventName }],
    );

    const queryKey = getEventScopeKey(eventId);
    void queryClient.cancelQueries({ queryKey });
    // A failed query without data stays: its observer would recreate it, fail again and repeat this call forever.
    queryClient.removeQueries({ queryKey, predicate: (query) => query.state.data !== undefined });

    queryClient.setQueryData<Event[]>(EVENT_LIST_KEY, (events) => events?.filter(({ id }) => id !== eventId));
    restartRunningQueries(queryClient, EVENT_LIST_KEY);
}

export function dismissAccessLoss(queryClient: QueryClient, eventId: string) {
    updateAccessLosses(queryClient, (losses) =>
        losses.map((loss) => (loss.eventId === eventId ? { ...loss, eventName: null } : loss)),
    );
}

/** An event that is listed again has been rejoined. */
export function clearRejoinedAccessLosses(queryClient: QueryClient) {
    const events = queryClient.getQueryData<Event[]>(EVENT_LIST_KEY) ?? [];
    updateAccessLosses(queryClient, (losses) => losses.filter((loss) => !events.some(({ id }) => id === loss.eventId)));
}

/** Returns the cached events that the server's list no longer contains. */
export function findUnlistedEventIds(queryClient: QueryClient, listedEvents: Event[]): string[] {
    return queryClient
        .getQueriesData<Event>({ predicate: ({ queryKey }) => queryKey[0] === 'event' && queryKey[2] === 'detail' })
        .flatMap(([, event]) => (event ? [event.id] : []))
        .filter((eventId) => !listedEvents.some(({ id }) => id === eventId));
}

/** Returns the event id of a key built by `getEventKey`, and null for any other key. */
export function getScopedEventId([scope, eventId]: readonly unknown[]): string | null {
    return scope === 'event' && typeof eventId === 'string' ? eventId : null;
}
