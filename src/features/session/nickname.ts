import { countCodePoints, hasControlCharacters, normalizeText } from '../../utils/text';

export const MAX_NICKNAME_LENGTH = 24;

export const MIN_LETTER_COUNT = 3;

/** Spacing marks count because they are the vowel signs of Indic scripts. */
const LETTER_PATTERN = /[\p{L}\p{Mc}]/gu;

export type NicknameError = 'tooShort' | 'tooLong' | 'controlCharacters';

/** Returns null for a nickname that the server accepts. */
export function validateNickname(input: string): NicknameError | null {
    const nickname = normalizeText(input);
    if (hasControlCharacters(nickname)) {
        return 'controlCharacters';
    }
    if (countCodePoints(nickname) > MAX_NICKNAME_LENGTH) {
        return 'tooLong';
    }
    const letterCount = nickname.match(LETTER_PATTERN)?.length ?? 0;
    return letterCount < MIN_LETTER_COUNT ? 'tooShort' : null;
}
