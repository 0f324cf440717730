import { StyleSheet, View } from 'react-native';

import { SpringPressable } from '../../components/atoms/SpringPressable';
import { Text } from '../../components/atoms/Text';
import { LOCALES, type Locale } from '../../i18n/translate';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, MIN_TOUCH_SIZE, radii, spacing } from '../../theme';

/** Never translated, so that everyone can find their own language. */
const LANGUAGE_NAMES: Record<Locale, string> = { en: 'English', de: 'Deutsch' };

export function LanguagePicker() {
    const { t, locale, setLocale } = useTranslation();

    return (
        <View role='radiogroup' aria-label={t('profile.language')} style={styles.track}>
            {LOCALES.map((option) => (
                <SpringPressable
                    key={option}
                    role='radio'
                    aria-checked={option === locale}
                    onPress={() => setLocale(option)}
                    style={[styles.option, option === locale && styles.selectedOption]}
                >
                    <Text variant='rowTitle' color={option === locale ? colors.text : colors.secondaryText}>
                        {LANGUAGE_NAMES[option]}
                    </Text>
                </SpringPressable>
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    track: {
        flexDirection: 'row',
        marginTop: spacing.xs,
        padding: spacing.xs,
        borderRadius: radii.md,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.insetSurface,
    },
    option: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        minHeight: MIN_TOUCH_SIZE,
        borderRadius: radii.sm,
    },
    selectedOption: { backgroundColor: colors.selectedSurface },
});
