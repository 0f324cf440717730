import { expect, openEvent, openEventSettings, selectTab, test } from './support';

test('a reported photo is hidden for the reporter, and the host removes it for everyone', async ({
    api,
    openPhone,
}) => {
    const host = await api.createUser('Lena');
    const event = await api.createEvent(host);
    const author = await api.createGuest('Marie', event);
    const reporter = await api.createGuest('Jil', event);
    await api.uploadPhoto(author, event.tasks[0]);

    const { page } = await openPhone({ token: reporter.token });
    await openEvent(page, event);
    await selectTab(page, 'gallery');
    await page.getByRole('button', { name: 'Photo by Marie' }).click();
    await page.getByRole('button', { name: 'Photo options' }).click();
    await page.getByRole('button', { name: 'Report photo' }).click();
    await page.getByRole('radio', { name: 'I am in this photo' }).click();
    await page.getByRole('button', { name: 'Send report' }).click();
    await expect(page.getByText('No photos yet')).toBeVisible();
    expect(await api.listPhotos(author, event)).toHaveLength(1);

    const { page: hostPage } = await openPhone({ token: host.token });
    await openEventSettings(hostPage, event);
    await hostPage.getByRole('button', { name: 'Reported photos' }).click();
    await expect(hostPage.getByText('I am in this photo')).toBeVisible();
    await hostPage.getByRole('button', { name: 'Remove the photo by Marie' }).click();
    await hostPage.getByRole('button', { name: 'Remove photo' }).click();

    await expect(hostPage.getByText('Nothing to review')).toBeVisible();
    expect(await api.listPhotos(author, event)).toEqual([]);
});
