import { Screen } from '../components/molecules/Screen';
import { ScreenHeader } from '../components/molecules/ScreenHeader';
import { EventGate } from '../features/access/EventGate';
import { FormSkeleton } from '../features/eventForm/FormSkeleton';
import { SavedTaskEditor } from '../features/taskEditor/SavedTaskEditor';
import { useTranslation } from '../i18n/useTranslation';
import type { RouteProps } from '../navigation/types';

export function EditTasksScreen({ route }: RouteProps<'EditTasks'>) {
    const { t } = useTranslation();

    return (
        <EventGate eventId={route.params.eventId} skeleton={<FormSkeleton heights={[58, 58, 58, 58]} />}>
            {(event) => (
                <Screen>
                    <ScreenHeader title={t('create.editTasks.title')} subtitle={event.name} />
                    <SavedTaskEditor event={event} />
                </Screen>
            )}
        </EventGate>
    );
}
