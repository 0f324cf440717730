import { getDaysUntilPurge, getEventStatus, isExpiring } from './eventStatus';

const event = { startsAt: '2027-07-17T12:00:00Z', endsAt: '2027-07-18T01:00:00Z', purgeAt: '2027-08-17T01:00:00Z' };

test.each([
    ['2027-07-17T11:59:59Z', 'upcoming'],
    [event.startsAt, 'live'],
    [event.endsAt, 'ended'],
    [event.purgeAt, 'purged'],
])('at %s the status is %s', (now, expectedStatus) => {
    expect(getEventStatus(event, Date.parse(now))).toBe(expectedStatus);
});

test.each([
    ['2027-08-10T00:59:59Z', false],
    ['2027-08-10T01:00:00Z', true],
    [event.purgeAt, false],
])('at %s isExpiring is %s', (now, expected) => {
    expect(isExpiring(event, Date.parse(now))).toBe(expected);
});

test('the days until the purge are rounded up', () => {
    expect(getDaysUntilPurge(event, Date.parse('2027-08-16T00:00:00Z'))).toBe(2);
});
