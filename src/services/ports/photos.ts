export interface LocalImage {
    uri: string;
    width: number;
    height: number;
}

export interface UploadRequest {
    /** A name passed to `persistFile`. Sent as the multipart field `file`. */
    fileName: string;
    url: string;
    headers: Record<string, string>;
    fields: Record<string, string>;
    signal: AbortSignal;
    /** `fraction` is the share of the body sent so far, from 0 to 1. */
    onProgress(fraction: number): void;
}

export interface UploadResponse {
    status: number;
    headers: Record<string, string>;
    body: string;
}

export interface DownloadRequest {
    url: string;
    /** The name, with its extension, that the share sheet and the photo library see. */
    fileName: string;
    headers?: Record<string, string>;
    signal?: AbortSignal;
    onProgress?(receivedByteCount: number): void;
}

/** Files of the upload queue, addressed by names relative to the document directory, and temporary downloads. */
export interface PhotoFiles {
    /** Moves the file at `sourceUri` into the document directory. Rejects when it cannot be written. */
    persistFile(sourceUri: string, fileName: string): Promise<void>;
    /** Resolves a persisted name. The result can change between launches and must not be stored. */
    getFileUri(fileName: string): string;
    /** Does nothing when the file is missing. */
    deleteFile(fileName: string): Promise<void>;
    /** Resolves for every HTTP status. Rejects when no response arrives or `signal` aborts. */
    uploadFile(request: UploadRequest): Promise<UploadResponse>;
    /** Writes into the cache directory and resolves to the file's URI. Rejects unless the status is 2xx. */
    downloadFile(request: DownloadRequest): Promise<string>;
    deleteDownload(uri: string): Promise<void>;
    /** Deletes every downloaded file. */
    clearDownloads(): Promise<void>;
    getAvailableByteCount(): number;
}

export interface ResizeOptions {
    maxLongEdge: number;
    /** JPEG quality from 0 to 1. */
    quality: number;
}

export interface ImageResizer {
    /** Always re-encodes as an upright JPEG in the cache directory, and never upscales. */
    resizeImage(uri: string, options: ResizeOptions): Promise<LocalImage & { byteCount: number }>;
}

export type PickResult = { status: 'picked'; uri: string } | { status: 'cancelled' } | { status: 'denied' };

export interface ImagePicker {
    pickImage(): Promise<PickResult>;
    /** Resolves to the URI picked while Android had destroyed the activity, or to null. */
    getPendingImageUri(): Promise<string | null>;
}

export interface ImageCache {
    /** Stores a local file under `cacheKey`, so that the member's own upload is not downloaded again. */
    writeImage(cacheKey: string, uri: string): Promise<void>;
    /** Empties the memory cache and the disk cache. */
    clear(): Promise<void>;
}

export interface PhotoLibrary {
    /** Asks for write-only access where the system still allows asking. Resolves to whether it is granted. */
    requestPermission(): Promise<boolean>;
    savePhoto(uri: string): Promise<void>;
}
