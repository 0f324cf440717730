import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { PermissionStatus } from '../../services/ports';
import { useServices } from '../../services/ServicesContext';

export interface CameraPermission {
    /** Null until the system has answered. */
    status: PermissionStatus | null;
    /** Shows the system prompt if the system still asks, and resolves to the resulting status. */
    request(): Promise<PermissionStatus>;
}

/** Reads the status again whenever the app returns to the foreground, as it does from the system settings. */
export function useCameraPermission(): CameraPermission {
    const { cameraPermission } = useServices();
    const [status, setStatus] = useState<PermissionStatus | null>(null);

    useEffect(() => {
        void cameraPermission.getStatus().then(setStatus);
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'active') {
                void cameraPermission.getStatus().then(setStatus);
            }
        });
        return () => subscription.remove();
    }, [cameraPermission]);

    const request = useCallback(async () => {
        const nextStatus = await cameraPermission.request();
        setStatus(nextStatus);
        return nextStatus;
    }, [cameraPermission]);

    return { status, request };
}
