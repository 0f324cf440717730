import {
    closeSheet,
    expect,
    getButton,
    getCodeField,
    getRow,
    pickDateTime,
    pressButton,
    selectTab,
    signUp,
    takePhoto,
    test,
} from './support';

test('a host creates a wedding over the night the clocks go back', async ({ api, openPhone }) => {
    await api.setClock('2027-10-20T10:00:00Z');
    const { page } = await openPhone();
    await signUp(page, 'Lena');
    await pressButton(page, 'Create event');
    await page.getByRole('textbox', { name: 'Event name' }).fill('Lena & Jonas');

    await pickDateTime(page, 'Starts', '2027-10-30T14:00');
    await pickDateTime(page, 'Ends', '2027-10-31T04:00');
    await expect(page.getByText('Runs for 15 h')).toBeVisible();
    await expect(page.getByText('The clocks change during this event.')).toBeVisible();
    await pressButton(page, 'Continue');
    await pressButton(page, 'Add a suggested mix');
    const creationRequest = page.waitForRequest((request) => request.url().endsWith('/events'));
    await pressButton(page, 'Create event');

    await expect(page.getByText(/^Sat 30 Oct, 14:00 – 04:00 · \d+ tasks$/)).toBeVisible();
    expect((await creationRequest).postDataJSON()).toMatchObject({
        startsAt: '2027-10-30T12:00:00.000Z',
        endsAt: '2027-10-31T03:00:00.000Z',
    });
});

test('a guest who denies the camera types the code loosely and submits a library photo', async ({ api, openPhone }) => {
    const { joinCode } = await api.createEvent(await api.createUser('Lena'));
    const phone = await openPhone();
    const { page } = phone;
    await phone.denyPermission('camera');
    await signUp(page, 'Jil');

    await pressButton(page, 'Join event');
    await getRow(page, 'Scan QR').click();
    await expect(page.getByText('The camera is off')).toBeVisible();
    await pressButton(page, 'Type the code instead');
    await getCodeField(page).pressSequentially(`${joinCode.slice(0, 3)} ${joinCode.slice(3)}`.toLowerCase());
    await pressButton(page, 'Take photo: The first dance');
    await expect(page.getByText('Allow the camera')).toBeVisible();
    await phone.chooseLibraryPhoto(getButton(page, 'Choose from library'));

    await expect(page.getByText('1 of 3 done')).toBeVisible();
});

test('a guest who loses signal keeps taking photos, and all of them arrive later', async ({ api, openPhone }) => {
    const { joinCode } = await api.createEvent(await api.createUser('Lena'));
    const phone = await openPhone({ link: `photochallenge://join/${joinCode}` });
    const { page } = phone;
    await signUp(page, 'Jil');
    await getRow(page, 'The first dance').waitFor();

    await phone.setOffline(true);
    await takePhoto(page, 'The first dance');
    await takePhoto(page, 'Best dance move');
    await getRow(page, '2 photos are waiting to upload').click();
    await expect(page.getByRole('dialog').getByText('Waiting for signal')).toHaveCount(2);
    await phone.setOffline(false);

    await expect(page.getByText('Nothing is waiting')).toBeVisible();
    await closeSheet(page);
    await selectTab(page, 'gallery');
    await expect(getButton(page, /^Your photo/)).toHaveCount(2);
});
