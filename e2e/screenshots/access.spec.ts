import { DAY_MS } from '../../src/utils/duration';
import { captureScreen, expect, pressButton, signUp, t, test } from '../support';
import { EVENT_NAME } from './names';

test('events that are no longer available', async ({ api, openPhone }) => {
    const host = await api.createUser('Lena');
    const guest = await api.createUser('Jil');
    await api.setClock(Date.now() - 40 * DAY_MS);
    await api.joinEvent(guest, await api.createEvent(host, { name: 'Opa’s 80th' }));
    await api.setClock(Date.now());
    const { membershipId } = await api.joinEvent(guest, await api.createEvent(host, { name: EVENT_NAME }));
    const { id: eventId } = await api.joinEvent(guest, await api.createEvent(host, { name: 'Summer party' }));
    const { page } = await openPhone({ token: guest.token });

    await page.getByText('Opa’s 80th').click();
    await captureScreen(page, 'access-expired');
    await pressButton(page, t('access.backToEvents'));

    await host.client.DELETE('/memberships/{membershipId}', { params: { path: { membershipId } } });
    await host.client.DELETE('/events/{eventId}', { params: { path: { eventId } } });
    for (const name of [EVENT_NAME, 'Summer party']) {
        await expect(page.getByRole('button', { name: t('access.dismiss', { name }) })).toBeVisible();
    }
    await captureScreen(page, 'home-unavailable-events');

    await page.getByText(EVENT_NAME).click();
    await captureScreen(page, 'access-denied');
    await pressButton(page, t('access.backToEvents'));
    await page.getByText('Summer party').click();
    await captureScreen(page, 'access-deleted');
});

test('an unexpected error', async ({ api, openPhone }) => {
    const host = await api.createUser('Lena');
    await api.createEvent(host);
    const { page } = await openPhone();
    // React logs the error that this test provokes, and a logged error would fail it.
    await page.evaluate(() => void (console.error = () => undefined));
    const items = (await api.listEvents(host)).map((event) => ({ ...event, name: { isRenderable: false } }));
    await page.route(`${api.baseUrl}/events?*`, async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, json: { ...(await response.json()), items } });
    });

    await signUp(page, 'Jil');

    await expect(page.getByText(t('common.unexpectedErrorTitle'))).toBeVisible();
    await captureScreen(page, 'unexpected-error');
});
