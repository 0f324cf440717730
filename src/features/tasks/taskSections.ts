import type { Task } from '../../api/types';
import type { TaskState } from './taskState';

export interface TaskSection {
    state: TaskState;
    tasks: Task[];
}

function compareInstants(first: string, second: string): number {
    return Date.parse(first) - Date.parse(second);
}

/**
 * Groups `tasks` by their `states`, which have the same order. Open tasks without a photo come first, the earliest
 * deadline leading; ties keep the host's order. Empty sections are left out.
 */
export function groupTasks(tasks: Task[], states: TaskState[], hasPhoto: (task: Task) => boolean): TaskSection[] {
    function selectTasks(state: TaskState): Task[] {
        return tasks.filter((_task, index) => states[index] === state);
    }

    const sections: TaskSection[] = [
        {
            state: 'open',
            tasks: selectTasks('open').sort(
                (first, second) =>
                    Number(hasPhoto(first)) - Number(hasPhoto(second)) ||
                    compareInstants(first.closesAt, second.closesAt),
            ),
        },
        {
            state: 'upcoming',
            tasks: selectTasks('upcoming').sort((first, second) => compareInstants(first.opensAt, second.opensAt)),
        },
        { state: 'closed', tasks: selectTasks('closed') },
    ];
    return sections.filter((section) => section.tasks.length > 0);
}
