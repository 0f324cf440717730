import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing, withOpacity } from '../../theme';
import { SpringPressable } from '../atoms/SpringPressable';
import { Text } from '../atoms/Text';

export interface ListRowProps {
    title: string;
    subtitle?: string;
    /** Short text at the right edge. */
    value?: string;
    icon?: LucideIcon;
    leading?: ReactNode;
    /** Replaces the chevron. A row with `onPress` must not hold a control here. */
    trailing?: ReactNode;
    destructive?: boolean;
    disabled?: boolean;
    hasDivider?: boolean;
    onPress?(): void;
}

export function ListRow({
    title,
    subtitle,
    value,
    icon: Icon,
    leading,
    trailing,
    destructive = false,
    disabled = false,
    hasDivider = true,
    onPress,
}: ListRowProps) {
    const rowStyle = [styles.row, hasDivider && styles.divider, disabled && styles.disabled];
    const content = (
        <>
            {leading}
            {Icon && <Icon size={22} color={destructive ? colors.errorText : colors.secondaryText} />}
            <View style={styles.texts}>
                <Text variant='rowTitle' color={destructive ? colors.errorText : colors.text}>
                    {title}
                </Text>
                {subtitle !== undefined && (
                    <Text variant='caption' color={colors.secondaryText}>
                        {subtitle}
                    </Text>
                )}
            </View>
            {value !== undefined && (
                <Text variant='caption' color={colors.secondaryText} align='right' style={styles.value}>
                    {value}
                </Text>
            )}
            {trailing ?? (onPress && !disabled && <ChevronRight size={20} color={colors.mutedText} />)}
        </>
    );

    if (!onPress) {
        return <View style={rowStyle}>{content}</View>;
    }
    return (
        <SpringPressable disabled={disabled} onPress={() => onPress()} style={rowStyle}>
            {content}
        </SpringPressable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, minHeight: 54, paddingVertical: spacing.sm },
    divider: { borderBottomWidth: 1, borderBottomColor: withOpacity(colors.white, 0.07) },
    disabled: { opacity: 0.6 },
    texts: { flex: 1 },
    value: { maxWidth: '40%' },
});
