import { chromium } from '@playwright/test';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { findChromiumPath } from './chromium';
import { ROOT_DIRECTORY } from './paths';

const ASSET_DIRECTORY = path.join(ROOT_DIRECTORY, 'assets');

/** Android shows only a central circle of an adaptive icon, and of the splash image. */
const SAFE_ZONE_SCALE = 0.68;

/** Each image stacks files of assets/artwork/, bottom first, each scaled about the centre. */
const IMAGES: { name: string; size: number; layers: Record<string, number> }[] = [
    { name: 'icon', size: 1024, layers: { background: 1, glow: 1.15, print: 1 } },
    { name: 'adaptive-icon-background', size: 512, layers: { background: 1, glow: 0.8 } },
    { name: 'adaptive-icon-foreground', size: 512, layers: { print: SAFE_ZONE_SCALE } },
    { name: 'adaptive-icon-monochrome', size: 512, layers: { monochrome: SAFE_ZONE_SCALE } },
    { name: 'notification-icon', size: 96, layers: { monochrome: 1.2 } },
    { name: 'splash', size: 768, layers: { glow: 0.8, print: SAFE_ZONE_SCALE } },
];

function renderLayer([name, scale]: [string, number]): string {
    const content = readFileSync(path.join(ASSET_DIRECTORY, 'artwork', `${name}.svg`), 'base64');
    return `<img src="data:image/svg+xml;base64,${content}" style="position:fixed;inset:0;width:100%;scale:${scale}">`;
}

async function main(): Promise<void> {
    const browser = await chromium.launch({ executablePath: findChromiumPath() });
    const page = await browser.newPage();
    for (const { name, size, layers } of IMAGES) {
        await page.setViewportSize({ width: size, height: size });
        await page.setContent(Object.entries(layers).map(renderLayer).join(''));
        await page.screenshot({ path: path.join(ASSET_DIRECTORY, `${name}.png`), omitBackground: true });
    }
    await browser.close();
}

void main();
