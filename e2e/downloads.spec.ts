import { expect, openEvent, t, test } from './support';

async function openDownloadScreen(api, openPhone) {
    const host = await api.createUser('Lena');
    const event = await api.createEvent(host);
    const guest = await api.createGuest('Jil', event);
    await api.uploadPhoto(host, event.tasks[0]);
    await api.uploadPhoto(host, event.tasks[1]);
    const phone = await openPhone({ token: guest.token });
    await openEvent(phone.page, event);
    await phone.page.getByRole('button', { name: t('event.menu') }).click();
    await phone.page.getByRole('button', { name: t('event.downloadAll') }).click();
    return phone;
}

test('a guest saves all photos to the phone', async ({ api, openPhone }) => {
    const { page } = await openDownloadScreen(api, openPhone);

    await page.getByRole('button', { name: t('downloads.saveToPhone') }).click();

    await expect(page.getByText('2 photos are in your library.')).toBeVisible();
});

test('a guest passes the ZIP to the share sheet', async ({ api, openPhone }) => {
    const phone = await openDownloadScreen(api, openPhone);

    await phone.page.getByRole('button', { name: t('downloads.downloadArchive') }).click();

    await expect.poll(async () => JSON.stringify(await phone.getSystemActions())).toContain('Knipsfest-Lena-Jonas.zip');
});
