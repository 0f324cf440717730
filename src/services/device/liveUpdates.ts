import { io } from 'socket.io-client';

import type { LiveMessage, LiveUpdates } from '../ports';

const MESSAGE_TYPES: LiveMessage['type'][] = ['event_changed', 'access_revoked', 'event_deleted'];

// The default of 5 s would let a venue's phones reconnect almost at once after a server restart.
export const MAX_RECONNECTION_DELAY_MS = 30_000;

export function createLiveUpdates(apiBaseUrl: string): LiveUpdates {
    return {
        connect(token, listener) {
            const socket = io(apiBaseUrl, {
                auth: { token },
                transports: ['websocket'],
                reconnectionDelayMax: MAX_RECONNECTION_DELAY_MS,
                // A cached manager would be shared with the previous session's socket.
                forceNew: true,
            });
            let wasInterrupted = false;
            let retryTimer: ReturnType<typeof setTimeout> | undefined;

            function handleInterruption(): void {
                wasInterrupted = true;
                // The library gives up when the server refuses or closes the socket, as it does without its database.
                if (!socket.active) {
                    retryTimer = setTimeout(() => socket.connect(), MAX_RECONNECTION_DELAY_MS);
                }
            }

            for (const type of MESSAGE_TYPES) {
                socket.on(type, (payload) => listener.onMessage({ ...payload, type }));
            }
            socket.on('connect', () => wasInterrupted && listener.onReconnect());
            socket.on('connect_error', handleInterruption);
            socket.on('disconnect', handleInterruption);

            return () => {
                clearTimeout(retryTimer);
                socket.off().disconnect();
            };
        },
    };
}
