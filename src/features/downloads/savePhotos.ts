import type { Photo, Schemas } from '../../api/types';

/** After this many failures in a row the connection or the disk is the cause, not one photo. */
const MAX_CONSECUTIVE_FAILURE_COUNT = 3;

export interface SaveProgress {
    /** Photos that are in the library, whether this run or an earlier one saved them. */
    savedCount: number;
    /** Photos that this run added. */
    addedCount: number;
}

export type SaveOutcome = 'done' | 'cancelled' | 'failed';

export interface SavePhotosOptions {
    /** Pages are requested as they are needed, so that their signed URLs are fresh. */
    fetchPage(cursor: string | undefined): Promise<Schemas['PhotoPage']>;
    isSaved(photo: Photo): boolean;
    savePhoto(photo: Photo): Promise<void>;
    onProgress(progress: SaveProgress): void;
    signal: AbortSignal;
}

/** Saves every listed photo that is not saved yet. Rejects when a page cannot be fetched. */
export async function savePhotos({
    fetchPage,
    isSaved,
    savePhoto,
    onProgress,
    signal,
}: SavePhotosOptions): Promise<SaveOutcome> {
    const progress = { savedCount: 0, addedCount: 0 };
    let hasFailure = false;
    let consecutiveFailureCount = 0;

    function shouldStop() {
        return signal.aborted || consecutiveFailureCount === MAX_CONSECUTIVE_FAILURE_COUNT;
    }

    async function processPhoto(photo: Photo) {
        try {
            if (!isSaved(photo)) {
                await savePhoto(photo);
                progress.addedCount += 1;
                consecutiveFailureCount = 0;
            }
            progress.savedCount += 1;
            onProgress({ ...progress });
        } catch {
            hasFailure = true;
            consecutiveFailureCount += 1;
        }
    }

    let cursor: string | undefined;
    do {
        const page = await fetchPage(cursor);
        for (const photo of page.items) {
            if (!shouldStop()) {
                await processPhoto(photo);
            }
        }
        cursor = page.nextCursor ?? undefined;
    } while (cursor !== undefined && !shouldStop());

    if (signal.aborted) {
        return 'cancelled';
    }
    return hasFailure ? 'failed' : 'done';
}
