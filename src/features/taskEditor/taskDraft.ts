import type { Schemas, Task } from '../../api/types';
import { countCodePoints, normalizeParagraph, normalizeSingleLine } from '../../utils/text';
import { formatIsoInstant, parseTimeWindow, type TimeWindow } from '../eventForm/timeWindow';

export const MAX_TASK_COUNT = 30;
export const MIN_TITLE_LENGTH = 3;
export const MAX_TITLE_LENGTH = 80;
export const MAX_HINT_LENGTH = 200;

export type Template = Schemas['Template'];

/** A task as the editor holds it. */
export interface TaskDraft extends Pick<Task, 'id' | 'title' | 'templateId' | 'category'> {
    hint: string;
    /** Null follows the event's times. */
    customWindow: TimeWindow | null;
}

export type TaskTitleError = 'titleTooShort' | 'titleTooLong';
export type CustomWindowError = 'closesBeforeOpening' | 'outsideEvent';

export function createOwnTaskDraft(id: string): TaskDraft {
    return { id, title: '', hint: '', templateId: null, category: null, customWindow: null };
}

export function createTemplateTaskDraft(id: string, template: Template): TaskDraft {
    const { title, hint, category } = template;
    return { id, title, hint, templateId: template.id, category, customWindow: null };
}

export function convertTaskToDraft(task: Task): TaskDraft {
    const { id, title, templateId, category } = task;
    const customWindow = task.customWindow ? parseTimeWindow(task.opensAt, task.closesAt) : null;
    return { id, title, hint: task.hint ?? '', templateId, category, customWindow };
}

export function hasSameContent(task: TaskDraft, otherTask: TaskDraft): boolean {
    return (
        task.title === otherTask.title &&
        task.hint === otherTask.hint &&
        task.customWindow?.start === otherTask.customWindow?.start &&
        task.customWindow?.end === otherTask.customWindow?.end
    );
}

export function validateTaskTitle(title: string): TaskTitleError | null {
    const length = countCodePoints(normalizeSingleLine(title));
    if (length < MIN_TITLE_LENGTH) {
        return 'titleTooShort';
    }
    return length > MAX_TITLE_LENGTH ? 'titleTooLong' : null;
}

export function isHintTooLong(hint: string): boolean {
    return countCodePoints(normalizeParagraph(hint)) > MAX_HINT_LENGTH;
}

export function validateCustomWindow(window: TimeWindow | null, eventWindow: TimeWindow): CustomWindowError | null {
    if (window === null) {
        return null;
    }
    if (window.end <= window.start) {
        return 'closesBeforeOpening';
    }
    return window.start < eventWindow.start || window.end > eventWindow.end ? 'outsideEvent' : null;
}

export function isTaskDraftValid({ title, hint, customWindow }: TaskDraft, eventWindow: TimeWindow): boolean {
    return !validateTaskTitle(title) && !isHintTooLong(hint) && !validateCustomWindow(customWindow, eventWindow);
}

/** Returns the fields that creating and editing a task have in common. */
export function serializeTaskContent({ title, hint, customWindow }: TaskDraft) {
    return {
        title: normalizeSingleLine(title),
        hint: normalizeParagraph(hint) || null,
        opensAt: customWindow && formatIsoInstant(customWindow.start),
        closesAt: customWindow && formatIsoInstant(customWindow.end),
    };
}

export function serializeNewTask(task: TaskDraft): Schemas['TaskInput'] {
    return { ...serializeTaskContent(task), templateId: task.templateId };
}

/** Replaces the task with the same id, or appends `task` if there is none. */
export function upsertTask(tasks: TaskDraft[], task: TaskDraft): TaskDraft[] {
    const exists = tasks.some(({ id }) => id === task.id);
    return exists ? tasks.map((listedTask) => (listedTask.id === task.id ? task : listedTask)) : [...tasks, task];
}

export function moveTask(tasks: TaskDraft[], fromIndex: number, toIndex: number): TaskDraft[] {
    const reorderedTasks = [...tasks];
    reorderedTasks.splice(toIndex, 0, ...reorderedTasks.splice(fromIndex, 1));
    return reorderedTasks;
}
