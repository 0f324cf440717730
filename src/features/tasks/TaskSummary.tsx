import { StyleSheet, View } from 'react-native';

import { useClockValue } from '../../api/ConnectionProvider';
import type { Task } from '../../api/types';
import { IconTile } from '../../components/atoms/IconTile';
import { Text } from '../../components/atoms/Text';
import { Card } from '../../components/molecules/Card';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, spacing } from '../../theme';
import { getTaskAppearance } from './taskAppearance';
import { useTaskState } from './taskState';
import { TaskStateChip } from './TaskStateChip';

export interface TaskSummaryProps {
    task: Task;
    /** `compact` leaves the room to the member's photo. */
    variant: 'card' | 'compact';
}

/** A longer title in large type would fill a small phone. */
const MAX_LARGE_TITLE_LENGTH = 32;

/** A task's title, hint and window. */
export function TaskSummary({ task, variant }: TaskSummaryProps) {
    const { formatRange } = useTranslation();
    const state = useTaskState(task);
    const windowText = useClockValue((now) => formatRange(task.opensAt, task.closesAt, now));
    const { icon, color } = getTaskAppearance(task.category);
    const align = variant === 'card' ? 'center' : 'left';
    const hasLargeTitle = variant === 'card' && task.title.length <= MAX_LARGE_TITLE_LENGTH;

    const title = (
        <Text role='heading' variant={hasLargeTitle ? 'title' : 'heading'} align={align}>
            {task.title}
        </Text>
    );
    const hint = task.hint !== null && (
        <Text color={colors.secondaryText} align={align}>
            {task.hint}
        </Text>
    );
    const timing = (
        <View style={[styles.timing, variant === 'card' && styles.centeredTiming]}>
            <TaskStateChip task={task} />
            <Text variant='caption' color={colors.secondaryText} align={align}>
                {windowText}
            </Text>
        </View>
    );

    if (variant === 'card') {
        return (
            <Card accent={state === 'open' ? color : undefined} style={styles.card}>
                <View style={styles.cardIcon}>
                    <IconTile icon={icon} color={color} size={60} />
                </View>
                {title}
                {hint}
                {timing}
            </Card>
        );
    }
    return (
        <View style={styles.compact}>
            <View style={styles.compactHeader}>
                <IconTile icon={icon} color={color} />
                <View style={styles.compactTexts}>
                    {title}
                    {timing}
                </View>
            </View>
            {hint}
        </View>
    );
}

const styles = StyleSheet.create({
    card: { gap: spacing.sm, paddingVertical: spacing.gutter },
    cardIcon: { alignItems: 'center' },
    timing: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm, rowGap: spacing.xs },
    centeredTiming: { justifyContent: 'center', paddingTop: spacing.xs },
    compact: { gap: spacing.md },
    compactHeader: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    compactTexts: { flex: 1, gap: spacing.xs },
});
