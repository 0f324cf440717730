import { memo, useEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { Event } from '../../api/types';
import { SpringPressable } from '../../components/atoms/SpringPressable';
import { Text } from '../../components/atoms/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';

export interface TaskFilterChipsProps {
    event: Event;
    /** Undefined selects every task. */
    selectedTaskId: string | undefined;
    onSelect(taskId: string | undefined): void;
}

/** Keeps part of the preceding chip in view. */
const SCROLL_MARGIN = 56;

export const TaskFilterChips = memo(function TaskFilterChips({
    event,
    selectedTaskId,
    onSelect,
}: TaskFilterChipsProps) {
    const { t } = useTranslation();
    const scrollView = useRef<ScrollView>(null);
    const chipOffsets = useRef(new Map<string | undefined, number>());
    const filters = [
        { taskId: undefined, label: t('photos.allFilter', { count: event.photoCount }) },
        ...event.tasks.map(({ id, title }) => ({ taskId: id, label: title })),
    ];

    useEffect(() => {
        const chipOffset = chipOffsets.current.get(selectedTaskId) ?? 0;
        scrollView.current?.scrollTo({ x: Math.max(0, chipOffset - SCROLL_MARGIN) });
    }, [selectedTaskId]);

    return (
        <View role='radiogroup' aria-label={t('photos.filterLabel')}>
            <ScrollView
                ref={scrollView}
                horizontal
                showsHorizontalScrollIndicator={false}
                contentContainerStyle={styles.chips}
            >
                {filters.map(({ taskId, label }) => {
                    const isSelected = taskId === selectedTaskId;
                    return (
                        <SpringPressable
                            key={taskId ?? 'all'}
                            role='radio'
                            aria-checked={isSelected}
                            onLayout={({ nativeEvent }) => chipOffsets.current.set(taskId, nativeEvent.layout.x)}
                            onPress={() => onSelect(taskId)}
                            style={styles.target}
                        >
                            <View style={[styles.chip, isSelected && styles.selectedChip]}>
                                <Text
                                    variant='label'
                                    color={isSelected ? colors.textOnAccent : colors.secondaryText}
                                    numberOfLines={1}
                                >
                                    {label}
                                </Text>
                            </View>
                        </SpringPressable>
                    );
                })}
            </ScrollView>
        </View>
    );
});

const styles = StyleSheet.create({
    chips: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingBottom: spacing.sm },
    target: { justifyContent: 'center', minHeight: MIN_TOUCH_SIZE },
    chip: {
        maxWidth: 240,
        paddingHorizontal: spacing.lg - 2,
        paddingVertical: spacing.sm,
        borderRadius: radii.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    selectedChip: { borderColor: colors.white, backgroundColor: colors.white },
});
