import { io } from 'socket.io-client';

import { startTestServer, type TestServer } from '../../../scripts/testServer';
import type { Unsubscribe } from '../../../src/services/ports/network';
import { InMemoryServer } from '../../InMemoryServer';

/** One implementation of the API. */
export interface Target {
    start(): Promise<void>;
    stop(): Promise<void>;
    fetch(path: string, init: RequestInit): Promise<Response>;
    setClock(now: Date): Promise<void>;
    /** Resolves once `listener` receives the user's live updates, each as its fields plus `type`. */
    subscribe(token: string, listener: (message: object) => void): Promise<Unsubscribe>;
}

export function createInMemoryTarget(): Target {
    const server = new InMemoryServer();
    return {
        start: async () => undefined,
        stop: async () => undefined,
        fetch: (path, init) => server.fetch(new Request(`http://server.test${path}`, init)),
        setClock: async (now) => server.setClock(now),
        subscribe: async (token, listener) => server.subscribe(token, listener),
    };
}

export function createFlaskTarget(): Target {
    let server: TestServer | undefined;

    function getUrl(path = ''): string {
        if (!server) throw new Error('the Flask server has not started');
        return server.baseUrl + path;
    }

    return {
        async start() {
            server = await startTestServer();
        },
        stop: async () => server?.stop(),
        fetch: (path, init) => fetch(getUrl(path), init),
        async setClock(now) {
            const headers = { 'Content-Type': 'application/json' };
            const body = JSON.stringify({ now });
            const response = await fetch(getUrl('/dev/clock'), { method: 'PUT', headers, body });
            if (!response.ok) throw new Error(`PUT /dev/clock with ${body} returned ${response.status}`);
        },
        subscribe(token, listener) {
            const socket = io(getUrl(), { transports: ['websocket'], auth: { token }, reconnection: false });
            socket.onAny((type: string, fields: object) => listener({ type, ...fields }));
            return new Promise((resolve, reject) => {
                socket.on('connect', () => resolve(() => socket.close()));
                socket.on('connect_error', reject);
            });
        },
    };
}
