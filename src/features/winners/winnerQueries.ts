import { useQuery } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { getData } from '../../api/client';
import { hasErrorCode, isRetryableError } from '../../api/errors';
import { getEventKey } from '../../api/queryKeys';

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
