import { InMemoryServer } from '.';

const BASE_URL = 'http://server.test';

function createSessionRequest(signal?: AbortSignal) {
    return new Request(`${BASE_URL}/sessions`, { method: 'POST', body: JSON.stringify({ nickname: 'Jil' }), signal });
}

function createGetRequest(path: string, token = '') {
    return new Request(BASE_URL + path, { headers: { Authorization: `Bearer ${token}` } });
}

let server: InMemoryServer;

beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
    server = new InMemoryServer();
});

afterEach(() => jest.useRealTimers());

describe('clock', () => {
    test('runs on from the instant that was set', async () => {
        server.setClock('2027-07-17T12:00:00Z');

        jest.advanceTimersByTime(90_000);

        expect(server.getNow()).toEqual(new Date('2027-07-17T12:01:30Z'));
    });
});

describe('modes', () => {
    test('slow applies a request only after the delay', async () => {
        server.setMode({ type: 'slow', delayMs: 3000 });
        const pendingResponse = server.fetch(createSessionRequest());

        await jest.advanceTimersByTimeAsync(2999);
        expect(server.getUsers()).toHaveLength(0);
        await jest.advanceTimersByTimeAsync(1);

        expect((await pendingResponse).status).toBe(201);
    });

    test('slow rejects a request that is aborted during the delay', async () => {
        server.setMode({ type: 'slow' });
        const controller = new AbortController();
        const pendingResponse = server.fetch(createSessionRequest(controller.signal));
        await jest.advanceTimersByTimeAsync(1);

        controller.abort(new Error('timeout'));

        await expect(pendingResponse).rejects.toThrow('timeout');
    });

    test('unreachable rejects a request without applying it', async () => {
        server.setMode({ type: 'unreachable' });

        await expect(server.fetch(createSessionRequest())).rejects.toThrow('Network request failed');

        expect(server.getUsers()).toHaveLength(0);
    });

    test.each([
        [401, 'invalid_token'],
        [403, 'access_denied'],
        [404, 'event_not_found'],
        [413, 'payload_too_large'],
    ] as const)('refusing answers %i with %s', async (status, errorCode) => {
        server.setMode({ type: 'refusing', status });

        const response = await server.fetch(createSessionRequest());

        expect(response.status).toBe(status);
        expect(await response.json()).toMatchObject({ errorCode });
    });

    test('captive portal answers HTML without the server time', async () => {
        server.setMode({ type: 'captivePortal' });

        const response = await server.fetch(createSessionRequest());

        expect(response.headers.get('Content-Type')).toBe('text/html');
        expect(response.headers.has('Server-Time')).toBe(false);
    });

    test('a mode with a request pattern leaves other requests alone', async () => {
        server.setMode({ type: 'unreachable' }, /^GET /);

        const response = await server.fetch(createSessionRequest());

        expect(response.status).toBe(201);
    });
});

describe('dropNextReply', () => {
    test('applies the request and rejects', async () => {
        server.dropNextReply();

        await expect(server.fetch(createSessionRequest())).rejects.toThrow('Network request failed');

        expect(server.getUsers()).toHaveLength(1);
    });

    test('affects one request only', async () => {
        server.dropNextReply();
        await server.fetch(createSessionRequest()).catch(() => null);

        const response = await server.fetch(createSessionRequest());

        expect(response.status).toBe(201);
    });
});

test('the request log holds the path and the body', async () => {
    await server.fetch(createSessionRequest());
    await server.fetch(createGetRequest('/health'));

    expect(server.findRequests(/^POST /)).toMatchObject([{ path: '/sessions', body: { nickname: 'Jil' } }]);
});

describe('subscribe', () => {
    test('delivers nothing while the server is unreachable', () => {
        const event = server.createEvent();
        const listener = jest.fn();
        server.subscribe(event.host.token, listener);
        server.setMode({ type: 'unreachable' });

        server.deleteEvent(event);

        expect(listener).not.toHaveBeenCalled();
    });

    test('delivers nothing after unsubscribing', () => {
        const event = server.createEvent();
        const listener = jest.fn();
        const unsubscribe = server.subscribe(event.host.token, listener);

        unsubscribe();
        server.deleteEvent(event);

        expect(listener).not.toHaveBeenCalled();
    });
});

describe('arranged state', () => {
    test.each(['upcoming', 'live', 'ended', 'purged'] as const)('an event can be created as %s', (status) => {
        const event = server.createEvent({ status });

        expect(server.getEventResponse(event, event.host).status).toBe(status);
    });

    test('photos added to an ended event compete for its winners', async () => {
        const event = server.createEvent({ status: 'ended' });
        server.addPhoto({ task: event.tasks[0], stars: [5] });
        const expectedWinner = server.addPhoto({ task: event.tasks[0], stars: [5, 4] });

        const response = await server.fetch(createGetRequest(`/events/${event.id}/winners`, event.host.token));

        expect((await response.json()).items[0]).toMatchObject({ photo: { id: expectedWinner.id }, avgRating: 4.5 });
    });
});

test('a multipart upload is stored byte for byte', async () => {
    const event = server.createEvent();
    const body = new FormData();
    body.append('file', new Blob([new Uint8Array([0xff, 0xd8, 7, 0xff, 0xd9])]), 'photo.jpg');
    body.append('uploadId', '11111111-1111-4111-8111-111111111111');
    body.append('capturedAt', server.getNow().toISOString());
    const headers = { Authorization: `Bearer ${event.host.token}` };

    await server.fetch(new Request(`${BASE_URL}/tasks/${event.tasks[0].id}/photos`, { method: 'POST', headers, body }));

    expect([...event.photos[0].content]).toEqual([0xff, 0xd8, 7, 0xff, 0xd9]);
});
