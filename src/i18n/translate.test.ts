import { de } from './de';
import { en } from './en';
import { createTranslate, selectLocale } from './translate';

function listPlaceholders(messages, path = '') {
    return Object.entries(messages).flatMap(([key, message]) =>
        typeof message === 'string'
            ? [...new Set(message.match(/%\{\w+\}/g))].map((placeholder) => `${path}${key} ${placeholder}`)
            : listPlaceholders(message, `${path}${key}.`),
    );
}

test('German messages have the placeholders of the English ones', () => {
    expect(listPlaceholders(de).sort()).toEqual(listPlaceholders(en).sort());
});

test('selects the plural form by count', () => {
    const t = createTranslate('en');

    expect([0, 1, 2].map((count) => t('common.photoCount', { count }))).toEqual(['0 photos', '1 photo', '2 photos']);
});

test('groups digits as the language does', () => {
    expect(createTranslate('de')('common.photoCount', { count: 9000 })).toBe('9.000 Fotos');
});

test("leaves placeholder syntax in a user's text unchanged", () => {
    const label = createTranslate('en')('winners.runnerUpLabel', { rank: 2, name: '%{average} $&', average: '4.0' });

    expect(label).toBe('Rank 2: %{average} $& with 4.0 stars');
});

test.each([
    [['de', 'en'], 'de'],
    [['fr', 'de'], 'de'],
    [['fr'], 'en'],
])('the languages %j select %s', (languageCodes, expectedLocale) => {
    expect(selectLocale(languageCodes)).toBe(expectedLocale);
});
