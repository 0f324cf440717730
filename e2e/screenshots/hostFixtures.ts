import type { Page } from '@playwright/test';

import { t } from '../support';
import { screenshotLocale } from '../support/variant';

/** The German run uses the longest names that the API allows. */
const hasLongestNames = screenshotLocale === 'de';

export const EVENT_NAME = hasLongestNames
    ? 'Goldene Hochzeit von Wilhelmine und Maximilian Donnersmarck!'
    : 'Lena & Jonas';

export const GUEST_NAME = hasLongestNames ? 'Annemarie Wolkensteinová' : 'Anna';

export function pressButton(page: Page, name: string): Promise<void> {
    return page.getByRole('button', { name }).last().click();
}

/** Taps the scrim above the open sheet. */
export async function closeSheet(page: Page): Promise<void> {
    await page
        .getByRole('button', { name: t('common.close') })
        .last()
        .click({ position: { x: 20, y: 20 } });
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
}

export async function openEventSettings(page: Page): Promise<void> {
    await page.getByText(EVENT_NAME).click();
    await pressButton(page, t('event.menu'));
    await pressButton(page, t('event.settings'));
    await page.getByText(t('settings.nameAndTimes')).waitFor();
}
