import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/ServicesContext';
import type { TimeWindow } from '../eventForm/timeWindow';
import { DraftTaskRow } from './DraftTaskRow';
import { SuggestedMixCard } from './SuggestedMixCard';
import {
    createOwnTaskDraft,
    createTemplateTaskDraft,
    hasSameContent,
    upsertTask,
    type TaskDraft,
    type Template,
} from './taskDraft';
import { TaskEditor } from './TaskEditor';
import { TaskSheet } from './TaskSheet';
import { useTaskSheet } from './useTaskSheet';

export interface DraftTaskEditorProps {
    tasks: TaskDraft[];
    eventWindow: TimeWindow;
    onChange(tasks: TaskDraft[]): void;
}

/** Edits the tasks of an event that has not been created yet. */
export function DraftTaskEditor({ tasks, eventWindow, onChange }: DraftTaskEditorProps) {
    const { t } = useTranslation();
    const { createUuid } = useServices();
    const { request, isVisible, openSheet, closeSheet } = useTaskSheet();

    function addTemplates(templates: Template[]) {
        onChange([...tasks, ...templates.map((template) => createTemplateTaskDraft(createUuid(), template))]);
    }

    function saveTask(task: TaskDraft) {
        onChange(upsertTask(tasks, task));
        closeSheet();
    }

    function deleteTask(task: TaskDraft) {
        onChange(tasks.filter(({ id }) => id !== task.id));
        closeSheet();
    }

    function uncheckTemplate(task: TaskDraft, template: Template) {
        // An unchanged template can be checked again, so removing it loses nothing.
        if (hasSameContent(task, createTemplateTaskDraft(task.id, template))) {
            deleteTask(task);
        } else {
            openSheet('delete', task);
        }
    }

    return (
        <>
            <TaskEditor
                tasks={tasks}
                hint={t('create.tasks.listHint')}
                emptyState={<SuggestedMixCard onAddMix={addTemplates} />}
                hasFooter
                renderRow={(task, moves) => (
                    <DraftTaskRow
                        task={task}
                        eventWindow={eventWindow}
                        moves={moves}
                        onChange={saveTask}
                        onEdit={() => openSheet('edit', task)}
                        onDelete={() => openSheet('delete', task)}
                    />
                )}
                onReorder={onChange}
                onAddOwnTask={() => openSheet('add', createOwnTaskDraft(createUuid()))}
                onCheckTemplate={(template) => addTemplates([template])}
                onUncheckTemplate={uncheckTemplate}
            />
            {request && (
                <TaskSheet
                    key={request.key}
                    visible={isVisible}
                    request={request}
                    eventWindow={eventWindow}
                    onSave={saveTask}
                    onDelete={deleteTask}
                    onClose={closeSheet}
                />
            )}
        </>
    );
}
