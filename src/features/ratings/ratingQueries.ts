import { useMutation, useMutationState, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { getData } from '../../api/client';
import { getErrorMessage } from '../../api/errorMessage';
import { hasErrorCode } from '../../api/errors';
import { getEventKey } from '../../api/queryKeys';
import { restartRunningQueries } from '../../api/restartRunningQueries';
import type { Photo } from '../../api/types';
import { useShowToast } from '../../components/molecules/Toast';
import { useTranslation } from '../../i18n/useTranslation';
import { patchCachedPhotos, removeCachedPhotos } from '../photos/photoCache';
import { getPhotoListsKey } from '../photos/photoKeys';

const RATING_MUTATION_KEY = ['rating'] as const;

function getRatingMutationKey(photoId: string) {
    return [...RATING_MUTATION_KEY, photoId] as const;
}

function storeRating(queryClient: QueryClient, { id, eventId, callerStars, ratingCount }: Photo) {
    patchCachedPhotos(queryClient, eventId, new Map([[id, { callerStars, ratingCount }]]));
    restartRunningQueries(queryClient, getPhotoListsKey(eventId));
    void queryClient.invalidateQueries({ queryKey: getEventKey(eventId, 'ratingQueue') });
}

/**
 * Returns the stars that the user has last chosen. They show before the server has confirmed them and are cached only
 * afterwards, so a refused rating needs no undoing and an unsent one is never saved.
 */
export function useCallerStars(photo: Photo): number | null {
    const unconfirmedStars = useMutationState({
        filters: { mutationKey: getRatingMutationKey(photo.id), status: 'pending' },
        select: (mutation) => Number(mutation.state.variables),
    });
    return unconfirmedStars.at(-1) ?? photo.callerStars;
}

/** Returns the ids of the photos with a rating that the server has not confirmed yet. */
export function useUnconfirmedPhotoIds(): unknown[] {
    return useMutationState({
        filters: { mutationKey: RATING_MUTATION_KEY, status: 'pending' },
        select: (mutation) => mutation.options.mutationKey?.at(-1),
    });
}

export function useRatePhoto({ id: photoId, eventId }: Photo): (stars: number) => void {
    const { t } = useTranslation();
    const api = useApi();
    const queryClient = useQueryClient();
    const showToast = useShowToast();

    const { mutate } = useMutation({
        mutationKey: getRatingMutationKey(photoId),
        // Mutations of one scope run one after another, so that the last choice is also the last to arrive.
        scope: { id: `rating-${photoId}` },
        mutationFn: (stars: number) =>
            getData(api.PUT('/photos/{photoId}/rating', { params: { path: { photoId } }, body: { stars } })),
        onSuccess: (ratedPhoto) => storeRating(queryClient, ratedPhoto),
        onError: (error) => {
            showToast(t('ratings.notSaved', { reason: getErrorMessage(error, t) }), 'error');
            if (hasErrorCode(error, 'photo_not_found')) {
                removeCachedPhotos(queryClient, eventId, [photoId]);
            }
        },
    });
    return mutate;
}
