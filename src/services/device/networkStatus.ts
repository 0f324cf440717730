import { addEventListener, configure } from '@react-native-community/netinfo';

import type { NetworkStatus } from '../ports';

export function createNetworkStatus(apiBaseUrl: string): NetworkStatus {
    // NetInfo polls a Google address by default. The API client probes /health itself, and only after a failure.
    configure({ reachabilityUrl: `${apiBaseUrl}/health`, reachabilityShouldRun: () => false });

    return {
        // `isConnected` is null while the state is unknown, which is no reason to stop sending.
        subscribe: (listener) => addEventListener(({ isConnected }) => listener(isConnected !== false)),
    };
}
