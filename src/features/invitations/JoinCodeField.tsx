import { useState } from 'react';
import { Platform, StyleSheet, TextInput, View } from 'react-native';

import { Text } from '../../components/atoms/Text';
import { useTranslation } from '../../i18n/useTranslation';
import { colors, fontFamilies, radii, spacing } from '../../theme';
import { isCodeCharacter, JOIN_CODE_LENGTH } from './joinCode';

export interface JoinCodeFieldProps {
    code: string;
    isRefused: boolean;
    onChangeText(text: string): void;
    onSubmit(): void;
}

/** Six boxes under one transparent input, which keeps the system's typing, pasting and screen reader support. */
export function JoinCodeField({ code, isRefused, onChangeText, onSubmit }: JoinCodeFieldProps) {
    const { t } = useTranslation();
    const [isFocused, setIsFocused] = useState(false);
    const characters = Array.from(code);
    const cursorIndex = Math.min(characters.length, JOIN_CODE_LENGTH - 1);

    return (
        <View>
            <View aria-hidden style={styles.boxes}>
                {Array.from({ length: JOIN_CODE_LENGTH }, (_, index) => {
                    const character = characters[index];
                    const isImpossible = character !== undefined && !isCodeCharacter(character);
                    return (
                        <View
                            key={index}
                            style={[
                                styles.box,
                                isFocused && index === cursorIndex && styles.cursorBox,
                                (isRefused || isImpossible) && styles.invalidBox,
                            ]}
                        >
                            <Text
                                variant='display'
                                color={isImpossible ? colors.errorText : colors.text}
                                style={styles.character}
                            >
                                {character}
                            </Text>
                        </View>
                    );
                })}
            </View>
            <TextInput
                aria-label={t('join.codeLabel')}
                value={code}
                selection={{ start: code.length, end: code.length }}
                autoCapitalize='characters'
                autoComplete='off'
                autoCorrect={false}
                spellCheck={false}
                caretHidden
                // Android's predictive keyboards repeat letters when the app changes the case of what they compose.
                keyboardType={Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'}
                keyboardAppearance='dark'
                returnKeyType='go'
                onChangeText={onChangeText}
                onFocus={() => setIsFocused(true)}
                onBlur={() => setIsFocused(false)}
                onSubmitEditing={onSubmit}
                style={styles.input}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    boxes: { flexDirection: 'row', gap: spacing.sm },
    box: {
        flex: 1,
        minHeight: 64,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: radii.sm,
        borderWidth: 1.5,
        borderColor: colors.strongBorder,
        backgroundColor: colors.surface,
    },
    cursorBox: { borderColor: colors.primary, backgroundColor: colors.selectedSurface },
    invalidBox: { borderColor: colors.error },
    character: { fontFamily: fontFamilies.bold, fontSize: 28 },
    // iOS delivers no touches to a view with an opacity of 0.01 or less.
    input: { position: 'absolute', inset: 0, width: '100%', opacity: 0.02, color: colors.surface, fontSize: 16 },
});
