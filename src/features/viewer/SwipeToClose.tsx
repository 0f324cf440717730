import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { motion } from '../../theme';

const VERTICAL_START_DISTANCE = 16;
/** Below `VERTICAL_START_DISTANCE`, so that a diagonal swipe goes to the pager. */
const HORIZONTAL_CANCEL_DISTANCE = 12;
const CLOSING_DISTANCE = 120;
/** Lets a short, quick swipe count as the distance that it would cover in this time. */
const PROJECTION_SECONDS = 0.1;

export interface SwipeToCloseProps {
    enabled: boolean;
    onClose(): void;
    children: ReactNode;
}

/** Follows a vertical drag in either direction, and closes when it has gone far enough. */
export function SwipeToClose({ enabled, onClose, children }: SwipeToCloseProps) {
    const { height: windowHeight } = useWindowDimensions();
    const dragDistance = useSharedValue(0);

    const gesture = Gesture.Pan()
        .enabled(enabled)
        .maxPointers(1)
        .activeOffsetY([-VERTICAL_START_DISTANCE, VERTICAL_START_DISTANCE])
        .failOffsetX([-HORIZONTAL_CANCEL_DISTANCE, HORIZONTAL_CANCEL_DISTANCE])
        .onUpdate(({ translationY }) => dragDistance.set(translationY))
        .onEnd(({ translationY, velocityY }, isCompleted) => {
            if (isCompleted && Math.abs(translationY + velocityY * PROJECTION_SECONDS) > CLOSING_DISTANCE) {
                scheduleOnRN(onClose);
            } else {
                dragDistance.set(withSpring(0, motion.spring));
            }
        });
    const dragStyle = useAnimatedStyle(() => {
        const fraction = Math.abs(dragDistance.get()) / windowHeight;
        return { opacity: 1 - fraction, transform: [{ translateY: dragDistance.get() }, { scale: 1 - fraction / 2 }] };
    });

    return (
        <GestureDetector gesture={gesture}>
            <Animated.View style={[styles.fill, dragStyle]}>{children}</Animated.View>
        </GestureDetector>
    );
}

const styles = StyleSheet.create({
    fill: { flex: 1 },
});
