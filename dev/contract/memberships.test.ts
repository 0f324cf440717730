import { buildRefusal, describeContract, PURGE_HOUR } from './support';

describeContract((scenario) => {
    describe('joining', () => {
        test.each([
            ['in lower case with a hyphen', (code: string) => `${code.slice(0, 3)}-${code.slice(3)}`.toLowerCase()],
            ['in an app link', (code: string) => `photochallenge://join/${code}`],
            ['in a web link', (code: string) => `https://knipsfest.example/join/${code}`],
        ])('accepts the code %s', async (_description, formatCode) => {
            const { event } = await scenario.createEvent();
            const user = await scenario.createUser('Marie');

            const reply = await user.post('/events/join', { code: formatCode(event.joinCode) });

            expect(reply).toMatchObject({ status: 200, body: { id: event.id, role: 'guest', memberCount: 3 } });
        });

        test('is idempotent', async () => {
            const { guest, guestMembershipId, event } = await scenario.createEvent();

            const { body } = await guest.post('/events/join', { code: event.joinCode });

            expect(body).toMatchObject({ membershipId: guestMembershipId, memberCount: 2 });
        });

        test('gives a duplicate nickname a suffix, ignoring case', async () => {
            const { event } = await scenario.createEvent();
            const user = await scenario.createUser('JIL');

            expect((await user.post('/events/join', { code: event.joinCode })).body.displayName).toBe('JIL 2');
        });

        test('refuses an unknown code', async () => {
            const user = await scenario.createUser();

            const reply = await user.post('/events/join', { code: 'ZZZZZZ' });

            expect(reply).toMatchObject(buildRefusal(404, 'event_not_found'));
        });

        test('refuses a code that was reset', async () => {
            const { host, guest, event } = await scenario.createEvent();
            await host.post(`/events/${event.id}/join-code`);

            const reply = await guest.post('/events/join', { code: event.joinCode });

            expect(reply).toMatchObject(buildRefusal(404, 'event_not_found'));
        });

        test("refuses a purged event's code", async () => {
            const { guest, event } = await scenario.createEvent();
            await scenario.setClock(PURGE_HOUR);

            const reply = await guest.post('/events/join', { code: event.joinCode });

            expect(reply).toMatchObject(buildRefusal(404, 'event_not_found'));
        });
    });

    describe('listing', () => {
        test('gives the members by name with their photo counts', async () => {
            const { host, guest, guestMembershipId, event, task } = await scenario.createEvent();
            await scenario.addPhoto(guest, task);

            const { body } = await host.get(`/events/${event.id}/memberships`);

            expect(body.items).toEqual([
                { id: guestMembershipId, displayName: 'Jil', role: 'guest', photoCount: 1 },
                { id: event.membershipId, displayName: 'Lena', role: 'host', photoCount: 0 },
            ]);
        });
    });

    describe('ending', () => {
        test('a removed guest loses access', async () => {
            const { host, guest, guestMembershipId, event } = await scenario.createEvent();

            expect((await host.delete(`/memberships/${guestMembershipId}`)).status).toBe(204);

            expect(await guest.get(`/events/${event.id}`)).toMatchObject(buildRefusal(403, 'access_denied'));
        });

        test('a removed guest cannot rejoin', async () => {
            const { host, guest, guestMembershipId, event } = await scenario.createEvent();
            await host.delete(`/memberships/${guestMembershipId}`);

            const reply = await guest.post('/events/join', { code: event.joinCode });

            expect(reply).toMatchObject(buildRefusal(403, 'removed_from_event'));
        });

        test('a guest who left can rejoin', async () => {
            const { guest, guestMembershipId, event } = await scenario.createEvent();
            expect((await guest.delete(`/memberships/${guestMembershipId}`)).status).toBe(204);

            expect((await guest.post('/events/join', { code: event.joinCode })).status).toBe(200);
        });

        test("leaving deletes the guest's photos and ratings", async () => {
            const { host, guest, guestMembershipId, event, task } = await scenario.createEvent();
            const hostPhoto = await scenario.addPhoto(host, task);
            await scenario.addPhoto(guest, task);
            await guest.put(`/photos/${hostPhoto.id}/rating`, { stars: 5 });

            await guest.delete(`/memberships/${guestMembershipId}`);

            const { body } = await host.get(`/events/${event.id}/photos`);
            expect(body.items).toMatchObject([{ id: hostPhoto.id, ratingCount: 0 }]);
        });

        test('the host cannot leave', async () => {
            const { host, event } = await scenario.createEvent();

            const reply = await host.delete(`/memberships/${event.membershipId}`);

            expect(reply).toMatchObject(buildRefusal(409, 'host_cannot_leave'));
        });

        test('a guest cannot remove another member', async () => {
            const { guest, event } = await scenario.createEvent();
            const { membershipId } = await scenario.addGuest(event);

            expect(await guest.delete(`/memberships/${membershipId}`)).toMatchObject(
                buildRefusal(403, 'host_required'),
            );
        });
    });

    describe('live updates', () => {
        test('members learn of a new photo', async () => {
            const { host, guest, event, task } = await scenario.createEvent();
            const expectMessage = await scenario.recordMessages(host);

            await scenario.addPhoto(guest, task);

            const changes = expect.arrayContaining(['photos']);
            await expectMessage({ type: 'event_changed', eventId: event.id, changes, removedPhotoIds: [] });
        });

        test('members learn the id of a removed photo', async () => {
            const { host, guest, task } = await scenario.createEvent();
            const photo = await scenario.addPhoto(guest, task);
            const expectMessage = await scenario.recordMessages(guest);

            await host.delete(`/photos/${photo.id}`);

            await expectMessage(expect.objectContaining({ type: 'event_changed', removedPhotoIds: [photo.id] }));
        });

        test('a removed guest gets access_revoked', async () => {
            const { host, guest, guestMembershipId, event } = await scenario.createEvent();
            const expectMessage = await scenario.recordMessages(guest);

            await host.delete(`/memberships/${guestMembershipId}`);

            await expectMessage({ type: 'access_revoked', eventId: event.id });
        });

        test('members get event_deleted', async () => {
            const { host, guest, event } = await scenario.createEvent();
            const expectMessage = await scenario.recordMessages(guest);

            await host.delete(`/events/${event.id}`);

            await expectMessage({ type: 'event_deleted', eventId: event.id });
        });
    });
});
