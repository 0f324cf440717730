import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, spacing } from '../../theme';
import { FadeInView } from '../atoms/FadeInView';
import { IconTile } from '../atoms/IconTile';
import { Text } from '../atoms/Text';

export interface StateMessageProps {
    icon: LucideIcon;
    color?: string;
    title: string;
    /** Says what to do next. */
    description: string;
    /** Buttons. */
    children?: ReactNode;
}

/** An empty, error or final state, centred in the space it is given. */
export function StateMessage({ icon, color = colors.secondary, title, description, children }: StateMessageProps) {
    return (
        <FadeInView style={styles.message}>
            <IconTile icon={icon} color={color} size={84} variant='tinted' />
            <Text role='heading' variant='title' align='center' style={styles.title}>
                {title}
            </Text>
            <Text color={colors.secondaryText} align='center' style={styles.description}>
                {description}
            </Text>
            {children !== undefined && <View style={styles.actions}>{children}</View>}
        </FadeInView>
    );
}

const styles = StyleSheet.create({
    message: {
        flexGrow: 1,
        alignItems: 'center',
        justifyContent: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.gutter,
        paddingVertical: spacing.xxl,
    },
    title: { marginTop: spacing.md },
    description: { maxWidth: 320 },
    actions: { gap: spacing.sm, minWidth: 200, marginTop: spacing.lg },
});
