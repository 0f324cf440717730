function repeatByte(byte: number, count: number): number[] {
    return new Array<number>(count).fill(byte);
}

/** A Huffman table with one code, the bit 0, for the symbol 0. */
const HUFFMAN_TABLE = [1, ...repeatByte(0, 15), 0];

/** A valid baseline JPEG: one grey block of 8 x 8 pixels. */
export const GREY_JPEG = new Uint8Array([
    ...[0xff, 0xd8], // Start of image.
    ...[0xff, 0xdb, 0, 67, 0, ...repeatByte(1, 64)], // Quantization table.
    ...[0xff, 0xc0, 0, 11, 8, 0, 8, 0, 8, 1, 1, 0x11, 0], // Frame: 8 x 8, one component.
    ...[0xff, 0xc4, 0, 20, 0x00, ...HUFFMAN_TABLE], // DC table.
    ...[0xff, 0xc4, 0, 20, 0x10, ...HUFFMAN_TABLE], // AC table.
    ...[0xff, 0xda, 0, 8, 1, 1, 0, 0, 63, 0, 0b00111111], // Scan: no DC difference, end of block, padding.
    ...[0xff, 0xd9], // End of image.
]);
