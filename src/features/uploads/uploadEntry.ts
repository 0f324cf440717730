import type { ErrorCode } from '../../api/types';

export type UploadStatus = 'preparing' | 'queued' | 'uploading' | 'failed' | 'refused';

/** An error code of the API, or a cause that the app determined itself. */
export type UploadErrorCode = ErrorCode | 'network' | 'disk_full' | 'unreadable_file' | 'photo_removed';

/** The task that a photo is for, copied so that an entry outlives the event's cached data. */
export interface UploadTarget {
    eventId: string;
    taskId: string;
    taskTitle: string;
    closesAt: string;
}

/** A photo that the server has not acknowledged. */
export interface UploadEntry extends UploadTarget {
    /** Sent as `uploadId`, which makes a repeated request a replay. */
    id: string;
    /** On the server's clock. */
    capturedAt: string;
    /** Relative to the document directory. */
    fileName: string;
    /** False while `fileName` is the file of the camera or the picker. */
    isResized: boolean;
    status: UploadStatus;
    /** The counted failures since the entry was last restarted. */
    attempts: number;
    lastError: UploadErrorCode | null;
    /** The phone's time before which a queued entry is not sent. */
    retryAt: number | null;
    /** Set once the user has agreed to lose the photo together with their account. */
    isDiscardedWithUser?: boolean;
}

export function createEntry(
    target: UploadTarget,
    capture: Pick<UploadEntry, 'id' | 'capturedAt' | 'fileName'>,
): UploadEntry {
    return {
        ...target,
        ...capture,
        isResized: false,
        status: 'preparing',
        attempts: 0,
        lastError: null,
        retryAt: null,
    };
}

/** Whether the photo can still reach the server. */
export function isUploadPending(entry: Pick<UploadEntry, 'status'>): boolean {
    return entry.status !== 'refused';
}
