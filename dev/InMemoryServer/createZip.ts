export interface ZipEntry {
    /** An ASCII file name. */
    name: string;
    content: Uint8Array;
}

const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const DIRECTORY_HEADER_SIGNATURE = 0x02014b50;
const DIRECTORY_END_SIGNATURE = 0x06054b50;
const ZIP_VERSION = 20;
const CRC32_POLYNOMIAL = 0xedb88320;

function encodeUint16(value: number): number[] {
    return [value & 0xff, (value >>> 8) & 0xff];
}

function encodeUint32(value: number): number[] {
    return [...encodeUint16(value), ...encodeUint16(value >>> 16)];
}

function encodeZeros(byteCount: number): number[] {
    return new Array<number>(byteCount).fill(0);
}

function computeCrc32(content: Uint8Array): number {
    let crc = ~0;
    for (const byte of content) {
        crc ^= byte;
        for (let bit = 0; bit < 8; bit += 1) crc = crc & 1 ? (crc >>> 1) ^ CRC32_POLYNOMIAL : crc >>> 1;
    }
    return ~crc;
}

/** Returns an uncompressed ZIP archive of `entries`. */
export function createZip(entries: ZipEntry[]): Uint8Array<ArrayBuffer> {
    let files: number[] = [];
    let directory: number[] = [];
    for (const { name, content } of entries) {
        const nameBytes = [...name].map((character) => character.charCodeAt(0));
        const sharedHeader = [
            encodeUint16(ZIP_VERSION),
            encodeZeros(8), // Flags, compression method, time and date.
            encodeUint32(computeCrc32(content)),
            encodeUint32(content.length),
            encodeUint32(content.length),
            encodeUint32(nameBytes.length), // The upper half is the extra field's length, 0.
        ].flat();
        directory = directory.concat(
            encodeUint32(DIRECTORY_HEADER_SIGNATURE),
            encodeUint16(ZIP_VERSION),
            sharedHeader,
            encodeZeros(10), // Comment length, disk number and file attributes.
            encodeUint32(files.length),
            nameBytes,
        );
        files = files.concat(encodeUint32(LOCAL_HEADER_SIGNATURE), sharedHeader, nameBytes, [...content]);
    }
    const directoryEnd = [
        encodeUint32(DIRECTORY_END_SIGNATURE),
        encodeZeros(4), // Disk numbers.
        encodeUint16(entries.length),
        encodeUint16(entries.length),
        encodeUint32(directory.length),
        encodeUint32(files.length),
        encodeZeros(2), // Comment length.
    ].flat();
    return new Uint8Array(files.concat(directory, directoryEnd));
}
