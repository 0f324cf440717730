import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';

import { useClockValue } from '../../api/ConnectionProvider';
import { Button } from '../../components/molecules/Button';
import { Notice } from '../../components/molecules/Notice';
import { Sheet } from '../../components/molecules/Sheet';
import { useTranslation } from '../../i18n/useTranslation';
import { normalizeSingleLine } from '../../utils/text';
import type { TimeWindow } from '../eventForm/timeWindow';
import { hasSameContent, isTaskDraftValid, type TaskDraft } from './taskDraft';
import { TaskFields } from './TaskFields';
import type { TaskSheetRequest } from './useTaskSheet';

export interface TaskSheetProps {
    visible: boolean;
    request: TaskSheetRequest;
    eventWindow: TimeWindow;
    /** Saving changes an existing event, whose guests see an open task at once. */
    isEventCreated?: boolean;
    loading?: boolean;
    errorMessage?: string;
    onSave(task: TaskDraft): void;
    onDelete(task: TaskDraft): void;
    onClose(): void;
}

/** Adds, edits and deletes a task. Its confirmations replace its content, because iOS presents one sheet at a time. */
export function TaskSheet({
    visible,
    request,
    eventWindow,
    isEventCreated = false,
    loading,
    errorMessage,
    onSave,
    onDelete,
    onClose,
}: TaskSheetProps) {
    const { t } = useTranslation();
    const [task, setTask] = useState(request.task);
    const [hasSubmitted, setHasSubmitted] = useState(false);
    const [view, setView] = useState<'form' | 'discard' | 'delete'>(request.action === 'delete' ? 'delete' : 'form');
    const opensAtOnce = useClockValue((now) => isEventCreated && (task.customWindow ?? eventWindow).start <= now);
    const isNew = request.action === 'add';
    const errorNotice = errorMessage !== undefined && <Notice tone='error' message={errorMessage} />;

    function saveTask() {
        setHasSubmitted(true);
        if (isTaskDraftValid(task, eventWindow)) {
            onSave({ ...task, title: normalizeSingleLine(task.title) });
        }
    }

    function cancelView() {
        if (view === 'form' && !hasSameContent(task, request.task)) {
            setView('discard');
        } else if (view === 'form' || request.action === 'delete') {
            onClose();
        } else {
            setView('form');
        }
    }

    if (view === 'delete') {
        return (
            <Sheet
                visible={visible}
                title={t('create.taskSheet.deleteTitle')}
                description={t('create.taskSheet.deleteDescription', { title: request.task.title })}
                onClose={cancelView}
            >
                {errorNotice}
                <Button variant='danger' label={t('common.delete')} loading={loading} onPress={() => onDelete(task)} />
                <Button variant='ghost' label={t('common.cancel')} onPress={cancelView} />
            </Sheet>
        );
    }
    if (view === 'discard') {
        return (
            <Sheet
                visible={visible}
                title={t('create.discard.changesTitle')}
                description={t('create.discard.changesDescription')}
                onClose={cancelView}
            >
                <Button variant='danger' label={t('create.discard.confirm')} onPress={onClose} />
                <Button variant='ghost' label={t('create.keepEditing')} onPress={cancelView} />
            </Sheet>
        );
    }
    return (
        <Sheet
            visible={visible}
            title={isNew ? t('create.taskSheet.addTitle') : t('create.taskSheet.editTitle')}
            onClose={cancelView}
        >
            <TaskFields task={task} eventWindow={eventWindow} hasSubmitted={hasSubmitted} onChange={setTask} />
            {opensAtOnce && <Notice tone='warning' message={t('create.taskSheet.opensAtOnce')} />}
            {errorNotice}
            <Button label={isNew ? t('create.taskSheet.add') : t('common.save')} loading={loading} onPress={saveTask} />
            {!isNew && (
                <Button
                    variant='ghost'
                    icon={Trash2}
                    label={t('create.taskSheet.delete')}
                    onPress={() => setView('delete')}
                />
            )}
        </Sheet>
    );
}
