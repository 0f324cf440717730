import { randomUUID } from 'node:crypto';

import { buildFieldRefusal, buildRefusal, describeContract, END_HOUR, getIds, PURGE_HOUR } from './support';

describeContract((scenario) => {
    describe('creating', () => {
        test('answers with the whole event', async () => {
            const host = await scenario.createUser('Lena');
            const input = scenario.buildEventInput({ tasks: [{ title: 'Cake time', hint: 'Be quick.' }] });

            const { status, body } = await host.post('/events', input);

            expect(status).toBe(201);
            expect(body).toEqual({
                id: expect.any(String),
                name: 'Wedding',
                joinCode: expect.stringMatching(/^[A-HJ-NP-Z2-9]{6}$/),
                status: 'live',
                startsAt: scenario.getInstant(0),
                endsAt: scenario.getInstant(END_HOUR),
                purgeAt: scenario.getInstant(PURGE_HOUR),
                membershipId: expect.any(String),
                role: 'host',
                displayName: 'Lena',
                hostName: 'Lena',
                memberCount: 1,
                photoCount: 0,
                coverPhoto: null,
                tasks: [
                    {
                        id: expect.any(String),
                        eventId: body.id,
                        position: 0,
                        title: 'Cake time',
                        hint: 'Be quick.',
                        templateId: null,
                        category: null,
                        customWindow: false,
                        opensAt: scenario.getInstant(0),
                        closesAt: scenario.getInstant(END_HOUR),
                        state: 'open',
                        photoCount: 0,
                        ownPhoto: null,
                        winnerPhotoId: null,
                    },
                ],
            });
        });

        test('is idempotent for the same id and host', async () => {
            const host = await scenario.createUser();
            const input = scenario.buildEventInput({ id: randomUUID() });
            const firstReply = await host.post('/events', input);

            const secondReply = await host.post('/events', input);

            expect(secondReply).toMatchObject({ status: 201, body: firstReply.body });
        });

        test("refuses the id of another host's event", async () => {
            const { guest, event } = await scenario.createEvent();

            const reply = await guest.post('/events', scenario.buildEventInput({ id: event.id }));

            expect(reply).toMatchObject(buildRefusal(409, 'event_id_conflict'));
        });

        test.each([
            ['before the start', 5, 4],
            ['more than 7 days after the start', 0, 169],
            ['in the past', -5, -1],
        ])('refuses an end %s', async (_description, startHour, endHour) => {
            const host = await scenario.createUser();
            const times = { startsAt: scenario.getInstant(startHour), endsAt: scenario.getInstant(endHour) };

            const reply = await host.post('/events', scenario.buildEventInput(times));

            expect(reply).toMatchObject(buildFieldRefusal('endsAt'));
        });

        test.each([
            ['name', { name: ' ' }],
            ['tasks', { tasks: [] }],
            ['tasks.1.title', { tasks: [{ title: 'Cake time' }, { title: 'No' }] }],
        ])('names the invalid field %s', async (fieldPath, overrides) => {
            const host = await scenario.createUser();

            const reply = await host.post('/events', scenario.buildEventInput(overrides));

            expect(reply).toMatchObject(buildFieldRefusal(fieldPath));
        });
    });

    describe('reading', () => {
        test.each([
            [0, 'upcoming'],
            [1, 'live'],
            [END_HOUR, 'ended'],
            [PURGE_HOUR, 'purged'],
        ])('at hour %i the status is %s', async (hour, expectedStatus) => {
            const { guest, event } = await scenario.createEvent({ startsAt: scenario.getInstant(1) });

            await scenario.setClock(hour);

            expect((await guest.get(`/events/${event.id}`)).body.status).toBe(expectedStatus);
        });

        test("the list pages through the caller's events, latest start first", async () => {
            const { guest, event } = await scenario.createEvent();
            const laterEvent = await guest.post(
                '/events',
                scenario.buildEventInput({ startsAt: scenario.getInstant(1) }),
            );

            const firstPage = (await guest.get('/events?limit=1')).body;
            const lastPage = (await guest.get(`/events?limit=1&cursor=${firstPage.nextCursor}`)).body;

            expect(getIds([...firstPage.items, ...lastPage.items])).toEqual([laterEvent.body.id, event.id]);
            expect(lastPage).not.toHaveProperty('nextCursor');
        });

        test('a user who is not a member is denied', async () => {
            const { event } = await scenario.createEvent();
            const nonMember = await scenario.createUser();

            expect(await nonMember.get(`/events/${event.id}`)).toMatchObject(buildRefusal(403, 'access_denied'));
        });

        test('an unknown event is not found', async () => {
            const user = await scenario.createUser();

            expect(await user.get(`/events/${randomUUID()}`)).toMatchObject(buildRefusal(404, 'event_not_found'));
        });

        test('the statistics count members, photos and ratings', async () => {
            const { host, event } = await scenario.createEvent();
            await scenario.addRatedPhoto(event, [4, 5]);

            const { body } = await host.get(`/events/${event.id}/statistics`);

            expect(body).toEqual({ memberCount: 5, photoCount: 1, ratingCount: 2, reportedPhotoCount: 0 });
        });
    });

    describe('changing', () => {
        test('tasks with the default window follow new times', async () => {
            const { host, event } = await scenario.createEvent({ startsAt: scenario.getInstant(1) });

            const { body } = await host.patch(`/events/${event.id}`, { endsAt: scenario.getInstant(9) });

            expect(body.tasks[0].closesAt).toBe(scenario.getInstant(9));
        });

        test('times that exclude a custom window are refused with its task', async () => {
            const tasks = [{ title: 'Late snack', opensAt: scenario.getInstant(4), closesAt: scenario.getInstant(5) }];
            const { host, event, task } = await scenario.createEvent({ startsAt: scenario.getInstant(1), tasks });

            const reply = await host.patch(`/events/${event.id}`, { endsAt: scenario.getInstant(3) });

            expect(reply).toMatchObject(buildRefusal(409, 'custom_windows_outside_event'));
            expect(reply.body.taskIds).toEqual([task.id]);
        });

        test('a started event cannot be edited', async () => {
            const { host, event } = await scenario.createEvent();

            const reply = await host.patch(`/events/${event.id}`, { name: 'Party' });

            expect(reply).toMatchObject(buildRefusal(409, 'event_started'));
        });

        test('a deleted event answers event_deleted', async () => {
            const { host, guest, event } = await scenario.createEvent();

            expect((await host.delete(`/events/${event.id}`)).status).toBe(204);

            expect(await guest.get(`/events/${event.id}`)).toMatchObject(buildRefusal(404, 'event_deleted'));
        });

        test("a deleted event's tasks are not found", async () => {
            const { host, guest, event, task } = await scenario.createEvent();

            await host.delete(`/events/${event.id}`);

            expect(await scenario.sendUpload(guest, task)).toMatchObject(buildRefusal(404, 'task_not_found'));
        });

        test.each([
            ['patch', '', { name: 'Party' }],
            ['delete', '', undefined],
            ['post', '/join-code', undefined],
            ['post', '/tasks', { title: 'Late snack' }],
            ['put', '/task-order', { taskIds: [randomUUID()] }],
            ['get', '/statistics', undefined],
            ['get', '/reports', undefined],
        ] as const)('a guest may not %s /events/:id%s', async (method, suffix, body) => {
            const { guest, event } = await scenario.createEvent({ startsAt: scenario.getInstant(1) });

            const reply = await guest[method](`/events/${event.id}${suffix}`, body);

            expect(reply).toMatchObject(buildRefusal(403, 'host_required'));
        });
    });
});
