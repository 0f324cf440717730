import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';

import { useServices } from '../services/ServicesContext';
import { isRetryableError } from './errors';
import { restoreQueryCache, startSavingQueryCache } from './queryPersistence';

const MAX_RETRY_COUNT = 2;

function createQueryClient(): QueryClient {
    return new QueryClient({
        defaultOptions: {
            queries: {
                // Live updates announce changes, so a screen that reopens within this time needs no request.
                staleTime: 30_000,
                // Saved data must outlast any time offline. It is dropped when an event expires or access ends.
                gcTime: Infinity,
                retry: (failureCount, error) => failureCount < MAX_RETRY_COUNT && isRetryableError(error),
            },
            // A write fails at once while offline; by default it would be replayed later without the user seeing it.
            mutations: { networkMode: 'always', gcTime: 0 },
        },
    });
}

export interface QueryProviderProps {
    /** A cache that was saved under another owner id is deleted. */
    cacheOwnerId: string;
    children: ReactNode;
}

/** Provides a query cache that holds the saved data from the first render on. */
export function QueryProvider({ cacheOwnerId, children }: QueryProviderProps) {
    const { keyValueStorage } = useServices();
    const [queryClient] = useState(() => {
        const client = createQueryClient();
        restoreQueryCache(client, keyValueStorage, cacheOwnerId);
        return client;
    });

    useEffect(
        () => startSavingQueryCache(queryClient, keyValueStorage, cacheOwnerId),
        [queryClient, keyValueStorage, cacheOwnerId],
    );

    return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
