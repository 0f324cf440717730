import { Directory, File, Paths, UploadType } from 'expo-file-system';

import { photoFiles } from './photoFiles';

// expo-file-system runs on the in-memory file system that it ships for Jest.
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

afterEach(() => jest.restoreAllMocks());

function createCacheFile(fileName) {
    const file = new File(Paths.cache, fileName);
    file.create();
    file.write('jpeg');
    return file;
}

async function startUpload() {
    const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 201, headers: {}, body: '' });
    const onProgress = jest.fn();
    await photoFiles.uploadFile({ fileName: 'a.jpg', url: 'https://api.test', fields: { uploadId: '1' }, onProgress });
    return { options: upload.mock.calls[0][1], onProgress };
}

function downloadPhoto() {
    return photoFiles.downloadFile({ url: 'https://api.test/media/1?signature=x', fileName: 'Wedding.jpg' });
}

test('persisting moves a file out of the cache, which the system may empty', async () => {
    const source = createCacheFile('capture.jpg');

    await photoFiles.persistFile(source.uri, 'moved.jpg');

    expect(new File(Paths.document, 'uploads', 'moved.jpg').textSync()).toBe('jpeg');
    expect(new File(Paths.cache, 'capture.jpg').exists).toBe(false);
});

test('a name resolves against the current document directory', () => {
    jest.spyOn(Paths, 'document', 'get').mockReturnValue(new Directory('file:///after-update/'));

    expect(photoFiles.getFileUri('a.jpg')).toBe('file:///after-update/uploads/a.jpg');
});

test('deleting a missing file succeeds', async () => {
    await expect(photoFiles.deleteFile('missing.jpg')).resolves.toBeUndefined();
});

test('an upload is multipart, with the photo as the field "file"', async () => {
    const { options } = await startUpload();

    expect(options).toMatchObject({
        uploadType: UploadType.MULTIPART,
        fieldName: 'file',
        parameters: { uploadId: '1' },
    });
});

test('an upload uses a background session', async () => {
    const { options } = await startUpload();

    expect(options.sessionType).toBe('background');
});

test.each([
    [{ bytesSent: 250, totalBytes: 1000 }, 0.25],
    [{ bytesSent: 250, totalBytes: -1 }, 0],
])('upload progress %j is the fraction %d', async (progress, expected) => {
    const { options, onProgress } = await startUpload();

    options.onProgress(progress);

    expect(onProgress).toHaveBeenCalledWith(expected);
});

test('a download has the requested name, whatever its URL', async () => {
    expect(new File(await downloadPhoto()).name).toBe('Wedding.jpg');
});

test('deleting a download keeps another one of the same name', async () => {
    const [firstUri, secondUri] = [await downloadPhoto(), await downloadPhoto()];

    await photoFiles.deleteDownload(firstUri);

    expect([new File(firstUri).exists, new File(secondUri).exists]).toEqual([false, true]);
});

test('a failed download leaves no partial file', async () => {
    const download = jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (_url, destination) => {
        destination.create();
        throw new Error('Connection reset');
    });

    await expect(downloadPhoto()).rejects.toThrow('Connection reset');

    expect(download.mock.calls[0][1].exists).toBe(false);
});

test('clearing the downloads keeps queued photos', async () => {
    await photoFiles.persistFile(createCacheFile('queued.jpg').uri, 'queued.jpg');
    const downloadUri = await downloadPhoto();

    await photoFiles.clearDownloads();

    expect(new File(downloadUri).exists).toBe(false);
    expect(new File(photoFiles.getFileUri('queued.jpg')).exists).toBe(true);
});
