import { ImageManipulator } from 'expo-image-manipulator';
import { getPendingResultAsync, launchImageLibraryAsync } from 'expo-image-picker';

import { imagePicker, imageResizer } from './images';

jest.mock('expo-image-manipulator', () => ({
    ImageManipulator: { manipulate: jest.fn() },
    SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('expo-image-picker', () => ({ getPendingResultAsync: jest.fn(), launchImageLibraryAsync: jest.fn() }));

const RESIZE_OPTIONS = { maxLongEdge: 2560, quality: 0.85 };

function arrangeImage(width, height) {
    const saveAsync = jest.fn(async () => ({ uri: 'file:///mock/cache/resized.jpg', width, height }));
    const image = { width, height, saveAsync, release: jest.fn() };
    const context = { renderAsync: async () => image, resize: jest.fn(() => context), release: jest.fn() };
    ImageManipulator.manipulate.mockReturnValue(context);
    return { context, image };
}

describe('resizeImage', () => {
    test.each([
        [4032, 3024, { width: 2560 }],
        [3024, 4032, { height: 2560 }],
    ])('limits the long edge of a %d x %d photo', async (width, height, expectedSize) => {
        const { context } = arrangeImage(width, height);

        await imageResizer.resizeImage('file:///photo.jpg', RESIZE_OPTIONS);

        expect(context.resize).toHaveBeenCalledWith(expectedSize);
    });

    test('never upscales', async () => {
        const { context } = arrangeImage(800, 600);

        await imageResizer.resizeImage('file:///photo.jpg', RESIZE_OPTIONS);

        expect(context.resize).not.toHaveBeenCalled();
    });

    test('re-encodes a small photo too, because it may be HEIC', async () => {
        const { image } = arrangeImage(800, 600);

        await imageResizer.resizeImage('file:///photo.jpg', RESIZE_OPTIONS);

        expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.85 });
    });

    test('releases the decoded image when saving fails', async () => {
        const { context, image } = arrangeImage(800, 600);
        image.saveAsync.mockRejectedValue(new Error('No space left'));

        await expect(imageResizer.resizeImage('file:///photo.jpg', RESIZE_OPTIONS)).rejects.toThrow('No space left');

        expect(image.release).toHaveBeenCalled();
        expect(context.release).toHaveBeenCalled();
    });
});

describe('pickImage', () => {
    test.each([
        [
            { canceled: false, assets: [{ uri: 'file:///a.heic' }] },
            { status: 'picked', uri: 'file:///a.heic' },
        ],
        [{ canceled: true, assets: null }, { status: 'cancelled' }],
    ])('maps %j', async (result, expected) => {
        launchImageLibraryAsync.mockResolvedValue(result);

        await expect(imagePicker.pickImage()).resolves.toEqual(expected);
    });

    test('reports a refused permission as denied', async () => {
        launchImageLibraryAsync.mockRejectedValue(
            Object.assign(new Error(), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
        );

        await expect(imagePicker.pickImage()).resolves.toEqual({ status: 'denied' });
    });

    test('rejects when the photo cannot be read', async () => {
        launchImageLibraryAsync.mockRejectedValue(new Error('Failed to read picked image'));

        await expect(imagePicker.pickImage()).rejects.toThrow('Failed to read picked image');
    });
});

test.each([
    [{ canceled: false, assets: [{ uri: 'file:///a.jpg' }] }, 'file:///a.jpg'],
    [{ canceled: true, assets: null }, null],
    [{ code: 'ERR_FAILED_TO_READ_FILE', message: 'Failed' }, null],
    [null, null],
])('the pending picker result %j gives %s', async (result, expected) => {
    getPendingResultAsync.mockResolvedValue(result);

    await expect(imagePicker.getPendingImageUri()).resolves.toBe(expected);
});
