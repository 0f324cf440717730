import { expect, test } from './support';

test('a guest who leaves loses their photo and can join again', async ({ api, openPhone }) => {
    const host = await api.createUser('Lena');
    const event = await api.createEvent(host);
    const guest = await api.createGuest('Jil', event);
    await api.uploadPhoto(guest, event.tasks[0]);
    const phone = await openPhone({ token: guest.token });

    await phone.page.getByRole('button', { name: 'Profile' }).click();
    await phone.page.getByRole('button', { name: `Leave ${event.name}` }).click();
    await phone.page.getByRole('button', { name: 'Leave event' }).click();
    await expect(phone.page.getByText(event.name, { exact: true })).toHaveCount(0);
    await phone.openLink(`photochallenge://join/${event.joinCode}`);

    await expect(phone.page.getByRole('tab', { name: 'Tasks' })).toBeVisible();
    expect(await api.listPhotos(guest, event)).toEqual([]);
});

test('deleting the data ends the session, the hosted event and its notifications', async ({ api, openPhone }) => {
    const host = await api.createUser('Lena');
    const event = await api.createEvent(host);
    const guest = await api.createGuest('Jil', event);
    const phone = await openPhone({ token: host.token });
    await phone.page.getByRole('button', { name: 'Profile' }).click();
    await phone.page.getByRole('button', { name: 'Notifications' }).click();
    await expect.poll(() => phone.getScheduledNotifications()).not.toEqual([]);

    await phone.page.getByRole('button', { name: 'Delete my data' }).click();
    await phone.page.getByRole('button', { name: 'Delete everything' }).click();

    await expect(phone.page.getByRole('button', { name: 'Continue' })).toBeVisible();
    await expect(host.client.GET('/me')).rejects.toThrow('401');
    expect(await api.listEvents(guest)).toEqual([]);
    expect(await phone.getScheduledNotifications()).toEqual([]);
    await expect.poll(() => phone.page.evaluate(() => Object.values(localStorage).join())).not.toContain(event.id);
});

test('the chosen language reaches the server', async ({ api, openPhone }) => {
    const user = await api.createUser('Jil');
    const { page } = await openPhone({ token: user.token });

    await page.getByRole('button', { name: 'Profile' }).click();
    await page.getByRole('radio', { name: 'Deutsch' }).click();

    await expect.poll(async () => (await user.client.GET('/me')).data?.locale).toBe('de');
});
