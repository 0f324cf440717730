import { useIsFocused } from '@react-navigation/native';
import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useId } from 'react';

import { useApi } from '../../api/ApiContext';
import { getData, type Api } from '../../api/client';
import { getEventKey } from '../../api/queryKeys';
import type { Event, Schemas } from '../../api/types';
import { useEventStatus } from '../events/eventStatus';
import { TRANSIENT_QUERY_OPTIONS } from '../photos/photoQueries';
import { appendBatch, createRatingSession, getExcludedPhotoIds, type RatingSession } from './ratingSession';

function fetchBatch(api: Api, eventId: string, excludedPhotoIds: string[] = []): Promise<Schemas['RatingQueue']> {
    const params = { path: { eventId }, query: { excludedPhotoIds } };
    return getData(api.GET('/events/{eventId}/rating-queue', { params }));
}

/** Returns the first photos of the rating queue and its length, or null when there is nothing to rate. */
export function useRatingQueuePreview(event: Event): Schemas['RatingQueue'] | null {
    const api = useApi();
    const isFocused = useIsFocused();
    const isLive = useEventStatus(event) === 'live';
    const { data } = useQuery({
        queryKey: [...getEventKey(event.id, 'ratingQueue'), 'preview'],
        queryFn: () => fetchBatch(api, event.id),
        enabled: isLive && isFocused,
    });
    return isLive && data && data.totalCount > 0 ? data : null;
}

/** Each mount starts a new session. */
export function useRatingSession(eventId: string) {
    const api = useApi();
    const queryClient = useQueryClient();
    const queryKey = [...getEventKey(eventId, 'ratingQueue'), 'session', useId()];

    const query = useQuery({
        ...TRANSIENT_QUERY_OPTIONS,
        queryKey,
        queryFn: async () => createRatingSession(await fetchBatch(api, eventId)),
        // The server shuffles each batch, so no invalidation may refetch a session under the user's finger.
        staleTime: 'static',
    });

    const nextBatch = useMutation({
        mutationFn: async (session: RatingSession) => {
            const excludedPhotoIds = getExcludedPhotoIds(session);
            const batch = await fetchBatch(api, eventId, excludedPhotoIds);
            queryClient.setQueryData<RatingSession>(
                queryKey,
                (currentSession) => currentSession && appendBatch(currentSession, batch, excludedPhotoIds.length),
            );
        },
    });

    return { query, nextBatch };
}
