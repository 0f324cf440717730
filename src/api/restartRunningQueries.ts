import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Follows a write to the cache, which a reply that is already on its way would overwrite with older data. */
export function restartRunningQueries(queryClient: QueryClient, queryKey: QueryKey): void {
    void queryClient.invalidateQueries({ queryKey, fetchStatus: 'fetching' });
}
