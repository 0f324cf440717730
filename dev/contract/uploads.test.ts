import { randomUUID } from 'node:crypto';

import { buildFieldRefusal, buildRefusal, describeContract, END_HOUR } from './support';

const MINUTE_IN_HOURS = 1 / 60;

describeContract((scenario) => {
    test('an upload answers with the whole photo', async () => {
        const { guest, guestMembershipId, event, task } = await scenario.createEvent();
        const uploadId = randomUUID();

        const { status, body } = await scenario.sendUpload(guest, task, { uploadId });

        expect(status).toBe(201);
        expect(body).toEqual({
            id: expect.any(String),
            eventId: event.id,
            taskId: task.id,
            status: 'ready',
            authorMembershipId: guestMembershipId,
            authorName: 'Jil',
            isOwn: true,
            uploadId,
            width: expect.any(Number),
            height: expect.any(Number),
            averageColor: expect.stringMatching(/^#[0-9a-f]{6}$/),
            uploadedAt: expect.any(String),
            ratingCount: 0,
            callerStars: null,
            avgRating: null,
            isWinner: false,
            thumbnailUrl: expect.stringMatching(/^\/media\//),
            mediumUrl: expect.stringMatching(/^\/media\//),
            originalUrl: expect.stringMatching(/^\/media\//),
            urlsExpireAt: expect.any(String),
        });
    });

    test("the event shows an upload as the cover and as the task's own photo", async () => {
        const { guest, event, task } = await scenario.createEvent();

        const { id } = await scenario.addPhoto(guest, task);

        expect((await guest.get(`/events/${event.id}`)).body).toMatchObject({
            photoCount: 1,
            coverPhoto: { id },
            tasks: [
                { photoCount: 1, ownPhoto: { id } },
                { photoCount: 0, ownPhoto: null },
            ],
        });
    });

    test('a replacement leaves only the new photo, without ratings', async () => {
        const { host, guest, event, task } = await scenario.createEvent();
        const oldPhoto = await scenario.addPhoto(guest, task);
        await host.put(`/photos/${oldPhoto.id}/rating`, { stars: 5 });

        const newPhoto = await scenario.addPhoto(guest, task);

        const { body } = await guest.get(`/events/${event.id}/photos`);
        expect(body.items).toMatchObject([{ id: newPhoto.id, ratingCount: 0 }]);
    });

    describe('a replay', () => {
        test('returns the same photo, even after the deadline', async () => {
            const { guest, task } = await scenario.createEvent();
            const photo = await scenario.addPhoto(guest, task);
            await scenario.setClock(END_HOUR + 1);

            const reply = await scenario.sendUpload(guest, task, { uploadId: photo.uploadId });

            expect(reply).toMatchObject({ status: 200, body: { id: photo.id, status: 'ready' } });
        });

        test('does not restore a deleted photo', async () => {
            const { guest, task } = await scenario.createEvent();
            const photo = await scenario.addPhoto(guest, task);
            await guest.delete(`/photos/${photo.id}`);

            const reply = await scenario.sendUpload(guest, task, { uploadId: photo.uploadId });

            expect(reply).toMatchObject({ status: 200, body: { id: photo.id, status: 'removed' } });
        });

        test('by another member is refused', async () => {
            const { host, guest, task } = await scenario.createEvent();
            const photo = await scenario.addPhoto(guest, task);

            const reply = await scenario.sendUpload(host, task, { uploadId: photo.uploadId });

            expect(reply).toMatchObject(buildRefusal(409, 'upload_id_conflict'));
        });
    });

    describe('timing', () => {
        test('an upload before the task opens is refused', async () => {
            const { guest, task } = await scenario.createEvent({ startsAt: scenario.getInstant(1) });

            expect(await scenario.sendUpload(guest, task)).toMatchObject(buildRefusal(409, 'task_not_open'));
        });

        test('a capture after the task closed is refused', async () => {
            const { guest, task } = await scenario.createEvent();
            await scenario.setClock(END_HOUR + MINUTE_IN_HOURS);

            expect(await scenario.sendUpload(guest, task)).toMatchObject(buildRefusal(409, 'task_closed'));
        });

        test('a queued capture is accepted in the grace period', async () => {
            const { guest, task } = await scenario.createEvent();
            await scenario.setClock(END_HOUR + 9 * MINUTE_IN_HOURS);

            const reply = await scenario.sendUpload(guest, task, { capturedAt: scenario.getInstant(1) });

            expect(reply.status).toBe(201);
        });

        test('a queued capture is refused after the grace period', async () => {
            const { guest, task } = await scenario.createEvent();
            await scenario.setClock(END_HOUR + 11 * MINUTE_IN_HOURS);

            const reply = await scenario.sendUpload(guest, task, { capturedAt: scenario.getInstant(1) });

            expect(reply).toMatchObject(buildRefusal(409, 'task_closed'));
        });

        test('an older capture does not replace a newer one', async () => {
            const { guest, task } = await scenario.createEvent();
            await scenario.setClock(2);
            await scenario.addPhoto(guest, task);

            const reply = await scenario.sendUpload(guest, task, { capturedAt: scenario.getInstant(1) });

            expect(reply).toMatchObject(buildRefusal(409, 'upload_superseded'));
        });

        test('a rated photo is not replaced after the end', async () => {
            const { host, guest, task } = await scenario.createEvent();
            const photo = await scenario.addPhoto(guest, task);
            await host.put(`/photos/${photo.id}/rating`, { stars: 5 });
            await scenario.setClock(END_HOUR + MINUTE_IN_HOURS);

            const reply = await scenario.sendUpload(guest, task, { capturedAt: scenario.getInstant(1) });

            expect(reply).toMatchObject(buildRefusal(409, 'ratings_locked'));
        });
    });

    describe('invalid input', () => {
        test('a file that is not a JPEG is refused', async () => {
            const { guest, task } = await scenario.createEvent();

            const reply = await scenario.sendUpload(guest, task, { content: new TextEncoder().encode('plain text') });

            expect(reply).toMatchObject(buildRefusal(415, 'unsupported_image'));
        });

        test('a file above 8 MiB is refused', async () => {
            const { guest, task } = await scenario.createEvent();

            const reply = await scenario.sendUpload(guest, task, { content: new Uint8Array(8 * 1024 * 1024 + 1) });

            expect(reply).toMatchObject(buildRefusal(413, 'payload_too_large'));
        });

        test('an upload id that is not a UUID is refused', async () => {
            const { guest, task } = await scenario.createEvent();

            const reply = await scenario.sendUpload(guest, task, { uploadId: 'first' });

            expect(reply).toMatchObject(buildFieldRefusal('uploadId'));
        });
    });
});
