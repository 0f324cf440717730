import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import {
    Pressable,
    type GestureResponderEvent,
    type PressableProps,
    type StyleProp,
    type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { motion } from '../../theme';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export interface SpringPressableProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
    style?: StyleProp<ViewStyle>;
}

/** The base of every control: shrinks while pressed and answers with a haptic. */
export function SpringPressable({ role = 'button', onPress, style, ...props }: SpringPressableProps) {
    const scale = useSharedValue(1);
    const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

    function handlePress(event: GestureResponderEvent) {
        // The promise rejects on phones without a vibration motor, where the press must still work.
        impactAsync(ImpactFeedbackStyle.Light).catch(() => undefined);
        onPress?.(event);
    }

    return (
        <AnimatedPressable
            role={role}
            onPress={handlePress}
            onPressIn={() => scale.set(withSpring(motion.pressedScale, motion.spring))}
            onPressOut={() => scale.set(withSpring(1, motion.spring))}
            style={[style, scaleStyle]}
            {...props}
        />
    );
}
