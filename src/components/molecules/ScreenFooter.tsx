import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';

export interface ScreenFooterProps {
    children: ReactNode;
}

/** Holds a screen's main actions above the home bar and the keyboard. */
export function ScreenFooter({ children }: ScreenFooterProps) {
    const insets = useSafeAreaInsets();

    return <View style={[styles.footer, { paddingBottom: Math.max(insets.bottom, spacing.lg) }]}>{children}</View>;
}

const styles = StyleSheet.create({
    footer: { gap: spacing.sm + 2, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
