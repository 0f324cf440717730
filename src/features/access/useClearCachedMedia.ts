import { useCallback } from 'react';

import { useServices } from '../../services/ServicesContext';

/** Empties the image cache, which cannot evict by key, and the temporary downloads. The upload queue is untouched. */
export function useClearCachedMedia(): () => void {
    const { imageCache, photoFiles } = useServices();

    return useCallback(() => {
        void imageCache.clear();
        void photoFiles.clearDownloads();
    }, [imageCache, photoFiles]);
}
