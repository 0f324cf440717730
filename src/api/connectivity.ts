import { createStore, type StoreApi } from 'zustand';

import type { AppServices, Unsubscribe } from '../services/ports';
import { fetchReply, getServerTime } from './reply';

const PROBE_TIMEOUT_MS = 8_000;
export const PROBE_INTERVAL_MS = 5_000;

export interface Connectivity {
    /** Online means that the API answers, not merely that the phone has a connection. */
    store: StoreApi<{ isOnline: boolean }>;
    reportReply(): void;
    /** Requests `/health`, updates `store` and resolves to whether the API answered. */
    probeApi(): Promise<boolean>;
    /** Follows the phone's network status, and probes at intervals while offline. */
    startMonitoring(): Unsubscribe;
}

export function createConnectivity(
    services: Pick<AppServices, 'apiBaseUrl' | 'httpTransport' | 'networkStatus'>,
): Connectivity {
    const store = createStore(() => ({ isOnline: true }));
    let runningProbe: Promise<boolean> | null = null;

    function setOnline(isOnline: boolean) {
        if (isOnline !== store.getState().isOnline) {
            store.setState({ isOnline });
        }
    }

    async function requestHealth(): Promise<boolean> {
        const request = new Request(`${services.apiBaseUrl}/health`);
        const reply = await fetchReply(services.httpTransport, request, PROBE_TIMEOUT_MS).catch(() => null);
        const hasAnswered = reply !== null && getServerTime(reply) !== null;
        runningProbe = null;
        setOnline(hasAnswered);
        return hasAnswered;
    }

    function probeApi(): Promise<boolean> {
        runningProbe ??= requestHealth();
        return runningProbe;
    }

    function probeWhileOffline() {
        if (!store.getState().isOnline) {
            void probeApi();
        }
    }

    function startMonitoring(): Unsubscribe {
        const timer = setInterval(probeWhileOffline, PROBE_INTERVAL_MS);
        const unsubscribe = services.networkStatus.subscribe((isConnected) =>
            isConnected ? probeWhileOffline() : setOnline(false),
        );
        return () => {
            clearInterval(timer);
            unsubscribe();
        };
    }

    return { store, reportReply: () => setOnline(true), probeApi, startMonitoring };
}
