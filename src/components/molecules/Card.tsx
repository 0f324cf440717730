import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, getGlowStyle, radii, spacing } from '../../theme';
import { SpringPressable } from '../atoms/SpringPressable';

export interface CardProps {
    /** Makes the card glow. */
    accent?: string;
    variant?: 'card' | 'row';
    /** Makes the whole card one button, so it must hold no other control. */
    onPress?(): void;
    accessibilityLabel?: string;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

export function Card({ accent, variant = 'card', onPress, accessibilityLabel, style, children }: CardProps) {
    const cardStyle = [styles.surface, styles[variant], accent !== undefined && getGlowStyle(accent), style];

    if (!onPress) {
        return <View style={cardStyle}>{children}</View>;
    }
    return (
        <SpringPressable aria-label={accessibilityLabel} onPress={() => onPress()} style={cardStyle}>
            {children}
        </SpringPressable>
    );
}

const styles = StyleSheet.create({
    surface: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.border },
    card: { borderRadius: radii.lg, padding: spacing.lg },
    row: { borderRadius: radii.md, padding: spacing.md },
});
