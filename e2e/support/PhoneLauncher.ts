import type { Browser, BrowserContext } from '@playwright/test';

import { TOKEN_STORAGE_KEY } from '../../dev/preview/previewDevice';
import type { Locale } from '../../src/i18n/translate';
import { Phone } from './Phone';

const LANGUAGE_TAGS: Record<Locale, string> = { en: 'en-GB', de: 'de-DE' };

/** Chromium logs these for every refused or offline request, which tests cause on purpose. */
const NETWORK_LOG_PATTERN = /^(Failed to load resource|WebSocket connection to)/;

export interface PhoneOptions {
    /** Without a token the app opens at Welcome. */
    token?: string;
    locale?: Locale;
    width?: number;
    /** The link that launches the app. */
    link?: string;
}

/** Returns the screen of the iPhone that is closest to `width`. */
function getScreenMetrics(width: number) {
    if (width < 375) {
        return { height: 568, insets: { top: 20, bottom: 0 } };
    }
    return width < 430
        ? { height: 844, insets: { top: 47, bottom: 34 } }
        : { height: 932, insets: { top: 59, bottom: 34 } };
}

/** Launches phones, and records what must never happen on one. */
export class PhoneLauncher {
    readonly pageErrors: string[] = [];
    readonly thirdPartyUrls: string[] = [];
    private readonly contexts: BrowserContext[] = [];
    private readonly appUrl = new URL(process.env.PREVIEW_URL ?? '');

    constructor(
        private readonly browser: Browser,
        private readonly apiBaseUrl: string,
    ) {
        this.appUrl.search = new URLSearchParams({ controls: '0', api: apiBaseUrl }).toString();
    }

    async launchPhone({ token, locale = 'en', width = 390, link }: PhoneOptions): Promise<Phone> {
        const { height, insets } = getScreenMetrics(width);
        const localStorage = token === undefined ? [] : [{ name: TOKEN_STORAGE_KEY, value: token }];
        const context = await this.browser.newContext({
            viewport: { width, height },
            locale: LANGUAGE_TAGS[locale],
            storageState: { cookies: [], origins: [{ origin: this.appUrl.origin, localStorage }] },
        });
        this.contexts.push(context);

        const page = await context.newPage();
        page.on('pageerror', (error) => this.pageErrors.push(error.stack ?? error.message));
        // React logs the errors that an error boundary catches.
        page.on('console', (message) => {
            if (message.type() === 'error' && !NETWORK_LOG_PATTERN.test(message.text())) {
                this.pageErrors.push(message.text());
            }
        });
        page.on('request', (request) => this.recordUrl(request.url()));
        page.on('websocket', (socket) => this.recordUrl(socket.url()));
        const devTools = await context.newCDPSession(page);
        await devTools.send('Network.enable');
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });

        const phone = new Phone(page, devTools, this.appUrl, this.apiBaseUrl);
        await phone.restart({ link });
        return phone;
    }

    async closePhones(): Promise<void> {
        await Promise.all(this.contexts.map((context) => context.close()));
    }

    private recordUrl(url: string): void {
        // Blob and data URLs have no host.
        const allowedHosts = ['', this.appUrl.host, new URL(this.apiBaseUrl).host];
        if (!allowedHosts.includes(new URL(url).host)) {
            this.thirdPartyUrls.push(url);
        }
    }
}
