import type { Ref } from 'react';
import { ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../theme';

export interface ScreenBodyProps extends ScrollViewProps {
    ref?: Ref<ScrollView>;
    /** Set when a `ScreenFooter` follows, which then clears the home bar. */
    hasFooter?: boolean;
}

/** The scrolling content of a screen, with gutters. */
export function ScreenBody({ hasFooter = false, contentContainerStyle, ...props }: ScreenBodyProps) {
    const insets = useSafeAreaInsets();
    const paddingBottom = hasFooter ? spacing.lg : insets.bottom + spacing.xl;

    return (
        <ScrollView
            keyboardShouldPersistTaps='handled'
            showsVerticalScrollIndicator={false}
            contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
            {...props}
        />
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
});
