import { useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { useApi } from '../../api/ApiContext';
import type { Api } from '../../api/client';
import type { Photo } from '../../api/types';
import { MINUTE_MS } from '../../utils/duration';
import { patchCachedPhotos } from './photoCache';
import { getPhotoListKey, getPhotoRequestKey } from './photoKeys';
import type { PhotoList } from './photoList';
import { queryPhotoPage, type PhotoPageRequest } from './photoListQueries';
import { fetchPhotoOrEvict, TRANSIENT_QUERY_OPTIONS } from './photoQueries';

const RENEWAL_MARGIN_MS = 5 * MINUTE_MS;

export function areUrlsExpiring(photo: Photo, now: number): boolean {
    return now >= Date.parse(photo.urlsExpireAt) - RENEWAL_MARGIN_MS;
}

function findPageRequest(queryClient: QueryClient, photo: Photo): PhotoPageRequest | undefined {
    for (const taskId of [undefined, photo.taskId]) {
        const list = queryClient.getQueryData<PhotoList>(getPhotoListKey(photo.eventId, taskId));
        const pageIndex = list?.pages.findIndex(({ items }) => items.some(({ id }) => id === photo.id)) ?? -1;
        const cursor = list?.pageParams[pageIndex];
        if (cursor !== undefined) {
            return { eventId: photo.eventId, taskId, cursor };
        }
    }
    return undefined;
}

/** A listed photo is requested with its whole page, so that a screen of thumbnails costs one request. */
async function fetchRenewedPhotos(queryClient: QueryClient, api: Api, photo: Photo): Promise<Photo[]> {
    const pageRequest = findPageRequest(queryClient, photo);
    const pagePhotos = pageRequest ? (await queryPhotoPage(queryClient, api, pageRequest)).items : [];
    if (pagePhotos.some(({ id }) => id === photo.id)) {
        return pagePhotos;
    }
    const renewedPhoto = await queryClient.query({
        ...TRANSIENT_QUERY_OPTIONS,
        queryKey: getPhotoRequestKey(photo.eventId, 'photo', photo.id),
        queryFn: () => fetchPhotoOrEvict(queryClient, api, photo.eventId, photo.id),
        staleTime: 0,
    });
    return renewedPhoto ? [renewedPhoto] : [];
}

async function renewPhotoUrls(queryClient: QueryClient, api: Api, photo: Photo): Promise<void> {
    // After a failure the old URLs stay: a cached image still shows, and any other reaches its own failed state.
    const renewedPhotos = await fetchRenewedPhotos(queryClient, api, photo).catch(() => []);
    const patches = new Map(
        renewedPhotos.map(({ id, thumbnailUrl, mediumUrl, originalUrl, urlsExpireAt }) => [
            id,
            { thumbnailUrl, mediumUrl, originalUrl, urlsExpireAt },
        ]),
    );
    patchCachedPhotos(queryClient, photo.eventId, patches);
}

/** Returns a function that writes newly signed URLs into every cached copy of a photo. It never rejects. */
export function useRenewPhotoUrls(): (photo: Photo) => Promise<void> {
    const api = useApi();
    const queryClient = useQueryClient();
    return useCallback((photo) => renewPhotoUrls(queryClient, api, photo), [queryClient, api]);
}
