import type { Task } from '../../api/types';
import { MINUTE_MS, SECOND_MS } from '../../utils/duration';
import type { UploadEntry, UploadErrorCode } from './uploadEntry';

const RETRY_DELAYS_MS = [5 * SECOND_MS, 30 * SECOND_MS, 2 * MINUTE_MS];

/** Decoding a huge image can end the process, and must not do so at every launch. */
const MAX_INTERRUPTED_RESIZE_COUNT = 3;

export function markResized(entry: UploadEntry, fileName: string): UploadEntry {
    return { ...entry, fileName, isResized: true, status: 'queued', attempts: 0 };
}

export function markUploading(entry: UploadEntry): UploadEntry {
    return { ...entry, status: 'uploading', retryAt: null };
}

/** For a request that ended because the phone was offline or the app was suspended. It uses no retry. */
export function markInterrupted(entry: UploadEntry): UploadEntry {
    return { ...entry, status: 'queued' };
}

export function markFailed(entry: UploadEntry, lastError: UploadErrorCode): UploadEntry {
    return { ...entry, status: 'failed', lastError, retryAt: null };
}

export function markRefused(entry: UploadEntry, lastError: UploadErrorCode): UploadEntry {
    return { ...entry, status: 'refused', lastError, retryAt: null };
}

export function markDiscardedWithUser(entry: UploadEntry): UploadEntry {
    return { ...entry, isDiscardedWithUser: true };
}

/** Uses the next retry, or marks the entry failed when none is left. */
export function scheduleRetry(entry: UploadEntry, lastError: UploadErrorCode, now: number): UploadEntry {
    const delayMs = RETRY_DELAYS_MS[entry.attempts];
    const countedEntry = { ...entry, attempts: entry.attempts + 1 };
    if (delayMs === undefined) {
        return markFailed(countedEntry, lastError);
    }
    return { ...countedEntry, status: 'queued', lastError, retryAt: now + delayMs };
}

function resetEntry(entry: UploadEntry): UploadEntry {
    return { ...entry, status: entry.isResized ? 'queued' : 'preparing', attempts: 0, lastError: null, retryAt: null };
}

/** Gives a waiting or failed entry all its retries again: on reconnect, on foreground and for "Retry". */
export function restartEntry(entry: UploadEntry): UploadEntry {
    return entry.status === 'queued' || entry.status === 'failed' ? resetEntry(entry) : entry;
}

/** Applied at launch, when nothing that the previous process started is observed any more. */
export function resumeEntry(entry: UploadEntry): UploadEntry {
    if (entry.status === 'preparing') {
        const attempts = entry.attempts + 1;
        return attempts < MAX_INTERRUPTED_RESIZE_COUNT ? { ...entry, attempts } : markRefused(entry, 'unreadable_file');
    }
    return entry.status === 'refused' ? entry : resetEntry(entry);
}

function isRefusalObsolete(entry: UploadEntry, task: Task): boolean {
    switch (entry.lastError) {
        case 'access_denied':
            // Only a member is given the task, so the guest has joined again.
            return true;
        case 'task_not_open':
            return task.state === 'open';
        case 'task_closed':
            return Date.parse(task.closesAt) > Date.parse(entry.closesAt);
        default:
            return false;
    }
}

/** Follows the task as the server last returned it, and queues a refused entry again once its reason has gone. */
export function applyTask(entry: UploadEntry, task: Task): UploadEntry {
    const isCurrent = entry.taskTitle === task.title && entry.closesAt === task.closesAt;
    const currentEntry = isCurrent ? entry : { ...entry, taskTitle: task.title, closesAt: task.closesAt };
    return entry.status === 'refused' && isRefusalObsolete(entry, task) ? resetEntry(currentEntry) : currentEntry;
}

/** Returns the queued entries, the earliest deadline first. */
export function selectQueuedEntries(entries: UploadEntry[]): UploadEntry[] {
    return entries
        .filter(({ status }) => status === 'queued')
        .sort((first, second) => Date.parse(first.closesAt) - Date.parse(second.closesAt));
}

export function selectNextEntry(entries: UploadEntry[], now: number): UploadEntry | undefined {
    return selectQueuedEntries(entries).find(({ retryAt }) => retryAt === null || retryAt <= now);
}

export function getNextRetryAt(entries: UploadEntry[]): number | null {
    const retryTimes = entries.flatMap(({ retryAt }) => retryAt ?? []);
    return retryTimes.length === 0 ? null : Math.min(...retryTimes);
}
