import { TEMPLATES } from '../InMemoryServer/templates';
import { buildFieldRefusal, buildRefusal, describeContract } from './support';

describeContract((scenario) => {
    describe('every route', () => {
        test.each(['/health', '/health/database'])('%s answers without a token', async (path) => {
            expect((await scenario.anonymous.get(path)).status).toBe(200);
        });

        test.each(['/health', '/me', '/unknown'])('the reply to %s carries the server time', async (path) => {
            const { headers } = await scenario.anonymous.get(path);

            expect(headers.get('Server-Time')).toMatch(new RegExp(`^${scenario.getInstant(0).slice(0, 17)}.{6}Z$`));
        });

        test('an unknown path is not found', async () => {
            expect(await scenario.anonymous.get('/unknown')).toMatchObject(buildRefusal(404, 'not_found'));
        });

        test('an unsupported method is refused', async () => {
            expect(await scenario.anonymous.get('/sessions')).toMatchObject(buildRefusal(405, 'method_not_allowed'));
        });

        test('an unknown token is refused', async () => {
            expect(await scenario.createClient('unknown').get('/me')).toMatchObject(buildRefusal(401, 'invalid_token'));
        });
    });

    describe('sessions', () => {
        test('the token identifies the new user', async () => {
            const session = await scenario.anonymous.post('/sessions', { nickname: ' Jil ', locale: 'de' });

            const { body } = await scenario.createClient(session.body.token).get('/me');

            expect(session.status).toBe(201);
            expect(body).toEqual({
                id: session.body.userId,
                nickname: 'Jil',
                locale: 'de',
                pushEnabled: false,
                createdAt: expect.any(String),
            });
        });

        test.each(['Jo', 'J12', 'x'.repeat(25), 'Jil\u202E'])('the nickname %j is refused', async (nickname) => {
            const reply = await scenario.anonymous.post('/sessions', { nickname });

            expect(reply).toMatchObject(buildFieldRefusal('nickname'));
        });
    });

    describe('/me', () => {
        test('a change of locale keeps the nickname', async () => {
            const user = await scenario.createUser('Jil');

            const { body } = await user.patch('/me', { locale: 'de' });

            expect(body).toMatchObject({ nickname: 'Jil', locale: 'de' });
        });

        test('a new nickname that an event already shows gets a suffix there', async () => {
            const { guest, event } = await scenario.createEvent();

            await guest.patch('/me', { nickname: 'Lena' });

            expect((await guest.get(`/events/${event.id}`)).body.displayName).toBe('Lena 2');
        });

        test("a deleted user's token stops working", async () => {
            const user = await scenario.createUser();

            expect((await user.delete('/me')).status).toBe(204);

            expect(await user.get('/me')).toMatchObject(buildRefusal(401, 'invalid_token'));
        });

        test("deleting a host deletes the host's events", async () => {
            const { host, guest, event } = await scenario.createEvent();

            await host.delete('/me');

            expect(await guest.get(`/events/${event.id}`)).toMatchObject(buildRefusal(404, 'event_deleted'));
        });
    });

    describe('templates', () => {
        test.each(['en', 'de'])('the %s library holds the excerpt that screen tests use', async (locale) => {
            const user = await scenario.createUser();
            const expectedTemplates = TEMPLATES.filter((template) => template.locale === locale).map((template) => ({
                ...template,
                id: expect.any(String),
            }));

            const { body } = await user.get(`/templates?locale=${locale}`);

            expect(body.items).toEqual(expect.arrayContaining(expectedTemplates));
        });

        test('an unknown locale is refused', async () => {
            const user = await scenario.createUser();

            expect(await user.get('/templates?locale=fr')).toMatchObject(buildFieldRefusal('locale'));
        });
    });
});
