import { Screen } from '../components/molecules/Screen';
import { ScreenHeader } from '../components/molecules/ScreenHeader';
import { TaskDetail } from '../features/tasks/TaskDetail';
import { TaskGate } from '../features/tasks/TaskGate';
import { useTranslation } from '../i18n/useTranslation';
import type { RouteProps } from '../navigation/types';

export function TaskDetailScreen({ route }: RouteProps<'TaskDetail'>) {
    const { t } = useTranslation();

    return (
        <TaskGate {...route.params}>
            {(event, task) => (
                <Screen>
                    <ScreenHeader
                        title={t('tasks.position', {
                            position: event.tasks.indexOf(task) + 1,
                            taskCount: event.tasks.length,
                        })}
                    />
                    <TaskDetail event={event} task={task} />
                </Screen>
            )}
        </TaskGate>
    );
}
