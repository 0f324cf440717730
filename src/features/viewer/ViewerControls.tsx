import type { ReactNode } from 'react';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing, withOpacity } from '../../theme';

const FADE_MS = 160;

export interface ViewerControlsProps {
    visible: boolean;
    header: ReactNode;
    /** The content of the bottom panel. */
    children: ReactNode;
    /** Reports the area between the header and the bottom panel. */
    onFrameLayout(frame: LayoutRectangle): void;
}

/** Lies over the photo. Touches between its two panels pass through. */
export function ViewerControls({ visible, header, children, onFrameLayout }: ViewerControlsProps) {
    const insets = useSafeAreaInsets();
    const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(visible ? 1 : 0, { duration: FADE_MS }) }));
    const paddingBottom = Math.max(insets.bottom, spacing.md);

    return (
        <View aria-hidden={!visible} style={[styles.layer, !visible && styles.untouchable]}>
            <Animated.View style={[styles.panel, { paddingTop: insets.top }, fadeStyle]}>{header}</Animated.View>
            <View onLayout={({ nativeEvent }) => onFrameLayout(nativeEvent.layout)} style={styles.frame} />
            <Animated.View style={[styles.panel, styles.bottomPanel, { paddingBottom }, fadeStyle]}>
                {children}
            </Animated.View>
        </View>
    );
}

const styles = StyleSheet.create({
    layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
    untouchable: { pointerEvents: 'none' },
    frame: { flex: 1, pointerEvents: 'none' },
    panel: { backgroundColor: withOpacity(colors.black, 0.75) },
    bottomPanel: { gap: spacing.sm, paddingHorizontal: spacing.gutter, paddingTop: spacing.md },
});
