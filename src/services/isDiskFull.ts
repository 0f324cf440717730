import type { PhotoFiles } from './ports';

/** Both systems refuse writes well before the last byte is used. */
const MIN_AVAILABLE_BYTE_COUNT = 100 * 1024 * 1024;

/** The native file errors have no common code for a full disk, so a failed write is explained by the free space. */
export function isDiskFull(photoFiles: PhotoFiles): boolean {
    return photoFiles.getAvailableByteCount() < MIN_AVAILABLE_BYTE_COUNT;
}
