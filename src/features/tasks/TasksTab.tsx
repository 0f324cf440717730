import { useQueryClient } from '@tanstack/react-query';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { useClockValue } from '../../api/ConnectionProvider';
import { getEventScopeKey } from '../../api/queryKeys';
import type { Event, Task } from '../../api/types';
import { FadeInView } from '../../components/atoms/FadeInView';
import { SectionLabel } from '../../components/atoms/SectionLabel';
import { Text } from '../../components/atoms/Text';
import { ScreenBody } from '../../components/molecules/ScreenBody';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, spacing } from '../../theme';
import { useRefreshControl } from '../connectivity/useRefreshControl';
import { useEventStatus } from '../events/eventStatus';
import { NotificationPrompt } from '../notifications/NotificationPrompt';
import { RatePhotosCard } from '../ratings/RatePhotosCard';
import { PendingUploadsNotice } from '../uploads/PendingUploadsNotice';
import { isUploadPending } from '../uploads/uploadEntry';
import { useUploadEntries } from '../uploads/UploadQueueProvider';
import { AllDoneCard } from './AllDoneCard';
import { EventStartCard } from './EventStartCard';
import { TaskRow } from './TaskRow';
import { groupTasks } from './taskSections';
import { getTaskState } from './taskState';
import { useChoosePhoto } from './useChoosePhoto';
import { useOpenCamera } from './useOpenCamera';

export interface TasksTabProps {
    event: Event;
}

/** The notification prompt follows this many tasks, so that it is in view without pushing the first ones down. */
const TASK_COUNT_ABOVE_PROMPT = 3;

export function TasksTab({ event }: TasksTabProps) {
    const { t } = useTranslation();
    const queryClient = useQueryClient();
    const eventStatus = useEventStatus(event);
    const states = useClockValue((now) => event.tasks.map((task) => getTaskState(task, now)));
    const entries = useUploadEntries(event.id);
    const { choosePhoto, libraryPermissionSheet } = useChoosePhoto();
    const { openCamera, cameraPermissionSheet } = useOpenCamera(choosePhoto);
    const refreshControl = useRefreshControl(() =>
        queryClient.invalidateQueries({ queryKey: getEventScopeKey(event.id) }),
    );

    function hasPhoto(task: Task): boolean {
        return task.ownPhoto !== null || entries.some((entry) => entry.taskId === task.id && isUploadPending(entry));
    }

    const sections = groupTasks(event.tasks, states, hasPhoto);
    const openTasks = sections.find(({ state }) => state === 'open')?.tasks ?? [];
    const nextUpcomingTask = sections.find(({ state }) => state === 'upcoming')?.tasks[0];
    const nextOpenTask = openTasks.find((task) => !hasPhoto(task));
    const taskAbovePrompt = sections[0]?.tasks.slice(0, TASK_COUNT_ABOVE_PROMPT).at(-1);
    const doneCount = openTasks.filter((task) => task.ownPhoto !== null).length;

    return (
        <>
            <ScreenBody refreshControl={refreshControl}>
                <PendingUploadsNotice eventId={event.id} />
                <RatePhotosCard event={event} />
                {eventStatus === 'upcoming' && <EventStartCard startsAt={event.startsAt} />}
                {doneCount > 0 && doneCount === openTasks.length && <AllDoneCard nextTask={nextUpcomingTask} />}
                {sections.map(({ state, tasks }) => (
                    <View key={state} style={styles.section}>
                        <View style={styles.sectionHeader}>
                            <SectionLabel>{t(`tasks.sections.${state}`)}</SectionLabel>
                            {state === 'open' && doneCount > 0 && (
                                <Text variant='caption' color={colors.secondaryText}>
                                    {t('tasks.doneCount', { doneCount, taskCount: tasks.length })}
                                </Text>
                            )}
                        </View>
                        {tasks.map((task, index) => (
                            <Fragment key={task.id}>
                                <FadeInView index={index}>
                                    <TaskRow
                                        task={task}
                                        state={state}
                                        isHighlighted={task === nextOpenTask}
                                        onOpenCamera={openCamera}
                                    />
                                </FadeInView>
                                {task === taskAbovePrompt && <NotificationPrompt event={event} />}
                            </Fragment>
                        ))}
                    </View>
                ))}
            </ScreenBody>
            {cameraPermissionSheet}
            {libraryPermissionSheet}
        </>
    );
}

const styles = StyleSheet.create({
    section: { gap: spacing.sm + 2, paddingTop: spacing.xs },
    sectionHeader: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        minHeight: 18,
    },
});
