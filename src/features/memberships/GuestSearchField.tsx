import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from '../../components/molecules/IconButton';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, fontFamilies, radii, spacing } from '../../theme';

export interface GuestSearchFieldProps {
    value: string;
    onChangeText(value: string): void;
}

export function GuestSearchField({ value, onChangeText }: GuestSearchFieldProps) {
    const { t } = useTranslation();

    return (
        <View style={styles.field}>
            <Search size={20} color={colors.mutedText} />
            <TextInput
                role='searchbox'
                aria-label={t('settings.guests.search')}
                placeholder={t('settings.guests.search')}
                placeholderTextColor={colors.mutedText}
                selectionColor={colors.primary}
                keyboardAppearance='dark'
                returnKeyType='search'
                autoCapitalize='none'
                autoCorrect={false}
                maxFontSizeMultiplier={1.6}
                value={value}
                onChangeText={onChangeText}
                style={styles.input}
            />
            {value !== '' && (
                <IconButton
                    icon={X}
                    iconSize={18}
                    color={colors.secondaryText}
                    label={t('settings.guests.clearSearch')}
                    onPress={() => onChangeText('')}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        marginHorizontal: spacing.gutter,
        marginVertical: spacing.sm,
        paddingLeft: spacing.lg,
        borderRadius: radii.md,
        borderWidth: 1,
        borderColor: colors.strongBorder,
        backgroundColor: colors.surface,
    },
    input: { flex: 1, minWidth: 0, minHeight: 48, color: colors.text, fontFamily: fontFamilies.regular, fontSize: 17 },
});
