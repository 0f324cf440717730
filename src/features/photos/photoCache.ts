import { replaceEqualDeep, type Query, type QueryClient } from '@tanstack/react-query';

import { EVENT_LIST_KEY, getEventKey, getEventScopeKey } from '../../api/queryKeys';
import { restartRunningQueries } from '../../api/restartRunningQueries';
import type { Event, Photo, Task } from '../../api/types';
import { getPhotoListsKey } from './photoKeys';
import { findPhoto, isPhoto, mapPhotos, omitPhotos } from './photoTraversal';

type PhotoPredicate = (photo: Photo) => boolean;

function findQueriesWithPhoto(queryClient: QueryClient, eventId: string, isMatch: PhotoPredicate): Query[] {
    return [getEventScopeKey(eventId), EVENT_LIST_KEY]
        .flatMap((queryKey) => queryClient.getQueryCache().findAll({ queryKey }))
        .filter((query) => findPhoto(query.state.data, isMatch));
}

/** Unlike `setQueryData`, this keeps a stale query stale: a patch says nothing about the rest of its data. */
function patchQueryData(query: Query, data: unknown) {
    query.setState({ data: replaceEqualDeep(query.state.data, data) });
}

export function findCachedPhoto(queryClient: QueryClient, eventId: string, photoId: string): Photo | undefined {
    function isMatch({ id }: Photo) {
        return id === photoId;
    }
    return findPhoto(findQueriesWithPhoto(queryClient, eventId, isMatch)[0]?.state.data, isMatch);
}

/** Applies each patch to every cached copy of the photo with that id. Other photos keep their identity. */
export function patchCachedPhotos(queryClient: QueryClient, eventId: string, patches: Map<string, Partial<Photo>>) {
    function applyPatch(photo: Photo): Photo {
        return patches.has(photo.id) ? { ...photo, ...patches.get(photo.id) } : photo;
    }
    for (const query of findQueriesWithPhoto(queryClient, eventId, ({ id }) => patches.has(id))) {
        patchQueryData(query, mapPhotos(query.state.data, applyPatch));
    }
}

function removeMatchingPhotos(queryClient: QueryClient, eventId: string, isMatch: PhotoPredicate) {
    for (const query of findQueriesWithPhoto(queryClient, eventId, isMatch)) {
        const data = isPhoto(query.state.data) ? null : omitPhotos(query.state.data, isMatch);
        patchQueryData(query, data);
        // Only the server knows what replaces a winning photo or an own photo.
        if (findPhoto(data, isMatch)) {
            void queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
        }
    }
}

export function removeCachedPhotos(queryClient: QueryClient, eventId: string, photoIds: string[]) {
    removeMatchingPhotos(queryClient, eventId, ({ id }) => photoIds.includes(id));
}

export function removeCachedAuthorPhotos(queryClient: QueryClient, eventId: string, membershipId: string) {
    removeMatchingPhotos(queryClient, eventId, ({ authorMembershipId }) => authorMembershipId === membershipId);
}

/** Requests the newest page of the list on screen, however many pages it has. Other lists do so when they open. */
export function refreshNewestPhotos(queryClient: QueryClient, eventId: string): Promise<void> {
    return queryClient.invalidateQueries({ queryKey: getPhotoListsKey(eventId) });
}

function updateCachedTasks(queryClient: QueryClient, eventId: string, update: (task: Task) => Task) {
    queryClient.setQueryData<Event>(
        getEventKey(eventId, 'detail'),
        (event) => event && { ...event, tasks: event.tasks.map(update) },
    );
    // The list's reply is written into the query of each event.
    restartRunningQueries(queryClient, EVENT_LIST_KEY);
}

/** Shows an acknowledged upload as the task's own photo, in place of the one that it replaced. */
export function storeUploadedPhoto(queryClient: QueryClient, photo: Photo) {
    if (photo.status === 'ready') {
        updateCachedTasks(queryClient, photo.eventId, (task) =>
            task.id === photo.taskId ? { ...task, ownPhoto: photo } : task,
        );
        removeMatchingPhotos(
            queryClient,
            photo.eventId,
            ({ id, isOwn, taskId }) => isOwn && taskId === photo.taskId && id !== photo.id,
        );
    }
    void queryClient.invalidateQueries({ queryKey: getEventKey(photo.eventId, 'detail') });
    void refreshNewestPhotos(queryClient, photo.eventId);
}

export function removeDeletedPhoto(queryClient: QueryClient, eventId: string, photoId: string) {
    updateCachedTasks(queryClient, eventId, (task) =>
        task.ownPhoto?.id === photoId ? { ...task, ownPhoto: null } : task,
    );
    removeCachedPhotos(queryClient, eventId, [photoId]);
    for (const resource of ['detail', 'reports', 'statistics', 'memberships', 'ratingQueue'] as const) {
        void queryClient.invalidateQueries({ queryKey: getEventKey(eventId, resource) });
    }
}
