import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';

import type { AppServices } from '../ports';
import { resolveApiBaseUrl } from './apiBaseUrl';
import { CameraView } from './CameraView';
import { DateTimePicker } from './DateTimePicker';
import { imageCache, imagePicker, imageResizer } from './images';
import { createLiveUpdates } from './liveUpdates';
import { createNetworkStatus } from './networkStatus';
import { createLocalNotifications, pushService } from './notifications';
import { Pager } from './Pager';
import { cameraPermission } from './permissions';
import { photoFiles } from './photoFiles';
import { photoLibrary } from './photoLibrary';
import { createKeyValueStorage, tokenStorage } from './storage';
import { links, printing, sharing, systemSettings } from './system';

export function createDeviceServices(): AppServices {
    const apiBaseUrl = resolveApiBaseUrl({
        configuredUrl: Constants.expoConfig?.extra?.apiBaseUrl,
        metroHost: Constants.expoConfig?.hostUri,
        devServerPort: Constants.expoConfig?.extra?.devServerPort,
    });

    return {
        apiBaseUrl,
        createUuid: randomUUID,
        keyValueStorage: createKeyValueStorage(),
        tokenStorage,
        networkStatus: createNetworkStatus(apiBaseUrl),
        httpTransport: { fetch: (request) => fetch(request) },
        liveUpdates: createLiveUpdates(apiBaseUrl),
        photoFiles,
        imageResizer,
        imagePicker,
        imageCache,
        photoLibrary,
        cameraPermission,
        sharing,
        printing,
        systemSettings,
        links,
        localNotifications: createLocalNotifications(),
        pushService,
        Pager,
        DateTimePicker,
        CameraView,
    };
}
