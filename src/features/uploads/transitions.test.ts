import type { Task } from '../../api/types';
import { applyTask, markRefused, markResized, markUploading, restartEntry, resumeEntry } from './transitions';
import { createEntry } from './uploadEntry';

const CLOSES_AT = '2027-07-17T20:00:00.000Z';
const queuedEntry = markResized(
    createEntry(
        { eventId: 'event', taskId: 'task', taskTitle: 'Happy tears', closesAt: CLOSES_AT },
        { id: 'upload', capturedAt: '2027-07-17T19:00:00.000Z', fileName: 'upload-source.heic' },
    ),
    'upload.jpg',
);

function createTask(fields: Partial<Task> = {}) {
    return { title: 'Happy tears', closesAt: CLOSES_AT, state: 'open', ...fields };
}

test('restarting leaves a running request alone', () => {
    const entry = markUploading(queuedEntry);

    expect(restartEntry(entry)).toBe(entry);
});

test('a launch queues an entry whose request the previous process left running', () => {
    expect(resumeEntry(markUploading(queuedEntry)).status).toBe('queued');
});

test.each([restartEntry, resumeEntry])('%p leaves a refused entry refused', (transition) => {
    expect(transition(markRefused(queuedEntry, 'task_closed')).status).toBe('refused');
});

test('an unchanged task leaves the entry identical, so nothing is written', () => {
    expect(applyTask(queuedEntry, createTask())).toBe(queuedEntry);
});

test.each([
    ['task_closed', { closesAt: '2027-07-17T21:00:00.000Z' }, 'queued'],
    ['task_closed', {}, 'refused'],
    ['task_not_open', { state: 'open' }, 'queued'],
    ['task_not_open', { state: 'upcoming' }, 'refused'],
    ['access_denied', {}, 'queued'],
    ['photo_removed', {}, 'refused'],
] as const)('an entry refused with %s and a task with %j becomes %s', (errorCode, fields, expectedStatus) => {
    expect(applyTask(markRefused(queuedEntry, errorCode), createTask(fields)).status).toBe(expectedStatus);
});
