import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { fetchAllPages, getData, MAX_PAGE_SIZE } from '../../api/client';
import { EVENT_LIST_KEY, getEventKey } from '../../api/queryKeys';
import { restartRunningQueries } from '../../api/restartRunningQueries';
import type { Event } from '../../api/types';

function replaceListedEvent(queryClient: QueryClient, event: Event) {
    queryClient.setQueryData<Event[]>(EVENT_LIST_KEY, (events) =>
        events?.map((listedEvent) => (listedEvent.id === event.id ? event : listedEvent)),
    );
}

/** Writes an event that a mutation returned into its own query and into Home's list. */
export function storeEvent(queryClient: QueryClient, event: Event) {
    queryClient.setQueryData(getEventKey(event.id, 'detail'), event);
    queryClient.setQueryData<Event[]>(EVENT_LIST_KEY, (events = []) => [
        event,
        ...events.filter(({ id }) => id !== event.id),
    ]);
    restartRunningQueries(queryClient, getEventKey(event.id, 'detail'));
    restartRunningQueries(queryClient, EVENT_LIST_KEY);
}

export function useEvents() {
    const api = useApi();
    const queryClient = useQueryClient();
    return useQuery({
        queryKey: EVENT_LIST_KEY,
        queryFn: async ({ signal }) => {
            const events = await fetchAllPages((cursor) =>
                getData(api.GET('/events', { params: { query: { cursor, limit: MAX_PAGE_SIZE } } })),
            );
            // A superseded reply may contain an event that the user has since lost.
            if (!signal.aborted) {
                // Every listed event then opens offline, even one that was never opened before.
                events.forEach((event) => queryClient.setQueryData(getEventKey(event.id, 'detail'), event));
            }
            return events;
        },
    });
}

export function useEvent(eventId: string) {
    const api = useApi();
    const queryClient = useQueryClient();
    return useQuery({
        queryKey: getEventKey(eventId, 'detail'),
        queryFn: async () => {
            const event = await getData(api.GET('/events/{eventId}', { params: { path: { eventId } } }));
            replaceListedEvent(queryClient, event);
            return event;
        },
    });
}
