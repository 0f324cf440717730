import { useClockValue, useIsOnline } from '../api/ConnectionProvider';
import { getErrorMessage } from '../api/errorMessage';
import { Button } from '../components/molecules/Button';
import { Notice } from '../components/molecules/Notice';
import { Screen } from '../components/molecules/Screen';
import { ScreenFooter } from '../components/molecules/ScreenFooter';
import { serializeEventDetails, validateEventWindow } from '../features/eventForm/eventDetails';
import { useEventDraft } from '../features/eventForm/EventDraftProvider';
import { StepHeader } from '../features/eventForm/StepHeader';
import { useCreateEvent } from '../features/events/eventMutations';
import { useOpenAboveHome } from '../features/events/useOpenAboveHome';
import { DraftTaskEditor } from '../features/taskEditor/DraftTaskEditor';
import { serializeNewTask, validateCustomWindow } from '../features/taskEditor/taskDraft';
import { useTranslation } from '../i18n/useTranslation';

export function CreateTasksScreen() {
    const { t } = useTranslation();
    const isOnline = useIsOnline();
    const { draft, updateDraft, resetDraft } = useEventDraft();
    const createEvent = useCreateEvent(resetDraft);
    const openAboveHome = useOpenAboveHome();
    const windowError = useClockValue((now) => validateEventWindow(draft.window, now));
    const taskCount = draft.tasks.length;

    function getBlockingReason(): string | null {
        const invalidTasks = draft.tasks.filter(({ customWindow }) => validateCustomWindow(customWindow, draft.window));
        if (windowError) {
            return t(`create.details.errors.${windowError}`);
        }
        if (invalidTasks[0]) {
            return t('create.tasks.invalidWindow', { title: invalidTasks[0].title });
        }
        return isOnline ? null : t('create.offlineReason');
    }

    function submitDraft() {
        createEvent.mutate(
            { id: draft.id, ...serializeEventDetails(draft), tasks: draft.tasks.map(serializeNewTask) },
            { onSuccess: (event) => openAboveHome('ShareEvent', event.id) },
        );
    }

    const blockingReason = getBlockingReason();

    return (
        <Screen>
            <StepHeader
                title={t('create.tasks.title')}
                step={2}
                detail={taskCount > 0 ? t('common.taskCount', { count: taskCount }) : undefined}
            />
            <DraftTaskEditor
                tasks={draft.tasks}
                eventWindow={draft.window}
                onChange={(tasks) => updateDraft({ tasks })}
            />
            <ScreenFooter>
                {blockingReason !== null && <Notice tone='warning' message={blockingReason} />}
                {blockingReason === null && createEvent.isError && (
                    <Notice tone='error' message={getErrorMessage(createEvent.error, t)} />
                )}
                <Button
                    label={t('create.submit')}
                    disabled={taskCount === 0 || blockingReason !== null}
                    loading={createEvent.isPending}
                    onPress={submitDraft}
                />
            </ScreenFooter>
        </Screen>
    );
}
