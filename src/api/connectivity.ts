import { AppState } from 'react-native';
import { createStore, type StoreApi } from 'zustand';

import type { AppServices, Unsubscribe } from '../services/ports';
import { fetchReply, getServerTime } from './reply';

export const PROBE_TIMEOUT_MS = 8_000;
export const PROBE_INTERVAL_MS = 5_000;

export interface Connectivity {
    /** Online means that the API answers, not merely that the phone has a connection. */
    store: StoreApi<{ isOnline: boolean }>;
    reportReply(): void;
    /** Requests `/health`, updates `store` and resolves to whether the app is online afterwards. */
    probeApi(): Promise<boolean>;
    /** Probes when the network or the app's state changes, and at intervals while offline. */
    startMonitoring(): Unsubscribe;
}

export function createConnectivity(
    services: Pick<AppServices, 'apiBaseUrl' | 'httpTransport' | 'networkStatus'>,
): Connectivity {
    const store = createStore(() => ({ isOnline: true }));
    let runningProbe: Promise<boolean> | null = null;

    /** Also supersedes the running probe, whose result would be older than this one. */
    function setOnline(isOnline: boolean) {
        runningProbe = null;
        if (isOnline !== store.getState().isOnline) {
            store.setState({ isOnline });
        }
    }

    async function requestHealth(): Promise<boolean> {
        const request = new Request(`${services.apiBaseUrl}/health`);
        const reply = await fetchReply(services.httpTransport, request, PROBE_TIMEOUT_MS).catch(() => null);
        return reply !== null && getServerTime(reply) !== null;
    }

    function startProbe(): Promise<boolean> {
        const probe = requestHealth().then((hasAnswered) => {
            if (runningProbe === probe) {
                setOnline(hasAnswered);
            }
            return store.getState().isOnline;
        });
        runningProbe = probe;
        return probe;
    }

    function probeApi(): Promise<boolean> {
        return runningProbe ?? startProbe();
    }

    function startMonitoring(): Unsubscribe {
        const timer = setInterval(() => !store.getState().isOnline && probeApi(), PROBE_INTERVAL_MS);
        const unsubscribe = services.networkStatus.subscribe((isConnected) =>
            isConnected ? startProbe() : setOnline(false),
        );
        // A probe that spans a suspension times out without saying anything about the network.
        const appStateSubscription = AppState.addEventListener('change', (state) => state === 'active' && startProbe());
        return () => {
            clearInterval(timer);
            unsubscribe();
            appStateSubscription.remove();
        };
    }

    return { store, reportReply: () => setOnline(true), probeApi, startMonitoring };
}
