import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { useApi } from '../../api/ApiContext';
import { getData, type Api } from '../../api/client';
import { getEventKey } from '../../api/queryKeys';
import type { Photo } from '../../api/types';
import type { ViewerSource } from '../../navigation/types';
import { refreshNewestPhotos } from './photoCache';
import { getPhotoListKey, getPhotoRequestKey } from './photoKeys';
import {
    appendPage,
    createPhotoList,
    getListedPhotos,
    getNextCursor,
    hasNewPhotos,
    holdNewestPage,
    showPendingPage,
    type PhotoList,
    type PhotoPage,
} from './photoList';
import { TRANSIENT_QUERY_OPTIONS } from './photoQueries';

export const PHOTO_PAGE_SIZE = 60;

export interface PhotoPageRequest {
    eventId: string;
    taskId: string | undefined;
    cursor: string | null;
}

function fetchPhotoPage(api: Api, { eventId, taskId, cursor }: PhotoPageRequest): Promise<PhotoPage> {
    const query = { taskId, cursor: cursor ?? undefined, limit: PHOTO_PAGE_SIZE };
    return getData(api.GET('/events/{eventId}/photos', { params: { path: { eventId }, query } }));
}

/** Retries, waits while offline, and shares one request among concurrent callers. */
export function queryPhotoPage(queryClient: QueryClient, api: Api, request: PhotoPageRequest): Promise<PhotoPage> {
    return queryClient.query({
        ...TRANSIENT_QUERY_OPTIONS,
        queryKey: getPhotoRequestKey(request.eventId, 'page', request.taskId ?? null, request.cursor),
        queryFn: () => fetchPhotoPage(api, request),
        staleTime: 0,
    });
}

export type PhotoListSource = Exclude<ViewerSource, { type: 'single' }>;

export interface PhotoListOptions {
    eventId: string;
    source: PhotoListSource;
    /** False for a list that is not in front, which then makes no request. */
    enabled?: boolean;
}

export interface PhotoListResult {
    /** Undefined until the first page has loaded. */
    photos: Photo[] | undefined;
    error: Error | null;
    refetch(): Promise<unknown>;
    hasNextPage: boolean;
    nextPageError: Error | null;
    loadNextPage(): void;
    hasPendingPage: boolean;
    /** Whether the pending page starts with a photo that is not on display. */
    hasNewPhotos: boolean;
    showPendingPage(): void;
}

/**
 * Not built on `useInfiniteQuery`, whose refetch requests every loaded page, and whose next page overwrites the ratings
 * stored while it was loading.
 */
export function usePhotoList({ eventId, source, enabled = true }: PhotoListOptions): PhotoListResult {
    const { taskId } = source;
    const excludesOwnPhotos = source.type === 'otherGuests';
    const api = useApi();
    const queryClient = useQueryClient();
    const queryKey = useMemo(() => getPhotoListKey(eventId, taskId), [eventId, taskId]);

    const { data, error, refetch } = useQuery({
        queryKey,
        queryFn: async () => {
            const newestPage = await fetchPhotoPage(api, { eventId, taskId, cursor: null });
            const list = queryClient.getQueryData<PhotoList>(queryKey);
            return list ? holdNewestPage(list, newestPage) : createPhotoList(newestPage);
        },
        enabled,
    });
    const nextCursor = data ? getNextCursor(data) : null;

    const { mutate: loadPage, error: nextPageError } = useMutation({
        mutationKey: [...queryKey, nextCursor],
        mutationFn: (cursor: string) => queryPhotoPage(queryClient, api, { eventId, taskId, cursor }),
        onSuccess: (page, cursor) =>
            queryClient.setQueryData<PhotoList>(queryKey, (list) => list && appendPage(list, cursor, page)),
    });

    const photos = useMemo(
        () => data && getListedPhotos(data).filter(({ isOwn }) => !(excludesOwnPhotos && isOwn)),
        [data, excludesOwnPhotos],
    );

    return {
        photos,
        error,
        refetch,
        hasNextPage: nextCursor !== null,
        nextPageError,
        loadNextPage: useCallback(() => {
            if (nextCursor !== null) {
                loadPage(nextCursor);
            }
        }, [loadPage, nextCursor]),
        hasPendingPage: data?.pendingPage !== undefined,
        hasNewPhotos: data !== undefined && hasNewPhotos(data),
        showPendingPage: useCallback(
            () => void queryClient.setQueryData<PhotoList>(queryKey, (list) => list && showPendingPage(list)),
            [queryClient, queryKey],
        ),
    };
}

/** Returns a function that requests the newest page of the list on screen and the event, which has the photo counts. */
export function useRefreshPhotos(eventId: string): () => Promise<unknown> {
    const queryClient = useQueryClient();
    return () =>
        Promise.all([
            refreshNewestPhotos(queryClient, eventId),
            queryClient.invalidateQueries({ queryKey: getEventKey(eventId, 'detail') }),
        ]);
}
