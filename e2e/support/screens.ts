import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';
import path from 'node:path';

import { BUILD_DIRECTORY } from '../../scripts/paths';
import { screenshotLocale, screenshotWidth } from './variant';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** The duration of an image's fade-in, which no event announces. */
const SETTLE_DELAY_MS = 400;

async function findViolations(page: Page): Promise<string[]> {
    const { violations } = await new AxeBuilder({ page })
        .withTags(WCAG_TAGS)
        // Concerns scrolling with a keyboard in a browser; a phone's scroll views need no focusable child.
        .disableRules(['scrollable-region-focusable'])
        .analyze();
    return violations.flatMap(({ id, nodes }) =>
        nodes.map(({ failureSummary, html }) => `${id}: ${failureSummary}\n${html}`),
    );
}

/** Checks the screen in front against WCAG 2.2 AA with axe. */
export async function expectAccessible(page: Page): Promise<void> {
    expect(await findViolations(page), 'accessibility violations').toEqual([]);
}

/** Writes build/screenshots/<locale>-<width>/<name>.png. A violation fails the test without ending it. */
export async function captureScreen(page: Page, name: string): Promise<void> {
    // A lazy image never loads while it is on a covered screen or outside the viewport.
    await page.waitForFunction(() =>
        Array.from(document.images).every((image) => {
            const { top, bottom, left, right } = image.getBoundingClientRect();
            const isInViewport = bottom > 0 && right > 0 && top < innerHeight && left < innerWidth;
            return image.complete || !image.checkVisibility({ visibilityProperty: true }) || !isInViewport;
        }),
    );
    await page.waitForTimeout(SETTLE_DELAY_MS);
    const directory = path.join(BUILD_DIRECTORY, 'screenshots', `${screenshotLocale}-${screenshotWidth}`);
    await page.screenshot({ path: path.join(directory, `${name}.png`), animations: 'disabled' });
    expect.soft(await findViolations(page), `accessibility violations on ${name}`).toEqual([]);
}
