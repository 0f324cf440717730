import type { Page } from '@playwright/test';
import { toBuffer } from 'qrcode';

import { captureScreen, expect, getCodeField, t, test } from '../support';

const DEV_FAILED_JOIN_LIMIT = 100;

async function openJoinScreen(page: Page) {
    await page.getByRole('button', { name: t('home.joinEvent') }).click();
    return getCodeField(page);
}

test('Join', async ({ api, openPhone }) => {
    const phone = await openPhone(await api.createUser('Jil'));
    const { page } = phone;
    const codeField = await openJoinScreen(page);
    await codeField.fill('k7p2');
    await captureScreen(page, 'join-typing');

    await codeField.fill('K7O1');
    await captureScreen(page, 'join-impossible-characters');

    await codeField.fill('ZZZZZZ');
    await expect(page.getByText(t('errors.event_not_found'))).toBeVisible();
    await captureScreen(page, 'join-not-found');

    await phone.setOffline(true);
    await expect(page.getByText(t('join.offlineReason'))).toBeVisible();
    await captureScreen(page, 'join-offline');

    await phone.setOffline(false);
    await expect(page.getByText(t('join.offlineReason'))).toBeHidden();
    await page.route(`${api.baseUrl}/events/join`, () => undefined);
    await codeField.fill('photochallenge://join/K7P2QX');
    await captureScreen(page, 'join-pasted');
});

test('Join after a removal', async ({ api, openPhone }) => {
    const host = await api.createUser('Lena');
    const guest = await api.createUser('Jil');
    const event = await api.createEvent(host);
    const { membershipId } = await api.joinEvent(guest, event);
    await host.client.DELETE('/memberships/{membershipId}', { params: { path: { membershipId } } });

    const { page } = await openPhone({ token: guest.token, link: `photochallenge://join/${event.joinCode}` });

    await expect(page.getByText(t('errors.removed_from_event'))).toBeVisible();
    await captureScreen(page, 'join-removed');
});

test('Join after too many tries', async ({ api, openPhone }) => {
    const guest = await api.createUser('Jil');
    const { page } = await openPhone(guest);
    const codeField = await openJoinScreen(page);
    for (let attempt = 0; attempt < DEV_FAILED_JOIN_LIMIT; attempt += 1) {
        await api.joinEvent(guest, { joinCode: 'ZZZZZZ' }).catch(() => undefined);
    }

    await codeField.fill('ZZZZZZ');

    await expect(page.getByText(t('errors.rate_limited'))).toBeVisible();
    await captureScreen(page, 'join-too-many-tries');
});

test('Scanner', async ({ api, openPhone }) => {
    const phone = await openPhone(await api.createUser('Jil'));
    await phone.showToCamera(await api.getSeedPhoto(2));
    await openJoinScreen(phone.page);
    await phone.page.getByRole('button', { name: t('join.scanQr') }).click();
    await expect(phone.page.getByText(t('join.scanner.instruction'))).toBeVisible();
    await captureScreen(phone.page, 'scanner');

    await phone.showToCamera(await toBuffer('WIFI:S:Barn;;', { margin: 32, scale: 10 }));
    await expect(phone.page.getByText(t('join.scanner.foreignCode'))).toBeVisible();
    await captureScreen(phone.page, 'scanner-foreign-code');
});

test('Scanner without permission', async ({ api, openPhone }) => {
    const phone = await openPhone(await api.createUser('Jil'));
    await phone.denyPermission('camera');
    await openJoinScreen(phone.page);

    await phone.page.getByRole('button', { name: t('join.scanQr') }).click();

    await expect(phone.page.getByText(t('join.scanner.deniedTitle'))).toBeVisible();
    await captureScreen(phone.page, 'scanner-denied');
});

test('Scanner after a dismissed prompt', async ({ api, openPhone }) => {
    const phone = await openPhone(await api.createUser('Jil'));
    await phone.dismissPrompts();
    await openJoinScreen(phone.page);

    await phone.page.getByRole('button', { name: t('join.scanQr') }).click();

    await expect(phone.page.getByText(t('join.scanner.requestTitle'))).toBeVisible();
    await captureScreen(phone.page, 'scanner-permission-request');
});
