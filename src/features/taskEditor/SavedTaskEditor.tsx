import { useClockValue, useIsOnline } from '../../api/ConnectionProvider';
import { getErrorMessage } from '../../api/errorMessage';
import type { Event } from '../../api/types';
import { useShowToast } from '../../components/molecules/Toast';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/ServicesContext';
import { parseTimeWindow } from '../eventForm/timeWindow';
import { useEventStatus } from '../events/eventStatus';
import { getTaskState } from '../tasks/taskState';
import { SavedTaskRow } from './SavedTaskRow';
import { convertTaskToDraft, createOwnTaskDraft, createTemplateTaskDraft, type TaskDraft } from './taskDraft';
import { TaskEditor } from './TaskEditor';
import { useDeleteTask, useReorderTasks, useSaveTask } from './taskQueries';
import { TaskSheet } from './TaskSheet';
import { useTaskSheet, type TaskSheetRequest } from './useTaskSheet';

export interface SavedTaskEditorProps {
    event: Event;
}

/** Edits the tasks of an existing event. Each change is sent when it is confirmed. */
export function SavedTaskEditor({ event }: SavedTaskEditorProps) {
    const { t } = useTranslation();
    const { createUuid } = useServices();
    const showToast = useShowToast();
    const isOnline = useIsOnline();
    const hasEnded = useEventStatus(event) === 'ended';
    const { request, isVisible, openSheet, closeSheet } = useTaskSheet();
    const saveTask = useSaveTask(event);
    const deleteTask = useDeleteTask(event);
    const reorderTasks = useReorderTasks(event.id);
    const openedTaskIds = useClockValue((now) =>
        event.tasks.filter((task) => getTaskState(task, now) !== 'upcoming').map(({ id }) => id),
    );
    const sheetError = deleteTask.error ?? saveTask.error;

    function getRefusal(action: TaskSheetRequest['action'], task: TaskDraft): string | null {
        if (openedTaskIds.includes(task.id)) {
            return t('errors.task_already_opened');
        }
        if (action === 'delete' && event.tasks.length === 1) {
            return t('errors.last_task');
        }
        return isOnline ? null : t('create.editEvent.offlineReason');
    }

    function requestChange(action: TaskSheetRequest['action'], task: TaskDraft) {
        const refusal = getRefusal(action, task);
        if (refusal !== null) {
            showToast(refusal, 'error');
            return;
        }
        saveTask.reset();
        deleteTask.reset();
        openSheet(action, task);
    }

    function finishChange(message: string) {
        closeSheet();
        showToast(message);
    }

    function getHint(): string {
        if (!isOnline) {
            return t('create.editEvent.offlineReason');
        }
        return hasEnded ? t('create.editTasks.ended') : t('create.editTasks.listHint');
    }

    const savedMessage = request?.action === 'add' ? t('create.editTasks.added') : t('create.editTasks.saved');

    return (
        <>
            <TaskEditor
                tasks={reorderTasks.isPending ? reorderTasks.variables : event.tasks.map(convertTaskToDraft)}
                hint={getHint()}
                canAddTasks={!hasEnded}
                canReorder={isOnline}
                renderRow={(task, moves) => (
                    <SavedTaskRow
                        task={task}
                        hasOpened={openedTaskIds.includes(task.id)}
                        moves={moves}
                        onEdit={() => requestChange('edit', task)}
                        onDelete={() => requestChange('delete', task)}
                    />
                )}
                onReorder={(tasks) =>
                    reorderTasks.mutate(tasks, { onError: (error) => showToast(getErrorMessage(error, t), 'error') })
                }
                onAddOwnTask={() => requestChange('add', createOwnTaskDraft(createUuid()))}
                onCheckTemplate={(template) => requestChange('add', createTemplateTaskDraft(createUuid(), template))}
                onUncheckTemplate={(task) => requestChange('delete', task)}
            />
            {request && (
                <TaskSheet
                    key={request.key}
                    visible={isVisible}
                    request={request}
                    eventWindow={parseTimeWindow(event.startsAt, event.endsAt)}
                    isEventCreated
                    loading={saveTask.isPending || deleteTask.isPending}
                    errorMessage={sheetError ? getErrorMessage(sheetError, t) : undefined}
                    onSave={(task) => saveTask.mutate(task, { onSuccess: () => finishChange(savedMessage) })}
                    onDelete={({ id }) =>
                        deleteTask.mutate(id, { onSuccess: () => finishChange(t('create.editTasks.deleted')) })
                    }
                    onClose={closeSheet}
                />
            )}
        </>
    );
}
