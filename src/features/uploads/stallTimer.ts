import { AppState } from 'react-native';

import { MINUTE_MS, SECOND_MS } from '../../utils/duration';

export const STALL_TIMEOUT_MS = 45 * SECOND_MS;

/** Progress reaches 1 when the last byte enters the socket's buffer, which a slow link takes long to drain. */
export const REPLY_TIMEOUT_MS = 3 * MINUTE_MS;

export interface StallTimer {
    reportProgress(fraction: number): void;
    stop(): void;
}

/**
 * Calls `onStall` once a request has made no progress for the timeout. It counts ticks in the foreground instead of
 * comparing clock times, because a suspended app receives no progress while the system goes on sending.
 */
export function startStallTimer(onStall: () => void): StallTimer {
    let idleMs = 0;
    let timeoutMs = STALL_TIMEOUT_MS;

    const timer = setInterval(() => {
        idleMs = AppState.currentState === 'background' ? 0 : idleMs + SECOND_MS;
        if (idleMs >= timeoutMs) {
            clearInterval(timer);
            onStall();
        }
    }, SECOND_MS);

    function reportProgress(fraction: number) {
        idleMs = 0;
        timeoutMs = fraction < 1 ? STALL_TIMEOUT_MS : REPLY_TIMEOUT_MS;
    }

    return { reportProgress, stop: () => clearInterval(timer) };
}
