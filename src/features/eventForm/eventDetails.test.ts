import { DAY_MS, HOUR_MS } from '../../utils/duration';
import { getDefaultEventWindow, getStartPresets, validateEventName, validateEventWindow } from './eventDetails';
import { parseTimeWindow } from './timeWindow';

const NOW = Date.parse('2027-07-14T12:00+02:00');

test.each([
    ['spaces only', '   ', 'nameMissing'],
    ['one character', 'X', null],
    ['60 emoji', '🎉'.repeat(60), null],
    ['61 characters', 'a'.repeat(61), 'nameTooLong'],
])('validateEventName: %s', (_description, name, expectedError) => {
    expect(validateEventName(name)).toBe(expectedError);
});

test.each([
    ['an end at the start', NOW + HOUR_MS, NOW + HOUR_MS, 'endNotAfterStart'],
    ['exactly 168 hours', NOW, NOW + 7 * DAY_MS, null],
    ['more than 168 hours', NOW, NOW + 7 * DAY_MS + 1, 'tooLong'],
    ['a past start with a future end', NOW - HOUR_MS, NOW + HOUR_MS, null],
    ['an end that has been reached', NOW - HOUR_MS, NOW, 'endInPast'],
])('validateEventWindow: %s', (_description, start, end, expectedError) => {
    expect(validateEventWindow({ start, end }, NOW)).toBe(expectedError);
});

test.each([
    ['at noon', '2027-07-14T12:00+02:00', '2027-07-14T18:00+02:00', '2027-07-15T01:00+02:00'],
    ['shortly before the evening', '2027-07-14T17:30+02:00', '2027-07-15T18:00+02:00', '2027-07-16T01:00+02:00'],
    ['before the spring change', '2027-03-27T23:30+01:00', '2027-03-28T18:00+02:00', '2027-03-29T01:00+02:00'],
    ['before the autumn change', '2027-10-30T23:30+02:00', '2027-10-31T18:00+01:00', '2027-11-01T01:00+01:00'],
])('the default window %s is the next evening', (_description, now, expectedStart, expectedEnd) => {
    expect(getDefaultEventWindow(Date.parse(now))).toEqual(parseTimeWindow(expectedStart, expectedEnd));
});

test.each([
    ['Wednesday noon', '2027-07-14T12:00+02:00', ['now', 'tonight', 'tomorrow', 'saturday']],
    ['Friday night', '2027-07-16T22:00+02:00', ['now', 'tomorrow']],
])('the presets on %s hold no past or repeated start', (_description, now, expectedNames) => {
    expect(getStartPresets(Date.parse(now)).map(({ name }) => name)).toEqual(expectedNames);
});
