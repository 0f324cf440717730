import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { getData, type Api } from '../../api/client';
import { hasErrorCode } from '../../api/errors';
import type { Photo } from '../../api/types';
import { findCachedPhoto, removeCachedPhotos, removeDeletedPhoto } from './photoCache';
import { getPhotoKey } from './photoKeys';

/** For a query that is of no use once nothing observes it. */
export const TRANSIENT_QUERY_OPTIONS = { gcTime: 0, meta: { isPersisted: false } };

export function fetchPhoto(api: Api, photoId: string): Promise<Photo> {
    return getData(api.GET('/photos/{photoId}', { params: { path: { photoId } } }));
}

/** Resolves to null for a photo that the server no longer has, and removes that photo from the cache. */
export async function fetchPhotoOrEvict(
    queryClient: QueryClient,
    api: Api,
    eventId: string,
    photoId: string,
): Promise<Photo | null> {
    try {
        return await fetchPhoto(api, photoId);
    } catch (error) {
        if (!hasErrorCode(error, 'photo_not_found')) {
            throw error;
        }
        removeCachedPhotos(queryClient, eventId, [photoId]);
        return null;
    }
}

/** Starts from any cached copy, so that a photo opens at once and offline. `data` is null once the photo is removed. */
export function usePhoto(eventId: string, photoId: string, { enabled = true } = {}) {
    const api = useApi();
    const queryClient = useQueryClient();
    return useQuery<Photo | null>({
        ...TRANSIENT_QUERY_OPTIONS,
        queryKey: getPhotoKey(eventId, photoId),
        queryFn: () => fetchPhotoOrEvict(queryClient, api, eventId, photoId),
        initialData: () => findCachedPhoto(queryClient, eventId, photoId),
        initialDataUpdatedAt: 0,
        enabled,
    });
}

/** The mutation takes a photo id. A photo that is already gone counts as deleted. */
export function useDeletePhoto(eventId: string) {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: async (photoId: string) => {
            try {
                await api.DELETE('/photos/{photoId}', { params: { path: { photoId } } });
            } catch (error) {
                if (!hasErrorCode(error, 'photo_not_found')) {
                    throw error;
                }
            }
        },
        onSuccess: (_result, photoId) => removeDeletedPhoto(queryClient, eventId, photoId),
    });
}
