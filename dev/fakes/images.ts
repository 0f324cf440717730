import type {
    ImageCache,
    ImagePicker,
    ImageResizer,
    LocalImage,
    PhotoLibrary,
    PickResult,
    ResizeOptions,
} from '../../src/services/ports';
import { FakeDisk } from './storage';
import { FakePermission } from './system';

export class FakeImagePicker implements ImagePicker {
    /** The result of the next `pickImage` call. Without one, the user picks a new photo. */
    nextResult: PickResult | null = null;
    /** The photo that was picked while Android had destroyed the activity. It is reported once. */
    pendingImageUri: string | null = null;
    pickCount = 0;

    async pickImage(): Promise<PickResult> {
        this.pickCount += 1;
        const result = this.nextResult ?? { status: 'picked', uri: `file:///cache/picked-${this.pickCount}.heic` };
        this.nextResult = null;
        return result;
    }

    async getPendingImageUri(): Promise<string | null> {
        const uri = this.pendingImageUri;
        this.pendingImageUri = null;
        return uri;
    }
}

export class FakeImageResizer implements ImageResizer {
    readonly calls: { uri: string; options: ResizeOptions }[] = [];
    byteCount = 900_000;
    isImageReadable = true;

    constructor(private readonly disk = new FakeDisk()) {}

    async resizeImage(uri: string, options: ResizeOptions): Promise<LocalImage & { byteCount: number }> {
        if (!this.isImageReadable) {
            throw new Error(`${uri} cannot be decoded`);
        }
        this.disk.requireFreeSpace();
        this.calls.push({ uri, options });
        return {
            uri: `file:///cache/resized-${this.calls.length}.jpg`,
            width: options.maxLongEdge,
            height: options.maxLongEdge * 0.75,
            byteCount: this.byteCount,
        };
    }
}

export class FakeImageCache implements ImageCache {
    readonly uriByCacheKey = new Map<string, string>();
    clearCount = 0;

    async writeImage(cacheKey: string, uri: string): Promise<void> {
        this.uriByCacheKey.set(cacheKey, uri);
    }

    async clear(): Promise<void> {
        this.uriByCacheKey.clear();
        this.clearCount += 1;
    }
}

export class FakePhotoLibrary implements PhotoLibrary {
    readonly permission = new FakePermission();
    readonly savedUris: string[] = [];

    constructor(private readonly disk = new FakeDisk()) {}

    async requestPermission(): Promise<boolean> {
        return (await this.permission.request()) === 'granted';
    }

    async savePhoto(uri: string): Promise<void> {
        if (this.permission.status !== 'granted') {
            throw new Error(`Saving ${uri} needs the photo library permission, which is ${this.permission.status}`);
        }
        this.disk.requireFreeSpace();
        this.savedUris.push(uri);
    }
}
