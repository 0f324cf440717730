import type { Page } from '@playwright/test';

import { DAY_MS, MINUTE_MS } from '../src/utils/duration';
import {
    createJpeg,
    expect,
    getButton,
    getCodeField,
    getRow,
    openEvent,
    pressButton,
    pressStars,
    selectTab,
    signUp,
    takePhoto,
    test,
} from './support';

const EVENT = { name: 'Lena & Jonas' };
const TASK_TITLE = 'Light and shadow';

/** The stars that each member gives, by author. */
const STARS_BY_RATER = {
    Lena: { Jil: 5, Tom: 3 },
    Jil: { Lena: 4, Tom: 2 },
    Tom: { Lena: 4, Jil: 4 },
};

/** Ends on Share, and resolves to the event's code. */
async function createLiveEvent(page: Page): Promise<string> {
    await pressButton(page, 'Create event');
    await page.getByRole('textbox', { name: 'Event name' }).fill(EVENT.name);
    await pressButton(page, 'Now');
    await pressButton(page, 'Continue');
    await page.getByRole('checkbox', { name: TASK_TITLE }).click();
    await pressButton(page, 'Create event');
    return page.getByText(/^[A-HJ-NP-Z2-9]{6}$/).innerText();
}

async function ratePhotos(page: Page, starsByAuthor: Record<string, number>): Promise<void> {
    await selectTab(page, 'gallery');
    for (const [author, stars] of Object.entries(starsByAuthor)) {
        await pressButton(page, `Photo by ${author}`);
        const response = page.waitForResponse(/\/rating$/);
        await pressStars(page, stars);
        await response;
        await pressButton(page, 'Close');
    }
}

test('three phones play an event from Welcome to the winners', async ({ api, openPhone }) => {
    test.setTimeout(5 * MINUTE_MS);
    const phones = { Lena: await openPhone(), Jil: await openPhone(), Tom: await openPhone() };
    const { Lena: host, Jil: scanningGuest, Tom: typingGuest } = phones;

    await test.step('sign up', async () => {
        for (const [nickname, { page }] of Object.entries(phones)) {
            await signUp(page, nickname);
        }
    });

    await test.step('create and join', async () => {
        const code = await createLiveEvent(host.page);
        await pressButton(scanningGuest.page, 'Join event');
        await getRow(scanningGuest.page, 'Scan QR').click();
        await scanningGuest.showToCamera(await host.page.screenshot());
        await pressButton(typingGuest.page, 'Join event');
        await getCodeField(typingGuest.page).pressSequentially(code);
        await pressButton(host.page, 'Close');
        await openEvent(host.page, EVENT);
    });

    await test.step('upload', async () => {
        for (const [colorIndex, phone] of Object.values(phones).entries()) {
            await getRow(phone.page, TASK_TITLE).waitFor();
            await phone.showToCamera(createJpeg({ colorIndex }));
            await takePhoto(phone.page, TASK_TITLE);
            await expect(phone.page.getByText('All done!')).toBeVisible();
        }
    });

    await test.step('rate', async () => {
        for (const [nickname, { page }] of Object.entries(phones)) {
            await ratePhotos(page, STARS_BY_RATER[nickname]);
            await selectTab(page, 'winners');
            await expect(page.getByText('Winners are revealed when the event ends')).toBeVisible();
        }
    });

    await test.step('see the winners', async () => {
        await api.setClock(Date.now() + DAY_MS);
        for (const { page } of Object.values(phones)) {
            await getButton(page, 'See all results').click({ timeout: MINUTE_MS });
            await expect(getButton(page, `${TASK_TITLE}: Jil wins with 4.5 stars from 2 ratings`)).toBeVisible();
        }
        await expect(scanningGuest.page.getByText('You won 1 task!')).toBeVisible();
    });
});
