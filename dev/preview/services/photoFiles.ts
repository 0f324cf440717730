import { del, entries, set } from 'idb-keyval';

import type { PhotoFiles, UploadRequest, UploadResponse } from '../../../src/services/ports';
import type { FakeDisk } from '../../fakes/storage';
import { createFileUrl, deleteFileUrl, getFile } from './objectUrls';

function parseHeaders(text: string): Record<string, string> {
    return Object.fromEntries([...text.matchAll(/^([^:]+): (.*)$/gm)].map(([, name, value]) => [name?.trim(), value]));
}

// `fetch` reports no upload progress.
function sendFile(file: File, { url, headers, fields, signal, onProgress }: UploadRequest): Promise<UploadResponse> {
    const form = new FormData();
    Object.entries(fields).forEach(([name, value]) => form.append(name, value));
    form.append('file', file);

    return new Promise((resolve, reject) => {
        signal.throwIfAborted();
        const request = new XMLHttpRequest();
        request.open('POST', url);
        Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
        request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / total);
        request.onload = () =>
            resolve({
                status: request.status,
                headers: parseHeaders(request.getAllResponseHeaders()),
                body: request.responseText,
            });
        request.onerror = () => reject(new TypeError(`The upload to ${url} received no response`));
        request.onabort = () => reject(signal.reason);
        signal.addEventListener('abort', () => request.abort());
        request.send(form);
    });
}

/** Keeps persisted files in IndexedDB, so that they survive a reload. */
export async function loadPhotoFiles(disk: FakeDisk): Promise<PhotoFiles> {
    const storedFiles = await entries<string, Blob>();
    const uriByFileName = new Map(storedFiles.map(([name, content]) => [name, createFileUrl(content, name)]));
    const downloadUris = new Set<string>();

    function getFileUri(fileName: string): string {
        return uriByFileName.get(fileName) ?? `blob:missing/${fileName}`;
    }

    return {
        getFileUri,
        async persistFile(sourceUri, fileName) {
            disk.requireFreeSpace();
            const content = getFile(sourceUri);
            await set(fileName, content);
            uriByFileName.set(fileName, createFileUrl(content, fileName));
        },
        async deleteFile(fileName) {
            await del(fileName);
            uriByFileName.delete(fileName);
        },
        uploadFile: async (request) => sendFile(getFile(getFileUri(request.fileName)), request),
        async downloadFile({ url, fileName, headers, signal, onProgress }) {
            const response = await fetch(url, { headers, signal, cache: 'no-store' });
            if (!response.ok) {
                throw new Error(`The download of ${fileName} failed with status ${response.status}`);
            }
            const content = await response.blob();
            disk.requireFreeSpace();
            onProgress?.(content.size);
            const uri = createFileUrl(content, fileName);
            downloadUris.add(uri);
            return uri;
        },
        deleteDownload: async (uri) => deleteFileUrl(uri),
        clearDownloads: async () => downloadUris.forEach(deleteFileUrl),
        getAvailableByteCount: () => (disk.isFull ? 0 : disk.availableByteCount),
    };
}
