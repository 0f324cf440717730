import { createStore, type StoreApi } from 'zustand';

import type { KeyValueStorage } from '../services/ports';
import { trySetValue } from '../services/trySetValue';

const OFFSET_STORAGE_KEY = 'serverClockOffsetMs';

export interface ClockSample {
    /** The time that the server wrote into a reply. */
    serverTime: number;
    /** The phone's time when the request started. */
    sentAt: number;
    /** The phone's time when the reply was read. */
    receivedAt: number;
}

export interface ServerClock {
    /** The server's time in milliseconds since the epoch. */
    getNow(): number;
    /** The server's time minus the phone's time. */
    getOffsetMs(): number;
    addSample(sample: ClockSample): void;
    /** Publishes the current time to `store`. */
    publishNow(): void;
    store: StoreApi<{ now: number }>;
}

/**
 * The server wrote its time between `sentAt` and `receivedAt`, which bounds the true offset. The offset moves only as
 * far as those bounds require, so a reply that was read late, after a suspension, cannot skew it.
 */
export function correctOffset(offsetMs: number, { serverTime, sentAt, receivedAt }: ClockSample): number {
    return Math.min(Math.max(offsetMs, serverTime - receivedAt), serverTime - sentAt);
}

export function createServerClock(storage: KeyValueStorage): ServerClock {
    let offsetMs = Number(storage.get(OFFSET_STORAGE_KEY) ?? 0);
    const store = createStore(() => ({ now: getNow() }));

    function getNow(): number {
        return Date.now() + offsetMs;
    }

    function publishNow() {
        store.setState({ now: getNow() });
    }

    function addSample(sample: ClockSample) {
        const correctedOffsetMs = correctOffset(offsetMs, sample);
        if (correctedOffsetMs === offsetMs) {
            return;
        }
        offsetMs = correctedOffsetMs;
        publishNow();
        // A full disk must not fail the request; the next launch corrects the offset again.
        trySetValue(storage, OFFSET_STORAGE_KEY, String(offsetMs));
    }

    return { getNow, getOffsetMs: () => offsetMs, addSample, publishNow, store };
}
