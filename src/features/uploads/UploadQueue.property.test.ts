import * as fc from 'fast-check';

import { advanceTime, setAppState, UPLOAD_REQUEST, UploadQueueHarness } from '../../../dev/testing';
import { MINUTE_MS, SECOND_MS } from '../../utils/duration';
import { getUploadTarget } from './useSubmitPhoto';

const SEED = 20270717;
const RUN_COUNT = 150;

const taskIndex = fc.integer({ min: 0, max: 2 });
const actionArbitrary = fc.oneof(
    { weight: 4, arbitrary: fc.record({ type: fc.constant('capture'), taskIndex }) },
    { weight: 2, arbitrary: fc.record({ type: fc.constant('wait'), seconds: fc.constantFrom(1, 6, 50) }) },
    {
        weight: 10,
        arbitrary: fc.record({
            type: fc.constantFrom(
                'disconnect',
                'reconnect',
                'loseNextReply',
                'restart',
                'suspend',
                'slowDown',
                'failServer',
                'recover',
                'refetchEvent',
                'passDeadline',
            ),
        }),
    },
);

type Action = typeof actionArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

interface Capture {
    id: string;
    taskId: string;
}

function restoreNormalModes({ server, services }: UploadQueueHarness) {
    server.setMode({ type: 'normal' });
    services.photoFiles.uploadMode = { type: 'normal' };
}

async function applyAction(phone: UploadQueueHarness, action: Action, captures: Capture[]) {
    switch (action.type) {
        case 'capture': {
            const task = phone.getTask(action.taskIndex);
            await phone.queue.enqueueUpload(getUploadTarget(task), await phone.services.camera.takePicture());
            return captures.push(...phone.entries.filter(({ taskId }) => taskId === task.id));
        }
        case 'wait':
            return advanceTime(action.seconds * SECOND_MS);
        case 'disconnect':
            return phone.setConnected(false);
        case 'reconnect':
            return phone.setConnected(true);
        case 'loseNextReply':
            return phone.server.dropNextReply(UPLOAD_REQUEST);
        case 'restart':
            return phone.restartApp();
        case 'suspend':
            await setAppState('background');
            await advanceTime(SECOND_MS);
            return setAppState('active');
        case 'slowDown':
            return (phone.services.photoFiles.uploadMode = { type: 'slow', durationMs: 20 * SECOND_MS });
        case 'failServer':
            return phone.server.setMode({ type: 'refusing', status: 503 }, UPLOAD_REQUEST);
        case 'recover':
            return restoreNormalModes(phone);
        case 'refetchEvent':
            return phone.queue.applyEvent(phone.getEventResponse());
        case 'passDeadline':
            return jest.setSystemTime(Date.now() + 12 * MINUTE_MS);
    }
}

function getOutcome(phone: UploadQueueHarness, capture: Capture, laterCaptures: Capture[]): string {
    const acknowledgedCount = phone.acknowledgedPhotos.filter(({ uploadId }) => uploadId === capture.id).length;
    const storedCount = phone.event.photos.filter(({ uploadId }) => uploadId === capture.id).length;
    const entry = phone.entries.find(({ id }) => id === capture.id);

    if (acknowledgedCount > 1 || storedCount > 1) {
        return 'duplicated';
    }
    if (laterCaptures.some(({ taskId }) => taskId === capture.taskId)) {
        return entry ? 'superseded but still queued' : 'superseded';
    }
    if (entry) {
        const hasFile = phone.services.photoFiles.persistedFiles.has(entry.fileName);
        return hasFile && entry.status === 'refused' && entry.lastError !== null ? 'kept with a reason' : 'stuck';
    }
    const isInGallery = phone.readyPhotos.some(({ uploadId }) => uploadId === capture.id);
    return acknowledgedCount === 1 && isInGallery ? 'acknowledged' : 'lost';
}

test('every capture ends acknowledged once, superseded, or on the phone with its reason', async () => {
    const expectedOutcomes = ['acknowledged', 'kept with a reason', 'superseded'];
    const observedOutcomes = new Set<string>();

    await fc.assert(
        fc.asyncProperty(fc.array(actionArbitrary, { maxLength: 30, size: 'max' }), async (actions) => {
            const closingTask = { title: 'Closing soon', closesAt: Date.now() + MINUTE_MS };
            const phone = new UploadQueueHarness({ tasks: [closingTask, { title: 'Second' }, { title: 'Third' }] });
            const captures: Capture[] = [];
            for (const action of actions) {
                await applyAction(phone, action, captures);
            }

            restoreNormalModes(phone);
            await phone.setConnected(false);
            await phone.setConnected(true);
            await advanceTime(MINUTE_MS);
            phone.stopApp();

            const outcomes = captures.map((capture, index) => getOutcome(phone, capture, captures.slice(index + 1)));
            expect(expectedOutcomes).toEqual(expect.arrayContaining(outcomes));
            outcomes.forEach((outcome) => observedOutcomes.add(outcome));
        }),
        { seed: SEED, numRuns: RUN_COUNT },
    );

    expect([...observedOutcomes].sort()).toEqual(expectedOutcomes);
});
