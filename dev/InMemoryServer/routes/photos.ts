import {
    getVisiblePhotos,
    isHost,
    isVisibleTo,
    type RequestContext,
    requireEvent,
    requirePhoto,
    requireTask,
    requireUnpurged,
    type Routes,
} from '../access';
import { HttpError } from '../errors';
import type { FieldReader } from '../FieldReader';
import { findOwnPhoto, insertPhoto, removePhoto } from '../mutations';
import { isWinner } from '../ranking';
import type { MembershipRecord, PhotoRecord, TaskRecord } from '../records';
import { createEmptyResponse, createPageResponse } from '../responses';
import { serializePhoto } from '../serializers';
import { getTaskState, getTaskWindow, MINUTE_MS } from '../time';

const GRACE_PERIOD_MS = 10 * MINUTE_MS;
const MAX_UPLOAD_BYTE_COUNT = 8 * 1024 * 1024;

/** The server decodes no images, so every upload reports this size. */
export const DEFAULT_PHOTO_SIZE = { width: 1920, height: 2560 };

/** The start-of-image and end-of-image markers: the shortest content that an upload here may have. */
export const MINIMAL_JPEG = new Uint8Array([0xff, 0xd8, 0xff, 0xd9]);

function validateContent(content: Uint8Array): void {
    if (content.length > MAX_UPLOAD_BYTE_COUNT) throw new HttpError('payload_too_large');
    if (content[0] !== MINIMAL_JPEG[0] || content[1] !== MINIMAL_JPEG[1]) throw new HttpError('unsupported_image');
}

function requireUploadAllowed(task: TaskRecord, author: MembershipRecord, capturedAt: number, now: number): void {
    const { opensAt, closesAt } = getTaskWindow(task);
    if (now < opensAt) throw new HttpError('task_not_open');
    if (capturedAt >= closesAt || now > closesAt + GRACE_PERIOD_MS) throw new HttpError('task_closed');
    const earlierUploads = task.event.photos.filter((photo) => photo.task === task && photo.author === author);
    if (earlierUploads.some((photo) => photo.capturedAt > capturedAt)) throw new HttpError('upload_superseded');
    if (now >= task.event.endsAt && findOwnPhoto(task, author)?.starsByRater.size) {
        throw new HttpError('ratings_locked');
    }
}

async function uploadPhoto(context: RequestContext): Promise<Response> {
    const { store, body } = context;
    const { task, caller } = requireTask(context);
    const content = await body.readFile('file');
    const uploadId = body.readUuid('uploadId');
    const { now } = store;
    const capturedAt = Math.min(body.readInstant('capturedAt'), now);
    requireUnpurged(task.event, now);

    const replayedPhoto = store.events.flatMap((event) => event.photos).find((photo) => photo.uploadId === uploadId);
    if (replayedPhoto) {
        if (replayedPhoto.author !== caller || replayedPhoto.task !== task) throw new HttpError('upload_id_conflict');
        return Response.json(serializePhoto(replayedPhoto, caller, now));
    }

    requireUploadAllowed(task, caller, capturedAt, now);
    validateContent(content);
    const fields = { task, author: caller, uploadId, content, capturedAt, uploadedAt: now, ...DEFAULT_PHOTO_SIZE };
    return Response.json(serializePhoto(insertPhoto(store, fields), caller, now), { status: 201 });
}

/** Returns the visible photos that the query's `taskId` and `selection` select, newest first. */
export function selectPhotos(caller: MembershipRecord, query: FieldReader): PhotoRecord[] {
    const taskId = query.hasValue('taskId') ? query.readUuid('taskId') : null;
    const selection = query.hasValue('selection') ? query.readChoice('selection', ['all', 'winners', 'own']) : 'all';
    return getVisiblePhotos(caller)
        .filter((photo) => taskId === null || photo.task.id === taskId)
        .filter((photo) => selection !== 'winners' || isWinner(photo))
        .filter((photo) => selection !== 'own' || photo.author === caller);
}

function listPhotos(context: RequestContext): Response {
    const { store, query } = context;
    const { event, caller } = requireEvent(context);
    requireUnpurged(event, store.now);
    const photos = selectPhotos(caller, query).map((photo) => serializePhoto(photo, caller, store.now));
    return createPageResponse(photos, query);
}

function getPhoto(context: RequestContext): Response {
    const { photo, caller } = requirePhoto(context);
    if (!isVisibleTo(photo, caller)) throw new HttpError('photo_not_found');
    return Response.json(serializePhoto(photo, caller, context.store.now));
}

function deletePhoto(context: RequestContext): Response {
    const { photo, caller } = requirePhoto(context);
    if (!isHost(caller)) {
        if (photo.author !== caller) throw new HttpError('not_photo_author');
        if (getTaskState(photo.task, context.store.now) !== 'open') throw new HttpError('task_closed');
    }
    removePhoto(context.store, photo);
    return createEmptyResponse();
}

export const photoRoutes: Routes = {
    'POST /tasks/:id/photos': uploadPhoto,
    'GET /events/:id/photos': listPhotos,
    'GET /photos/:id': getPhoto,
    'DELETE /photos/:id': deletePhoto,
};
