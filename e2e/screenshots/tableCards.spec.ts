import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { BUILD_DIRECTORY } from '../../scripts/paths';
import { expect, t, test } from '../support';
import { openTableCards, printToImages } from '../support/tableCards';
import { screenshotLocale, screenshotWidth } from '../support/variant';

const TITLES = ['The first dance', 'Grandma on the dance floor', 'Caught at the buffet', 'Happy tears', 'That look'];

test('Table cards', async ({ api, openPhone }) => {
    const host = await api.createUser('Lena');
    await api.createEvent(host, { tasks: TITLES.map((title) => ({ title })) });

    const sheets = await printToImages(await openTableCards(await openPhone(host), t));

    expect(sheets).toHaveLength(1);
    const directory = path.join(BUILD_DIRECTORY, 'screenshots', `${screenshotLocale}-${screenshotWidth}`);
    await mkdir(directory, { recursive: true });
    await writeFile(path.join(directory, 'table-cards.png'), sheets);
});
