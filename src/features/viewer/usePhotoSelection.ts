import { useState } from 'react';

import type { Photo } from '../../api/types';

export interface PhotoSelectionOptions {
    photos: Photo[];
    /** Defaults to the first photo. */
    initialPhotoId?: string;
    /** `photos.length` allows a position after the last photo. */
    maxIndex: number;
}

/** Follows the selected photo when the list changes. When that photo is removed, the next one takes its place. */
export function usePhotoSelection({ photos, initialPhotoId, maxIndex }: PhotoSelectionOptions) {
    const [selection, setSelection] = useState({ photoId: initialPhotoId, index: 0 });
    const foundIndex = photos.findIndex(({ id }) => id === selection.photoId);
    const selectedIndex = foundIndex === -1 ? Math.max(0, Math.min(selection.index, maxIndex)) : foundIndex;

    function selectIndex(index: number) {
        setSelection({ photoId: photos[index]?.id, index });
    }

    if (selection.index !== selectedIndex || selection.photoId !== photos[selectedIndex]?.id) {
        selectIndex(selectedIndex);
    }

    return { selectedIndex, selectIndex };
}
