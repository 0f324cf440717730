import { DAY_MS } from '../../utils/duration';
import { sortEvents } from './eventOrder';

const NOW = Date.parse('2027-07-17T12:00Z');

function createEvent(name: string, startOffsetDays: number) {
    function formatOffset(days: number) {
        return new Date(NOW + (startOffsetDays + days) * DAY_MS).toISOString();
    }
    return { name, startsAt: formatOffset(0), endsAt: formatOffset(1), purgeAt: formatOffset(31) };
}

test('sorts live events first, then by their distance from now', () => {
    const events = [
        createEvent('purged', -40),
        createEvent('next month', 30),
        createEvent('last month', -25),
        createEvent('tomorrow', 1),
        createEvent('last week', -7),
        createEvent('live', -0.5),
    ];

    const names = sortEvents(events, NOW).map(({ name }) => name);

    expect(names).toEqual(['live', 'tomorrow', 'next month', 'last week', 'last month', 'purged']);
});
