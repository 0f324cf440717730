import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';

import { SpringPressable } from '../../components/atoms/SpringPressable';
import { Text } from '../../components/atoms/Text';
import { spacing } from '../../theme';

export interface PhotoCardActionProps {
    icon: LucideIcon;
    label: string;
    /** For screen readers, where `label` is abbreviated. */
    accessibilityLabel?: string;
    color: string;
    disabled?: boolean;
    onPress(): void;
}

/** A button in the bar under the member's photo. */
export function PhotoCardAction({
    icon: Icon,
    label,
    accessibilityLabel = label,
    color,
    disabled,
    onPress,
}: PhotoCardActionProps) {
    return (
        <SpringPressable
            aria-label={accessibilityLabel}
            disabled={disabled}
            onPress={() => onPress()}
            style={styles.action}
        >
            <Icon size={19} color={color} />
            <Text variant='rowTitle' color={color} style={styles.label}>
                {label}
            </Text>
        </SpringPressable>
    );
}

const styles = StyleSheet.create({
    action: {
        flex: 1,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        minHeight: 52,
        paddingHorizontal: spacing.sm,
    },
    label: { flexShrink: 1 },
});
