import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactNode } from 'react';
import { StyleSheet, View, type AccessibilityActionEvent } from 'react-native';
import Sortable from 'react-native-sortables';

import { SpringPressable } from '../../components/atoms/SpringPressable';
import { Text } from '../../components/atoms/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { MIN_TOUCH_SIZE, spacing } from '../../theme';
import { getTaskAppearance } from '../tasks/taskAppearance';
import type { TaskDraft } from './taskDraft';

/** Moves a row without dragging. A direction is undefined at the end of the list. */
export interface TaskMoves {
    moveUp?(): void;
    moveDown?(): void;
}

export interface TaskRowTitleProps {
    task: TaskDraft;
    moves: TaskMoves;
    onPress(): void;
    /** Shown below the title. */
    children?: ReactNode;
}

const MOVE_ACTIONS = ['moveUp', 'moveDown'] as const;

/** The drag handle and the title of a row. For screen readers, the title's actions replace dragging. */
export function TaskRowTitle({ task, moves, onPress, children }: TaskRowTitleProps) {
    const { t } = useTranslation();
    const actionNames = MOVE_ACTIONS.filter((name) => moves[name] !== undefined);

    function runAction({ nativeEvent }: AccessibilityActionEvent) {
        const actionName = actionNames.find((name) => name === nativeEvent.actionName);
        if (actionName) {
            moves[actionName]?.();
        }
    }

    return (
        <View style={styles.row}>
            <Sortable.Handle>
                <View aria-hidden testID='drag-handle' style={styles.handle}>
                    <GripVertical size={22} color={getTaskAppearance(task.category).color} />
                </View>
            </Sortable.Handle>
            <SpringPressable
                accessibilityActions={actionNames.map((name) => ({ name, label: t(`create.tasks.${name}`) }))}
                onAccessibilityAction={runAction}
                onPress={onPress}
                style={styles.title}
            >
                <Text variant='rowTitle'>{task.title}</Text>
                {children}
            </SpringPressable>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flex: 1, flexDirection: 'row', alignItems: 'center' },
    handle: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE + spacing.sm,
        alignItems: 'center',
        justifyContent: 'center',
    },
    title: {
        flex: 1,
        minHeight: MIN_TOUCH_SIZE,
        justifyContent: 'center',
        paddingVertical: spacing.sm,
        paddingRight: spacing.xs,
    },
});
