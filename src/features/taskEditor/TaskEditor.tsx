import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Sortable from 'react-native-sortables';

import { SectionLabel } from '../../components/atoms/SectionLabel';
import { SpringPressable } from '../../components/atoms/SpringPressable';
import { Text } from '../../components/atoms/Text';
import { Notice } from '../../components/molecules/Notice';
import { ScreenBody } from '../../components/molecules/ScreenBody';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, MIN_TOUCH_SIZE, radii, spacing, withOpacity } from '../../theme';
import { MAX_TASK_COUNT, moveTask, type TaskDraft, type Template } from './taskDraft';
import type { TaskMoves } from './TaskRowTitle';
import { TemplateLibrary } from './TemplateLibrary';
import { useScrollAnchor } from './useScrollAnchor';

export interface TaskEditorProps {
    tasks: TaskDraft[];
    /** Says how to use the list. */
    hint: string;
    /** Replaces the list while there are no tasks. */
    emptyState?: ReactNode;
    canAddTasks?: boolean;
    canReorder?: boolean;
    hasFooter?: boolean;
    renderRow(task: TaskDraft, moves: TaskMoves): ReactNode;
    onReorder(tasks: TaskDraft[]): void;
    onAddOwnTask(): void;
    onCheckTemplate(template: Template): void;
    onUncheckTemplate(task: TaskDraft, template: Template): void;
}

/** The scrolling body of both task screens: the sortable tasks, "Add own task" and the template library. */
export function TaskEditor({
    tasks,
    hint,
    emptyState,
    canAddTasks = true,
    canReorder = true,
    hasFooter,
    renderRow,
    onReorder,
    onAddOwnTask,
    onCheckTemplate,
    onUncheckTemplate,
}: TaskEditorProps) {
    const { t } = useTranslation();
    const { scrollRef, anchorScrollPosition, onScroll, onListLayout } = useScrollAnchor();
    const isFull = tasks.length >= MAX_TASK_COUNT;

    function createMove(fromIndex: number, toIndex: number) {
        if (!canReorder || tasks[toIndex] === undefined) {
            return undefined;
        }
        return () => {
            onReorder(moveTask(tasks, fromIndex, toIndex));
            const values = { position: toIndex + 1, taskCount: tasks.length };
            AccessibilityInfo.announceForAccessibility(t('create.tasks.moved', values));
        };
    }

    return (
        <ScreenBody ref={scrollRef} hasFooter={hasFooter} scrollEventThrottle={16} onScroll={onScroll}>
            <View onLayout={onListLayout} style={styles.list}>
                <SectionLabel>
                    {t('create.tasks.listHeading', { taskCount: tasks.length, max: MAX_TASK_COUNT })}
                </SectionLabel>
                {tasks.length === 0 ? (
                    emptyState
                ) : (
                    <>
                        <Text variant='caption' color={colors.secondaryText}>
                            {hint}
                        </Text>
                        <Sortable.Grid
                            data={tasks}
                            renderItem={({ item, index }) =>
                                renderRow(item, {
                                    moveUp: createMove(index, index - 1),
                                    moveDown: createMove(index, index + 1),
                                })
                            }
                            customHandle
                            sortEnabled={canReorder}
                            scrollableRef={scrollRef}
                            rowGap={spacing.sm}
                            overDrag='vertical'
                            dragActivationDelay={0}
                            // By default a first movement of 5 pt cancels the drag, which a quick pull on the handle exceeds.
                            dragActivationFailOffset={MIN_TOUCH_SIZE}
                            activeItemScale={1.04}
                            inactiveItemOpacity={1}
                            enableActiveItemSnap={false}
                            hapticsEnabled
                            onDragEnd={({ data, fromIndex, toIndex }) => fromIndex !== toIndex && onReorder(data)}
                        />
                    </>
                )}
                {canAddTasks && isFull && <Notice message={t('create.tasks.limitReached', { max: MAX_TASK_COUNT })} />}
                {canAddTasks && !isFull && (
                    <SpringPressable onPress={onAddOwnTask} style={styles.addButton}>
                        <Plus size={18} color={colors.violet} />
                        <Text variant='rowTitle' color={colors.violet}>
                            {t('create.tasks.addOwn')}
                        </Text>
                    </SpringPressable>
                )}
            </View>
            {canAddTasks && (
                <TemplateLibrary
                    tasks={tasks}
                    onCheck={(template) => {
                        anchorScrollPosition();
                        onCheckTemplate(template);
                    }}
                    onUncheck={(task, template) => {
                        anchorScrollPosition();
                        onUncheckTemplate(task, template);
                    }}
                />
            )}
        </ScreenBody>
    );
}

const styles = StyleSheet.create({
    list: { gap: spacing.sm },
    addButton: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm - 2,
        minHeight: 48,
        borderRadius: radii.md,
        borderWidth: 1,
        borderStyle: 'dashed',
        borderColor: withOpacity(colors.violet, 0.6),
    },
});
