import { PNG } from 'pngjs';

import { createTranslate } from '../src/i18n/translate';
import { expect, test } from './support';
import { decodeQrCode } from './support/qrCodes';
import { openTableCards, printToImages } from './support/tableCards';

/** Cuts a sheet into its four cards. */
function splitIntoQuarters(image: Buffer): Buffer[] {
    const sheet = PNG.sync.read(image);
    const width = Math.floor(sheet.width / 2);
    const height = Math.floor(sheet.height / 2);
    return [0, height].flatMap((y) =>
        [0, width].map((x) => {
            const quarter = new PNG({ width, height });
            PNG.bitblt(sheet, quarter, x, y, width, height);
            return PNG.sync.write(quarter);
        }),
    );
}

test('the printed PDF is one sheet of four cards whose QR codes hold the web link', async ({ api, openPhone }) => {
    const host = await api.createUser('Lena');
    const { joinCode } = await api.createEvent(host);
    const page = await openTableCards(await openPhone(host), createTranslate('en'));

    const sheets = await printToImages(page);

    const expectedLinks = Array(4).fill(`${api.baseUrl}/join/${joinCode}`);
    expect(sheets.flatMap(splitIntoQuarters).map(decodeQrCode)).toEqual(expectedLinks);
});

test('markup in the event name and in a task title stays text', async ({ api, openPhone }) => {
    const host = await api.createUser('Lena');
    const name = '<b>Lena</b> & "Jonas" 🎉';
    const title = "</li><img src='x'> ../ &amp;";
    await api.createEvent(host, { name, tasks: [{ title }] });

    const page = await openTableCards(await openPhone(host), createTranslate('en'));

    await expect(page.locator('h1').first()).toHaveText(name);
    await expect(page.locator('ul').first()).toHaveText(title);
});

test('the longest German texts stay inside their card', async ({ api, openPhone }) => {
    const host = await api.createUser('Lena');
    const tasks = Array.from({ length: 30 }, () => ({ title: 'Wunderkerze '.repeat(7).slice(0, 80) }));
    await api.createEvent(host, { name: 'Wiedersehen '.repeat(5), tasks });

    const page = await openTableCards(await openPhone({ token: host.token, locale: 'de' }), createTranslate('de'));

    const overflow = await page
        .locator('section')
        .first()
        .evaluate((card) => card.scrollHeight - card.clientHeight);
    expect(overflow).toBe(0);
});
