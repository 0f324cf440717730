import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useApi } from '../../api/ApiContext';
import { getData } from '../../api/client';
import { useClockValue } from '../../api/ConnectionProvider';
import { hasErrorCode } from '../../api/errors';
import { EVENT_LIST_KEY, getEventKey } from '../../api/queryKeys';
import { useEvents } from '../events/eventQueries';
import { getEventStatus } from '../events/eventStatus';
import {
    clearRejoinedAccessLosses,
    findUnlistedEventIds,
    getAccessLossReason,
    getScopedEventId,
    recordAccessLoss,
} from './accessCache';
import { getEventExitKey } from './accessQueries';
import { dropNewlyExpiredEvents } from './expiredEventCache';
import { useDeleteEventFiles } from './useDeleteEventFiles';

/** Drops what the phone holds of an event as soon as the user may no longer see it. */
export function AccessMonitor() {
    useRefusedQueryMonitor();
    useRefusedMutationMonitor();
    useEventListMonitor();
    useExpiryMonitor();
    return null;
}

function useRefusedQueryMonitor() {
    const queryClient = useQueryClient();
    const deleteEventFiles = useDeleteEventFiles();

    useEffect(
        () =>
            queryClient.getQueryCache().subscribe((change) => {
                if (change.type !== 'updated' || change.action.type !== 'error') {
                    return;
                }
                const eventId = getScopedEventId(change.query.queryKey);
                const reason = getAccessLossReason(change.action.error);
                if (eventId === null || reason === null) {
                    return;
                }
                // The live update about the user's own exit can arrive before the reply, which then records the loss.
                if (queryClient.isMutating({ mutationKey: getEventExitKey(eventId) }) === 0) {
                    recordAccessLoss(queryClient, eventId, reason);
                    deleteEventFiles([eventId]);
                }
            }),
        [queryClient, deleteEventFiles],
    );
}

/** A mutation does not name its event, so the list is refetched to find the one that is gone. */
function useRefusedMutationMonitor() {
    const queryClient = useQueryClient();

    useEffect(
        () =>
            queryClient.getMutationCache().subscribe((change) => {
                const error = change.type === 'updated' && change.action.type === 'error' && change.action.error;
                if (hasErrorCode(error, 'access_denied', 'event_deleted')) {
                    void queryClient.invalidateQueries({ queryKey: EVENT_LIST_KEY });
                }
            }),
        [queryClient],
    );
}

/**
 * The list omits a lost event without saying why, and may also predate a join. Requesting the event settles both, and
 * its refusal reaches `useRefusedQueryMonitor`.
 */
function useEventListMonitor() {
    const api = useApi();
    const queryClient = useQueryClient();
    const { data: events, dataUpdatedAt } = useEvents();

    useEffect(() => {
        if (!events) {
            return;
        }
        clearRejoinedAccessLosses(queryClient);
        for (const eventId of findUnlistedEventIds(queryClient, events)) {
            void queryClient.prefetchQuery({
                queryKey: getEventKey(eventId, 'detail'),
                queryFn: () => getData(api.GET('/events/{eventId}', { params: { path: { eventId } } })),
                staleTime: 0,
            });
        }
    }, [api, queryClient, events, dataUpdatedAt]);
}

/** Follows the clock alone, so photos also expire offline. */
function useExpiryMonitor() {
    const queryClient = useQueryClient();
    const deleteEventFiles = useDeleteEventFiles();
    const { data: events } = useEvents();
    const expiredEventIds = useClockValue((now) =>
        events?.filter((event) => getEventStatus(event, now) === 'purged').map(({ id }) => id),
    );

    useEffect(() => {
        const droppedEventIds = expiredEventIds ? dropNewlyExpiredEvents(queryClient, expiredEventIds) : [];
        if (droppedEventIds.length > 0) {
            deleteEventFiles(droppedEventIds);
        }
    }, [queryClient, deleteEventFiles, expiredEventIds]);
}
