import Star from 'lucide-react-native/icons/star';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withDelay,
    withSequence,
    withSpring,
    withTiming,
} from 'react-native-reanimated';

import { SpringPressable } from '../../components/atoms/SpringPressable';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, motion } from '../../theme';

const STAR_VALUES = [1, 2, 3, 4, 5];
const STAR_SIZE = 38;
export const STAR_TARGET_SIZE = 54;
const PULSE_SCALE = 1.28;
const PULSE_RISE_MS = 90;
const PULSE_STAGGER_MS = 40;

export interface StarRatingProps {
    stars: number | null;
    disabled: boolean;
    onChange(stars: number): void;
}

export function StarRating({ stars, disabled, onChange }: StarRatingProps) {
    const { t } = useTranslation();
    const [pulse, setPulse] = useState<Pulse>();

    function selectStars(value: number) {
        setPulse({ starCount: value });
        onChange(value);
    }

    return (
        <View
            role='radiogroup'
            aria-label={t('ratings.controlLabel')}
            style={[styles.row, disabled && styles.disabled]}
        >
            {STAR_VALUES.map((value) => (
                <SpringPressable
                    key={value}
                    role='radio'
                    aria-label={t('ratings.starCount', { count: value })}
                    aria-checked={value === stars}
                    disabled={disabled}
                    onPress={() => selectStars(value)}
                    style={styles.target}
                >
                    <PulsingStar value={value} isFilled={value <= (stars ?? 0)} pulse={pulse} />
                </SpringPressable>
            ))}
        </View>
    );
}

/** Each tap creates a new object, which starts the animation also when the count is unchanged. */
interface Pulse {
    starCount: number;
}

function PulsingStar({ value, isFilled, pulse }: { value: number; isFilled: boolean; pulse: Pulse | undefined }) {
    const scale = useSharedValue(1);
    const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

    useEffect(() => {
        if (pulse && value <= pulse.starCount) {
            const rise = withTiming(PULSE_SCALE, { duration: PULSE_RISE_MS });
            scale.set(withDelay((value - 1) * PULSE_STAGGER_MS, withSequence(rise, withSpring(1, motion.spring))));
        }
    }, [pulse, value, scale]);

    return (
        <Animated.View style={scaleStyle}>
            <Star
                size={STAR_SIZE}
                color={isFilled ? colors.gold : colors.mutedText}
                fill={isFilled ? colors.gold : 'none'}
                strokeWidth={1.8}
            />
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', justifyContent: 'center' },
    disabled: { opacity: 0.45 },
    target: { width: STAR_TARGET_SIZE, height: STAR_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
});
