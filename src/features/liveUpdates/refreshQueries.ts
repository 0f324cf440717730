import type { QueryClient, QueryKey } from '@tanstack/react-query';

import { EVENT_LIST_KEY, getEventKey, type EventResource } from '../../api/queryKeys';
import type { Event } from '../../api/types';
import type { EventChange } from '../../services/ports';
import { EVENT_LIST_SCOPE } from './RefreshScheduler';

const AFFECTED_RESOURCES: Record<EventChange, EventResource[]> = {
    // The end of the event reveals the averages of its photos and empties the rating queue. The event itself
    // is not listed, because `refetchEvent` has already requested it.
    event: ['winners', 'photos', 'ratingQueue'],
    photos: ['detail', 'photos', 'ratingQueue', 'winners', 'memberships', 'statistics', 'reports'],
    ratings: ['detail', 'statistics'],
    memberships: ['detail', 'memberships', 'statistics', 'winners'],
    reports: ['reports', 'statistics'],
};

/** Returns the key of the query that every screen of `scope` shows. */
function getMainKey(scope: string): QueryKey {
    return scope === EVENT_LIST_SCOPE ? EVENT_LIST_KEY : getEventKey(scope, 'detail');
}

/** Returns how many phones get the same messages. For Home, that is the size of the member's largest event. */
export function getScopeMemberCount(queryClient: QueryClient, scope: string): number {
    const events = [queryClient.getQueryData<Event | Event[]>(getMainKey(scope)) ?? []].flat();
    return Math.max(0, ...events.map(({ memberCount }) => memberCount));
}

/** Refetches what `changes` affect and a mounted screen observes. The rest is refetched when it is next shown. */
export function refreshScope(queryClient: QueryClient, scope: string, changes: EventChange[]): void {
    if (scope === EVENT_LIST_SCOPE) {
        void queryClient.invalidateQueries({ queryKey: EVENT_LIST_KEY });
        return;
    }
    for (const resource of new Set(changes.flatMap((change) => AFFECTED_RESOURCES[change]))) {
        void queryClient.invalidateQueries({ queryKey: getEventKey(scope, resource) });
    }
}

export function refetchScopeIfStale(queryClient: QueryClient, scope: string): void {
    void queryClient.refetchQueries(
        { queryKey: getMainKey(scope), type: 'active', stale: true },
        { cancelRefetch: false },
    );
}

/** Makes one request: an open event also updates the list, and the list updates the events that are not open. */
export function refetchEvent(queryClient: QueryClient, eventId: string): void {
    const isOpen = queryClient.getQueryCache().find({ queryKey: getMainKey(eventId), type: 'active' }) !== undefined;
    void queryClient.invalidateQueries({ queryKey: getMainKey(isOpen ? eventId : EVENT_LIST_SCOPE) });
}
