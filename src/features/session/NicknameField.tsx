import { useState } from 'react';

import { TextField } from '../../components/molecules/TextField';
import { useTranslation } from '../../i18n/useTranslation';
import { MAX_NICKNAME_LENGTH, MIN_LETTER_COUNT, validateNickname } from './nickname';

export interface NicknameFieldProps {
    label: string;
    value: string;
    hint?: string;
    autoFocus?: boolean;
    onChangeText(value: string): void;
    /** Called for the keyboard's return key, and only with a valid nickname. */
    onSubmit(): void;
}

export function NicknameField({ label, value, hint, autoFocus, onChangeText, onSubmit }: NicknameFieldProps) {
    const { t } = useTranslation();
    const [hasLeftField, setHasLeftField] = useState(false);
    const error = validateNickname(value);
    // Every nickname is too short while its first letters are being typed.
    const isStillTyping = error === 'tooShort' && (value === '' || (value.length < MIN_LETTER_COUNT && !hasLeftField));

    return (
        <TextField
            label={label}
            value={value}
            hint={hint ?? t('session.nicknameHint')}
            placeholder={t('session.nicknamePlaceholder')}
            errorMessage={
                error && !isStillTyping ? t(`session.nicknameErrors.${error}`, { max: MAX_NICKNAME_LENGTH }) : undefined
            }
            isValid={error === null}
            autoFocus={autoFocus}
            autoCapitalize='words'
            autoCorrect={false}
            autoComplete='nickname'
            returnKeyType='done'
            onChangeText={onChangeText}
            onBlur={() => setHasLeftField(true)}
            onSubmitEditing={() => error === null && onSubmit()}
        />
    );
}
