import { buildRefusal, describeContract, END_HOUR, getIds, PURGE_HOUR } from './support';

function getZipEntryCount(archive: Buffer) {
    const directoryEndOffset = archive.lastIndexOf('PK\x05\x06');
    return archive.readUInt16LE(directoryEndOffset + 10);
}

describeContract((scenario) => {
    async function createEventWithPhoto() {
        const arranged = await scenario.createEvent();
        return { ...arranged, photo: await scenario.addPhoto(arranged.guest, arranged.task) };
    }

    describe('listing', () => {
        test('pages from the newest photo to the oldest', async () => {
            const { host, event, task, photo } = await createEventWithPhoto();
            const newerPhoto = await scenario.addPhoto(host, task);

            const firstPage = (await host.get(`/events/${event.id}/photos?limit=1`)).body;
            const lastPage = (await host.get(`/events/${event.id}/photos?limit=1&cursor=${firstPage.nextCursor}`)).body;

            expect(getIds([...firstPage.items, ...lastPage.items])).toEqual([newerPhoto.id, photo.id]);
            expect(lastPage).not.toHaveProperty('nextCursor');
        });

        test('filters by task', async () => {
            const { guest, event, task, photo } = await createEventWithPhoto();
            await scenario.addPhoto(guest, event.tasks[1]);

            const { body } = await guest.get(`/events/${event.id}/photos?taskId=${task.id}`);

            expect(getIds(body.items)).toEqual([photo.id]);
        });

        test("selects the caller's own photos", async () => {
            const { host, guest, event, task, photo } = await createEventWithPhoto();
            await scenario.addPhoto(host, task);

            const { body } = await guest.get(`/events/${event.id}/photos?selection=own`);

            expect(getIds(body.items)).toEqual([photo.id]);
        });

        test.each(['photos', 'winners', 'archive'])('/%s is gone after the purge', async (resource) => {
            const { guest, event } = await createEventWithPhoto();
            await scenario.setClock(PURGE_HOUR);

            const reply = await guest.get(`/events/${event.id}/${resource}`);

            expect(reply).toMatchObject(buildRefusal(410, 'photos_expired'));
        });
    });

    test("another member's photo has no upload id", async () => {
        const { host, photo } = await createEventWithPhoto();

        expect((await host.get(`/photos/${photo.id}`)).body).toMatchObject({ isOwn: false, uploadId: null });
    });

    describe('deleting', () => {
        test('the author deletes a photo while the task is open', async () => {
            const { guest, photo } = await createEventWithPhoto();

            expect((await guest.delete(`/photos/${photo.id}`)).status).toBe(204);

            expect(await guest.get(`/photos/${photo.id}`)).toMatchObject(buildRefusal(404, 'photo_not_found'));
        });

        test('the author is refused after the task has closed', async () => {
            const { guest, photo } = await createEventWithPhoto();
            await scenario.setClock(END_HOUR);

            expect(await guest.delete(`/photos/${photo.id}`)).toMatchObject(buildRefusal(409, 'task_closed'));
        });

        test('the host removes a photo after the end', async () => {
            const { host, photo } = await createEventWithPhoto();
            await scenario.setClock(END_HOUR);

            expect((await host.delete(`/photos/${photo.id}`)).status).toBe(204);
        });

        test('another guest is refused', async () => {
            const { event, photo } = await createEventWithPhoto();
            const { guest } = await scenario.addGuest(event);

            expect(await guest.delete(`/photos/${photo.id}`)).toMatchObject(buildRefusal(403, 'not_photo_author'));
        });
    });

    describe('media', () => {
        test.each(['thumbnailUrl', 'mediumUrl', 'originalUrl'] as const)('%s needs no token', async (field) => {
            const { photo } = await createEventWithPhoto();

            const { status, headers } = await scenario.anonymous.get(photo[field]);

            expect(status).toBe(200);
            expect(headers.get('Content-Type')).toBe('image/jpeg');
        });

        test('a link works after 29 minutes', async () => {
            const { photo } = await createEventWithPhoto();
            await scenario.setClock(29 / 60);

            expect((await scenario.anonymous.get(photo.thumbnailUrl)).status).toBe(200);
        });

        test('a link has expired after 61 minutes', async () => {
            const { photo } = await createEventWithPhoto();
            await scenario.setClock(61 / 60);

            expect(await scenario.anonymous.get(photo.thumbnailUrl)).toMatchObject(buildRefusal(410, 'link_expired'));
        });

        test("a removed guest's link fails", async () => {
            const { host, guestMembershipId, photo } = await createEventWithPhoto();
            await host.delete(`/memberships/${guestMembershipId}`);

            expect(await scenario.anonymous.get(photo.thumbnailUrl)).toMatchObject(buildRefusal(403, 'access_denied'));
        });

        test.each([
            ['all', 2],
            ['own', 1],
        ])('the archive of %s photos has %i entries', async (selection, expectedCount) => {
            const { host, event, task } = await createEventWithPhoto();
            await scenario.addPhoto(host, task);

            const { headers, body } = await host.get(`/events/${event.id}/archive?selection=${selection}`);

            expect(headers.get('Content-Type')).toBe('application/zip');
            expect(getZipEntryCount(body)).toBe(expectedCount);
        });
    });

    describe('reports', () => {
        async function createEventWithReport() {
            const arranged = await createEventWithPhoto();
            const { guest: reporter } = await scenario.addGuest(arranged.event);
            await reporter.post(`/photos/${arranged.photo.id}/reports`, { reason: 'spam' });
            return { ...arranged, reporter };
        }

        test('a reported photo is hidden from the reporter', async () => {
            const { reporter, event } = await createEventWithReport();

            expect((await reporter.get(`/events/${event.id}/photos`)).body.items).toEqual([]);
        });

        test('the host sees a repeated report once', async () => {
            const { host, reporter, event, photo } = await createEventWithReport();

            expect((await reporter.post(`/photos/${photo.id}/reports`, { reason: 'spam' })).status).toBe(204);

            const { body } = await host.get(`/events/${event.id}/reports`);
            expect(body.items).toMatchObject([{ photo: { id: photo.id }, reasons: ['spam'], reportCount: 1 }]);
        });

        test("keeping a photo clears it from the host's list", async () => {
            const { host, event, photo } = await createEventWithReport();

            expect((await host.delete(`/photos/${photo.id}/reports`)).status).toBe(204);

            expect((await host.get(`/events/${event.id}/reports`)).body.items).toEqual([]);
        });

        test('a kept photo stays hidden from the reporter', async () => {
            const { host, reporter, event, photo } = await createEventWithReport();

            await host.delete(`/photos/${photo.id}/reports`);

            expect((await reporter.get(`/events/${event.id}/photos`)).body.items).toEqual([]);
        });

        test('the author cannot report a photo', async () => {
            const { guest, photo } = await createEventWithPhoto();

            const reply = await guest.post(`/photos/${photo.id}/reports`, { reason: 'spam' });

            expect(reply).toMatchObject(buildRefusal(409, 'own_photo'));
        });
    });

    describe('blocks', () => {
        test("a blocked member's photos are hidden", async () => {
            const { host, guestMembershipId, event } = await createEventWithPhoto();

            expect((await host.put(`/memberships/${guestMembershipId}/block`)).status).toBe(204);

            expect((await host.get(`/events/${event.id}/photos`)).body.items).toEqual([]);
        });

        test('unblocking shows the photos again', async () => {
            const { host, guestMembershipId, event, photo } = await createEventWithPhoto();
            await host.put(`/memberships/${guestMembershipId}/block`);

            await host.delete(`/memberships/${guestMembershipId}/block`);

            expect(getIds((await host.get(`/events/${event.id}/photos`)).body.items)).toEqual([photo.id]);
        });

        test('the list names the member and the event', async () => {
            const { host, guestMembershipId, event } = await scenario.createEvent();
            await host.put(`/memberships/${guestMembershipId}/block`);

            const { body } = await host.get('/me/blocks');

            expect(body.items).toEqual([
                { membershipId: guestMembershipId, displayName: 'Jil', eventId: event.id, eventName: 'Wedding' },
            ]);
        });

        test('a member cannot block their own membership', async () => {
            const { guest, guestMembershipId } = await scenario.createEvent();

            const reply = await guest.put(`/memberships/${guestMembershipId}/block`);

            expect(reply).toMatchObject(buildRefusal(409, 'own_membership'));
        });
    });
});
