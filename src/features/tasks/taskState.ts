import { useClockValue } from '../../api/ConnectionProvider';
import type { Task } from '../../api/types';

export type TaskState = Task['state'];

export type TaskWindow = Pick<Task, 'opensAt' | 'closesAt'>;

/** Derived from the clock, never read from `task.state`, which is only as recent as the last reply. */
export function getTaskState(task: TaskWindow, now: number): TaskState {
    if (now >= Date.parse(task.closesAt)) {
        return 'closed';
    }
    return now >= Date.parse(task.opensAt) ? 'open' : 'upcoming';
}

export function useTaskState(task: TaskWindow): TaskState {
    return useClockValue((now) => getTaskState(task, now));
}
