import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect, useRef } from 'react';

import { useApi } from '../../api/ApiContext';
import { getData } from '../../api/client';
import { hasErrorCode, isRetryableError } from '../../api/errors';
import { getEventKey, getEventScopeKey } from '../../api/queryKeys';
import type { Event } from '../../api/types';
import { useEventStatus } from '../events/eventStatus';

const MAX_RETRY_COUNT = 4;

export function useWinners(eventId: string) {
    const api = useApi();
    return useQuery({
        queryKey: getEventKey(eventId, 'winners'),
        queryFn: () => getData(api.GET('/events/{eventId}/winners', { params: { path: { eventId } } })),
        // The phone's estimate of the server's clock can reach `endsAt` slightly before the server does.
        retry: (failureCount, error) =>
            failureCount < MAX_RETRY_COUNT && (isRetryableError(error) || hasErrorCode(error, 'event_not_ended')),
    });
}

/** Photos gain their averages and crowns at `endsAt`, whether or not the socket is connected. */
export function useRefreshAtEventEnd(event: Event) {
    const queryClient = useQueryClient();
    const hasEnded = useEventStatus(event) === 'ended';
    const hadEnded = useRef(hasEnded);

    useEffect(() => {
        if (hasEnded && !hadEnded.current) {
            void queryClient.invalidateQueries({ queryKey: getEventScopeKey(event.id) }, { cancelRefetch: false });
        }
        hadEnded.current = hasEnded;
    }, [hasEnded, event.id, queryClient]);
}
