import { test as base, expect } from '@playwright/test';

import { STARTUP_TIMEOUT_MS, startTestServer, type TestServer } from '../../scripts/testServer';
import type { Phone } from './Phone';
import { PhoneLauncher, type PhoneOptions } from './PhoneLauncher';
import { TestApi } from './TestApi';
import { screenshotLocale, screenshotWidth } from './variant';

export interface WorkerOptions {
    isSeeded: boolean;
}

interface TestFixtures {
    api: TestApi;
    openPhone(options?: PhoneOptions): Promise<Phone>;
}

export const test = base.extend<TestFixtures, WorkerOptions & { server: TestServer }>({
    isSeeded: [false, { option: true, scope: 'worker' }],

    server: [
        async ({ isSeeded }, use) => {
            const server = await startTestServer({ seed: isSeeded });
            await use(server);
            await server.stop();
        },
        { scope: 'worker', timeout: STARTUP_TIMEOUT_MS },
    ],

    api: async ({ server }, use) => {
        const api = new TestApi(server.baseUrl);
        await api.setClock(Date.now());
        await use(api);
    },

    openPhone: async ({ browser, api }, use, testInfo) => {
        const isScreenshotRun = testInfo.project.name === 'screenshots';
        const defaults = isScreenshotRun ? { locale: screenshotLocale, width: screenshotWidth } : {};
        const launcher = new PhoneLauncher(browser, api.baseUrl);

        await use((options) => launcher.launchPhone({ ...defaults, ...options }));

        await launcher.closePhones();
        expect(launcher.pageErrors, 'errors in the app').toEqual([]);
        expect(launcher.thirdPartyUrls, 'requests to hosts other than the API').toEqual([]);
    },
});
