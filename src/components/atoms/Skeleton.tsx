import { useEffect } from 'react';
import type { DimensionValue, StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { colors, radii } from '../../theme';

export interface SkeletonProps {
    height?: DimensionValue;
    width?: DimensionValue;
    borderRadius?: number;
    style?: StyleProp<ViewStyle>;
}

export function Skeleton({ height, width, borderRadius = radii.md, style }: SkeletonProps) {
    const opacity = useSharedValue(0.55);
    const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    useEffect(() => {
        opacity.set(withRepeat(withTiming(0.95, { duration: 800 }), -1, true));
    }, [opacity]);

    return (
        <Animated.View
            aria-hidden
            style={[{ height, width, borderRadius, backgroundColor: colors.selectedSurface }, style, pulseStyle]}
        />
    );
}
