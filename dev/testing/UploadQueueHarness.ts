import { createApi } from '../../src/api/client';
import { createConnectivity } from '../../src/api/connectivity';
import { createServerClock } from '../../src/api/serverClock';
import type { Event, Photo, Task } from '../../src/api/types';
import type { UploadEntry } from '../../src/features/uploads/uploadEntry';
import { UploadQueue } from '../../src/features/uploads/UploadQueue';
import { getUploadTarget } from '../../src/features/uploads/useSubmitPhoto';
import { createFakeServices } from '../fakes/createFakeServices';
import { InMemoryServer } from '../InMemoryServer';
import type { EventOptions } from '../InMemoryServer/fixtures';
import type { EventRecord, PhotoRecord } from '../InMemoryServer/records';
import { advanceTime } from './fakeTime';

/** One guest's upload queue on a simulated phone, without any screen. */
export class UploadQueueHarness {
    readonly server = new InMemoryServer();
    readonly services = createFakeServices(this.server);
    readonly user = this.server.createUser();
    readonly event: EventRecord;
    readonly acknowledgedPhotos: Photo[] = [];
    private process: { queue: UploadQueue; stop(): void };

    constructor(options: EventOptions & { serverClockOffsetMs?: number } = {}) {
        this.server.setClock(Date.now() + (options.serverClockOffsetMs ?? 0));
        this.event = this.server.createEvent({ ...options, guests: [this.user] });
        this.process = this.launchApp();
    }

    get queue(): UploadQueue {
        return this.process.queue;
    }

    get entries(): UploadEntry[] {
        return this.queue.store.getState().entries;
    }

    get readyPhotos(): PhotoRecord[] {
        return this.event.photos.filter((photo) => !photo.isRemoved);
    }

    get requestCount(): number {
        return this.services.photoFiles.uploadRequests.length;
    }

    getEventResponse(): Event {
        return this.server.getEventResponse(this.event, this.user);
    }

    getTask(index: number): Task {
        const task = this.getEventResponse().tasks[index];
        if (task === undefined) {
            throw new Error(`The event has no task at index ${index}`);
        }
        return task;
    }

    /** Takes a photo, queues it, and lets everything run that needs no time. */
    async capturePhoto(taskIndex = 0): Promise<void> {
        await this.queue.enqueueUpload(
            getUploadTarget(this.getTask(taskIndex)),
            await this.services.camera.takePicture(),
        );
        await advanceTime(0);
    }

    async setConnected(isConnected: boolean): Promise<void> {
        this.services.networkStatus.setConnected(isConnected);
        await advanceTime(0);
    }

    async restartApp(): Promise<void> {
        this.services.photoFiles.simulateRestart();
        this.stopApp();
        this.process = this.launchApp();
        await advanceTime(0);
    }

    stopApp(): void {
        this.process.stop();
    }

    private launchApp(): { queue: UploadQueue; stop(): void } {
        const { services } = this;
        const serverClock = createServerClock(services.keyValueStorage);
        const connectivity = createConnectivity(services);
        const api = createApi({ services, serverClock, connectivity, token: this.user.token, onUnauthorized() {} });
        const queue = new UploadQueue({
            services,
            api,
            connectivity,
            serverClock,
            onAcknowledged: async (photo) => void this.acknowledgedPhotos.push(photo),
            onRefused() {},
        });
        const stopFunctions = [connectivity.startMonitoring(), queue.startProcessing()];
        // The app requests its events at launch, which sets the clock offset. Offline, the stored offset stays.
        api.GET('/events').catch(() => undefined);
        return { queue, stop: () => stopFunctions.forEach((stop) => stop()) };
    }
}
