import type { CDPSession, Locator, Page } from '@playwright/test';

import type { PermissionName, SystemAction } from '../../dev/preview/previewDevice';
import type { LocalNotification, NotificationTarget, PermissionStatus } from '../../src/services/ports';
import { createJpeg, toDataUrl } from './images';

/** One simulated phone: a browser context that runs the preview. */
export class Phone {
    constructor(
        readonly page: Page,
        private readonly devTools: CDPSession,
        private readonly appUrl: URL,
        private readonly apiBaseUrl: string,
    ) {}

    /** Launches the app again, from `link` if given. The token, stored values and queued files survive. */
    async restart({ link }: { link?: string } = {}): Promise<void> {
        const url = new URL(this.appUrl);
        if (link !== undefined) {
            url.searchParams.set('link', link);
        }
        await this.page.goto(url.href);
        await this.page.waitForFunction(() => window.previewDevice !== undefined);
    }

    /** Switches airplane mode. Unlike Playwright's own offline mode, it lets the installed app load and restart. */
    async setOffline(isOffline: boolean): Promise<void> {
        const conditions = { offline: isOffline, latency: 0, downloadThroughput: -1, uploadThroughput: -1 };
        const urlPattern = `*://${new URL(this.apiBaseUrl).host}/*`;
        await this.devTools.send('Network.emulateNetworkConditionsByRule', {
            matchedNetworkConditions: isOffline ? [{ ...conditions, urlPattern }] : [],
        });
        await this.devTools.send('Network.overrideNetworkState', conditions);
    }

    /** Presses `trigger` and picks `image` in the photo picker that opens. */
    async chooseLibraryPhoto(trigger: Locator, image: Buffer = createJpeg()): Promise<void> {
        const [fileChooser] = await Promise.all([this.page.waitForEvent('filechooser'), trigger.click()]);
        await fileChooser.setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer: image });
    }

    /** Holds a JPEG or PNG in front of the camera, which captures it and decodes a QR code in it. */
    async showToCamera(image: Buffer): Promise<void> {
        await this.page.evaluate((imageUrl) => window.previewDevice.showToCamera(imageUrl), toDataUrl(image));
    }

    async setPermission(name: PermissionName, status: PermissionStatus): Promise<void> {
        await this.page.evaluate((args) => window.previewDevice.setPermission(args.name, args.status), {
            name,
            status,
        });
    }

    denyPermission(name: PermissionName): Promise<void> {
        return this.setPermission(name, 'denied');
    }

    async dismissPrompts(): Promise<void> {
        await this.page.evaluate(() => window.previewDevice.dismissPrompts());
    }

    async setDiskFull(isFull: boolean): Promise<void> {
        await this.page.evaluate((value) => window.previewDevice.setDiskFull(value), isFull);
    }

    async openLink(url: string): Promise<void> {
        await this.page.evaluate((value) => window.previewDevice.openLink(value), url);
    }

    async tapNotification(target: NotificationTarget): Promise<void> {
        await this.page.evaluate((value) => window.previewDevice.tapNotification(value), target);
    }

    async fireReminder(eventId: string): Promise<void> {
        await this.page.evaluate((value) => window.previewDevice.fireReminder(value), eventId);
    }

    getScheduledNotifications(): Promise<LocalNotification[]> {
        return this.page.evaluate(() => window.previewDevice.getScheduledNotifications());
    }

    /** Resolves to what was shared, copied, saved, printed and opened since the launch. */
    getSystemActions(): Promise<SystemAction[]> {
        return this.page.evaluate(() => window.previewDevice.getSystemActions());
    }

    /** Drags across the middle of the screen. `left` shows a pager's next page. */
    async swipe(direction: 'left' | 'right'): Promise<void> {
        const { width, height } = await this.page.evaluate(() => ({ width: innerWidth, height: innerHeight }));
        const [startX, endX] = direction === 'left' ? [width * 0.85, width * 0.15] : [width * 0.15, width * 0.85];
        await this.page.mouse.move(startX, height / 2);
        await this.page.mouse.down();
        await this.page.mouse.move(endX, height / 2, { steps: 8 });
        await this.page.mouse.up();
    }
}
