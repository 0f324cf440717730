import { existsSync } from 'node:fs';
import path from 'node:path';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome'];
const MACOS_PATHS = [
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

/** Returns `CHROMIUM_PATH`, or the first Chromium on `PATH` or in macOS's applications directory. */
export function findChromiumPath(): string {
    const directories: string[] = (process.env.PATH ?? '').split(path.delimiter);
    const candidates = EXECUTABLE_NAMES.flatMap((name) => directories.map((directory) => path.join(directory, name)));
    const chromiumPath = process.env.CHROMIUM_PATH ?? [...candidates, ...MACOS_PATHS].find(existsSync);
    if (chromiumPath === undefined) {
        throw new Error(`None of ${EXECUTABLE_NAMES.join(', ')} is on PATH. Install Chromium or set CHROMIUM_PATH.`);
    }
    return chromiumPath;
}
