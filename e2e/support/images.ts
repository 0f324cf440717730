import { encode } from 'jpeg-js';

const GRADIENTS = [
    { top: [25, 21, 64], bottom: [255, 107, 107] },
    { top: [22, 33, 62], bottom: [78, 205, 196] },
    { top: [113, 53, 111], bottom: [255, 165, 2] },
    { top: [26, 26, 46], bottom: [192, 132, 252] },
];

export interface JpegOptions {
    width?: number;
    height?: number;
    /** Selects one of four colour gradients. */
    colorIndex?: number;
}

export function createJpeg({ width = 600, height = 800, colorIndex = 0 }: JpegOptions = {}): Buffer {
    const { top = [], bottom = [] } = GRADIENTS[colorIndex % GRADIENTS.length] ?? {};
    const data = Buffer.alloc(width * height * 4);
    for (let y = 0; y < height; y += 1) {
        const color = top.map((start, channel) => start + (((bottom[channel] ?? 0) - start) * y) / height);
        data.fill(Uint8Array.from([...color, 255]), y * width * 4, (y + 1) * width * 4);
    }
    return encode({ data, width, height }, 85).data;
}

/** Browsers detect an image's format from its bytes, so PNG content works too. */
export function toDataUrl(image: Buffer): string {
    return `data:image/jpeg;base64,${image.toString('base64')}`;
}
