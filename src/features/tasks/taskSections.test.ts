import type { Task } from '../../api/types';
import { groupTasks } from './taskSections';
import { getTaskState } from './taskState';

const NOW = Date.parse('2027-07-17T20:00Z');

function createTask(title: string, opensAt: string, closesAt: string) {
    return { title, opensAt: `2027-07-17T${opensAt}Z`, closesAt: `2027-07-17T${closesAt}Z` };
}

function getTitles(tasks: Task[], doneTitle?: string) {
    const states = tasks.map((task) => getTaskState(task, NOW));
    return groupTasks(tasks, states, ({ title }) => title === doneTitle).map((section) => [
        section.state,
        ...section.tasks.map(({ title }) => title),
    ]);
}

test('a task is open from opensAt and closed from closesAt', () => {
    const tasks = [
        createTask('A', '19:00', '20:00'),
        createTask('B', '20:01', '23:00'),
        createTask('C', '20:00', '23:00'),
    ];

    expect(getTitles(tasks)).toEqual([
        ['open', 'C'],
        ['upcoming', 'B'],
        ['closed', 'A'],
    ]);
});

test('open tasks are ordered by deadline, and otherwise as the host ordered them', () => {
    const tasks = [
        createTask('A', '18:00', '23:00'),
        createTask('B', '18:00', '23:00'),
        createTask('C', '18:00', '21:00'),
    ];

    expect(getTitles(tasks)).toEqual([['open', 'C', 'A', 'B']]);
});

test('an open task with a photo follows those without one', () => {
    const tasks = [createTask('A', '18:00', '21:00'), createTask('B', '18:00', '23:00')];

    expect(getTitles(tasks, 'A')).toEqual([['open', 'B', 'A']]);
});

test('upcoming tasks are ordered by their start', () => {
    const tasks = [createTask('A', '22:00', '23:00'), createTask('B', '21:00', '23:00')];

    expect(getTitles(tasks)).toEqual([['upcoming', 'B', 'A']]);
});
