import type { ImagePicker, ImageResizer } from '../../../src/services/ports';
import { createFileUrl, getFile } from './objectUrls';
import { getPermissionStatus } from './storage';

/** Draws `source` on white, no larger than `maxLongEdge`. */
export function drawImage(source: ImageBitmap | HTMLImageElement, maxLongEdge: number) {
    const scale = Math.min(1, maxLongEdge / Math.max(source.width, source.height));
    const canvas = new OffscreenCanvas(Math.round(source.width * scale), Math.round(source.height * scale));
    const context = canvas.getContext('2d');
    if (!context) {
        throw new Error('The browser provides no 2d canvas context');
    }
    context.fillStyle = 'white';
    context.fillRect(0, 0, canvas.width, canvas.height);
    context.drawImage(source, 0, 0, canvas.width, canvas.height);
    return context;
}

export const imageResizer: ImageResizer = {
    async resizeImage(uri, { maxLongEdge, quality }) {
        const { canvas } = drawImage(await createImageBitmap(getFile(uri)), maxLongEdge);
        const content = await canvas.convertToBlob({ type: 'image/jpeg', quality });
        return {
            uri: createFileUrl(content, 'resized.jpg'),
            width: canvas.width,
            height: canvas.height,
            byteCount: content.size,
        };
    },
};

function chooseImageFile(): Promise<File | undefined> {
    return new Promise((resolve) => {
        const input = Object.assign(document.createElement('input'), { type: 'file', accept: 'image/*' });
        input.addEventListener('change', () => resolve(input.files?.[0]));
        input.addEventListener('cancel', () => resolve(undefined));
        input.click();
    });
}

export const imagePicker: ImagePicker = {
    async pickImage() {
        if (getPermissionStatus('photoPicker') === 'denied') {
            return { status: 'denied' };
        }
        const file = await chooseImageFile();
        return file ? { status: 'picked', uri: createFileUrl(file, file.name) } : { status: 'cancelled' };
    },
    getPendingImageUri: async () => null,
};
