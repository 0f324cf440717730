import { advanceTime, UploadQueueHarness } from '../../../dev/testing';
import { MAX_UPLOAD_BYTE_COUNT } from './resizeEntryFile';
import { UPLOAD_QUEUE_STORAGE_KEY } from './uploadStore';

function readStoredEntries({ services }: UploadQueueHarness) {
    return JSON.parse(services.keyValueStorage.get(UPLOAD_QUEUE_STORAGE_KEY) ?? '[]');
}

/** Keeps the resizer from finishing, as a process does that ends while it runs. */
function blockResizer({ services }: UploadQueueHarness) {
    return jest.spyOn(services.imageResizer, 'resizeImage').mockReturnValue(new Promise(() => {}));
}

test('a photo is resized to 2560 px at quality 0.85, and that file is sent', async () => {
    const phone = new UploadQueueHarness();
    const { imageResizer, photoFiles } = phone.services;
    photoFiles.uploadMode = { type: 'stalled' };

    await phone.capturePhoto();

    expect(imageResizer.calls).toMatchObject([{ options: { maxLongEdge: 2560, quality: 0.85 } }]);
    expect(photoFiles.persistedFiles.get(photoFiles.uploadRequests[0].fileName)).toBe('file:///cache/resized-1.jpg');
});

test('the entry is stored, with a relative file name, before the first request', async () => {
    const phone = new UploadQueueHarness();
    let storedEntries: unknown;
    jest.spyOn(phone.services.photoFiles, 'uploadFile').mockImplementation(() => {
        storedEntries = readStoredEntries(phone);
        return new Promise(() => {});
    });

    await phone.capturePhoto();

    expect(storedEntries).toMatchObject([{ fileName: `${phone.entries[0].id}.jpg` }]);
});

test('an acknowledged photo leaves no entry and no file', async () => {
    const phone = new UploadQueueHarness();

    await phone.capturePhoto();

    expect(phone.acknowledgedPhotos).toHaveLength(1);
    expect(readStoredEntries(phone)).toEqual([]);
    expect(phone.services.photoFiles.persistedFiles.size).toBe(0);
});

test('discarding cancels the request and deletes the file', async () => {
    const phone = new UploadQueueHarness();
    const { photoFiles } = phone.services;
    photoFiles.uploadMode = { type: 'stalled' };
    await phone.capturePhoto();

    phone.queue.discardUpload(phone.entries[0].id);

    expect(photoFiles.uploadRequests[0].signal.aborted).toBe(true);
    expect(photoFiles.persistedFiles.size).toBe(0);
});

test('a photo whose process ended during the resize is sent after the next launch', async () => {
    const phone = new UploadQueueHarness();
    const resizeImage = blockResizer(phone);
    await phone.capturePhoto();
    resizeImage.mockRestore();

    await phone.restartApp();

    expect(phone.acknowledgedPhotos).toHaveLength(1);
});

test('a photo that ends the process at every resize is refused at the third launch', async () => {
    const phone = new UploadQueueHarness();
    blockResizer(phone);
    await phone.capturePhoto();

    await phone.restartApp();
    await phone.restartApp();
    await phone.restartApp();

    expect(phone.entries).toMatchObject([{ status: 'refused', lastError: 'unreadable_file' }]);
});

test('a photo of exactly 8 MiB is sent', async () => {
    const phone = new UploadQueueHarness();
    phone.services.imageResizer.byteCount = MAX_UPLOAD_BYTE_COUNT;

    await phone.capturePhoto();

    expect(phone.requestCount).toBe(1);
});

test('a photo above 8 MiB is refused without a request, and keeps its source file', async () => {
    const phone = new UploadQueueHarness();
    phone.services.imageResizer.byteCount = MAX_UPLOAD_BYTE_COUNT + 1;

    await phone.capturePhoto();

    expect(phone.entries).toMatchObject([{ status: 'refused', lastError: 'payload_too_large' }]);
    expect(phone.requestCount).toBe(0);
    expect([...phone.services.photoFiles.persistedFiles.values()]).toEqual(phone.services.camera.capturedUris);
});

describe('a disk that is too full for anything but moving the capture', () => {
    async function createPhoneWithFullDisk() {
        const phone = new UploadQueueHarness();
        const { photoFiles, disk } = phone.services;
        jest.spyOn(photoFiles, 'persistFile').mockImplementationOnce(async (uri, fileName) => {
            photoFiles.persistedFiles.set(fileName, uri);
        });
        disk.isFull = true;
        await phone.capturePhoto();
        return phone;
    }

    test('keeps the capture as a failed entry that names the cause', async () => {
        const phone = await createPhoneWithFullDisk();

        expect(phone.queue.store.getState()).toMatchObject({
            entries: [{ status: 'failed', lastError: 'disk_full' }],
            isPersisted: false,
        });
    });

    test('lets the photo be retried once there is space', async () => {
        const phone = await createPhoneWithFullDisk();
        phone.services.disk.isFull = false;

        phone.queue.retryUpload(phone.entries[0].id);
        await advanceTime(0);

        expect(phone.acknowledgedPhotos).toHaveLength(1);
    });
});

test('a replacement that cannot be stored leaves the queued photo', async () => {
    const phone = new UploadQueueHarness();
    await phone.setConnected(false);
    await phone.capturePhoto();
    const { entries } = phone;
    phone.services.disk.isFull = true;

    await expect(phone.capturePhoto()).rejects.toThrow('ENOSPC');

    expect(phone.entries).toEqual(entries);
});

test('a photo discarded on a full disk does not return at the next launch', async () => {
    const phone = new UploadQueueHarness();
    await phone.setConnected(false);
    await phone.capturePhoto();
    phone.services.disk.isFull = true;

    phone.queue.discardUpload(phone.entries[0].id);
    await phone.restartApp();

    expect(phone.entries).toEqual([]);
});

test('the deletion of the user spares a photo that was taken after its confirmation', async () => {
    const phone = new UploadQueueHarness();
    await phone.setConnected(false);
    await phone.capturePhoto(0);
    phone.queue.prepareUserDeletion();
    await phone.capturePhoto(1);

    phone.queue.completeUserDeletion();

    expect(phone.entries.map(({ taskId }) => taskId)).toEqual([phone.getTask(1).id]);
});
