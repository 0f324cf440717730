import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths, UploadType } from 'expo-file-system';

import type { PhotoFiles } from '../ports';

// iOS moves the app's container with every update, so both directories are resolved on each use.
function getUploadDirectory(): Directory {
    return new Directory(Paths.document, 'uploads');
}

function getDownloadDirectory(): Directory {
    return new Directory(Paths.cache, 'downloads');
}

function getUploadFile(fileName: string): File {
    return new File(getUploadDirectory(), fileName);
}

function deleteIfExists(entry: File | Directory): void {
    if (entry.exists) {
        entry.delete();
    }
}

export const photoFiles: PhotoFiles = {
    async persistFile(sourceUri, fileName) {
        getUploadDirectory().create({ idempotent: true });
        await new File(sourceUri).move(getUploadFile(fileName));
    },

    getFileUri: (fileName) => getUploadFile(fileName).uri,

    deleteFile: async (fileName) => deleteIfExists(getUploadFile(fileName)),

    uploadFile: async ({ fileName, url, headers, fields, signal, onProgress }) =>
        getUploadFile(fileName).upload(url, {
            uploadType: UploadType.MULTIPART,
            fieldName: 'file',
            mimeType: 'image/jpeg',
            parameters: fields,
            headers,
            signal,
            // iOS continues the transfer while the app is suspended. Android continues while the process lives.
            sessionType: 'background',
            onProgress: ({ bytesSent, totalBytes }) => onProgress(totalBytes > 0 ? bytesSent / totalBytes : 0),
        }),

    async downloadFile({ url, fileName, headers, signal, onProgress }) {
        // A directory for each download keeps the visible name free of suffixes when two downloads share it.
        const directory = new Directory(getDownloadDirectory(), randomUUID());
        directory.create({ intermediates: true });
        try {
            const file = await File.downloadFileAsync(url, new File(directory, fileName), {
                headers,
                signal,
                onProgress: ({ bytesWritten }) => onProgress?.(bytesWritten),
            });
            return file.uri;
        } catch (error) {
            // Android leaves the partly written file behind.
            deleteIfExists(directory);
            throw error;
        }
    },

    deleteDownload: async (uri) => deleteIfExists(new File(uri).parentDirectory),

    clearDownloads: async () => deleteIfExists(getDownloadDirectory()),

    getAvailableByteCount: () => Paths.availableDiskSpace,
};
