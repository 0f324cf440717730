import { useCallback } from 'react';

import { useServices } from '../../services/ServicesContext';
import { removeEventStates } from '../events/eventStorage';

/**
 * Deletes what the phone stores of events outside the query cache. The image cache and the downloads cannot be evicted
 * by event, so they are emptied. The upload queue is untouched.
 */
export function useDeleteEventFiles(): (eventIds: string[]) => void {
    const { imageCache, keyValueStorage, photoFiles } = useServices();
    return useCallback(
        (eventIds) => {
            removeEventStates(keyValueStorage, eventIds);
            // No screen leads to these files any more, and the system evicts both caches by itself.
            void Promise.allSettled([imageCache.clear(), photoFiles.clearDownloads()]);
        },
        [imageCache, keyValueStorage, photoFiles],
    );
}
