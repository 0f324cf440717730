import { randomUUID } from 'node:crypto';

import type { AppServices } from '../../src/services/ports';
import { FakePushService } from '../FakePushService';
import type { InMemoryServer } from '../InMemoryServer';
import { createFakeCameraView, FakeCamera } from './FakeCamera';
import { FakeDateTimePicker } from './FakeDateTimePicker';
import { FakeLocalNotifications } from './FakeLocalNotifications';
import { FakePager } from './FakePager';
import { FakePhotoFiles } from './FakePhotoFiles';
import { FakeImageCache, FakeImagePicker, FakeImageResizer, FakePhotoLibrary } from './images';
import { FakeHttpTransport, FakeLiveUpdates, FakeNetworkStatus } from './network';
import { FakeDisk, FakeKeyValueStorage, FakeTokenStorage } from './storage';
import { FakeLinks, FakePermission, FakePrinting, FakeSharing, FakeSystemSettings } from './system';

export type FakeServices = ReturnType<typeof createFakeServices>;

/** Returns one simulated phone that talks to `server`: every port, plus `server`, `disk` and `camera`. */
export function createFakeServices(server: InMemoryServer) {
    const disk = new FakeDisk();
    const camera = new FakeCamera();
    const networkStatus = new FakeNetworkStatus();
    const httpTransport = new FakeHttpTransport(server, networkStatus);

    const services = {
        apiBaseUrl: 'https://api.knipsfest.test',
        createUuid: (): string => randomUUID(),
        keyValueStorage: new FakeKeyValueStorage(disk),
        tokenStorage: new FakeTokenStorage(),
        networkStatus,
        httpTransport,
        liveUpdates: new FakeLiveUpdates(server, networkStatus),
        photoFiles: new FakePhotoFiles(httpTransport, disk),
        imageResizer: new FakeImageResizer(disk),
        imagePicker: new FakeImagePicker(),
        imageCache: new FakeImageCache(),
        photoLibrary: new FakePhotoLibrary(disk),
        cameraPermission: new FakePermission(),
        sharing: new FakeSharing(),
        printing: new FakePrinting(),
        systemSettings: new FakeSystemSettings(),
        links: new FakeLinks(),
        localNotifications: new FakeLocalNotifications(),
        pushService: new FakePushService(),
        Pager: FakePager,
        DateTimePicker: FakeDateTimePicker,
        CameraView: createFakeCameraView(camera),
    } satisfies AppServices;

    return { ...services, server, disk, camera };
}
