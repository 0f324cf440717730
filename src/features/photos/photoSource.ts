import type { Photo } from '../../api/types';

export type PhotoVariant = 'thumbnail' | 'medium' | 'original';

export function getPhotoUrl(apiBaseUrl: string, photo: Photo, variant: PhotoVariant): string {
    return `${apiBaseUrl}${photo[`${variant}Url`]}`;
}

/** Independent of the URL, so that a renewed signature still hits the image cache. */
export function getPhotoCacheKey(photoId: string, variant: PhotoVariant): string {
    return `${photoId}-${variant}`;
}
