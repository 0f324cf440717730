import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { runExpo } from '../../scripts/expo';
import { ROOT_DIRECTORY } from '../../scripts/paths';

const EXPORT_TIMEOUT_MS = 15 * 60_000;
const MAX_BUNDLE_BYTE_COUNT = 6_000_000;
const HERMES_MAGIC_NUMBER = 'c61fbc03c103191f';

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'knipsfest-export-'));

function getBundlePath(platform) {
    const metadata = JSON.parse(readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8'));
    return path.join(outputDirectory, metadata.fileMetadata[platform].bundle);
}

function listSourceFiles(platform) {
    return JSON.parse(readFileSync(`${getBundlePath(platform)}.map`, 'utf8')).sources;
}

beforeAll(async () => {
    await runExpo(['export', '--source-maps', '--output-dir', outputDirectory], {
        projectDirectory: ROOT_DIRECTORY,
        environment: { NODE_ENV: 'production', API_BASE_URL: 'https://knipsfest.example' },
    });
}, EXPORT_TIMEOUT_MS);

afterAll(() => rmSync(outputDirectory, { recursive: true }));

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
    test('is Hermes bytecode', () => {
        expect(readFileSync(getBundlePath(platform)).toString('hex', 0, 8)).toBe(HERMES_MAGIC_NUMBER);
    });

    test('is smaller than 6 MB', () => {
        expect(statSync(getBundlePath(platform)).size).toBeLessThan(MAX_BUNDLE_BYTE_COUNT);
    });

    test('contains the app and its device adapters', () => {
        expect(listSourceFiles(platform)).toEqual(
            expect.arrayContaining(['/src/App.tsx', '/src/services/device/createDeviceServices.ts']),
        );
    });

    test('contains no development code', () => {
        const developmentFiles = listSourceFiles(platform).filter((file) => /^\/(dev|e2e|scripts)\//.test(file));

        expect(developmentFiles).toEqual([]);
    });
});
