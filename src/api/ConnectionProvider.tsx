import { focusManager, onlineManager } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useServices } from '../services/ServicesContext';
import { createRequiredContext } from '../utils/createRequiredContext';
import { createConnectivity, type Connectivity } from './connectivity';
import { createServerClock, type ServerClock } from './serverClock';

const TICK_INTERVAL_MS = 1_000;

const [ConnectionContext, useConnection] = createRequiredContext<{
    serverClock: ServerClock;
    connectivity: Connectivity;
}>('ConnectionContext');

export { useConnection };

/** Provides the server's clock and whether the API can be reached, and reports both app and network state to queries. */
export function ConnectionProvider({ children }: { children: ReactNode }) {
    const services = useServices();
    const [connection] = useState(() => ({
        serverClock: createServerClock(services.keyValueStorage),
        connectivity: createConnectivity(services),
    }));
    const { serverClock, connectivity } = connection;

    useEffect(() => {
        onlineManager.setOnline(connectivity.store.getState().isOnline);
        return connectivity.store.subscribe(({ isOnline }) => onlineManager.setOnline(isOnline));
    }, [connectivity]);

    useEffect(() => connectivity.startMonitoring(), [connectivity]);

    useEffect(() => {
        const timer = setInterval(serverClock.publishNow, TICK_INTERVAL_MS);
        const subscription = AppState.addEventListener('change', (appState) => {
            serverClock.publishNow();
            focusManager.setFocused(appState === 'active');
        });
        return () => {
            clearInterval(timer);
            subscription.remove();
        };
    }, [serverClock]);

    return <ConnectionContext value={connection}>{children}</ConnectionContext>;
}

/**
 * Derives a value from the server's time every second, and re-renders only when that value changes. `select` returns a
 * primitive, or an array or object of primitives.
 */
export function useClockValue<Value>(select: (now: number) => Value): Value {
    const { serverClock } = useConnection();
    return useStore(
        serverClock.store,
        useShallow(({ now }) => select(now)),
    );
}

export function useIsOnline(): boolean {
    const { connectivity } = useConnection();
    return useStore(connectivity.store, ({ isOnline }) => isOnline);
}
