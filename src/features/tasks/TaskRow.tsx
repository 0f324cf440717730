import Camera from 'lucide-react-native/icons/camera';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Task } from '../../api/types';
import { Text } from '../../components/atoms/Text';
import { Card } from '../../components/molecules/Card';
import { IconButton } from '../../components/molecules/IconButton';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/types';
import { colors, MIN_TOUCH_SIZE, spacing } from '../../theme';
import { getLongestWordLength } from '../../utils/text';
import { UploadChip } from '../uploads/UploadChip';
import { useTaskUploadEntry } from '../uploads/UploadQueueProvider';
import { getTaskAppearance } from './taskAppearance';
import type { TaskState } from './taskState';
import { TaskStateChip } from './TaskStateChip';
import { TaskThumbnail, THUMBNAIL_SIZE } from './TaskThumbnail';

export interface TaskRowProps {
    task: Task;
    state: TaskState;
    /** Marks the task to do next. */
    isHighlighted: boolean;
    onOpenCamera(task: Task): void;
}

/** The width of the gutters, the thumbnail and the camera button. */
const RESERVED_WIDTH = 180;
/** The average width of a title's character at a font scale of 1. */
const CHARACTER_WIDTH = 8.5;

/** iOS does not hyphenate: it splits a word that is wider than its line at any character. */
function useFitsBesideThumbnail(title: string): boolean {
    const { width, fontScale } = useWindowDimensions();
    const maxWordLength = (width - RESERVED_WIDTH) / (CHARACTER_WIDTH * fontScale);
    return getLongestWordLength(title) <= maxWordLength;
}

export const TaskRow = memo(function TaskRow({ task, state, isHighlighted, onOpenCamera }: TaskRowProps) {
    const { t } = useTranslation();
    const navigation = useAppNavigation();
    const entry = useTaskUploadEntry(task.id);
    const { color } = getTaskAppearance(task.category);
    // Replacing a photo needs the confirmation in Task detail.
    const hasCameraShortcut = state === 'open' && task.ownPhoto === null && entry === undefined;
    const isTitleInline = useFitsBesideThumbnail(task.title);
    const title = (
        <Text variant='rowTitle' numberOfLines={3}>
            {task.title}
        </Text>
    );

    return (
        <View>
            <Card
                variant='row'
                accent={isHighlighted ? color : undefined}
                onPress={() => navigation.navigate('TaskDetail', { eventId: task.eventId, taskId: task.id })}
                style={styles.card}
            >
                {!isTitleInline && title}
                <View style={[styles.row, hasCameraShortcut && styles.rowWithShortcut]}>
                    <TaskThumbnail task={task} state={state} entry={entry} />
                    <View style={styles.texts}>
                        {isTitleInline && title}
                        <View style={styles.details}>
                            {entry ? <UploadChip entry={entry} /> : <TaskStateChip task={task} />}
                            {task.photoCount > 0 && (
                                <Text variant='caption' color={colors.secondaryText}>
                                    {t('common.photoCount', { count: task.photoCount })}
                                </Text>
                            )}
                        </View>
                    </View>
                    {!hasCameraShortcut && <ChevronRight size={20} color={colors.mutedText} />}
                </View>
            </Card>
            {/* A sibling of the card, because screen readers do not reach a button inside a button. */}
            {hasCameraShortcut && (
                <View style={[styles.shortcut, isTitleInline ? styles.centeredShortcut : styles.bottomShortcut]}>
                    <IconButton
                        variant='tinted'
                        icon={Camera}
                        color={color}
                        label={t('tasks.takePhotoFor', { title: task.title })}
                        onPress={() => onOpenCamera(task)}
                    />
                </View>
            )}
        </View>
    );
});

const styles = StyleSheet.create({
    card: { gap: spacing.sm },
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    rowWithShortcut: { paddingRight: MIN_TOUCH_SIZE + spacing.xs },
    texts: { flex: 1, gap: spacing.xs + 1 },
    details: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: 2 },
    shortcut: { position: 'absolute', right: spacing.md, justifyContent: 'center', pointerEvents: 'box-none' },
    centeredShortcut: { top: 0, bottom: 0 },
    bottomShortcut: { bottom: spacing.md, height: THUMBNAIL_SIZE },
});
