import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, StyleSheet } from 'react-native';

import { colors, MIN_TOUCH_SIZE, radii, withOpacity } from '../../theme';
import { SpringPressable } from '../atoms/SpringPressable';

export interface IconButtonProps {
    icon: LucideIcon;
    label: string;
    onPress(): void;
    color?: string;
    variant?: 'plain' | 'tinted';
    iconSize?: number;
    disabled?: boolean;
    loading?: boolean;
}

export function IconButton({
    icon: Icon,
    label,
    onPress,
    color = colors.text,
    variant = 'plain',
    iconSize = 22,
    disabled = false,
    loading = false,
}: IconButtonProps) {
    return (
        <SpringPressable
            aria-label={label}
            aria-busy={loading}
            disabled={disabled || loading}
            onPress={() => onPress()}
            style={[
                styles.button,
                variant === 'tinted' && { backgroundColor: withOpacity(color, 0.14) },
                disabled && styles.disabled,
            ]}
        >
            {loading ? <ActivityIndicator aria-hidden color={color} /> : <Icon size={iconSize} color={color} />}
        </SpringPressable>
    );
}

const styles = StyleSheet.create({
    button: {
        width: MIN_TOUCH_SIZE,
        height: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.pill,
    },
    disabled: { opacity: 0.4 },
});
