import type { Photo, Schemas, Task } from '../../api/types';

export type TaskResult = Schemas['TaskResult'] & { task: Task };

export type WinningResult = TaskResult & { photo: Photo; avgRating: number };

export function hasWinner(result: TaskResult): result is WinningResult {
    return result.photo !== null && result.avgRating !== null;
}

/** Pairs each task with its result, in task order. */
export function getTaskResults(tasks: Task[], results: Schemas['TaskResult'][]): TaskResult[] {
    return tasks.flatMap((task) =>
        results.filter(({ taskId }) => taskId === task.id).map((result) => ({ ...result, task })),
    );
}
