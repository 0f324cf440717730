import type { Page } from '@playwright/test';

import { DAY_MS, HOUR_MS } from '../../src/utils/duration';
import { captureScreen, expect, openEventSettings, t, test } from '../support';

function createTasks(startsAt: number) {
    const opensAt = new Date(startsAt + 3 * HOUR_MS).toISOString();
    const closesAt = new Date(startsAt + 4 * HOUR_MS).toISOString();
    return [{ title: 'Best dance move' }, { title: 'The first dance', opensAt, closesAt }, { title: 'Happy tears' }];
}

async function openSettingsRow(page: Page, rowTitle: string) {
    await openEventSettings(page, { name: 'Lena & Jonas' });
    await page.getByRole('button', { name: new RegExp(`^${rowTitle}`) }).click();
}

test('Name and times before the start', async ({ api, openPhone }) => {
    const host = await api.createUser('Lena');
    const startsAt = Date.now() + 10 * DAY_MS;
    await api.createEvent(host, { startsAt, tasks: createTasks(startsAt) });
    const { page } = await openPhone(host);
    await openSettingsRow(page, t('settings.nameAndTimes'));

    await page.getByRole('button', { name: t('create.details.presets.tomorrow') }).click();
    await page.getByRole('button', { name: t('common.save') }).click();
    await expect(page.getByText(t('create.editEvent.conflictTitle'))).toBeVisible();
    await captureScreen(page, 'edit-event-conflict');

    await page.getByText(t('create.editEvent.conflictTitle')).click();
    await expect(page.getByRole('checkbox').first()).toBeVisible();
    await captureScreen(page, 'edit-tasks');
});

test('Name and times after the start', async ({ api, openPhone }) => {
    const host = await api.createUser('Lena');
    await api.createEvent(host);
    const { page } = await openPhone(host);

    await openSettingsRow(page, t('settings.nameAndTimes'));

    await expect(page.getByText(t('errors.event_started'))).toBeVisible();
    await captureScreen(page, 'edit-event-locked');
});

test('Tasks after the start', async ({ api, openPhone }) => {
    const host = await api.createUser('Lena');
    const startsAt = Date.now() - HOUR_MS;
    await api.createEvent(host, { startsAt, tasks: createTasks(startsAt) });
    const { page } = await openPhone(host);
    await openSettingsRow(page, t('settings.tasks'));
    await expect(page.getByRole('checkbox').first()).toBeVisible();
    await captureScreen(page, 'edit-tasks-live');

    await page.getByRole('button', { name: t('create.tasks.edit', { title: 'The first dance' }) }).click();
    await captureScreen(page, 'edit-tasks-sheet');

    await page.getByRole('button', { name: t('create.taskSheet.delete') }).click();
    await captureScreen(page, 'edit-tasks-delete');
});
