import { InMemoryServer } from '../../../dev/testing';
import { createTranslate } from '../../i18n/translate';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../utils/duration';
import { planNotifications } from './planNotifications';

const STARTS_AT = Date.parse('2027-07-17T12:00:00Z');
const ENDS_AT = STARTS_AT + 12 * HOUR_MS;

function createEvent(options = {}) {
    const server = new InMemoryServer();
    const event = server.createEvent({ startsAt: STARTS_AT, endsAt: ENDS_AT, ...options });
    return server.getEventResponse(event, event.host);
}

function createPlan(input = {}) {
    return planNotifications({
        events: [createEvent()],
        pendingUploads: [],
        user: { pushEnabled: false },
        now: STARTS_AT - HOUR_MS,
        clockOffsetMs: 0,
        t: createTranslate('en'),
        ...input,
    });
}

function getTriggerTimes(plan, kind) {
    return plan.filter(({ id }) => id.startsWith(kind)).map(({ triggerAt }) => triggerAt);
}

test('the winners are announced at the end of the event', () => {
    expect(getTriggerTimes(createPlan(), 'winners')).toEqual([ENDS_AT]);
});

test('without push, the expiry reminder comes three days before the purge', () => {
    expect(getTriggerTimes(createPlan(), 'expiry')).toEqual([ENDS_AT + 27 * DAY_MS]);
});

test('with push, the expiry reminder is left to the server', () => {
    expect(getTriggerTimes(createPlan({ user: { pushEnabled: true } }), 'expiry')).toEqual([]);
});

test('a task that opens at a custom time is announced and links to that task', () => {
    const event = createEvent({ tasks: [{ title: 'Cake', opensAt: STARTS_AT + HOUR_MS }] });

    expect(createPlan({ events: [event] })[0]).toMatchObject({
        title: 'New task: Cake',
        triggerAt: STARTS_AT + HOUR_MS,
        target: { eventId: event.id, taskId: event.tasks[0].id },
    });
});

test('a task that opens with the event is not announced', () => {
    const event = createEvent({ tasks: [{ title: 'Cake' }, { title: 'Vows', closesAt: STARTS_AT + HOUR_MS }] });

    expect(getTriggerTimes(createPlan({ events: [event] }), 'task')).toEqual([]);
});

test.each([
    [-60, [-10]],
    [-5, [-2]],
    [-1, [3]],
    [4, []],
])('an upload pending %i minutes from the close has its reminder at %j', (minutes, expectedMinutes) => {
    const event = createEvent();
    const pendingUploads = [{ taskId: event.tasks[0].id }];

    const plan = createPlan({ events: [event], pendingUploads, now: ENDS_AT + minutes * MINUTE_MS });

    expect(getTriggerTimes(plan, 'upload')).toEqual(expectedMinutes.map((value) => ENDS_AT + value * MINUTE_MS));
});

test('an upload for an event without access has no reminder', () => {
    expect(createPlan({ events: [], pendingUploads: [{ taskId: createEvent().tasks[0].id }] })).toEqual([]);
});

test('an instant that has passed is not scheduled', () => {
    expect(getTriggerTimes(createPlan({ now: ENDS_AT }), 'winners')).toEqual([]);
});

test('a phone that is two hours behind the server triggers two hours earlier on its own clock', () => {
    expect(getTriggerTimes(createPlan({ clockOffsetMs: 2 * HOUR_MS }), 'winners')).toEqual([ENDS_AT - 2 * HOUR_MS]);
});

test('only the soonest 60 are scheduled', () => {
    const openingTimes = Array.from({ length: 90 }, (_, index) => STARTS_AT + (index + 1) * MINUTE_MS);
    const events = [60, 0, 30].map((firstIndex) =>
        createEvent({
            tasks: openingTimes.slice(firstIndex, firstIndex + 30).map((opensAt) => ({ title: 'Cake', opensAt })),
        }),
    );

    expect(createPlan({ events }).map(({ triggerAt }) => triggerAt)).toEqual(openingTimes.slice(0, 60));
});
