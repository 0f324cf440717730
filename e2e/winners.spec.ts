import { expect, openEvent, t, test } from './support';

async function submitRatedPhoto(api, event, nickname, starCounts) {
    const author = await api.createGuest(nickname, event);
    const photo = await api.uploadPhoto(author, event.tasks[0]);
    for (const stars of starCounts) {
        await api.ratePhoto(await api.createGuest('Rater', event), photo, stars);
    }
}

async function openResults(openPhone, user, event) {
    const { page } = await openPhone({ token: user.token });
    await openEvent(page, event);
    await page.getByRole('button', { name: t('winners.reveal.skip') }).click();
    return page;
}

test('acceptance check 8: a photo rated 5 and 4 beats a photo rated 5', async ({ api, openPhone }) => {
    const host = await api.createUser('Lena');
    const event = await api.createEvent(host);
    await submitRatedPhoto(api, event, 'Ben', [5]);
    await submitRatedPhoto(api, event, 'Anna', [5, 4]);
    await api.setClock(event.endsAt);

    const page = await openResults(openPhone, host, event);

    await expect(
        page.getByRole('button', { name: 'The first dance: Anna wins with 4.5 stars from 2 ratings' }),
    ).toBeVisible();
});

test('acceptance check 9: of two photos that average 4.0, the one with 3 ratings wins', async ({ api, openPhone }) => {
    const host = await api.createUser('Lena');
    const event = await api.createEvent(host);
    await submitRatedPhoto(api, event, 'Anna', [4, 4]);
    await submitRatedPhoto(api, event, 'Ben', [3, 4, 5]);
    await api.setClock(event.endsAt);

    const page = await openResults(openPhone, host, event);

    await expect(
        page.getByRole('button', { name: 'The first dance: Ben wins with 4.0 stars from 3 ratings' }),
    ).toBeVisible();
});

test('the countdown turns into the reveal without a reload', async ({ api, openPhone }) => {
    const host = await api.createUser('Lena');
    const event = await api.createEvent(host);
    await submitRatedPhoto(api, event, 'Anna', [5]);
    const { page } = await openPhone({ token: host.token });
    await openEvent(page, event);
    await page.getByRole('tab', { name: t('event.tabs.winners') }).click();
    await expect(page.getByText('Winners are revealed when the event ends')).toBeVisible();

    await api.setClock(event.endsAt);

    await expect(page.getByRole('button', { name: t('winners.reveal.finish') })).toBeVisible({ timeout: 30_000 });
});
