import type {
    DownloadRequest,
    HttpTransport,
    PhotoFiles,
    UploadRequest,
    UploadResponse,
} from '../../src/services/ports';
import { Emitter } from '../Emitter';
import { waitForDelay } from '../InMemoryServer/modes';
import { MINIMAL_JPEG } from '../InMemoryServer/routes/photos';
import { FakeDisk } from './storage';

const SLOW_UPLOAD_STEP_COUNT = 20;

export type UploadMode =
    | { type: 'normal' }
    /** Reports progress in 20 equal steps, then reaches the server. */
    | { type: 'slow'; durationMs: number }
    /** Reports `fraction` (default 0.5), then waits for an abort or for `resumeUploads`. */
    | { type: 'stalled'; fraction?: number };

export class FakePhotoFiles implements PhotoFiles {
    /** Each persisted name, with the URI that it was moved from. */
    readonly persistedFiles = new Map<string, string>();
    /** Every upload that was started, whether or not it reached the server. */
    readonly uploadRequests: UploadRequest[] = [];
    readonly downloadRequests: DownloadRequest[] = [];
    /** The downloads that have not been deleted. */
    readonly downloadUris = new Set<string>();
    uploadMode: UploadMode = { type: 'normal' };
    private readonly resumptions = new Emitter();
    private launchCount = 0;

    constructor(
        private readonly transport: HttpTransport,
        private readonly disk = new FakeDisk(),
    ) {}

    async persistFile(sourceUri: string, fileName: string): Promise<void> {
        this.disk.requireFreeSpace();
        this.persistedFiles.set(fileName, sourceUri);
    }

    getFileUri(fileName: string): string {
        return `file:///documents-${this.launchCount}/${fileName}`;
    }

    async deleteFile(fileName: string): Promise<void> {
        this.persistedFiles.delete(fileName);
    }

    uploadFile(request: UploadRequest): Promise<UploadResponse> {
        this.uploadRequests.push(request);
        const { launchCount } = this;
        return new Promise((resolve, reject) => {
            const isCurrentLaunch = () => launchCount === this.launchCount;
            this.sendFile(request).then(
                (response) => isCurrentLaunch() && resolve(response),
                (error) => isCurrentLaunch() && reject(error),
            );
        });
    }

    async downloadFile(request: DownloadRequest): Promise<string> {
        this.downloadRequests.push(request);
        const { url, fileName, headers, signal, onProgress } = request;
        const response = await this.transport.fetch(new Request(url, { headers, signal }));
        if (!response.ok) {
            throw new Error(`The download of ${fileName} failed with status ${response.status}`);
        }
        const content = await response.arrayBuffer();
        this.disk.requireFreeSpace();
        onProgress?.(content.byteLength);
        const uri = `file:///cache/downloads/${fileName}`;
        this.downloadUris.add(uri);
        return uri;
    }

    async deleteDownload(uri: string): Promise<void> {
        this.downloadUris.delete(uri);
    }

    async clearDownloads(): Promise<void> {
        this.downloadUris.clear();
    }

    getAvailableByteCount(): number {
        return this.disk.isFull ? 0 : this.disk.availableByteCount;
    }

    /** Lets stalled uploads finish, and returns to the normal mode. */
    resumeUploads(): void {
        this.uploadMode = { type: 'normal' };
        this.resumptions.emit();
    }

    /** Simulates a new process: running uploads never settle, and the document directory has another path. */
    simulateRestart(): void {
        this.launchCount += 1;
    }

    private async sendFile(request: UploadRequest): Promise<UploadResponse> {
        const { fileName, url, headers, fields, signal } = request;
        if (!this.persistedFiles.has(fileName)) {
            throw new Error(`${fileName} is not a persisted file`);
        }
        await this.simulateTransfer(request);

        const body = new FormData();
        Object.entries(fields).forEach(([name, value]) => body.append(name, value));
        body.append('file', new File([MINIMAL_JPEG], fileName, { type: 'image/jpeg' }));
        const response = await this.transport.fetch(new Request(url, { method: 'POST', headers, body, signal }));
        return { status: response.status, headers: Object.fromEntries(response.headers), body: await response.text() };
    }

    private async simulateTransfer({ signal, onProgress }: UploadRequest): Promise<void> {
        const mode = this.uploadMode;
        if (mode.type === 'slow') {
            for (let step = 1; step <= SLOW_UPLOAD_STEP_COUNT; step += 1) {
                await waitForDelay(signal, mode.durationMs / SLOW_UPLOAD_STEP_COUNT);
                onProgress(step / SLOW_UPLOAD_STEP_COUNT);
            }
        }
        if (mode.type === 'stalled') {
            onProgress(mode.fraction ?? 0.5);
            await new Promise<void>((resolve, reject) => {
                this.resumptions.subscribe(resolve);
                signal.addEventListener('abort', () => reject(signal.reason));
            });
        }
    }
}
