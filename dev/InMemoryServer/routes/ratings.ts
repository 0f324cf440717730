import {
    getVisiblePhotos,
    isVisibleTo,
    type RequestContext,
    requireEvent,
    requirePhoto,
    requireUnpurged,
    type Routes,
} from '../access';
import { HttpError } from '../errors';
import { getAverageRating } from '../ranking';
import type { MembershipRecord, Schemas, TaskRecord } from '../records';
import { serializePhoto } from '../serializers';

const RATING_QUEUE_PAGE_SIZE = 10;
const RUNNER_UP_COUNT = 2;

function ratePhoto(context: RequestContext): Response {
    const { store, body } = context;
    const { photo, caller } = requirePhoto(context);
    const stars = body.readInteger('stars', 1, 5);
    if (store.now >= caller.event.endsAt) throw new HttpError('ratings_locked');
    if (photo.author === caller) throw new HttpError('own_photo');
    if (!isVisibleTo(photo, caller)) throw new HttpError('photo_not_found');
    photo.starsByRater.set(caller, stars);
    store.publishChanges(caller.event, ['ratings']);
    return Response.json(serializePhoto(photo, caller, store.now));
}

/** The real server shuffles each batch. Here it is least rated first, then oldest first, so that tests are stable. */
function getRatingQueue(context: RequestContext): Response {
    const { now } = context.store;
    const { event, caller } = requireEvent(context);
    const excludedPhotoIds = context.searchParams.getAll('excludedPhotoIds');
    const unratedPhotos = getVisiblePhotos(caller)
        .filter((photo) => now < event.endsAt && photo.author !== caller && !photo.starsByRater.has(caller))
        .reverse()
        .sort((first, second) => first.starsByRater.size - second.starsByRater.size);
    return Response.json({
        items: unratedPhotos
            .filter((photo) => !excludedPhotoIds.includes(photo.id))
            .slice(0, RATING_QUEUE_PAGE_SIZE)
            .map((photo) => serializePhoto(photo, caller, now)),
        totalCount: unratedPhotos.length,
    } satisfies Schemas['RatingQueue']);
}

function buildTaskResult(task: TaskRecord, caller: MembershipRecord, now: number): Schemas['TaskResult'] {
    const visibleRanking: Schemas['RankedPhoto'][] = task.ranking
        .slice(0, 1 + RUNNER_UP_COUNT)
        .map((result, index) => ({ result, rank: index + 1 }))
        .filter(({ result }) => isVisibleTo(result.photo, caller))
        .map(({ result, rank }) => ({
            rank,
            photo: serializePhoto(result.photo, caller, now),
            avgRating: getAverageRating(result),
            ratingCount: result.ratingCount,
        }));
    const winner = visibleRanking.find(({ rank }) => rank === 1);
    const statusWithoutPhoto = task.ranking.length > 0 ? 'removed' : 'no_winner';
    return {
        taskId: task.id,
        status: winner ? 'winner' : statusWithoutPhoto,
        photo: winner?.photo ?? null,
        avgRating: winner?.avgRating ?? null,
        ratingCount: winner?.ratingCount ?? 0,
        runnersUp: visibleRanking.filter(({ rank }) => rank > 1),
    };
}

function buildLeaderboard(results: Schemas['TaskResult'][]): Schemas['LeaderboardEntry'][] {
    const winsByMembershipId = new Map<string, Omit<Schemas['LeaderboardEntry'], 'rank'>>();
    for (const { authorMembershipId: membershipId, authorName } of results.flatMap(({ photo }) => photo ?? [])) {
        const winCount = (winsByMembershipId.get(membershipId)?.winCount ?? 0) + 1;
        winsByMembershipId.set(membershipId, { membershipId, displayName: authorName, winCount });
    }
    const entries = [...winsByMembershipId.values()];
    return entries
        .map((entry) => ({ ...entry, rank: 1 + entries.filter((other) => other.winCount > entry.winCount).length }))
        .sort((first, second) => first.rank - second.rank || first.displayName.localeCompare(second.displayName));
}

function getWinners(context: RequestContext): Response {
    const { now } = context.store;
    const { event, caller } = requireEvent(context);
    requireUnpurged(event, now);
    if (now < event.endsAt) throw new HttpError('event_not_ended');
    const items = event.tasks.map((task) => buildTaskResult(task, caller, now));
    return Response.json({ items, leaderboard: buildLeaderboard(items) } satisfies Schemas['Winners']);
}

export const ratingRoutes: Routes = {
    'PUT /photos/:id/rating': ratePhoto,
    'GET /events/:id/rating-queue': getRatingQueue,
    'GET /events/:id/winners': getWinners,
};
