import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'de.knipsfest.app';
const DEFAULT_DEV_SERVER_PORT = '8000';
const BACKGROUND_COLOR = '#1A1A2E';
const PRIMARY_COLOR = '#FF6B6B';

const PERMISSION_TEXTS = {
    en: {
        NSCameraUsageDescription: 'Knipsfest uses the camera to take your photos and to scan an event’s QR code.',
        NSPhotoLibraryAddUsageDescription: 'Knipsfest saves the event photos that you download to your library.',
        // Never requested, but the App Store refuses a binary that links the Photos framework without this text.
        NSPhotoLibraryUsageDescription: 'Knipsfest only uses the photos that you choose for a task.',
    },
    de: {
        NSCameraUsageDescription:
            'Knipsfest nutzt die Kamera, um deine Fotos aufzunehmen und den QR-Code eines Events zu scannen.',
        NSPhotoLibraryAddUsageDescription: 'Knipsfest sichert Event-Fotos, die du herunterlädst, in deiner Mediathek.',
        NSPhotoLibraryUsageDescription: 'Knipsfest verwendet nur die Fotos, die du für eine Aufgabe auswählst.',
    },
};

/** Declared by the native template or by a library, and never needed: the app only adds to the photo library. */
const UNUSED_ANDROID_PERMISSIONS = [
    'android.permission.READ_EXTERNAL_STORAGE',
    'android.permission.READ_MEDIA_VISUAL_USER_SELECTED',
    'android.permission.SYSTEM_ALERT_WINDOW',
];

// Expo sets NODE_ENV when it bundles for release. `expo prebuild` cannot tell, so it needs APP_VARIANT.
const isRelease = process.env.APP_VARIANT === 'release' || process.env.NODE_ENV === 'production';
const apiBaseUrl = process.env.API_BASE_URL;

if (isRelease && !apiBaseUrl?.startsWith('https://')) {
    throw new Error(`API_BASE_URL (${apiBaseUrl}) must start with https:// in a release build`);
}

const config: ExpoConfig = {
    name: 'Knipsfest',
    slug: 'knipsfest',
    version: '1.0.0',
    scheme: 'photochallenge',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    primaryColor: PRIMARY_COLOR,
    icon: './assets/icon.png',
    locales: { en: { ios: PERMISSION_TEXTS.en }, de: { ios: PERMISSION_TEXTS.de } },
    ios: {
        bundleIdentifier: APPLICATION_ID,
        config: { usesNonExemptEncryption: false },
        infoPlist: {
            ...PERMISSION_TEXTS.en,
            CFBundleAllowMixedLocalizations: true,
            // Android's template allows cleartext in its debug variant only.
            NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: !isRelease },
        },
    },
    android: {
        package: APPLICATION_ID,
        // A backup would copy guests' photos and names to Google.
        allowBackup: false,
        blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
        adaptiveIcon: {
            foregroundImage: './assets/adaptive-icon-foreground.png',
            backgroundImage: './assets/adaptive-icon-background.png',
            monochromeImage: './assets/adaptive-icon-monochrome.png',
        },
    },
    plugins: [
        ['expo-camera', { microphonePermission: false, recordAudioAndroid: false }],
        ['expo-dev-client', { addGeneratedScheme: !isRelease }],
        ['expo-image-picker', { microphonePermission: false }],
        ['expo-localization', { supportedLocales: Object.keys(PERMISSION_TEXTS) }],
        ['expo-media-library', { granularPermissions: [] }],
        [
            'expo-notifications',
            {
                icon: './assets/notification-icon.png',
                color: PRIMARY_COLOR,
                mode: isRelease ? 'production' : 'development',
            },
        ],
        ['expo-secure-store', { faceIDPermission: false }],
        ['expo-splash-screen', { image: './assets/splash.png', imageWidth: 240, backgroundColor: BACKGROUND_COLOR }],
    ],
    extra: { apiBaseUrl, devServerPort: process.env.PORT ?? DEFAULT_DEV_SERVER_PORT },
};

export default config;
