import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../components/atoms/Text';
import { Card } from '../../components/molecules/Card';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, MIN_TOUCH_SIZE } from '../../theme';
import type { TaskDraft } from './taskDraft';
import { TaskRowButtons } from './TaskRowButtons';
import { TaskRowTitle, type TaskMoves } from './TaskRowTitle';

export interface SavedTaskRowProps {
    task: TaskDraft;
    /** A task that has opened can only be moved. */
    hasOpened: boolean;
    moves: TaskMoves;
    onEdit(): void;
    onDelete(): void;
}

/** A task of an existing event. */
export function SavedTaskRow({ task, hasOpened, moves, onEdit, onDelete }: SavedTaskRowProps) {
    const { t, formatRange } = useTranslation();
    const { customWindow } = task;
    const windowText = customWindow
        ? formatRange(customWindow.start, customWindow.end)
        : t('create.editTasks.wholeEvent');

    return (
        <Card variant='row' style={styles.row}>
            <TaskRowTitle task={task} moves={moves} onPress={onEdit}>
                <Text variant='caption' color={colors.secondaryText}>
                    {hasOpened ? t('create.editTasks.locked') : windowText}
                </Text>
            </TaskRowTitle>
            {hasOpened ? (
                <View style={styles.lock}>
                    <Lock size={18} color={colors.mutedText} />
                </View>
            ) : (
                <TaskRowButtons title={task.title} onEdit={onEdit} onDelete={onDelete} />
            )}
        </Card>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', padding: 0 },
    lock: { width: MIN_TOUCH_SIZE, alignItems: 'center' },
});
