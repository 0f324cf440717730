import type { QueryClient } from '@tanstack/react-query';

import { EVENT_LIST_KEY, getEventKey, getEventScopeKey } from '../../api/queryKeys';
import type { Event } from '../../api/types';

/** The events whose photos were already dropped. Without it, every launch would empty the image cache again. */
const EXPIRED_EVENT_IDS_KEY = ['expiredEventIds'] as const;

function omitPhotos(event: Event): Event {
    return { ...event, coverPhoto: null, tasks: event.tasks.map((task) => ({ ...task, ownPhoto: null })) };
}

function dropEventPhotos(queryClient: QueryClient, eventId: string) {
    queryClient.removeQueries({
        queryKey: getEventScopeKey(eventId),
        predicate: ({ queryKey }) => queryKey[2] !== 'detail',
    });
    queryClient.setQueryData<Event>(getEventKey(eventId, 'detail'), (event) => event && omitPhotos(event));
    queryClient.setQueryData<Event[]>(EVENT_LIST_KEY, (events) =>
        events?.map((event) => (event.id === eventId ? omitPhotos(event) : event)),
    );
}

/** Drops all but the event itself for each of `expiredEventIds` that is new. Returns those ids. */
export function dropNewlyExpiredEvents(queryClient: QueryClient, expiredEventIds: string[]): string[] {
    const previousEventIds = queryClient.getQueryData<string[]>(EXPIRED_EVENT_IDS_KEY) ?? [];
    const newEventIds = expiredEventIds.filter((eventId) => !previousEventIds.includes(eventId));
    newEventIds.forEach((eventId) => dropEventPhotos(queryClient, eventId));
    queryClient.setQueryData(EXPIRED_EVENT_IDS_KEY, expiredEventIds);
    return newEventIds;
}
