import type { ImageProps } from 'expo-image';
import { useEffect, useEffectEvent, useState } from 'react';

import { useClockValue, useIsOnline } from '../../api/ConnectionProvider';
import type { Photo } from '../../api/types';
import { useServices } from '../../services/ServicesContext';
import { getPhotoCacheKey, getPhotoUrl, type PhotoVariant } from './photoSource';
import { areUrlsExpiring, useRenewPhotoUrls } from './photoUrlRenewal';

const FADE_IN_MS = 200;

type Recovery = { photoId: string } & (
    { stage: 'renewing' | 'retrying' } | { stage: 'failed'; uri: string; wasOnline: boolean }
);

export interface PhotoImageResult {
    /** For expo-image. Null while there is nothing to load; mounting the image again then repeats its request. */
    imageProps: ImageProps | null;
    hasFailed: boolean;
    retry(): void;
}

/** Loads one variant of a photo. Renews its signed URL shortly before it expires, and once after a load error. */
export function usePhotoImage(photo: Photo, variant: PhotoVariant): PhotoImageResult {
    const { apiBaseUrl } = useServices();
    const isOnline = useIsOnline();
    const renewPhotoUrls = useRenewPhotoUrls();
    const isExpiring = useClockValue((now) => areUrlsExpiring(photo, now));
    const [recovery, setRecovery] = useState<Recovery | null>(null);
    const uri = getPhotoUrl(apiBaseUrl, photo, variant);

    const isRecycled = recovery !== null && recovery.photoId !== photo.id;
    const canSucceedNow = recovery?.stage === 'failed' && (recovery.uri !== uri || recovery.wasOnline !== isOnline);
    if (isRecycled || canSucceedNow) {
        setRecovery(null);
    }

    const renewExpiringUrls = useEffectEvent(() => void renewPhotoUrls(photo));
    useEffect(() => {
        if (isExpiring && isOnline) {
            renewExpiringUrls();
        }
    }, [isExpiring, isOnline, photo.id]);

    async function handleError() {
        const photoId = photo.id;
        if (recovery !== null || !isOnline) {
            setRecovery({ photoId, stage: 'failed', uri, wasOnline: isOnline });
            return;
        }
        setRecovery({ photoId, stage: 'renewing' });
        await renewPhotoUrls(photo);
        setRecovery((current) => (current?.photoId === photoId ? { photoId, stage: 'retrying' } : current));
    }

    const imageProps: ImageProps = {
        // An expired URL is passed on as well: the cache key finds the image without a request.
        source: { uri, cacheKey: getPhotoCacheKey(photo.id, variant) },
        cachePolicy: 'memory-disk',
        recyclingKey: photo.id,
        transition: FADE_IN_MS,
        // Whatever is mounted off screen is there to load ahead.
        loading: 'eager',
        onError: handleError,
        onLoad: () => setRecovery(null),
    };

    return {
        imageProps: recovery === null || recovery.stage === 'retrying' ? imageProps : null,
        // A renewal waits for as long as the phone is offline.
        hasFailed: recovery?.stage === 'failed' || (recovery?.stage === 'renewing' && !isOnline),
        retry: () => setRecovery(null),
    };
}
