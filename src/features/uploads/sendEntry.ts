import type { Api } from '../../api/client';
import type { Connectivity } from '../../api/connectivity';
import { ApiError, isRetryableError } from '../../api/errors';
import type { Photo } from '../../api/types';
import type { AppServices } from '../../services/ports';
import { startStallTimer } from './stallTimer';
import type { UploadEntry, UploadErrorCode } from './uploadEntry';

export type SendResult =
    | { type: 'acknowledged'; photo: Photo }
    | { type: 'refused'; errorCode: UploadErrorCode }
    | { type: 'retryable'; errorCode: UploadErrorCode }
    | { type: 'offline' }
    | { type: 'unauthorized' };

export interface SendDependencies {
    services: Pick<AppServices, 'apiBaseUrl' | 'photoFiles'>;
    api: Api;
    connectivity: Connectivity;
}

export interface SendOptions {
    /** Cancels the request. Also aborted here when the request stalls. */
    controller: AbortController;
    onProgress(fraction: number): void;
}

async function postPhoto(
    { services, api }: SendDependencies,
    entry: UploadEntry,
    { controller, onProgress }: SendOptions,
): Promise<Photo> {
    const sentAt = Date.now();
    const stallTimer = startStallTimer(() => controller.abort());
    controller.signal.addEventListener('abort', stallTimer.stop);
    try {
        const response = await services.photoFiles.uploadFile({
            fileName: entry.fileName,
            url: `${services.apiBaseUrl}/tasks/${entry.taskId}/photos`,
            headers: api.authorizationHeaders,
            fields: { uploadId: entry.id, capturedAt: entry.capturedAt },
            signal: controller.signal,
            onProgress: (fraction) => {
                stallTimer.reportProgress(fraction);
                onProgress(fraction);
            },
        });
        api.checkReply({ ...response, headers: new Headers(response.headers) }, sentAt);
        return JSON.parse(response.body);
    } finally {
        stallTimer.stop();
    }
}

/** Makes one request for `entry` and classifies how it ended. Never rejects. */
export async function sendEntry(
    dependencies: SendDependencies,
    entry: UploadEntry,
    options: SendOptions,
): Promise<SendResult> {
    try {
        const photo = await postPhoto(dependencies, entry, options);
        return photo.status === 'removed'
            ? { type: 'refused', errorCode: 'photo_removed' }
            : { type: 'acknowledged', photo };
    } catch (error) {
        if (!(error instanceof ApiError)) {
            const isOnline = await dependencies.connectivity.probeApi();
            return isOnline ? { type: 'retryable', errorCode: 'network' } : { type: 'offline' };
        }
        if (error.status === 401) {
            return { type: 'unauthorized' };
        }
        return { type: isRetryableError(error) ? 'retryable' : 'refused', errorCode: error.errorCode };
    }
}
