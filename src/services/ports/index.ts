import type { ComponentType } from 'react';

import type { CameraViewProps, DateTimePickerProps, PagerProps } from './components';
import type { HttpTransport, LiveUpdates, NetworkStatus } from './network';
import type { LocalNotifications, PushService } from './notifications';
import type { ImageCache, ImagePicker, ImageResizer, PhotoFiles, PhotoLibrary } from './photos';
import type { KeyValueStorage, TokenStorage } from './storage';
import type { Links, Permission, Printing, Sharing, SystemSettings } from './system';

export type * from './components';
export type * from './network';
export type * from './notifications';
export type * from './photos';
export type * from './storage';
export type * from './system';

/** Everything that needs a device. The entry point passes one implementation to `<App>`. */
export interface AppServices {
    /** Has no trailing slash. */
    apiBaseUrl: string;
    createUuid(): string;
    keyValueStorage: KeyValueStorage;
    tokenStorage: TokenStorage;
    networkStatus: NetworkStatus;
    httpTransport: HttpTransport;
    liveUpdates: LiveUpdates;
    photoFiles: PhotoFiles;
    imageResizer: ImageResizer;
    imagePicker: ImagePicker;
    imageCache: ImageCache;
    photoLibrary: PhotoLibrary;
    cameraPermission: Permission;
    sharing: Sharing;
    printing: Printing;
    systemSettings: SystemSettings;
    links: Links;
    localNotifications: LocalNotifications;
    pushService: PushService;
    Pager: ComponentType<PagerProps>;
    DateTimePicker: ComponentType<DateTimePickerProps>;
    CameraView: ComponentType<CameraViewProps>;
}
