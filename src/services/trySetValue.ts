import type { KeyValueStorage } from './ports';

/** For a value that the app can do without. Returns false when a full disk refuses the write. */
export function trySetValue(storage: KeyValueStorage, key: string, value: string): boolean {
    try {
        storage.set(key, value);
        return true;
    } catch {
        return false;
    }
}
