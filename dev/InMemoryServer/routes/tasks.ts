import { type RequestContext, requireEvent, requireHost, requireTask, type Routes } from '../access';
import { HttpError } from '../errors';
import type { FieldReader } from '../FieldReader';
import { insertTask, type TaskFields } from '../mutations';
import type { EventRecord, MembershipRecord, TaskRecord, TimeWindow } from '../records';
import { createEmptyResponse } from '../responses';
import { serializeEvent } from '../serializers';
import { TEMPLATES } from '../templates';
import { getTaskState } from '../time';

export const MAX_TASK_COUNT = 30;

type EventTimes = Pick<EventRecord, 'startsAt' | 'endsAt'>;

function readTitle(fields: FieldReader): string {
    return fields.readText('title', 3, 80);
}

function readHint(fields: FieldReader): string | null {
    return (fields.hasValue('hint') && fields.readText('hint', 0, 200)) || null;
}

function readCustomWindow(fields: FieldReader, event: EventTimes): TimeWindow | null {
    if (!fields.hasValue('opensAt') && !fields.hasValue('closesAt')) return null;
    const opensAt = fields.readInstant('opensAt');
    const closesAt = fields.readInstant('closesAt');
    if (closesAt <= opensAt) throw fields.createError('closesAt', 'must be after opensAt');
    if (opensAt < event.startsAt) throw fields.createError('opensAt', 'must not be before startsAt');
    if (closesAt > event.endsAt) throw fields.createError('closesAt', 'must not be after endsAt');
    return { opensAt, closesAt };
}

function readTemplate(fields: FieldReader): TaskFields['template'] {
    if (!fields.hasValue('templateId')) return null;
    const templateId = fields.readUuid('templateId');
    const template = TEMPLATES.find(({ id }) => id === templateId);
    if (!template) throw fields.createError('templateId', 'must be the id of a template');
    return template;
}

export function readTaskFields(fields: FieldReader, event: EventTimes): TaskFields {
    return {
        title: readTitle(fields),
        hint: readHint(fields),
        template: readTemplate(fields),
        customWindow: readCustomWindow(fields, event),
    };
}

function requireEditableTask(context: RequestContext): { task: TaskRecord; caller: MembershipRecord } {
    const { task, caller } = requireTask(context);
    requireHost(caller);
    if (getTaskState(task, context.store.now) !== 'upcoming') throw new HttpError('task_already_opened');
    return { task, caller };
}

function addTask(context: RequestContext): Response {
    const { store, body } = context;
    const { event, caller } = requireEvent(context);
    requireHost(caller);
    if (store.now >= event.endsAt) throw new HttpError('event_ended');
    if (event.tasks.length >= MAX_TASK_COUNT) throw new HttpError('task_limit_reached');
    insertTask(store, event, readTaskFields(body, event));
    store.publishChanges(event, ['event']);
    return Response.json(serializeEvent(caller, store.now), { status: 201 });
}

function reorderTasks(context: RequestContext): Response {
    const { store, body } = context;
    const { event, caller } = requireEvent(context);
    requireHost(caller);
    const taskIds = body.readList('taskIds', 1, MAX_TASK_COUNT);
    if (taskIds.length !== event.tasks.length || !event.tasks.every(({ id }) => taskIds.includes(id))) {
        throw new HttpError('task_order_stale');
    }
    event.tasks.sort((first, second) => taskIds.indexOf(first.id) - taskIds.indexOf(second.id));
    store.publishChanges(event, ['event']);
    return Response.json(serializeEvent(caller, store.now));
}

function updateTask(context: RequestContext): Response {
    const { store, body } = context;
    const { task, caller } = requireEditableTask(context);
    const includesWindow = body.includes('opensAt') || body.includes('closesAt');
    Object.assign(task, {
        title: body.hasValue('title') ? readTitle(body) : task.title,
        hint: body.includes('hint') ? readHint(body) : task.hint,
        customWindow: includesWindow ? readCustomWindow(body, task.event) : task.customWindow,
    });
    store.publishChanges(task.event, ['event']);
    return Response.json(serializeEvent(caller, store.now));
}

function deleteTask(context: RequestContext): Response {
    const { task } = requireEditableTask(context);
    const { event } = task;
    if (event.tasks.length === 1) throw new HttpError('last_task');
    event.tasks = event.tasks.filter((other) => other !== task);
    context.store.publishChanges(event, ['event']);
    return createEmptyResponse();
}

export const taskRoutes: Routes = {
    'POST /events/:id/tasks': addTask,
    'PUT /events/:id/task-order': reorderTasks,
    'PATCH /tasks/:id': updateTask,
    'DELETE /tasks/:id': deleteTask,
};
