import { act, screen } from '@testing-library/react-native';

import {
    advanceAppTime,
    createGuestPhone,
    EVENT_REQUEST,
    openGallery,
    pressButton,
    setAppState,
} from '../../../dev/testing';
import { MINUTE_MS, SECOND_MS } from '../../utils/duration';
import { MAX_FIRST_REFRESH_DELAY_MS, POLL_INTERVAL_MS } from './RefreshScheduler';

/** Opens the Tasks tab, where the row of a closed task shows its photo count. */
async function openEventWithClosedTask() {
    const phone = createGuestPhone({ tasks: [{ title: 'Happy tears', closesAt: Date.now() - MINUTE_MS }] });
    await phone.openEvent();
    await advanceAppTime(0);

    function addPhoto() {
        return act(async () => void phone.server.addPhoto({ task: phone.event.tasks[0] }));
    }

    return { ...phone, addPhoto };
}

test('a new photo is counted without a refresh', async () => {
    const { addPhoto } = await openEventWithClosedTask();

    await addPhoto();
    await advanceAppTime(MAX_FIRST_REFRESH_DELAY_MS);

    expect(screen.getByText('1 photo')).toBeOnTheScreen();
});

test('a photo every second causes one request for the event in 10 s', async () => {
    const { server, addPhoto } = await openEventWithClosedTask();
    server.requests.length = 0;

    for (let second = 0; second < 10; second += 1) {
        await addPhoto();
        await advanceAppTime(SECOND_MS - 1);
    }

    expect(server.findRequests(EVENT_REQUEST)).toHaveLength(1);
});

test('a change of the event is fetched at once, also just after a refresh', async () => {
    const { services, event, addPhoto } = await openEventWithClosedTask();
    await addPhoto();
    await advanceAppTime(MAX_FIRST_REFRESH_DELAY_MS);
    event.name = 'Summer party';

    act(() =>
        services.liveUpdates.sendMessage({
            type: 'event_changed',
            eventId: event.id,
            changes: ['event'],
            removedPhotoIds: [],
        }),
    );
    await advanceAppTime(1);

    expect(screen.getByRole('heading', { name: 'Summer party' })).toBeOnTheScreen();
});

test('a photo in an event that is not in front causes no request', async () => {
    const { server, user } = await openEventWithClosedTask();
    const otherEvent = server.createEvent({ name: 'Summer party', guests: [user] });
    await advanceAppTime(0);
    server.requests.length = 0;

    await act(async () => void server.addPhoto({ task: otherEvent.tasks[0] }));
    await advanceAppTime(30 * SECOND_MS);

    expect(server.requests).toEqual([]);
});

test('a photo announced while Profile is in front is shown on the way back', async () => {
    const { addPhoto } = await openEventWithClosedTask();
    await pressButton('Back');
    await pressButton('Profile');
    await addPhoto();
    await pressButton('Back');

    await pressButton(/Lena & Jonas/);

    expect(await screen.findByText('1 photo', {}, { timeout: SECOND_MS })).toBeOnTheScreen();
});

test('a reconnect catches up on lost messages', async () => {
    const { services, addPhoto } = await openEventWithClosedTask();
    services.liveUpdates.isSocketDown = true;
    await addPhoto();

    services.liveUpdates.isSocketDown = false;
    act(() => services.liveUpdates.reportReconnect());
    await advanceAppTime(MAX_FIRST_REFRESH_DELAY_MS);

    expect(screen.getByText('1 photo')).toBeOnTheScreen();
});

test('with the socket down, polling keeps the event current', async () => {
    const { services, addPhoto } = await openEventWithClosedTask();
    services.liveUpdates.isSocketDown = true;
    await addPhoto();

    await advanceAppTime(POLL_INTERVAL_MS + MAX_FIRST_REFRESH_DELAY_MS);

    expect(screen.getByText('1 photo')).toBeOnTheScreen();
});

test('with the socket down, returning to a screen refetches its stale event', async () => {
    const { services, addPhoto } = await openEventWithClosedTask();
    services.liveUpdates.isSocketDown = true;
    await pressButton(/Happy tears/);
    await addPhoto();
    await advanceAppTime(40 * SECOND_MS);

    await pressButton('Back');
    await advanceAppTime(1);

    expect(screen.getByText('1 photo')).toBeOnTheScreen();
});

test('in the background there is no socket and no polling', async () => {
    const { server, services } = await openEventWithClosedTask();
    server.requests.length = 0;

    await setAppState('background');
    await advanceAppTime(2 * POLL_INTERVAL_MS);

    expect(services.liveUpdates.connectionCount).toBe(0);
    expect(server.requests).toEqual([]);
});

test('returning to the foreground catches up, however short the absence', async () => {
    const { addPhoto } = await openEventWithClosedTask();
    await setAppState('background');
    await addPhoto();

    await setAppState('active');
    await advanceAppTime(MAX_FIRST_REFRESH_DELAY_MS);

    expect(screen.getByText('1 photo')).toBeOnTheScreen();
});

test('the removal of the cover photo causes no request ahead of the scheduled refresh', async () => {
    const phone = createGuestPhone();
    const photo = phone.server.addPhoto({ task: phone.event.tasks[0] });
    await phone.launchApp();
    await pressButton('Profile');
    await advanceAppTime(SECOND_MS);
    phone.server.requests.length = 0;

    act(() => phone.server.removePhoto(photo));
    await advanceAppTime(SECOND_MS);

    expect(phone.server.requests).toEqual([]);
});

test('with the socket down, polling finds that the open photo was removed', async () => {
    const { server, services, event, user, openTask } = createGuestPhone();
    const photo = server.addPhoto({ task: event.tasks[0], author: user });
    await openTask();
    await pressButton('Open your photo');
    await advanceAppTime(0);
    services.liveUpdates.isSocketDown = true;

    server.removePhoto(photo);
    await advanceAppTime(POLL_INTERVAL_MS + MAX_FIRST_REFRESH_DELAY_MS);

    expect(screen.getByText('This photo is no longer available.')).toBeOnTheScreen();
});

describe('at the end of the event, with the socket down', () => {
    const REMAINING_MS = 10 * SECOND_MS;

    afterEach(() => jest.mocked(Math.random).mockRestore());

    async function openGalleryUntilEnd() {
        jest.spyOn(Math, 'random').mockReturnValue(0.99);
        const endsAt = Date.now() + REMAINING_MS;
        const phone = createGuestPhone({ endsAt });
        phone.server.addPhoto({ task: phone.event.tasks[0], stars: [5] });
        phone.services.liveUpdates.isSocketDown = true;
        await openGallery(phone);
        await screen.findByLabelText('Photo by Marie');
        await advanceAppTime(endsAt - Date.now() - SECOND_MS);
        phone.server.requests.length = 0;
        await advanceAppTime(SECOND_MS);
        return phone;
    }

    test('the requests wait for a random delay', async () => {
        const { server } = await openGalleryUntilEnd();

        await advanceAppTime(SECOND_MS);

        expect(server.requests).toEqual([]);
    });

    test('the winning photo gets its crown', async () => {
        await openGalleryUntilEnd();

        expect(await screen.findByLabelText('Photo by Marie, Winner')).toBeOnTheScreen();
    });
});
