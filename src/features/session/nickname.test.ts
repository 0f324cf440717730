import { validateNickname } from './nickname';

test.each([
    ['three letters', 'Jil'],
    ['surrounding spaces', '  Jil  '],
    ['Cyrillic', 'Оля'],
    ['Chinese', '王小明'],
    ['Devanagari with a vowel sign', 'राम'],
    ['24 code points that include emoji', `Jil${'🎉'.repeat(21)}`],
    ['24 decomposed umlauts', 'u\u0308'.repeat(24)],
])('accepts %s', (_description, nickname) => {
    expect(validateNickname(nickname)).toBeNull();
});

test.each(['', 'Jo', ' Jo ', 'Jo1', '123', '🎉🎉🎉', 'Jo\u0308'])('refuses %j as too short', (nickname) => {
    expect(validateNickname(nickname)).toBe('tooShort');
});

test('refuses 25 characters', () => {
    expect(validateNickname('a'.repeat(25))).toBe('tooLong');
});

test.each(['Ji\nl', 'Jil\u0000', 'Jil\u202Eab'])('refuses the control character in %j', (nickname) => {
    expect(validateNickname(nickname)).toBe('controlCharacters');
});
