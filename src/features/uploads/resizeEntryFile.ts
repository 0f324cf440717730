import { isDiskFull } from '../../services/isDiskFull';
import type { AppServices } from '../../services/ports';
import type { UploadEntry } from './uploadEntry';

export const RESIZE_OPTIONS = { maxLongEdge: 2560, quality: 0.85 };
export const MAX_UPLOAD_BYTE_COUNT = 8 * 1024 * 1024;

export type ResizeResult =
    | { type: 'resized'; fileName: string }
    | { type: 'tooLarge' }
    | { type: 'failed'; errorCode: 'disk_full' | 'unreadable_file' };

/** Writes the JPEG that is sent beside the entry's file, which it leaves untouched. */
export async function resizeEntryFile(
    { photoFiles, imageResizer }: Pick<AppServices, 'photoFiles' | 'imageResizer'>,
    entry: UploadEntry,
): Promise<ResizeResult> {
    try {
        const image = await imageResizer.resizeImage(photoFiles.getFileUri(entry.fileName), RESIZE_OPTIONS);
        if (image.byteCount > MAX_UPLOAD_BYTE_COUNT) {
            return { type: 'tooLarge' };
        }
        const fileName = `${entry.id}.jpg`;
        // A process that ended during an earlier attempt may have left this file.
        await photoFiles.deleteFile(fileName);
        await photoFiles.persistFile(image.uri, fileName);
        return { type: 'resized', fileName };
    } catch {
        return { type: 'failed', errorCode: isDiskFull(photoFiles) ? 'disk_full' : 'unreadable_file' };
    }
}
