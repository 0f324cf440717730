import {
    findMembership,
    getActiveMemberships,
    getUserMemberships,
    type RequestContext,
    requireEvent,
    requireHost,
    requireMembership,
    requireUnpurged,
    requireUser,
    type Routes,
} from '../access';
import { createFieldError, HttpError } from '../errors';
import { deleteEvent, insertEvent, insertMembership } from '../mutations';
import type { Schemas } from '../records';
import { createEmptyResponse, createPageResponse } from '../responses';
import { getReadyPhotos, serializeEvent } from '../serializers';
import { DAY_MS, getEventStatus, isWindowInside } from '../time';
import { getOpenReportReasons } from './reports';
import { MAX_TASK_COUNT, readTaskFields } from './tasks';

const MAX_DURATION_MS = 7 * DAY_MS;
const MAX_NAME_LENGTH = 60;

function validateTimes(startsAt: number, endsAt: number, now: number): void {
    if (endsAt <= startsAt) throw createFieldError('endsAt', 'endsAt must be after startsAt');
    if (endsAt - startsAt > MAX_DURATION_MS) throw createFieldError('endsAt', 'endsAt must be within 7 days');
    if (endsAt <= now) throw createFieldError('endsAt', 'endsAt must be in the future');
}

function createEvent(context: RequestContext): Response {
    const { store, body } = context;
    const host = requireUser(context);
    const id = body.hasValue('id') ? body.readUuid('id') : store.createId();
    let event = store.events.find((candidate) => candidate.id === id);
    if (event && (event.host !== host || event.isDeleted)) throw new HttpError('event_id_conflict');
    if (!event) {
        const name = body.readText('name', 1, MAX_NAME_LENGTH);
        const times = { startsAt: body.readInstant('startsAt'), endsAt: body.readInstant('endsAt') };
        validateTimes(times.startsAt, times.endsAt, store.now);
        const tasks = body.readObjects('tasks', 1, MAX_TASK_COUNT).map((task) => readTaskFields(task, times));
        event = insertEvent(store, { id, name, host, joinCode: store.createJoinCode(), ...times }, tasks);
    }
    return Response.json(serializeEvent(requireMembership(event, host), store.now), { status: 201 });
}

function listEvents(context: RequestContext): Response {
    const events = getUserMemberships(context.store, requireUser(context))
        .sort((first, second) => second.event.startsAt - first.event.startsAt)
        .map((membership) => serializeEvent(membership, context.store.now));
    return createPageResponse(events, context.query);
}

function joinEvent(context: RequestContext): Response {
    const { store, body } = context;
    const user = requireUser(context);
    const joinCode = body.readText('code').replace(/^.*\/join\/|[\s-]/g, '');
    const event = store.existingEvents.find((candidate) => candidate.joinCode === joinCode.toUpperCase());
    if (!event || getEventStatus(event, store.now) === 'purged') {
        throw new HttpError('event_not_found');
    }
    if (event.memberships.some((membership) => membership.user === user && membership.isRemoved)) {
        throw new HttpError('removed_from_event');
    }
    const caller = findMembership(event, user) ?? insertMembership(store, event, user);
    return Response.json(serializeEvent(caller, store.now));
}

function updateEvent(context: RequestContext): Response {
    const { store, body } = context;
    const { event, caller } = requireEvent(context);
    requireHost(caller);
    if (store.now >= event.startsAt) throw new HttpError('event_started');
    const changes = {
        name: body.hasValue('name') ? body.readText('name', 1, MAX_NAME_LENGTH) : event.name,
        startsAt: body.hasValue('startsAt') ? body.readInstant('startsAt') : event.startsAt,
        endsAt: body.hasValue('endsAt') ? body.readInstant('endsAt') : event.endsAt,
    };
    validateTimes(changes.startsAt, changes.endsAt, store.now);
    const taskIds = event.tasks
        .filter(({ customWindow }) => customWindow && !isWindowInside(customWindow, changes))
        .map((task) => task.id);
    if (taskIds.length > 0) throw new HttpError('custom_windows_outside_event', { taskIds });
    Object.assign(event, changes);
    store.publishChanges(event, ['event']);
    return Response.json(serializeEvent(caller, store.now));
}

function deleteHostedEvent(context: RequestContext): Response {
    const { event, caller } = requireEvent(context);
    requireHost(caller);
    deleteEvent(context.store, event);
    return createEmptyResponse();
}

function resetJoinCode(context: RequestContext): Response {
    const { store } = context;
    const { event, caller } = requireEvent(context);
    requireHost(caller);
    requireUnpurged(event, store.now);
    event.joinCode = store.createJoinCode();
    store.publishChanges(event, ['event']);
    return Response.json(serializeEvent(caller, store.now));
}

function getStatistics(context: RequestContext): Response {
    const { event, caller } = requireEvent(context);
    requireHost(caller);
    const photos = getReadyPhotos(event, context.store.now);
    return Response.json({
        memberCount: getActiveMemberships(event).length,
        photoCount: photos.length,
        ratingCount: photos.reduce((sum, photo) => sum + photo.starsByRater.size, 0),
        reportedPhotoCount: photos.filter((photo) => getOpenReportReasons(photo).length > 0).length,
    } satisfies Schemas['EventStatistics']);
}

export const eventRoutes: Routes = {
    'POST /events': createEvent,
    'GET /events': listEvents,
    'POST /events/join': joinEvent,
    'GET /events/:id': (context) => Response.json(serializeEvent(requireEvent(context).caller, context.store.now)),
    'PATCH /events/:id': updateEvent,
    'DELETE /events/:id': deleteHostedEvent,
    'POST /events/:id/join-code': resetJoinCode,
    'GET /events/:id/statistics': getStatistics,
};
