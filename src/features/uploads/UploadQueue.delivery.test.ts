import { advanceTime, UPLOAD_REQUEST, UploadQueueHarness } from '../../../dev/testing';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/duration';

/** Queues a photo offline for a task that closes a minute later on the server's clock. */
async function createPhoneWithLastMinutePhoto(serverClockOffsetMs = 0) {
    const closesAt = Date.now() + serverClockOffsetMs + MINUTE_MS;
    const phone = new UploadQueueHarness({ serverClockOffsetMs, tasks: [{ title: 'Happy tears', closesAt }] });
    await advanceTime(0);
    await phone.setConnected(false);
    await phone.capturePhoto();
    return phone;
}

async function createPhoneWithLostReply() {
    const phone = new UploadQueueHarness();
    phone.server.dropNextReply(UPLOAD_REQUEST);
    await phone.capturePhoto();
    return phone;
}

describe('deadlines', () => {
    test('the earliest deadline is sent first', async () => {
        const tasks = [{ title: 'All night' }, { title: 'Closing soon', closesAt: Date.now() + MINUTE_MS }];
        const phone = new UploadQueueHarness({ tasks });
        await phone.setConnected(false);
        await phone.capturePhoto(0);
        await phone.capturePhoto(1);

        await phone.setConnected(true);

        expect(phone.readyPhotos.map(({ task }) => task.title)).toEqual(['Closing soon', 'All night']);
    });

    test('a photo that arrives 600 s after closesAt is accepted', async () => {
        const phone = await createPhoneWithLastMinutePhoto();

        await advanceTime(MINUTE_MS + 600 * SECOND_MS);
        await phone.setConnected(true);

        expect(phone.acknowledgedPhotos).toHaveLength(1);
    });

    test('a photo that arrives 601 s after closesAt is refused and keeps its file', async () => {
        const phone = await createPhoneWithLastMinutePhoto();

        await advanceTime(MINUTE_MS + 601 * SECOND_MS);
        await phone.setConnected(true);

        expect(phone.entries).toMatchObject([{ status: 'refused', lastError: 'task_closed' }]);
        expect([...phone.services.photoFiles.persistedFiles.keys()]).toEqual([phone.entries[0].fileName]);
    });

    test.each([2 * HOUR_MS, -2 * HOUR_MS])(
        'capturedAt is the server time with a clock offset of %d ms',
        async (offsetMs) => {
            const phone = await createPhoneWithLastMinutePhoto(offsetMs);

            expect(phone.entries).toMatchObject([{ capturedAt: phone.server.getNow().toISOString() }]);
        },
    );

    test('a phone that is two hours ahead still gets the grace period', async () => {
        const phone = await createPhoneWithLastMinutePhoto(-2 * HOUR_MS);

        await advanceTime(5 * MINUTE_MS);
        await phone.setConnected(true);

        expect(phone.acknowledgedPhotos).toHaveLength(1);
    });

    test('an entry follows a deadline that the host has moved', async () => {
        const phone = new UploadQueueHarness();
        await phone.setConnected(false);
        await phone.capturePhoto();
        phone.event.endsAt += HOUR_MS;

        phone.queue.applyEvent(phone.getEventResponse());

        expect(phone.entries).toMatchObject([{ closesAt: new Date(phone.event.endsAt).toISOString() }]);
    });

    test('a photo refused because the host postponed the event is sent once the task opens', async () => {
        const phone = new UploadQueueHarness();
        phone.event.startsAt = Date.now() + MINUTE_MS;
        await phone.capturePhoto();
        expect(phone.entries).toMatchObject([{ lastError: 'task_not_open' }]);

        await advanceTime(MINUTE_MS);
        phone.queue.applyEvent(phone.getEventResponse());
        await advanceTime(0);

        expect(phone.acknowledgedPhotos).toHaveLength(1);
    });
});

describe('a lost reply', () => {
    test('followed by three ratings and a replay leaves one photo with three ratings', async () => {
        const phone = await createPhoneWithLostReply();
        [5, 4, 3].forEach((stars) => phone.server.addRating({ photo: phone.readyPhotos[0], stars }));

        await advanceTime(5 * SECOND_MS);

        expect(phone.event.photos).toHaveLength(1);
        expect(phone.acknowledgedPhotos).toMatchObject([{ ratingCount: 3 }]);
    });

    test('needs no replay when the event already shows the photo', async () => {
        const phone = await createPhoneWithLostReply();

        phone.queue.applyEvent(phone.getEventResponse());
        await advanceTime(MINUTE_MS);

        expect(phone.entries).toEqual([]);
        expect(phone.requestCount).toBe(1);
    });

    test('for a photo that the host has since removed keeps the file, with that reason', async () => {
        const phone = await createPhoneWithLostReply();
        phone.server.removePhoto(phone.readyPhotos[0]);

        await advanceTime(5 * SECOND_MS);

        expect(phone.entries).toMatchObject([{ status: 'refused', lastError: 'photo_removed' }]);
        expect(phone.services.photoFiles.persistedFiles.size).toBe(1);
    });
});

describe('a replacement', () => {
    test('discards the queued photo of the same task', async () => {
        const phone = new UploadQueueHarness();
        await phone.setConnected(false);
        await phone.capturePhoto();

        await phone.capturePhoto();

        expect(phone.entries).toHaveLength(1);
        expect([...phone.services.photoFiles.persistedFiles.values()]).toEqual(['file:///cache/resized-2.jpg']);
    });

    test('is not overwritten by the older upload arriving late', async () => {
        const phone = new UploadQueueHarness();
        const { photoFiles } = phone.services;
        photoFiles.uploadMode = { type: 'stalled' };
        await phone.capturePhoto();
        await advanceTime(SECOND_MS);
        photoFiles.uploadMode = { type: 'normal' };
        await phone.capturePhoto();
        const [olderRequest, newerRequest] = photoFiles.uploadRequests;

        // The body had already left the phone, so cancelling the request did not stop it.
        await photoFiles.persistFile('file:///in-transit.jpg', olderRequest.fileName);
        const lateResponse = await photoFiles.uploadFile({ ...olderRequest, signal: new AbortController().signal });

        expect(lateResponse.status).toBe(409);
        expect(phone.readyPhotos).toMatchObject([{ uploadId: newerRequest.fields.uploadId }]);
    });

    test('that meets a storage failure stays queued, and the old photo keeps its ratings', async () => {
        const phone = new UploadQueueHarness();
        const oldPhoto = phone.server.addPhoto({ task: phone.event.tasks[0], author: phone.user, stars: [5, 4] });
        phone.server.setMode({ type: 'refusing', status: 503 }, UPLOAD_REQUEST);

        await phone.capturePhoto();
        phone.queue.applyEvent(phone.getEventResponse());

        expect(phone.entries).toMatchObject([{ status: 'queued', lastError: 'service_unavailable' }]);
        expect(phone.getTask(0).ownPhoto).toMatchObject({ id: oldPhoto.id, ratingCount: 2 });
    });
});
