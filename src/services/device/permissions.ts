import type { PermissionResponse } from 'expo';
import { Camera } from 'expo-camera';

import type { Permission, PermissionStatus } from '../ports';

/** Android asks a second time after one refusal, so the status is `denied` only when the system no longer asks. */
export function toPermissionStatus({ granted, canAskAgain }: PermissionResponse): PermissionStatus {
    if (granted) {
        return 'granted';
    }
    return canAskAgain ? 'undetermined' : 'denied';
}

export const cameraPermission: Permission = {
    getStatus: async () => toPermissionStatus(await Camera.getCameraPermissionsAsync()),
    request: async () => toPermissionStatus(await Camera.requestCameraPermissionsAsync()),
};
