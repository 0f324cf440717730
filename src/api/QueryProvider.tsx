import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { QueryClient } from '@tanstack/react-query';
import { PersistQueryClientProvider } from '@tanstack/react-query-persist-client';
import { useState, type ReactNode } from 'react';

import type { KeyValueStorage } from '../services/ports';
import { useServices } from '../services/ServicesContext';
import { isRetryableError } from './errors';
import { serializeQueryCache, shouldPersistQuery } from './queryPersistence';

export const QUERY_CACHE_STORAGE_KEY = 'queryCache';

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

function createPersister(storage: KeyValueStorage) {
    return createAsyncStoragePersister({
        key: QUERY_CACHE_STORAGE_KEY,
        serialize: serializeQueryCache,
        storage: {
            getItem: (key) => storage.get(key),
            setItem: (key, value) => storage.set(key, value),
            removeItem: (key) => storage.remove(key),
        },
    });
}

export interface QueryProviderProps {
    /** A cache that was saved under another owner id is discarded. */
    cacheOwnerId: string;
    children: ReactNode;
}

export function QueryProvider({ cacheOwnerId, children }: QueryProviderProps) {
    const { keyValueStorage } = useServices();
    const [queryClient] = useState(createQueryClient);
    const [persister] = useState(() => createPersister(keyValueStorage));

    return (
        <PersistQueryClientProvider
            client={queryClient}
            persistOptions={{
                persister,
                buster: cacheOwnerId,
                maxAge: Infinity,
                dehydrateOptions: { shouldDehydrateQuery: shouldPersistQuery, shouldDehydrateMutation: () => false },
            }}
            // Anything may have changed while the app was closed, however recently the cache was saved.
            onSuccess={() => void queryClient.invalidateQueries()}
        >
            {children}
        </PersistQueryClientProvider>
    );
}
