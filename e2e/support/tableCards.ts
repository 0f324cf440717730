import { expect, type Page } from '@playwright/test';

import type { Translate } from '../../src/i18n/translate';
import type { Phone } from './Phone';

const A4_SIZE_PX = { width: 794, height: 1123 };

/** Prints the table cards of the phone's only event, and resolves to a page with the document that the printer got. */
export async function openTableCards(phone: Phone, t: Translate): Promise<Page> {
    await phone.page.getByRole('button', { name: t('home.status.live') }).click();
    await phone.page.getByRole('button', { name: t('event.menu') }).click();
    await phone.page.getByRole('button', { name: t('event.invite') }).click();
    await phone.page.getByRole('button', { name: t('invitations.printCards') }).click();
    await expect.poll(() => phone.getSystemActions()).toMatchObject([{ type: 'print' }]);

    const [printAction] = await phone.getSystemActions();
    const page = await phone.page.context().newPage();
    await page.setViewportSize(A4_SIZE_PX);
    await page.setContent(printAction?.detail ?? '');
    return page;
}

/** Prints `page` to a PDF, and resolves to one PNG for each sheet. */
export async function printToImages(page: Page): Promise<Buffer[]> {
    const { pdf } = await import('pdf-to-img');
    const images: Buffer[] = [];
    for await (const image of await pdf(await page.pdf({ preferCSSPageSize: true }), { scale: 2 })) {
        images.push(image);
    }
    return images;
}
