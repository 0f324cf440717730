import { randomUUID } from 'expo-crypto';

import { createLiveUpdates } from '../../../src/services/device/liveUpdates';
import type { AppServices, NetworkStatus } from '../../../src/services/ports';
import { FakePushService } from '../../FakePushService';
import { FakeLocalNotifications } from '../../fakes/FakeLocalNotifications';
import { FakeImageCache } from '../../fakes/images';
import { FakeDisk } from '../../fakes/storage';
import { FakeLinks } from '../../fakes/system';
import { resolveApiBaseUrl } from '../apiBaseUrl';
import type { SystemAction } from '../previewDevice';
import { imagePicker, imageResizer } from './images';
import { createFileUrl, getFile } from './objectUrls';
import { loadPhotoFiles } from './photoFiles';
import { PreviewCameraView, showToCamera } from './PreviewCameraView';
import { PreviewDateTimePicker } from './PreviewDateTimePicker';
import { PreviewPager } from './PreviewPager';
import { createKeyValueStorage, createPermission, dismissPrompts, setPermissionStatus, tokenStorage } from './storage';

const networkStatus: NetworkStatus = {
    subscribe(listener) {
        const subscription = new AbortController();
        for (const eventType of ['online', 'offline']) {
            window.addEventListener(eventType, () => listener(navigator.onLine), { signal: subscription.signal });
        }
        listener(navigator.onLine);
        return () => subscription.abort();
    },
};

/** Builds the browser's stand-ins, and publishes their controls as `window.previewDevice`. */
export async function createPreviewServices(): Promise<AppServices> {
    const apiBaseUrl = resolveApiBaseUrl();
    const disk = new FakeDisk();
    const photoFiles = await loadPhotoFiles(disk);
    const links = new FakeLinks();
    const notifications = new FakeLocalNotifications();
    const pushService = new FakePushService();
    const systemActions: SystemAction[] = [];

    async function recordAction(type: SystemAction['type'], detail: string, url?: string): Promise<void> {
        systemActions.push({ type, detail, url });
        // The frame lists the actions.
        window.parent.postMessage({ systemActions }, location.origin);
    }

    window.previewDevice = {
        showToCamera,
        dismissPrompts,
        setPermission: setPermissionStatus,
        setDiskFull: (isFull) => (disk.isFull = isFull),
        openLink: (url) => links.openLink(url),
        tapNotification: (target) => notifications.tapNotification(target),
        fireReminder: (eventId) => pushService.fireReminder(eventId),
        getScheduledNotifications: () => notifications.scheduled,
        getSystemActions: () => systemActions,
    };

    return {
        apiBaseUrl,
        createUuid: randomUUID,
        keyValueStorage: createKeyValueStorage(disk),
        tokenStorage,
        networkStatus,
        httpTransport: { fetch: (request) => fetch(request) },
        liveUpdates: createLiveUpdates(apiBaseUrl),
        photoFiles,
        imageResizer,
        imagePicker,
        imageCache: new FakeImageCache(),
        photoLibrary: {
            requestPermission: async () => (await createPermission('photoLibrary').request()) === 'granted',
            savePhoto: async (uri) => recordAction('savePhoto', getFile(uri).name, uri),
        },
        cameraPermission: createPermission('camera'),
        sharing: {
            shareFile: async (uri) => recordAction('shareFile', getFile(uri).name, uri),
            shareText: (text) => recordAction('shareText', text),
            copyText: (text) => recordAction('copyText', text),
        },
        printing: {
            printHtml: (html) =>
                recordAction('print', html, createFileUrl(new Blob([html], { type: 'text/html' }), 'print.html')),
        },
        systemSettings: {
            openSettings: () => recordAction('openSettings', ''),
            getLanguageCodes: () => navigator.languages.map((tag) => new Intl.Locale(tag).language),
            // A browser continues a download while the screen is off.
            keepScreenAwake: () => () => undefined,
        },
        links: {
            getInitialUrl: async () => new URLSearchParams(location.search).get('link'),
            subscribe: (listener) => links.subscribe(listener),
            openWebPage: (url) => recordAction('openWebPage', url, url),
        },
        localNotifications: {
            permission: createPermission('notifications'),
            replaceScheduled: (scheduled) => notifications.replaceScheduled(scheduled),
            onOpen: (listener) => notifications.onOpen(listener),
        },
        pushService,
        Pager: PreviewPager,
        DateTimePicker: PreviewDateTimePicker,
        CameraView: PreviewCameraView,
    };
}
