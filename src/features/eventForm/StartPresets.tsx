import { startOfMinute } from 'date-fns/startOfMinute';
import { StyleSheet, View } from 'react-native';

import { useClockValue } from '../../api/ConnectionProvider';
import { SpringPressable } from '../../components/atoms/SpringPressable';
import { Text } from '../../components/atoms/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, MIN_TOUCH_SIZE, radii, spacing, withOpacity } from '../../theme';
import { getStartPresets } from './eventDetails';

export interface StartPresetsProps {
    selectedStart: number;
    onSelect(start: number): void;
}

/** Shortcuts to the most common starts, which spare the picker. */
export function StartPresets({ selectedStart, onSelect }: StartPresetsProps) {
    const { t } = useTranslation();
    const currentMinute = useClockValue((now) => startOfMinute(now).getTime());

    return (
        <View style={styles.presets}>
            {getStartPresets(currentMinute).map(({ name, start }) => (
                <SpringPressable
                    key={name}
                    onPress={() => onSelect(start)}
                    style={[styles.preset, start === selectedStart && styles.selected]}
                >
                    <Text variant='label' color={start === selectedStart ? colors.textOnAccent : colors.secondary}>
                        {t(`create.details.presets.${name}`)}
                    </Text>
                </SpringPressable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    presets: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm - 2 },
    preset: {
        flexGrow: 1,
        minHeight: MIN_TOUCH_SIZE,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: spacing.xs,
        borderRadius: radii.sm,
        backgroundColor: withOpacity(colors.secondary, 0.12),
    },
    selected: { backgroundColor: colors.secondary },
});
