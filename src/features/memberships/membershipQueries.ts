import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { fetchAllPages, getData, MAX_PAGE_SIZE } from '../../api/client';
import { getEventKey, getEventScopeKey } from '../../api/queryKeys';
import type { Event, Schemas } from '../../api/types';
import { useEventExit } from '../access/accessQueries';
import { removeCachedAuthorPhotos } from '../photos/photoCache';

export type Membership = Schemas['Membership'];

/** The whole list, so that searching it needs no further request and works offline. */
export function useMemberships(eventId: string) {
    const api = useApi();
    return useQuery({
        queryKey: [...getEventKey(eventId, 'memberships'), 'all'],
        queryFn: () =>
            fetchAllPages((cursor) =>
                getData(
                    api.GET('/events/{eventId}/memberships', {
                        params: { path: { eventId }, query: { cursor, limit: MAX_PAGE_SIZE } },
                    }),
                ),
            ),
    });
}

export function useFirstMemberships(eventId: string, limit: number) {
    const api = useApi();
    return useQuery({
        queryKey: [...getEventKey(eventId, 'memberships'), 'first', limit],
        queryFn: async () => {
            const params = { path: { eventId }, query: { limit } };
            return (await getData(api.GET('/events/{eventId}/memberships', { params }))).items;
        },
    });
}

export function useRemoveGuest(eventId: string) {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (membershipId: string) =>
            api.DELETE('/memberships/{membershipId}', { params: { path: { membershipId } } }),
        onSuccess: (_reply, membershipId) => {
            queryClient.setQueriesData<Membership[]>({ queryKey: getEventKey(eventId, 'memberships') }, (memberships) =>
                memberships?.filter(({ id }) => id !== membershipId),
            );
            removeCachedAuthorPhotos(queryClient, eventId, membershipId);
        },
        // Also after a refusal, which usually means that the guest has just left.
        onSettled: () => void queryClient.invalidateQueries({ queryKey: getEventScopeKey(eventId) }),
    });
}

export function useLeaveEvent({ id: eventId, membershipId }: Event, onExited: () => void) {
    const api = useApi();
    return useEventExit({
        eventId,
        reason: 'denied',
        sendRequest: () => api.DELETE('/memberships/{membershipId}', { params: { path: { membershipId } } }),
        onExited,
    });
}
