import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { getData } from '../../api/client';
import { getEventKey } from '../../api/queryKeys';
import { useEventExit } from '../access/accessQueries';

export function useEventStatistics(eventId: string) {
    const api = useApi();
    return useQuery({
        queryKey: getEventKey(eventId, 'statistics'),
        queryFn: () => getData(api.GET('/events/{eventId}/statistics', { params: { path: { eventId } } })),
    });
}

export function useDeleteEvent(eventId: string, onExited: () => void) {
    const api = useApi();
    return useEventExit({
        eventId,
        reason: 'deleted',
        sendRequest: () => api.DELETE('/events/{eventId}', { params: { path: { eventId } } }),
        onExited,
    });
}
