import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { SpringPressable } from '../../components/atoms/SpringPressable';
import { Text } from '../../components/atoms/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';

export interface CustomTimeSwitchProps {
    isOn: boolean;
    /** Tells the switches of a list apart for screen readers. */
    accessibilityLabel?: string;
    style?: StyleProp<ViewStyle>;
    onChange(isOn: boolean): void;
}

const TRACK_WIDTH = 48;
const THUMB_SIZE = 24;
const THUMB_MARGIN = 3;
const THUMB_TRAVEL = TRACK_WIDTH - THUMB_SIZE - 2 * THUMB_MARGIN;

/** The label and the track are one target, because the system's switch alone is lower than 44 pt. */
export function CustomTimeSwitch({ isOn, accessibilityLabel, style, onChange }: CustomTimeSwitchProps) {
    const { t } = useTranslation();
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: 150 }) }],
    }));

    return (
        <SpringPressable
            role='switch'
            aria-label={accessibilityLabel}
            aria-checked={isOn}
            onPress={() => onChange(!isOn)}
            style={[styles.control, style]}
        >
            <Text variant='caption' color={colors.secondaryText}>
                {t('create.customTime.label')}
            </Text>
            <View style={[styles.track, isOn && styles.onTrack]}>
                <Animated.View style={[styles.thumb, thumbStyle]} />
            </View>
        </SpringPressable>
    );
}

const styles = StyleSheet.create({
    control: {
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: spacing.sm,
        minHeight: MIN_TOUCH_SIZE,
    },
    track: {
        width: TRACK_WIDTH,
        padding: THUMB_MARGIN,
        borderRadius: radii.pill,
        backgroundColor: colors.strongBorder,
    },
    onTrack: { backgroundColor: colors.primary },
    thumb: { width: THUMB_SIZE, height: THUMB_SIZE, borderRadius: radii.pill, backgroundColor: colors.white },
});
