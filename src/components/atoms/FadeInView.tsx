import { useEffect, useState, type ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withDelay, withTiming } from 'react-native-reanimated';

import { motion } from '../../theme';

export interface FadeInViewProps {
    /** The position among siblings, which staggers the entrance. */
    index?: number;
    style?: StyleProp<ViewStyle>;
    children: ReactNode;
}

const MAX_STAGGERED_INDEX = 6;
const SLIDE_DISTANCE = 14;

export function FadeInView({ index = 0, style, children }: FadeInViewProps) {
    const [delayMs] = useState(Math.min(index, MAX_STAGGERED_INDEX) * motion.staggerMs);
    const progress = useSharedValue(0);
    const entranceStyle = useAnimatedStyle(() => ({
        opacity: progress.get(),
        transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
    }));

    useEffect(() => {
        progress.set(withDelay(delayMs, withTiming(1, { duration: motion.enterMs })));
    }, [delayMs, progress]);

    return <Animated.View style={[style, entranceStyle]}>{children}</Animated.View>;
}
