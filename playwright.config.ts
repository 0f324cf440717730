import { defineConfig } from '@playwright/test';

import type { WorkerOptions } from './e2e/support/fixtures';
import { findChromiumPath } from './scripts/chromium';

// Workers load this file again and inherit the variable, so that concurrent runs share no directory.
process.env.TEST_RUN_ID ??= String(process.pid);

export default defineConfig<object, WorkerOptions>({
    globalSetup: './e2e/support/servePreview.ts',
    outputDir: `build/playwright/${process.env.TEST_RUN_ID}`,
    // All tests of a run share the server's clock.
    workers: 1,
    forbidOnly: Boolean(process.env.CI),
    timeout: 120_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        launchOptions: { executablePath: findChromiumPath() },
        viewport: { width: 390, height: 844 },
        timezoneId: 'Europe/Berlin',
        hasTouch: true,
        reducedMotion: 'reduce',
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
    },
    projects: [
        { name: 'acceptance', testDir: 'e2e', testIgnore: ['screenshots/**', 'benchmarks/**'] },
        { name: 'screenshots', testDir: 'e2e/screenshots', use: { isSeeded: true, deviceScaleFactor: 2 } },
        { name: 'benchmark', testDir: 'e2e/benchmarks', use: { isSeeded: true } },
    ],
});
