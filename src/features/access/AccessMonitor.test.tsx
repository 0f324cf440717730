import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
    advanceAppTime,
    createGuestPhone,
    jumpClocks,
    pressBackButton,
    pressButton,
    selectTab,
    setAppState,
} from '../../../dev/testing';
import { QUERY_CACHE_STORAGE_KEY } from '../../api/queryPersistence';
import { DAY_MS } from '../../utils/duration';
import { MAX_FIRST_REFRESH_DELAY_MS } from '../liveUpdates/RefreshScheduler';

const EVENT_NAME = 'Summer party';
const DENIED_TITLE = 'You no longer have access';

/** The cache is saved when the app leaves the foreground. */
async function readSavedCache(services) {
    await setAppState('background');
    await setAppState('active');
    return services.keyValueStorage.get(QUERY_CACHE_STORAGE_KEY);
}

async function openHome(eventOptions = {}) {
    const phone = createGuestPhone({ name: EVENT_NAME, ...eventOptions });
    const photo = phone.server.addPhoto({ task: phone.event.tasks[0] });
    const app = await phone.launchApp();
    await screen.findByText(EVENT_NAME);
    return { ...phone, ...app, photo };
}

async function openLoadedGallery() {
    const app = await openHome();
    fireEvent.press(screen.getByText(EVENT_NAME));
    await selectTab('Gallery');
    await screen.findByRole('button', { name: /^Photo by Marie/ });
    return app;
}

async function openHomeAfterRemoval() {
    const app = await openHome();
    act(() => app.server.removeMember(app.event, app.user));
    await screen.findByRole('button', { name: `Dismiss ${EVENT_NAME}` });
    return app;
}

describe('a removed guest', () => {
    test('sees the message at once, with no photo on any screen beneath', async () => {
        const { server, event, user } = await openLoadedGallery();
        await pressButton(/^Photo by Marie/);

        act(() => server.removeMember(event, user));

        await screen.findByText(DENIED_TITLE);
        expect(screen.queryAllByLabelText(/Photo by Marie/, { includeHiddenElements: true })).toEqual([]);
    });

    test('keeps nothing of the event but its name in the saved cache', async () => {
        const { server, services, event, user, photo } = await openLoadedGallery();
        expect(await readSavedCache(services)).toContain(photo.id);

        act(() => server.removeMember(event, user));

        await screen.findByText(DENIED_TITLE);
        expect(await readSavedCache(services)).not.toMatch(new RegExp(`${photo.id}|${event.joinCode}|The first dance`));
    });

    test('loses the image cache and the downloads', async () => {
        const { server, services, event, user } = await openHome();
        services.imageCache.uriByCacheKey.set('photo-thumbnail', 'file:///cache/photo.jpg');
        services.photoFiles.downloadUris.add('file:///cache/downloads/photo.jpg');

        act(() => server.removeMember(event, user));

        await screen.findByRole('button', { name: `Dismiss ${EVENT_NAME}` });
        expect([...services.imageCache.uriByCacheKey, ...services.photoFiles.downloadUris]).toEqual([]);
    });

    test('keeps a photo that was not uploaded', async () => {
        const { server, services, event, user } = await openHome();
        act(() => services.localNotifications.tapNotification({ eventId: event.id, taskId: event.tasks[0].id }));
        server.setMode({ type: 'refusing', status: 503 }, /POST .*photos/);
        await pressButton('Choose from library');
        await waitFor(() => expect(services.photoFiles.uploadRequests).toHaveLength(1));

        act(() => server.removeMember(event, user));

        await screen.findByText(DENIED_TITLE);
        expect(services.photoFiles.persistedFiles.size).toBe(1);
    });

    test('sends no further request while the message is shown', async () => {
        const { server, event, user } = await openLoadedGallery();
        act(() => server.removeMember(event, user));
        await screen.findByText(DENIED_TITLE);
        const requestCount = server.requests.length;

        await advanceAppTime(MAX_FIRST_REFRESH_DELAY_MS);

        expect(server.requests.slice(requestCount)).toEqual([]);
    });

    test('learns of it from a refused rating while the socket is down', async () => {
        const { server, services, event, user } = await openLoadedGallery();
        await pressButton(/^Photo by Marie/);
        services.liveUpdates.isSocketDown = true;
        server.removeMember(event, user);

        fireEvent.press(await screen.findByLabelText('4 stars'));

        expect(await screen.findByRole('button', { name: 'Back to my events' })).toBeOnTheScreen();
    });

    test.each([
        ['the button', () => pressButton('Back to my events')],
        ["Android's back button", pressBackButton],
    ])('returns from a nested screen straight to Home with %s', async (_name, goBack) => {
        const { server, event, user } = await openLoadedGallery();
        await pressButton(/^Photo by Marie/);
        act(() => server.removeMember(event, user));
        await screen.findByText(DENIED_TITLE);

        await goBack();

        expect(await screen.findByRole('button', { name: 'Join event' })).toBeOnTheScreen();
    });
});

