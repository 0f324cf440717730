import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';

import { SpringPressable } from '../../components/atoms/SpringPressable';
import { Text } from '../../components/atoms/Text';
import { colors, radii, spacing, withOpacity } from '../../theme';
import { getTaskAppearance } from '../tasks/taskAppearance';
import type { Template } from './taskDraft';

export interface TemplateRowProps {
    template: Template;
    isChecked: boolean;
    disabled: boolean;
    onPress(): void;
}

export function TemplateRow({ template, isChecked, disabled, onPress }: TemplateRowProps) {
    const { color } = getTaskAppearance(template.category);

    return (
        <SpringPressable
            role='checkbox'
            aria-checked={isChecked}
            disabled={disabled}
            onPress={onPress}
            style={[styles.row, isChecked && { borderColor: withOpacity(color, 0.6) }, disabled && styles.disabled]}
        >
            <View style={styles.texts}>
                <Text variant='rowTitle'>{template.title}</Text>
                <Text variant='caption' color={colors.secondaryText}>
                    {template.hint}
                </Text>
            </View>
            <View style={[styles.checkbox, isChecked && { backgroundColor: color, borderColor: color }]}>
                {isChecked && <Check size={18} strokeWidth={3} color={colors.textOnAccent} />}
            </View>
        </SpringPressable>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.md,
        paddingHorizontal: spacing.lg - 2,
        paddingVertical: spacing.md - 2,
        borderRadius: radii.md,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.surface,
    },
    disabled: { opacity: 0.5 },
    texts: { flex: 1 },
    checkbox: {
        width: 26,
        height: 26,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: spacing.sm,
        borderWidth: 1.5,
        borderColor: colors.mutedText,
    },
});
