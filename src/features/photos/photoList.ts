import type { InfiniteData } from '@tanstack/react-query';

import type { Photo, Schemas } from '../../api/types';

export type PhotoPage = Schemas['PhotoPage'];

/** `pages` are on display, newest first. `pageParams` holds the cursor of each page, null for the first. */
export interface PhotoList extends InfiniteData<PhotoPage, string | null> {
    /** The newest page from the latest refetch. It stays off display until that would not move what the user sees. */
    pendingPage?: PhotoPage;
}

export function createPhotoList(newestPage: PhotoPage): PhotoList {
    return { pages: [newestPage], pageParams: [null] };
}

export function getListedPhotos(list: PhotoList): Photo[] {
    return list.pages.flatMap((page) => page.items);
}

export function getNextCursor(list: PhotoList): string | null {
    return list.pages.at(-1)?.nextCursor ?? null;
}

/** Whether `photo` would be on `newestPage` if it still existed. */
function isWithinPage(photo: Photo, { items, nextCursor }: PhotoPage): boolean {
    const oldestPhoto = items.at(-1);
    return !nextCursor || !oldestPhoto || Date.parse(photo.uploadedAt) > Date.parse(oldestPhoto.uploadedAt);
}

/** Updates the displayed photos from `newestPage`, and drops those whose removal was missed. Adds none. */
export function holdNewestPage(list: PhotoList, newestPage: PhotoPage): PhotoList {
    const photosById = new Map(newestPage.items.map((photo) => [photo.id, photo]));
    const pages = list.pages.map((page) => ({
        ...page,
        items: page.items
            .filter((photo) => photosById.has(photo.id) || !isWithinPage(photo, newestPage))
            .map((photo) => photosById.get(photo.id) ?? photo),
    }));
    return { ...list, pages, pendingPage: newestPage };
}

/** Restarts the list from its pending page. Older pages may be outdated, and are loaded again when needed. */
export function showPendingPage(list: PhotoList): PhotoList {
    return list.pendingPage ? createPhotoList(list.pendingPage) : list;
}

export function hasNewPhotos({ pages, pendingPage }: PhotoList): boolean {
    const newestPhoto = pendingPage?.items[0];
    return newestPhoto !== undefined && !pages.some(({ items }) => items.some(({ id }) => id === newestPhoto.id));
}

/** Ignores `page` when the list no longer ends at `cursor`, because it has restarted or already has that page. */
export function appendPage(list: PhotoList, cursor: string, page: PhotoPage): PhotoList {
    if (getNextCursor(list) !== cursor) {
        return list;
    }
    return { ...list, pages: [...list.pages, page], pageParams: [...list.pageParams, cursor] };
}
