import { queryOptions, useMutation, usePrefetchQuery, useQuery, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { getData, type Api } from '../../api/client';
import { getEventKey } from '../../api/queryKeys';
import type { Event } from '../../api/types';
import type { Locale } from '../../i18n/translate';
import { useTranslation } from '../../i18n/useTranslation';
import { DAY_MS } from '../../utils/duration';
import { useEventMutation } from '../events/eventMutations';
import { storeEvent } from '../events/eventQueries';
import { serializeNewTask, serializeTaskContent, type TaskDraft } from './taskDraft';

function getTemplateQueryOptions(api: Api, locale: Locale) {
    return queryOptions({
        queryKey: ['templates', locale],
        queryFn: async () => (await getData(api.GET('/templates', { params: { query: { locale } } }))).items,
        // The library changes only with a server release.
        staleTime: DAY_MS,
    });
}

export function useTemplates() {
    return useQuery(getTemplateQueryOptions(useApi(), useTranslation().locale));
}

export function usePrefetchTemplates(): void {
    usePrefetchQuery(getTemplateQueryOptions(useApi(), useTranslation().locale));
}

/** Updates the task if `event` has it, and adds it otherwise. */
export function useSaveTask(event: Event) {
    return useEventMutation((api, task: TaskDraft) => {
        if (event.tasks.some(({ id }) => id === task.id)) {
            const params = { path: { taskId: task.id } };
            return getData(api.PATCH('/tasks/{taskId}', { params, body: serializeTaskContent(task) }));
        }
        const params = { path: { eventId: event.id } };
        return getData(api.POST('/events/{eventId}/tasks', { params, body: serializeNewTask(task) }));
    });
}

export function useDeleteTask(event: Event) {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (taskId: string) => api.DELETE('/tasks/{taskId}', { params: { path: { taskId } } }),
        onSuccess: (_reply, taskId) =>
            storeEvent(queryClient, { ...event, tasks: event.tasks.filter(({ id }) => id !== taskId) }),
    });
}

/** While it is pending, `variables` is the order to show. */
export function useReorderTasks(eventId: string) {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        // Quick successive moves must reach the server in their order.
        scope: { id: `taskOrder-${eventId}` },
        mutationFn: (tasks: TaskDraft[]) => {
            const body = { taskIds: tasks.map(({ id }) => id) };
            return getData(api.PUT('/events/{eventId}/task-order', { params: { path: { eventId } }, body }));
        },
        onSuccess: (event) => storeEvent(queryClient, event),
        onError: () => void queryClient.invalidateQueries({ queryKey: getEventKey(eventId, 'detail') }),
    });
}
