import { InMemoryServer } from '../InMemoryServer';
import { createFakeServices } from './createFakeServices';

async function arrangeUpload() {
    const server = new InMemoryServer();
    const services = createFakeServices(server);
    const event = server.createEvent();
    const controller = new AbortController();
    await services.photoFiles.persistFile('file:///cache/resized.jpg', 'photo.jpg');
    const request = {
        fileName: 'photo.jpg',
        url: `${services.apiBaseUrl}/tasks/${event.tasks[0].id}/photos`,
        headers: { Authorization: `Bearer ${event.host.token}` },
        fields: { uploadId: services.createUuid(), capturedAt: new Date().toISOString() },
        signal: controller.signal,
        onProgress: jest.fn(),
    };
    return { ...services, event, controller, request };
}

test('an upload creates a photo on the server', async () => {
    const { photoFiles, event, request } = await arrangeUpload();

    const response = await photoFiles.uploadFile(request);

    expect(response.status).toBe(201);
    expect(event.photos).toHaveLength(1);
});

test('an upload rejects while the phone is offline', async () => {
    const { photoFiles, networkStatus, request } = await arrangeUpload();
    networkStatus.setConnected(false);

    await expect(photoFiles.uploadFile(request)).rejects.toThrow('Network request failed');
});

test('a stalled upload rejects when its signal aborts', async () => {
    const { photoFiles, controller, request } = await arrangeUpload();
    photoFiles.uploadMode = { type: 'stalled' };
    const upload = photoFiles.uploadFile(request);

    controller.abort();

    await expect(upload).rejects.toMatchObject({ name: 'AbortError' });
});
