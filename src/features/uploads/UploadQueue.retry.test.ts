import { advanceTime, setAppState, UPLOAD_REQUEST, UploadQueueHarness } from '../../../dev/testing';
import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../../utils/duration';
import { REPLY_TIMEOUT_MS, STALL_TIMEOUT_MS } from './stallTimer';

function createRefusedPhone(status: 409 | 413 | 429 | 500 | 503) {
    const phone = new UploadQueueHarness();
    phone.server.setMode({ type: 'refusing', status }, UPLOAD_REQUEST);
    return phone;
}

async function createPhoneWithFailedEntry() {
    const phone = createRefusedPhone(500);
    await phone.capturePhoto();
    await advanceTime(155 * SECOND_MS);
    phone.server.setMode({ type: 'normal' });
    return phone;
}

describe('retries', () => {
    test('follow 5 s, 30 s and 2 min after the previous failure', async () => {
        const phone = createRefusedPhone(500);
        await phone.capturePhoto();

        const requestCounts = [];
        for (const seconds of [4, 1, 29, 1, 119, 1]) {
            await advanceTime(seconds * SECOND_MS);
            requestCounts.push(phone.requestCount);
        }

        expect(requestCounts).toEqual([1, 2, 2, 3, 3, 4]);
    });

    test('end in a failed entry that keeps its file', async () => {
        const phone = await createPhoneWithFailedEntry();

        await advanceTime(10 * MINUTE_MS);

        expect(phone.entries).toMatchObject([{ status: 'failed', lastError: 'internal_error' }]);
        expect([...phone.services.photoFiles.persistedFiles.keys()]).toEqual([phone.entries[0].fileName]);
    });

    test.each([429, 503] as const)('apply to status %d', async (status) => {
        const phone = createRefusedPhone(status);

        await phone.capturePhoto();

        expect(phone.entries).toMatchObject([{ status: 'queued', attempts: 1 }]);
    });

    test.each([409, 413] as const)('do not apply to status %d', async (status) => {
        const phone = createRefusedPhone(status);

        await phone.capturePhoto();
        await advanceTime(MINUTE_MS);

        expect(phone.entries).toMatchObject([{ status: 'refused' }]);
        expect(phone.requestCount).toBe(1);
    });

    test('of one photo do not hold up the next photo', async () => {
        const phone = createRefusedPhone(500);
        await phone.capturePhoto(0);
        phone.server.setMode({ type: 'normal' });

        await phone.capturePhoto(1);

        expect(phone.acknowledgedPhotos).toMatchObject([{ taskId: phone.getTask(1).id }]);
    });

    test('are not used by an hour offline', async () => {
        const phone = new UploadQueueHarness();
        await phone.setConnected(false);
        await phone.capturePhoto();

        await advanceTime(HOUR_MS);

        expect(phone.entries).toMatchObject([{ status: 'queued', attempts: 0 }]);
    });

    test.each([
        ['a connection on which nothing passes', { type: 'unreachable' }],
        ['a captive portal that answers 200', { type: 'captivePortal', status: 200 }],
        ['a captive portal that answers 401', { type: 'captivePortal', status: 401 }],
    ] as const)('are not used by %s', async (_name, mode) => {
        const phone = new UploadQueueHarness();
        await advanceTime(0);
        phone.server.setMode(mode);

        await phone.capturePhoto();
        await advanceTime(5 * MINUTE_MS);

        expect(phone.entries).toMatchObject([{ status: 'queued', attempts: 0 }]);
    });

    test('are not used by a request that a suspension broke', async () => {
        const phone = createRefusedPhone(500);
        phone.services.photoFiles.uploadMode = { type: 'slow', durationMs: 20 * SECOND_MS };
        await phone.capturePhoto();

        await setAppState('background');
        await setAppState('active');
        await advanceTime(21 * SECOND_MS);

        expect(phone.requestCount).toBe(2);
        expect(phone.entries).toMatchObject([{ attempts: 0 }]);
    });
});

describe('a failed entry is sent again', () => {
    test('for "Retry"', async () => {
        const phone = await createPhoneWithFailedEntry();

        phone.queue.retryUpload(phone.entries[0].id);
        await advanceTime(0);

        expect(phone.readyPhotos).toHaveLength(1);
    });

    test('on reconnect', async () => {
        const phone = await createPhoneWithFailedEntry();

        await phone.setConnected(false);
        await phone.setConnected(true);

        expect(phone.readyPhotos).toHaveLength(1);
    });

    test('on foreground', async () => {
        const phone = await createPhoneWithFailedEntry();

        await setAppState('background');
        await setAppState('active');
        await advanceTime(0);

        expect(phone.readyPhotos).toHaveLength(1);
    });

    test('at launch', async () => {
        const phone = await createPhoneWithFailedEntry();

        await phone.restartApp();

        expect(phone.readyPhotos).toHaveLength(1);
    });
});

describe('the stall timeout', () => {
    test('lets an upload that takes five minutes finish', async () => {
        const phone = new UploadQueueHarness();
        phone.services.photoFiles.uploadMode = { type: 'slow', durationMs: 5 * MINUTE_MS };

        await phone.capturePhoto();
        await advanceTime(5 * MINUTE_MS);

        expect(phone.acknowledgedPhotos).toHaveLength(1);
        expect(phone.requestCount).toBe(1);
    });

    test('ends a request without progress and schedules a retry', async () => {
        const phone = new UploadQueueHarness();
        phone.services.photoFiles.uploadMode = { type: 'stalled' };

        await phone.capturePhoto();
        await advanceTime(STALL_TIMEOUT_MS);

        expect(phone.entries).toMatchObject([{ status: 'queued', attempts: 1, lastError: 'network' }]);
    });

    test('waits longer for the reply once the whole body is sent', async () => {
        const phone = new UploadQueueHarness();
        phone.services.photoFiles.uploadMode = { type: 'stalled', fraction: 1 };

        await phone.capturePhoto();
        await advanceTime(REPLY_TIMEOUT_MS - SECOND_MS);

        expect(phone.requestCount).toBe(1);
    });

    test('does not count time in the background', async () => {
        const phone = new UploadQueueHarness();
        phone.services.photoFiles.uploadMode = { type: 'stalled' };
        await phone.capturePhoto();

        await setAppState('background');
        await advanceTime(10 * MINUTE_MS);
        await setAppState('active');
        await advanceTime(SECOND_MS);

        expect(phone.services.photoFiles.uploadRequests.map(({ signal }) => signal.aborted)).toEqual([false]);
    });
});

test('going to the background hands every queued photo to the system', async () => {
    const phone = new UploadQueueHarness();
    phone.services.photoFiles.uploadMode = { type: 'stalled' };
    await phone.capturePhoto(0);
    await phone.capturePhoto(1);

    await setAppState('background');

    expect(phone.entries.map(({ status }) => status)).toEqual(['uploading', 'uploading']);
});
