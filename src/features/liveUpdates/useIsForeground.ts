import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange: () => void): () => void {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
}

/** Stays true under a system prompt or the app switcher, where iOS reports `inactive`. */
export function useIsForeground(): boolean {
    return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}
