import { readFileSync } from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';

import { runExpo } from '../../scripts/expo';
import { ROOT_DIRECTORY } from '../../scripts/paths';

const RELEASE_ENVIRONMENT = { APP_VARIANT: 'release', API_BASE_URL: 'https://knipsfest.example' };
const IOS_PERMISSION_KEYS = [
    'NSCameraUsageDescription',
    'NSPhotoLibraryAddUsageDescription',
    'NSPhotoLibraryUsageDescription',
];

/** Resolves to the configuration after every plugin has run, with the native files that they produce. */
async function introspectConfig(environment) {
    const output = await runExpo(['config', '--type', 'introspect', '--json'], {
        projectDirectory: ROOT_DIRECTORY,
        environment: { EXPO_NO_DOTENV: '1', ...environment },
    });
    const config = JSON.parse(output);
    const { ios, android } = config._internal.modResults;
    return { config, infoPlist: ios.infoPlist, manifest: android.manifest.manifest };
}

describe('a release build', () => {
    let config, infoPlist, manifest;

    beforeAll(async () => {
        ({ config, infoPlist, manifest } = await introspectConfig(RELEASE_ENVIRONMENT));
    });

    test('is named Knipsfest', () => {
        expect(infoPlist.CFBundleDisplayName).toBe('Knipsfest');
    });

    test('has an opaque icon of 1024 px', () => {
        const icon = PNG.sync.read(readFileSync(path.join(ROOT_DIRECTORY, config.icon)));

        expect([icon.width, icon.height]).toEqual([1024, 1024]);
        expect(icon.data.every((value, index) => index % 4 !== 3 || value === 255)).toBe(true);
    });

    test('opens photochallenge:// links on iOS', () => {
        expect(infoPlist.CFBundleURLTypes.flatMap((type) => type.CFBundleURLSchemes)).toContain('photochallenge');
    });

    test('opens photochallenge:// links on Android', () => {
        const filters = manifest.application[0].activity[0]['intent-filter'];

        expect(filters.flatMap(({ data = [] }) => data.map(({ $ }) => $['android:scheme']))).toEqual([
            'photochallenge',
        ]);
    });

    test('is always dark', () => {
        expect(infoPlist.UIUserInterfaceStyle).toBe('Dark');
    });

    test('is locked to portrait', () => {
        expect(manifest.application[0].activity[0].$['android:screenOrientation']).toBe('portrait');
        expect(infoPlist.UISupportedInterfaceOrientations.join()).not.toContain('Landscape');
    });

    test('declares only the camera and the photo library on iOS', () => {
        // expo-dev-launcher's build phase removes its local network text from a release binary.
        const keys = Object.keys(infoPlist).filter((key) => /^NS(?!LocalNetwork).*UsageDescription$/.test(key));

        expect(keys.sort()).toEqual(IOS_PERMISSION_KEYS);
    });

    test.each(IOS_PERMISSION_KEYS)('has its own English and German text for %s', (key) => {
        expect(infoPlist[key]).toMatch(/^Knipsfest /);
        expect(config.locales.en.ios[key]).toBe(infoPlist[key]);
        expect(config.locales.de.ios[key]).toMatch(/^Knipsfest .*\b(du|deine)\b/);
    });

    test('requests no Android permission that the app does not use', () => {
        const permissions = manifest['uses-permission']
            .filter(({ $ }) => $['tools:node'] !== 'remove')
            .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

        expect(permissions.sort()).toEqual(['CAMERA', 'INTERNET', 'VIBRATE', 'WRITE_EXTERNAL_STORAGE']);
    });

    test("is excluded from Android's backup", () => {
        expect(manifest.application[0].$['android:allowBackup']).toBe('false');
    });

    test('allows no cleartext traffic', () => {
        expect(infoPlist.NSAppTransportSecurity).toEqual({
            NSAllowsArbitraryLoads: false,
            NSAllowsLocalNetworking: false,
        });
        expect(manifest.application[0].$['android:usesCleartextTraffic']).toBeUndefined();
    });

    test('carries the API address', () => {
        expect(config.extra.apiBaseUrl).toBe('https://knipsfest.example');
    });

    test.each(['http://knipsfest.example', ''])('refuses the API address "%s"', async (address) => {
        const introspection = introspectConfig({ ...RELEASE_ENVIRONMENT, API_BASE_URL: address });

        await expect(introspection).rejects.toThrow('must start with https://');
    });
});

test('a development build may reach the local network over http', async () => {
    const { infoPlist } = await introspectConfig({ APP_VARIANT: 'development' });

    expect(infoPlist.NSAppTransportSecurity.NSAllowsLocalNetworking).toBe(true);
});
