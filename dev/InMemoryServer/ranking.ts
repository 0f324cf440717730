import type { PhotoRecord, RankedPhotoRecord, TaskRecord } from './records';
import type { Store } from './Store';

const SINGLE_RATING_PENALTY_STARS = 0.5;

function getScoreSum({ starSum, ratingCount }: RankedPhotoRecord): number {
    return ratingCount === 1 ? starSum - SINGLE_RATING_PENALTY_STARS : starSum;
}

/** Orders by score, rating count and upload time. Scores are cross-multiplied, so the comparison is exact. */
function compareRankedPhotos(first: RankedPhotoRecord, second: RankedPhotoRecord): number {
    return (
        getScoreSum(second) * first.ratingCount - getScoreSum(first) * second.ratingCount ||
        second.ratingCount - first.ratingCount ||
        first.photo.uploadedAt - second.photo.uploadedAt
    );
}

function rankPhotos(task: TaskRecord): RankedPhotoRecord[] {
    return task.event.photos
        .filter((photo) => photo.task === task && photo.starsByRater.size > 0)
        .map((photo) => ({
            photo,
            starSum: [...photo.starsByRater.values()].reduce((sum, stars) => sum + stars, 0),
            ratingCount: photo.starsByRater.size,
        }))
        .sort(compareRankedPhotos);
}

/** Stands in for the server's scheduled job. It runs before every request. */
export function finalizeDueEvents(store: Store): void {
    for (const event of store.existingEvents) {
        if (event.isFinalized || store.now < event.endsAt) continue;
        event.tasks.forEach((task) => (task.ranking = rankPhotos(task)));
        event.isFinalized = true;
        store.publishChanges(event, ['event']);
    }
}

export function isWinner(photo: PhotoRecord): boolean {
    return photo.task.ranking[0]?.photo === photo;
}

export function getAverageRating({ starSum, ratingCount }: RankedPhotoRecord): number {
    return starSum / ratingCount;
}
