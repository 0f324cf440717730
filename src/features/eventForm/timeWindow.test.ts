import { includesClockChange, moveTimeWindow, parseTimeWindow } from './timeWindow';

const SUMMER_NIGHT = parseTimeWindow('2027-07-17T18:00+02:00', '2027-07-18T04:00+02:00');
const SPRING_CHANGE_NIGHT = parseTimeWindow('2027-03-27T18:00+01:00', '2027-03-28T04:00+02:00');
const AUTUMN_CHANGE_NIGHT = parseTimeWindow('2027-10-30T18:00+02:00', '2027-10-31T04:00+01:00');

describe.each([
    ['spring', SPRING_CHANGE_NIGHT],
    ['autumn', AUTUMN_CHANGE_NIGHT],
])('the %s clock change', (_season, changeNight) => {
    test('a window moved onto that night still ends at 04:00', () => {
        expect(moveTimeWindow(SUMMER_NIGHT, changeNight.start)).toEqual(changeNight);
    });

    test('a window moved off that night still ends at 04:00', () => {
        expect(moveTimeWindow(changeNight, SUMMER_NIGHT.start)).toEqual(SUMMER_NIGHT);
    });

    test('is detected', () => {
        expect(includesClockChange(changeNight)).toBe(true);
    });
});

test('an ordinary night has no clock change', () => {
    expect(includesClockChange(SUMMER_NIGHT)).toBe(false);
});

test('an end in the skipped spring hour moves to the hour after it', () => {
    const window = parseTimeWindow('2027-07-17T18:00+02:00', '2027-07-18T02:30+02:00');

    expect(moveTimeWindow(window, SPRING_CHANGE_NIGHT.start).end).toBe(Date.parse('2027-03-28T03:30+02:00'));
});

test('an end before the start stays, so that moving the start corrects the window', () => {
    expect(moveTimeWindow({ start: 9_000_000, end: 6_000_000 }, 0)).toEqual({ start: 0, end: 6_000_000 });
});
