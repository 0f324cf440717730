import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, spacing, withOpacity } from '../../theme';
import { SpringPressable } from '../atoms/SpringPressable';
import { Text } from '../atoms/Text';

export type ButtonVariant = 'primary' | 'secondary' | 'ghost' | 'danger';

export interface ButtonProps {
    label: string;
    onPress(): void;
    variant?: ButtonVariant;
    size?: 'regular' | 'small';
    icon?: LucideIcon;
    disabled?: boolean;
    loading?: boolean;
    /** For screen readers, where `label` alone is ambiguous. */
    accessibilityLabel?: string;
    style?: StyleProp<ViewStyle>;
}

const APPEARANCES: Record<ButtonVariant, { textColor: string; enabled: ViewStyle; disabled?: ViewStyle }> = {
    primary: {
        textColor: colors.textOnAccent,
        enabled: { backgroundColor: colors.primary, boxShadow: `0 6px 18px ${withOpacity(colors.primary, 0.3)}` },
        disabled: { backgroundColor: colors.selectedSurface },
    },
    secondary: {
        textColor: colors.secondary,
        enabled: { backgroundColor: colors.surface, borderColor: colors.secondary },
        disabled: { backgroundColor: colors.surface, borderColor: colors.strongBorder },
    },
    ghost: { textColor: colors.secondary, enabled: {} },
    danger: {
        textColor: colors.textOnAccent,
        enabled: { backgroundColor: colors.error },
        disabled: { backgroundColor: colors.selectedSurface },
    },
};

export function Button({
    label,
    onPress,
    variant = 'primary',
    size = 'regular',
    icon: Icon,
    disabled = false,
    loading = false,
    accessibilityLabel = label,
    style,
}: ButtonProps) {
    const appearance = APPEARANCES[variant];
    const textColor = disabled ? colors.mutedText : appearance.textColor;
    const isSmall = size === 'small';

    return (
        <SpringPressable
            aria-label={accessibilityLabel}
            aria-busy={loading}
            disabled={disabled || loading}
            onPress={() => onPress()}
            style={[styles.button, isSmall && styles.small, disabled ? appearance.disabled : appearance.enabled, style]}
        >
            {loading ? (
                <ActivityIndicator aria-hidden color={textColor} />
            ) : (
                Icon && <Icon size={isSmall ? 17 : 20} color={textColor} />
            )}
            <Text variant={isSmall ? 'label' : 'button'} color={textColor} align='center' style={styles.label}>
                {label}
            </Text>
        </SpringPressable>
    );
}

const styles = StyleSheet.create({
    button: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        minHeight: 54,
        paddingHorizontal: spacing.md,
        paddingVertical: spacing.xs,
        borderRadius: radii.md,
        borderWidth: 1.5,
        borderColor: 'transparent',
    },
    small: { minHeight: MIN_TOUCH_SIZE, paddingHorizontal: spacing.lg, borderRadius: radii.sm },
    label: { flexShrink: 1 },
});
