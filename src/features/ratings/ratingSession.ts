import type { Photo, Schemas } from '../../api/types';

/** The API's limit for `excludedPhotoIds`. */
const MAX_EXCLUDED_COUNT = 100;

/** One pass through the rating queue. Rated and skipped photos stay in it, so that the user can go back to them. */
export interface RatingSession {
    photos: Photo[];
    /** How many photos the server has in its queue beyond `photos`. */
    remainingCount: number;
}

export function createRatingSession({ items, totalCount }: Schemas['RatingQueue']): RatingSession {
    return { photos: items, remainingCount: totalCount - items.length };
}

/** Returns the photos that the server would otherwise serve again: those without a confirmed rating. */
export function getExcludedPhotoIds(session: RatingSession): string[] {
    const unratedPhotos = session.photos.filter(({ callerStars }) => callerStars === null);
    return unratedPhotos.map(({ id }) => id).slice(-MAX_EXCLUDED_COUNT);
}

export function appendBatch(
    session: RatingSession,
    batch: Schemas['RatingQueue'],
    excludedCount: number,
): RatingSession {
    const newPhotos = batch.items.filter((photo) => !session.photos.some(({ id }) => id === photo.id));
    if (newPhotos.length === 0) {
        return { ...session, remainingCount: 0 };
    }
    // The server's figure is too low when a rating of an excluded photo arrived first, so it may only raise the count.
    const previousRemainingCount = Math.max(session.remainingCount, batch.totalCount - excludedCount);
    return {
        photos: [...session.photos, ...newPhotos],
        remainingCount: Math.max(0, previousRemainingCount - newPhotos.length),
    };
}
