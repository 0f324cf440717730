import type { InfiniteData, Query } from '@tanstack/react-query';
import type { PersistedClient } from '@tanstack/react-query-persist-client';

/** Bounds the saved cache however far a list was scrolled. */
export const MAX_PERSISTED_PAGE_COUNT = 2;

/**
 * Saves every query that has data, unless it sets `meta: { isPersisted: false }`. The library's default would drop the
 * saved data of a query whose last refetch failed, which is when it is needed.
 */
export function shouldPersistQuery(query: Query): boolean {
    return query.state.data !== undefined && query.meta?.isPersisted !== false;
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
    return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function limitPages(data: unknown): unknown {
    if (!isInfiniteData(data)) {
        return data;
    }
    return {
        pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
    };
}

export function serializeQueryCache(client: PersistedClient): string {
    const queries = client.clientState.queries.map((query) => ({
        ...query,
        // An error does not survive JSON, and says nothing about the next launch.
        state: {
            ...query.state,
            data: limitPages(query.state.data),
            status: 'success',
            error: null,
            fetchFailureReason: null,
        },
    }));
    return JSON.stringify({ ...client, clientState: { ...client.clientState, queries } });
}
