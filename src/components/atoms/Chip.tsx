import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing, withOpacity } from '../../theme';
import { Text } from './Text';

export interface ChipProps {
    label: string;
    color?: string;
    icon?: LucideIcon;
    /** `solid` and `overlay` stay readable on a photo. */
    variant?: 'tinted' | 'solid' | 'overlay';
}

export function Chip({ label, color = colors.secondaryText, icon: Icon, variant = 'tinted' }: ChipProps) {
    const backgroundColor = {
        tinted: withOpacity(color, 0.13),
        solid: color,
        overlay: withOpacity(colors.background, 0.85),
    }[variant];
    const textColor = variant === 'solid' ? colors.textOnAccent : color;

    return (
        <View style={[styles.chip, { backgroundColor }]}>
            {Icon && <Icon size={13} color={textColor} strokeWidth={2.4} />}
            <Text variant='chip' color={textColor} style={styles.label}>
                {label}
            </Text>
        </View>
    );
}

const styles = StyleSheet.create({
    chip: {
        flexDirection: 'row',
        alignItems: 'center',
        maxWidth: '100%',
        gap: spacing.xs + 1,
        paddingHorizontal: spacing.sm + 2,
        paddingVertical: spacing.xs,
        borderRadius: radii.sm,
    },
    label: { flexShrink: 1 },
});
