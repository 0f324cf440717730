import type { LocalNotification, NotificationTarget, PermissionStatus } from '../../src/services/ports';

export const TOKEN_STORAGE_KEY = 'preview.token';

export const PERMISSION_NAMES = ['camera', 'photoPicker', 'photoLibrary', 'notifications'] as const;
export type PermissionName = (typeof PERMISSION_NAMES)[number];

/** A call that would leave the app on a phone. */
export interface SystemAction {
    type: 'shareFile' | 'shareText' | 'copyText' | 'savePhoto' | 'print' | 'openSettings' | 'openWebPage';
    /** The file name, text, HTML or URL. */
    detail: string;
    /** Where the browser can open the file or page. */
    url?: string;
}

/** The simulated phone, as the frame's controls and the Playwright tests operate it. */
export interface PreviewDevice {
    setPermission(name: PermissionName, status: PermissionStatus): void;
    /** Until the next launch, prompts close without an answer and leave their permission undetermined. */
    dismissPrompts(): void;
    /** `imageUrl` is a data or blob URL. */
    showToCamera(imageUrl: string): void;
    setDiskFull(isFull: boolean): void;
    openLink(url: string): void;
    tapNotification(target: NotificationTarget): void;
    fireReminder(eventId: string): void;
    getScheduledNotifications(): LocalNotification[];
    /** Returns the actions since the app started, oldest first. */
    getSystemActions(): SystemAction[];
}

declare global {
    interface Window {
        /** Set before the app first renders. */
        previewDevice: PreviewDevice;
    }
}
