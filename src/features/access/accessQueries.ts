import { skipToken, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { hasErrorCode } from '../../api/errors';
import {
    ACCESS_LOSSES_KEY,
    dismissAccessLoss,
    getAccessLossReason,
    recordAccessLoss,
    type AccessLoss,
    type AccessLossReason,
} from './accessCache';
import { useDeleteEventFiles } from './useDeleteEventFiles';

export interface UnavailableEvent {
    id: string;
    name: string;
}

export interface EventExitOptions {
    eventId: string;
    reason: AccessLossReason;
    sendRequest(): Promise<unknown>;
    /** Also called when the component has unmounted in the meantime. */
    onExited(): void;
}

function useAccessLosses(): AccessLoss[] {
    return useQuery<AccessLoss[]>({ queryKey: ACCESS_LOSSES_KEY, queryFn: skipToken }).data ?? [];
}

export function useAccessLoss(eventId: string): AccessLoss | undefined {
    return useAccessLosses().find((loss) => loss.eventId === eventId);
}

/** The events that Home lists by name alone. */
export function useUnavailableEvents(): UnavailableEvent[] {
    return useAccessLosses().flatMap(({ eventId, eventName }) =>
        eventName === null ? [] : [{ id: eventId, name: eventName }],
    );
}

export function useDismissUnavailableEvent(): (eventId: string) => void {
    const queryClient = useQueryClient();
    return (eventId) => dismissAccessLoss(queryClient, eventId);
}

export function getEventExitKey(eventId: string) {
    return ['eventExit', eventId] as const;
}

/** Leaves or deletes an event. The user asked for this loss of access, so Home shows no row for it. */
export function useEventExit({ eventId, reason, sendRequest, onExited }: EventExitOptions) {
    const queryClient = useQueryClient();
    const deleteEventFiles = useDeleteEventFiles();

    return useMutation({
        mutationKey: getEventExitKey(eventId),
        mutationFn: async () => {
            try {
                await sendRequest();
            } catch (error) {
                // After a lost reply, the second attempt finds the event or the membership already gone.
                if (getAccessLossReason(error) === null && !hasErrorCode(error, 'membership_not_found')) {
                    throw error;
                }
            }
        },
        onSuccess: () => {
            recordAccessLoss(queryClient, eventId, reason);
            dismissAccessLoss(queryClient, eventId);
            deleteEventFiles([eventId]);
            onExited();
        },
    });
}
