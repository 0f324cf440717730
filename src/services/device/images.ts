import { File } from 'expo-file-system';
import { Image } from 'expo-image';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import type { ImageCache, ImagePicker, ImageResizer } from '../ports';
import { hasErrorCode } from './errors';

export const imageResizer: ImageResizer = {
    async resizeImage(uri, { maxLongEdge, quality }) {
        const context = ImageManipulator.manipulate(uri);
        // A decoded 48 megapixel photo takes about 200 MB, which must not wait for the garbage collector.
        const nativeObjects: { release(): void }[] = [context];
        try {
            // The first render applies the EXIF orientation, and so gives the displayed width and height.
            let image = await context.renderAsync();
            nativeObjects.push(image);
            if (Math.max(image.width, image.height) > maxLongEdge) {
                const size = image.width >= image.height ? { width: maxLongEdge } : { height: maxLongEdge };
                image = await context.resize(size).renderAsync();
                nativeObjects.push(image);
            }
            const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
            return { uri: saved.uri, width: saved.width, height: saved.height, byteCount: new File(saved.uri).size };
        } finally {
            nativeObjects.forEach((nativeObject) => nativeObject.release());
        }
    },
};

export const imagePicker: ImagePicker = {
    async pickImage() {
        try {
            // The system picker runs outside the app, so it needs no permission to read the library.
            const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images', quality: 1 });
            const uri = assets?.[0]?.uri;
            return uri === undefined ? { status: 'cancelled' } : { status: 'picked', uri };
        } catch (error) {
            if (hasErrorCode(error, 'ERR_USER_REJECTED_PERMISSIONS')) {
                return { status: 'denied' };
            }
            throw error;
        }
    },

    async getPendingImageUri() {
        const result = await getPendingResultAsync();
        return result && 'assets' in result ? (result.assets?.[0]?.uri ?? null) : null;
    },
};

export const imageCache: ImageCache = {
    writeImage: (cacheKey, uri) => Image.writeToCacheAsync(uri, cacheKey),
    clear: async () => void (await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()])),
};
