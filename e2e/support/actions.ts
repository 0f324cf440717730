import type { Locator, Page } from '@playwright/test';

import { t } from './variant';

export function getButton(page: Page, name: string | RegExp): Locator {
    return page.getByRole('button', { name, exact: true });
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
    return getButton(page, name).click();
}

/** Returns the pressable row or card that shows `text` among its other texts. */
export function getRow(page: Page, text: string | RegExp): Locator {
    return page.getByRole('button').filter({ hasText: text });
}

/** Starts on Welcome. */
export async function signUp(page: Page, nickname: string): Promise<void> {
    await page.getByRole('textbox', { name: t('session.nicknameLabel') }).fill(nickname);
    await pressButton(page, t('common.continue'));
}

/** Starts on Home. */
export function openEvent(page: Page, { name }: { name: string | RegExp }): Promise<void> {
    return getRow(page, name).click();
}

export function selectTab(page: Page, tab: 'tasks' | 'gallery' | 'winners'): Promise<void> {
    return page.getByRole('tab', { name: t(`event.tabs.${tab}`) }).click();
}

/** Starts on Home. */
export async function openEventSettings(page: Page, event: { name: string }): Promise<void> {
    await openEvent(page, event);
    await pressButton(page, t('event.menu'));
    await pressButton(page, t('event.settings'));
    await page.getByText(t('settings.nameAndTimes')).waitFor();
}

/** Starts on the Tasks tab, and submits what the camera shows. */
export async function takePhoto(page: Page, taskTitle: string): Promise<void> {
    await pressButton(page, t('tasks.takePhotoFor', { title: taskTitle }));
    await pressButton(page, t('tasks.takePhoto'));
    await pressButton(page, t('tasks.camera.usePhoto'));
}

export function pressStars(page: Page, count: number): Promise<void> {
    return page.getByRole('radio', { name: t('ratings.starCount', { count }) }).click();
}

export function getCodeField(page: Page): Locator {
    return page.getByRole('textbox', { name: t('join.codeLabel') });
}

/** `localDateTime` has the form `2027-07-17T14:00`. */
export async function pickDateTime(page: Page, label: string, localDateTime: string): Promise<void> {
    const field = page.getByRole('button', { name: `${label}:` });
    await field.click();
    await page.getByTestId('date-time-picker').fill(localDateTime);
    await field.click();
}

/** Taps the scrim above the open sheet. */
export async function closeSheet(page: Page): Promise<void> {
    await getButton(page, t('common.close'))
        .last()
        .click({ position: { x: 20, y: 20 } });
    await page.getByRole('dialog').waitFor({ state: 'hidden' });
}
