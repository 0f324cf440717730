import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, fontFamilies, radii, spacing } from '../../theme';
import { useAnnouncement } from '../../utils/useAnnouncement';
import { SectionLabel } from '../atoms/SectionLabel';
import { Text } from '../atoms/Text';

export interface TextFieldProps extends Omit<TextInputProps, 'style' | 'onFocus'> {
    ref?: Ref<TextInput>;
    label: string;
    hint?: string;
    /** Replaces `hint`. */
    errorMessage?: string;
    /** Shows a check mark. */
    isValid?: boolean;
}

export function TextField({ label, hint, errorMessage, isValid = false, onBlur, ...inputProps }: TextFieldProps) {
    const [isFocused, setIsFocused] = useState(false);
    const hasError = errorMessage !== undefined;
    const message = errorMessage ?? hint;
    useAnnouncement(errorMessage);

    return (
        <View style={styles.field}>
            <SectionLabel role={undefined} aria-hidden>
                {label}
            </SectionLabel>
            <View style={[styles.box, isFocused && styles.focused, hasError && styles.invalid]}>
                <TextInput
                    aria-label={label}
                    keyboardAppearance='dark'
                    placeholderTextColor={colors.mutedText}
                    selectionColor={colors.primary}
                    maxFontSizeMultiplier={1.6}
                    onFocus={() => setIsFocused(true)}
                    onBlur={(event) => {
                        setIsFocused(false);
                        onBlur?.(event);
                    }}
                    style={[styles.input, inputProps.multiline && styles.multiline]}
                    {...inputProps}
                />
                {isValid && <CircleCheck size={22} color={colors.success} />}
            </View>
            {message !== undefined && (
                <Text variant='caption' color={hasError ? colors.errorText : colors.secondaryText}>
                    {message}
                </Text>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: spacing.sm },
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: spacing.sm,
        paddingHorizontal: spacing.lg,
        borderRadius: radii.md,
        borderWidth: 1.5,
        borderColor: colors.strongBorder,
        backgroundColor: colors.surface,
    },
    focused: { borderColor: colors.primary },
    invalid: { borderColor: colors.error },
    input: { flex: 1, minWidth: 0, minHeight: 53, color: colors.text, fontFamily: fontFamilies.regular, fontSize: 17 },
    multiline: { minHeight: 92, paddingVertical: spacing.lg, textAlignVertical: 'top' },
});
