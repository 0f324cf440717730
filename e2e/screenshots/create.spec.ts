import type { Page } from '@playwright/test';

import { captureScreen, expect, getRow, pickDateTime, pressButton, t, test } from '../support';
import { LONGEST_EVENT_NAME, LONGEST_TASK_TITLE } from './names';

/** A Saturday whose night has a clock change in Europe/Berlin. */
const CLOCK_CHANGE_DATE = '2099-10-24';

async function openTaskStep(page: Page, name: string) {
    await pressButton(page, t('home.createEvent'));
    await page.getByRole('textbox', { name: t('create.details.nameLabel') }).fill(name);
    await pickDateTime(page, t('create.details.starts'), '2099-07-18T14:00');
    await pickDateTime(page, t('create.details.ends'), '2099-07-19T03:00');
    await pressButton(page, t('common.continue'));
    await expect(page.getByRole('checkbox').first()).toBeVisible();
}

test('Create, step 1', async ({ api, openPhone }) => {
    const { page } = await openPhone(await api.createUser('Mia'));
    await pressButton(page, t('home.createEvent'));
    await captureScreen(page, 'create-defaults');

    await pressButton(page, t('common.continue'));
    await pickDateTime(page, t('create.details.ends'), '2020-01-01T12:00');
    await expect(page.getByText(t('create.details.errors.endNotAfterStart'))).toBeVisible();
    await captureScreen(page, 'create-name-missing-and-end-before-start');

    await page.getByRole('textbox').fill(`${LONGEST_EVENT_NAME}!`);
    await pickDateTime(page, t('create.details.ends'), '2099-10-25T04:00');
    await captureScreen(page, 'create-name-and-event-too-long');

    await page.getByRole('textbox').fill('Mia turns 30');
    await pickDateTime(page, t('create.details.starts'), '2020-01-01T12:00');
    await pickDateTime(page, t('create.details.ends'), '2020-01-01T18:00');
    await captureScreen(page, 'create-end-in-past');

    await pickDateTime(page, t('create.details.starts'), `${CLOCK_CHANGE_DATE}T22:00`);
    await getRow(page, t('create.details.ends')).click();
    await expect(page.getByText(t('create.details.clockChange'))).toBeVisible();
    await captureScreen(page, 'create-picker');

    await pressButton(page, t('common.back'));
    await captureScreen(page, 'create-discard');
});

test('Create, step 2', async ({ api, openPhone }) => {
    const { page } = await openPhone(await api.createUser('Lena'));
    await openTaskStep(page, 'Lena & Jonas');
    await captureScreen(page, 'create-tasks-empty');

    await page.getByRole('tab', { name: t('create.tasks.categories.funny') }).click();
    await page.getByRole('checkbox').nth(0).click();
    await page.getByRole('checkbox').nth(2).click();
    await captureScreen(page, 'create-tasks-templates');

    await pressButton(page, t('create.tasks.addOwn'));
    await page.getByRole('textbox', { name: t('create.taskSheet.titleLabel') }).fill(LONGEST_TASK_TITLE);
    await captureScreen(page, 'create-tasks-own-task');

    await pressButton(page, t('create.taskSheet.add'));
    await expect(page.getByRole('dialog')).toBeHidden();
    await page.getByRole('switch').first().click();
    await pickDateTime(page, t('create.customTime.opens'), '2099-07-18T21:00');
    await pickDateTime(page, t('create.customTime.closes'), '2099-07-18T22:30');
    await captureScreen(page, 'create-tasks-custom-time');

    await pickDateTime(page, t('create.customTime.closes'), '2099-07-19T05:00');
    await captureScreen(page, 'create-tasks-custom-time-error');

    await page.getByRole('switch').first().click();
    await page.getByTestId('drag-handle').first().hover();
    const { x = 0, y = 0 } = (await page.getByTestId('drag-handle').nth(1).boundingBox()) ?? {};
    await page.mouse.down();
    await page.mouse.move(x + 22, y + 40, { steps: 20 });
    await captureScreen(page, 'create-tasks-dragging');
    await page.mouse.up();
});

test('Create, step 2 with 30 tasks', async ({ api, openPhone }) => {
    const { page } = await openPhone(await api.createUser('Lena'));
    await openTaskStep(page, 'Lena & Jonas');
    for (const category of ['creative', 'funny'] as const) {
        await page.getByRole('tab', { name: t(`create.tasks.categories.${category}`) }).click();
        for (let index = 0; index < 15; index += 1) {
            await page.getByRole('checkbox').nth(index).click();
        }
    }

    await page.getByText(t('create.tasks.limitReached', { max: 30 })).scrollIntoViewIfNeeded();
    await captureScreen(page, 'create-tasks-limit');
});

for (const [suffix, name] of [
    ['', 'Lena & Jonas'],
    ['-long-name', LONGEST_EVENT_NAME],
] as const) {
    test(`Share ${name}`, async ({ api, openPhone }) => {
        const { page } = await openPhone(await api.createUser('Lena'));
        await openTaskStep(page, name);
        await pressButton(page, t('create.tasks.addMix'));
        await pressButton(page, t('create.submit'));
        await expect(page.getByRole('img', { name: t('invitations.qrCode') })).toBeVisible();
        await captureScreen(page, `share${suffix}`);

        await pressButton(page, t('invitations.copyCode'));
        await captureScreen(page, `share-copied${suffix}`);

        await pressButton(page, t('invitations.reset.action'));
        await captureScreen(page, `share-reset${suffix}`);
    });
}
