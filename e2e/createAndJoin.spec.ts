import type { Page } from '@playwright/test';

import { HOUR_MS } from '../src/utils/duration';
import { expect, getCodeField, openEventSettings, test } from './support';
import { decodeQrCode } from './support/qrCodes';

const TEMPLATE_TITLES = ['Light and shadow', 'Reflections', 'Through the glass'];
const OWN_TITLE = 'Grandma on the dance floor';

async function openTaskStep(page: Page): Promise<void> {
    await page.getByRole('button', { name: 'Create event' }).click();
    await page.getByRole('textbox', { name: 'Event name' }).fill('Mia turns 30');
    await page.getByRole('button', { name: 'Continue' }).click();
}

async function createEventWithFourTasks(page: Page): Promise<void> {
    await openTaskStep(page);
    for (const title of TEMPLATE_TITLES) {
        await page.getByRole('checkbox', { name: new RegExp(`^${title}`) }).click();
    }
    await page.getByRole('button', { name: 'Add own task' }).click();
    await page.getByRole('textbox', { name: 'Title' }).fill(OWN_TITLE);
    await page.getByRole('button', { name: 'Add task' }).click();
    await page.getByRole('button', { name: 'Create event' }).click();
}

function getQrCode(page: Page) {
    return page.getByRole('img', { name: 'QR code for joining' });
}

test('acceptance check 1: "Jo" leaves Continue disabled and "Jil" enables it', async ({ openPhone }) => {
    const { page } = await openPhone();
    const nicknameField = page.getByRole('textbox', { name: 'What should we call you?' });

    await nicknameField.fill('Jo');
    await expect(page.getByRole('button', { name: 'Continue' })).toBeDisabled();

    await nicknameField.fill('Jil');
    await expect(page.getByRole('button', { name: 'Continue' })).toBeEnabled();
});

test('acceptance check 2: a new event shows its code and QR code, and is Upcoming on Home', async ({
    api,
    openPhone,
}) => {
    const { page } = await openPhone(await api.createUser('Mia'));
    await expect(page.getByText('Let the party begin')).toBeVisible();

    await createEventWithFourTasks(page);

    const code = await page.getByText(/^[A-HJ-NP-Z2-9]{6}$/).innerText();
    expect(decodeQrCode(await getQrCode(page).screenshot())).toBe(`photochallenge://join/${code}`);
    await page.getByRole('button', { name: 'Close' }).click();
    await expect(page.getByRole('button', { name: /Mia turns 30/ })).toContainText('Upcoming');
});

test('acceptance check 3: scanning the host’s screen opens the event with the same tasks', async ({
    api,
    openPhone,
}) => {
    const hostPhone = await openPhone(await api.createUser('Mia'));
    await createEventWithFourTasks(hostPhone.page);
    await expect(getQrCode(hostPhone.page)).toBeVisible();
    const guestPhone = await openPhone(await api.createUser('Jil'));
    await guestPhone.page.getByRole('button', { name: 'Join event' }).click();
    await guestPhone.page.getByRole('button', { name: 'Scan QR' }).click();

    await guestPhone.showToCamera(await hostPhone.page.screenshot());

    await expect(guestPhone.page.getByRole('tab', { name: 'Tasks' })).toBeVisible();
    for (const title of [...TEMPLATE_TITLES, OWN_TITLE]) {
        await expect(guestPhone.page.getByText(title, { exact: true })).toBeVisible();
    }
});

test('acceptance check 4: an unknown code is not found', async ({ api, openPhone }) => {
    const { page } = await openPhone(await api.createUser('Jil'));
    await page.getByRole('button', { name: 'Join event' }).click();

    await getCodeField(page).pressSequentially('ZZZZZZ');

    await expect(page.getByText('Event not found or no longer available')).toBeVisible();
});

test('a checked template stays where it was pressed', async ({ api, openPhone }) => {
    const { page } = await openPhone(await api.createUser('Mia'));
    await openTaskStep(page);
    await page.getByRole('button', { name: 'Add a suggested mix' }).click();
    const checkbox = page.getByRole('checkbox', { name: /^Through the glass/ });
    await checkbox.hover();
    const { y: initialY = NaN } = (await checkbox.boundingBox()) ?? {};

    await checkbox.click();

    await expect(page.getByRole('switch', { name: 'Custom time for Through the glass' })).toBeVisible();
    await expect.poll(async () => (await checkbox.boundingBox())?.y).toBeCloseTo(initialY, -1);
});

test('dragging a task saves the new order', async ({ api, openPhone }) => {
    const host = await api.createUser('Lena');
    const event = await api.createEvent(host, { startsAt: Date.now() + 24 * HOUR_MS });
    const phone = await openPhone(host);
    await openEventSettings(phone.page, event);
    await phone.page.getByRole('button', { name: /^Tasks/ }).click();
    // The sortable list ignores touches until it has measured its rows, and then positions them absolutely.
    await expect(phone.page.locator('[style*="position: absolute"]:has([data-testid="drag-handle"])')).toHaveCount(3);

    await phone.page.getByTestId('drag-handle').first().hover();
    await phone.page.mouse.down();
    const { x = 0, y = 0 } = (await phone.page.getByTestId('drag-handle').last().boundingBox()) ?? {};
    await phone.page.mouse.move(x + 22, y + 50, { steps: 30 });
    await phone.page.mouse.up();

    await expect
        .poll(async () => (await api.getEvent(host, event)).tasks.map(({ title }) => title))
        .toEqual(['Best dance move', 'Light and shadow', 'The first dance']);
});