describe('the row on Home', () => {
    test.each([
        [DENIED_TITLE, ({ server, event, user }) => server.removeMember(event, user)],
        ['This event was deleted', ({ server, event }) => server.deleteEvent(event)],
    ])('opens "%s" for a loss while the app was closed', async (expectedTitle, endAccess) => {
        const app = await openHome();
        app.services.liveUpdates.isSocketDown = true;
        endAccess(app);

        await app.restart();
        await screen.findByRole('button', { name: `Dismiss ${EVENT_NAME}` });
        await pressButton(EVENT_NAME);

        expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
    });

    test('survives a restart', async () => {
        const { restart } = await openHomeAfterRemoval();

        await restart();

        expect(await screen.findByRole('button', { name: EVENT_NAME })).toBeOnTheScreen();
    });

    test('can be dismissed', async () => {
        await openHomeAfterRemoval();

        await pressButton(`Dismiss ${EVENT_NAME}`);

        await waitFor(() => expect(screen.queryByText(EVENT_NAME)).not.toBeOnTheScreen());
    });
});

test('a list reply that predates the join does not end the access', async () => {
    const { server, services, event } = await openHome();
    const staleList = Response.json({ items: [] }, { headers: { 'Server-Time': server.getNow().toISOString() } });
    jest.spyOn(services.httpTransport, 'fetch').mockResolvedValueOnce(staleList);
    act(() => services.liveUpdates.reportReconnect());
    await waitFor(() => expect(screen.queryByText(EVENT_NAME)).not.toBeOnTheScreen());

    act(() => services.localNotifications.tapNotification({ eventId: event.id }));

    expect(await screen.findByText('The first dance')).toBeOnTheScreen();
});

describe('at purgeAt', () => {
    test('an open gallery turns into "Photos expired" while offline', async () => {
        const { services } = await openLoadedGallery();
        act(() => services.networkStatus.setConnected(false));

        jumpClocks(31 * DAY_MS);

        expect(await screen.findByRole('heading', { name: 'Photos expired' })).toBeOnTheScreen();
    });

    test('the photos leave the saved cache while offline', async () => {
        const { services, photo } = await openLoadedGallery();
        expect(await readSavedCache(services)).toContain(photo.id);
        act(() => services.networkStatus.setConnected(false));

        jumpClocks(31 * DAY_MS);

        await screen.findByRole('heading', { name: 'Photos expired' });
        expect(await readSavedCache(services)).not.toContain(photo.id);
    });

    test('the image cache is emptied once, not at every launch', async () => {
        const { services, restart } = await openHome({ status: 'purged' });
        await waitFor(() => expect(services.imageCache.clearCount).toBe(1));

        await restart();

        await screen.findByText(EVENT_NAME);
        expect(services.imageCache.clearCount).toBe(1);
    });
});
