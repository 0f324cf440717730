import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../utils/duration';
import { createFormatters } from './formatters';
import { createTranslate } from './translate';

const english = createFormatters('en', createTranslate('en'));
const german = createFormatters('de', createTranslate('de'));

describe('formatRange', () => {
    test('gives only the time of an end within 24 hours', () => {
        expect(english.formatRange('2027-07-17T12:00Z', '2027-07-18T01:00Z')).toBe('Sat 17 Jul, 14:00 – 03:00');
    });

    test('gives the date of a later end', () => {
        expect(english.formatRange('2027-07-17T12:00Z', '2027-07-19T10:00Z')).toBe(
            'Sat 17 Jul, 14:00 – Mon 19 Jul, 12:00',
        );
    });

    test('shows wall-clock times across the autumn clock change', () => {
        expect(english.formatRange('2027-10-30T18:00Z', '2027-10-31T03:00Z')).toBe('Sat 30 Oct, 20:00 – 04:00');
    });

    test('uses German names and order', () => {
        expect(german.formatRange('2027-12-18T18:00Z', '2027-12-19T01:00Z')).toBe('Sa. 18. Dez., 19:00 – 02:00');
    });
});

test.each([
    ['2027-07-16T20:00Z', 'Yesterday 22:00'],
    ['2027-07-17T13:12Z', 'Today 15:12'],
    ['2027-07-17T22:30Z', 'Tomorrow 00:30'],
    ['2027-07-19T10:00Z', 'Mon 19 Jul, 12:00'],
])('formatDateTime shows %s as "%s"', (instant, expectedText) => {
    expect(english.formatDateTime(instant, Date.parse('2027-07-17T19:00Z'))).toBe(expectedText);
});

test.each([
    [3 * DAY_MS + HOUR_MS, '3 days'],
    [5 * HOUR_MS + 18 * MINUTE_MS, '5 h'],
    [48 * MINUTE_MS, '48 min'],
    [1, '1 s'],
    [-SECOND_MS, '0 s'],
])('formatTimeRemaining shows %i ms as "%s"', (durationMs, expectedText) => {
    expect(english.formatTimeRemaining(durationMs)).toBe(expectedText);
});

test('formatCountdown pads minutes and seconds', () => {
    expect(english.formatCountdown(2 * HOUR_MS + 7 * MINUTE_MS + 4 * SECOND_MS)).toBe('2:07:04');
});

test('formatAverage uses a decimal comma in German', () => {
    expect(german.formatAverage(4.5)).toBe('4,5');
});
