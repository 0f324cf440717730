import { HOUR_MS } from '../src/utils/duration';
import { expect, test } from './support';

test.use({ viewport: { width: 1200, height: 900 } });

test.beforeEach(({ page, api }) => page.goto(`${process.env.PREVIEW_URL}/?api=${api.baseUrl}`));

test('the preview opens at Welcome, with its controls beside the phone', async ({ page }) => {
    await expect(page.frameLocator('iframe').getByRole('button', { name: 'Continue' })).toBeVisible();

    const phone = await page.getByTitle('Knipsfest').boundingBox();
    const controls = await page.getByRole('group').boundingBox();
    expect(controls.x).toBeGreaterThan(phone.x + phone.width);
});

test("the clock control moves the server's clock", async ({ page, api }) => {
    await page.getByRole('button', { name: '+1 hour' }).click();

    await expect.poll(async () => Math.round(((await api.getNow()) - Date.now()) / HOUR_MS)).toBe(1);
});
