import { createTranslate, LOCALES } from '../../i18n/translate';
import { applyCodeInput, findImpossibleCharacters, parseCodeText, parseInvitationLink } from './joinCode';

const API_BASE_URL = 'https://api.knipsfest.test';

describe('parseCodeText', () => {
    test.each([
        'k7p 2qx',
        ' K7P-2QX\n',
        'K7P–2QX',
        '\u200EK7P2QX',
        'Ｋ７Ｐ２ＱＸ',
        'photochallenge://join/K7P2QX',
        'https://example.org/join/k7p2qx?from=chat',
        'Our code: k7p 2qx. See you there',
        'Type K7P2QX in the app',
    ])('reads %j', (text) => {
        expect(parseCodeText(text)).toBe('K7P2QX');
    });

    test.each(LOCALES)('prefers the link of a whole %s invitation to a name that looks like a code', (locale) => {
        const values = { name: 'The SUMMER code review', date: '17 July', code: 'K7P2QX' };
        const message = createTranslate(locale)('invitations.message', {
            ...values,
            url: `${API_BASE_URL}/join/K7P2QX`,
        });

        expect(parseCodeText(message)).toBe('K7P2QX');
    });

    test('returns null for longer text without a code', () => {
        expect(parseCodeText('See you on Saturday')).toBeNull();
    });
});

describe('applyCodeInput', () => {
    test('appends a typed character', () => {
        expect(applyCodeInput('K7', 'K7p')).toBe('K7P');
    });

    test('removes a deleted character', () => {
        expect(applyCodeInput('K7P', 'K7')).toBe('K7');
    });

    test('ignores a seventh character', () => {
        expect(applyCodeInput('K7P2QX', 'K7P2QXA')).toBe('K7P2QX');
    });

    test('replaces the current code with one that is pasted after it', () => {
        expect(applyCodeInput('ZZZZZZ', 'ZZZZZZk7p2qx')).toBe('K7P2QX');
    });
});

test('findImpossibleCharacters lists each impossible character once', () => {
    expect(findImpossibleCharacters('O0KOЖ1')).toEqual(['O', '0', 'Ж', '1']);
});

describe('parseInvitationLink', () => {
    test.each(['photochallenge://join/K7P2QX', 'PHOTOCHALLENGE://JOIN/k7p2qx/', `${API_BASE_URL}/join/K7P2QX?a=1`])(
        'reads %s',
        (url) => {
            expect(parseInvitationLink(url, API_BASE_URL)).toBe('K7P2QX');
        },
    );

    test.each(['https://example.org/join/K7P2QX', 'photochallenge://join/K7P2QXA', 'photochallenge://', 'K7P2QX'])(
        'returns null for %s',
        (url) => {
            expect(parseInvitationLink(url, API_BASE_URL)).toBeNull();
        },
    );
});
