import type { Photo, Schemas, Task } from '../../api/types';

export type TaskResult = Schemas['TaskResult'] & { task: Task };

export type WinningResult = TaskResult & { photo: Photo; avgRating: number };

export function hasWinner(result: TaskResult): result is WinningResult {
    return result.photo !== null && result.avgRating !== null;
}

const MAX_SHORT_TITLE_LENGTH = 36;

/** A long title is set one size smaller, so that it leaves room for the photo. */
export function hasLongTitle(task: Task): boolean {
    return task.title.length > MAX_SHORT_TITLE_LENGTH;
}

/** Pairs each task with its result, in task order. */
export function getTaskResults(tasks: Task[], results: Schemas['TaskResult'][]): TaskResult[] {
    return tasks.flatMap((task) =>
        results.filter(({ taskId }) => taskId === task.id).map((result) => ({ ...result, task })),
    );
}
