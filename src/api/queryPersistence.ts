import type { InfiniteData, Query, QueryCacheNotifyEvent, QueryClient, QueryKey } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { KeyValueStorage, Unsubscribe } from '../services/ports';
import { trySetValue } from '../services/trySetValue';
import { SECOND_MS } from '../utils/duration';

// TanStack's persister is not used: it cannot write before the app is suspended, it serializes the cache for every
// change of a fetch status, and its delayed write can restore the data of a session that has ended.

export const QUERY_CACHE_STORAGE_KEY = 'queryCache';
export const SAVE_DELAY_MS = 10 * SECOND_MS;
const MAX_PERSISTED_PAGE_COUNT = 2;
export const MAX_PERSISTED_CHARACTER_COUNT = 2_000_000;

/** Increase it when cached data changes shape. A cache with another version is discarded. */
const FORMAT_VERSION = 1;

interface PersistedQuery {
    queryKey: QueryKey;
    data: unknown;
    updatedAt: number;
}

/** Starts the stored text, so that a foreign cache is recognized without being parsed. */
function getHeader(ownerId: string): string {
    return `${FORMAT_VERSION} ${ownerId}\n`;
}

function readOwnCache(storage: KeyValueStorage, ownerId: string): string | undefined {
    const text = storage.get(QUERY_CACHE_STORAGE_KEY);
    const header = getHeader(ownerId);
    return text?.startsWith(header) ? text.slice(header.length) : undefined;
}

/** Includes a query whose last refetch failed, which is when its saved data is needed. */
function isPersisted(query: Query): boolean {
    return query.state.data !== undefined && query.meta?.isPersisted !== false;
}

function isPaged(data: unknown): data is InfiniteData<unknown> {
    return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

function limitPages(data: unknown): unknown {
    if (!isPaged(data)) {
        return data;
    }
    return {
        ...data,
        pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
        pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
    };
}

/** Events and winners come before photo lists, and recent data before older data. */
function compareImportance({ state: first }: Query, { state: second }: Query): number {
    return Number(isPaged(first.data)) - Number(isPaged(second.data)) || second.dataUpdatedAt - first.dataUpdatedAt;
}

function serializeQueries(queryClient: QueryClient): string {
    const queries = queryClient.getQueryCache().getAll().filter(isPersisted).sort(compareImportance);
    const texts: string[] = [];
    let characterCount = 0;
    for (const { queryKey, state } of queries) {
        const query: PersistedQuery = { queryKey, data: limitPages(state.data), updatedAt: state.dataUpdatedAt };
        const text = JSON.stringify(query);
        if (characterCount + text.length <= MAX_PERSISTED_CHARACTER_COUNT) {
            characterCount += text.length;
            texts.push(text);
        }
    }
    return `[${texts.join(',')}]`;
}

/** Fills `queryClient` with the data that was saved for `ownerId`. */
export function restoreQueryCache(queryClient: QueryClient, storage: KeyValueStorage, ownerId: string): void {
    const queries: PersistedQuery[] = JSON.parse(readOwnCache(storage, ownerId) ?? '[]');
    queries.forEach(({ queryKey, data, updatedAt }) => queryClient.setQueryData(queryKey, data, { updatedAt }));
    // Anything may have changed while the app was closed, however recently the cache was saved.
    void queryClient.invalidateQueries();
}

function changesPersistedData(notification: QueryCacheNotifyEvent): boolean {
    const writesData =
        notification.type === 'updated' &&
        (notification.action.type === 'success' || notification.action.type === 'setState');
    return (writesData || notification.type === 'removed') && isPersisted(notification.query);
}

/** Saves changed data at most once per `SAVE_DELAY_MS`, and at once when the app leaves the foreground. */
export function startSavingQueryCache(
    queryClient: QueryClient,
    storage: KeyValueStorage,
    ownerId: string,
): Unsubscribe {
    let saveTimer: ReturnType<typeof setTimeout> | undefined;

    function saveChanges() {
        if (saveTimer === undefined) {
            return;
        }
        clearTimeout(saveTimer);
        saveTimer = undefined;
        // On a full disk the previous cache stays, and the next change tries again.
        trySetValue(storage, QUERY_CACHE_STORAGE_KEY, getHeader(ownerId) + serializeQueries(queryClient));
    }

    if (readOwnCache(storage, ownerId) === undefined) {
        storage.remove(QUERY_CACHE_STORAGE_KEY);
    }
    const unsubscribe = queryClient.getQueryCache().subscribe((notification) => {
        if (changesPersistedData(notification)) {
            saveTimer ??= setTimeout(saveChanges, SAVE_DELAY_MS);
        }
    });
    const appStateSubscription = AppState.addEventListener('change', (state) => state !== 'active' && saveChanges());

    return () => {
        unsubscribe();
        appStateSubscription.remove();
        saveChanges();
    };
}
