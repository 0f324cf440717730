import ListX from 'lucide-react-native/icons/list-x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Event, Task } from '../../api/types';
import { Skeleton } from '../../components/atoms/Skeleton';
import { Screen } from '../../components/molecules/Screen';
import { ScreenHeader } from '../../components/molecules/ScreenHeader';
import { StateMessage } from '../../components/molecules/StateMessage';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, radii, spacing } from '../../theme';
import { EventGate } from '../access/EventGate';

export interface TaskGateProps {
    eventId: string;
    taskId: string;
    children(event: Event, task: Task): ReactNode;
}

/** Renders a task's screen while the task is available, and otherwise a whole screen that says why it is not. */
export function TaskGate({ eventId, taskId, children }: TaskGateProps) {
    const { t } = useTranslation();

    const skeleton = (
        <View style={styles.skeleton}>
            <Skeleton height={220} borderRadius={radii.lg} />
            <Skeleton width={160} height={16} />
            <Skeleton height={240} />
        </View>
    );
    const missingTaskScreen = (
        <Screen>
            <ScreenHeader />
            <StateMessage
                icon={ListX}
                color={colors.warning}
                title={t('tasks.missingTitle')}
                description={t('errors.task_not_found')}
            />
        </Screen>
    );

    return (
        <EventGate eventId={eventId} skeleton={skeleton}>
            {(event) => {
                const task = event.tasks.find(({ id }) => id === taskId);
                return task ? children(event, task) : missingTaskScreen;
            }}
        </EventGate>
    );
}

const styles = StyleSheet.create({
    skeleton: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
});
