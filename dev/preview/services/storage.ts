import { clear as clearFiles } from 'idb-keyval';

import type { KeyValueStorage, Permission, PermissionStatus, TokenStorage } from '../../../src/services/ports';
import type { FakeDisk } from '../../fakes/storage';
import { TOKEN_STORAGE_KEY, type PermissionName } from '../previewDevice';

const APP_KEY_PREFIX = 'app.';

export function createKeyValueStorage(disk: FakeDisk): KeyValueStorage {
    return {
        get: (key) => localStorage.getItem(APP_KEY_PREFIX + key) ?? undefined,
        set(key, value) {
            disk.requireFreeSpace();
            localStorage.setItem(APP_KEY_PREFIX + key, value);
        },
        remove: (key) => localStorage.removeItem(APP_KEY_PREFIX + key),
    };
}

export const tokenStorage: TokenStorage = {
    readToken: async () => localStorage.getItem(TOKEN_STORAGE_KEY),
    writeToken: async (token) => localStorage.setItem(TOKEN_STORAGE_KEY, token),
    deleteToken: async () => localStorage.removeItem(TOKEN_STORAGE_KEY),
};

/** Deletes the token, the app's stored values and its files, as a reinstall would. */
export async function clearAppData(): Promise<void> {
    Object.keys(localStorage)
        .filter((key) => key.startsWith(APP_KEY_PREFIX))
        .forEach((key) => localStorage.removeItem(key));
    await tokenStorage.deleteToken();
    await clearFiles();
}

export function getPermissionStatus(name: PermissionName): PermissionStatus {
    const status = localStorage.getItem(`preview.permission.${name}`);
    return status === 'granted' || status === 'denied' ? status : 'undetermined';
}

export function setPermissionStatus(name: PermissionName, status: PermissionStatus): void {
    localStorage.setItem(`preview.permission.${name}`, status);
}

let arePromptsDismissed = false;

export function dismissPrompts(): void {
    arePromptsDismissed = true;
}

/** The simulated user accepts every prompt, until `dismissPrompts` is called. */
export function createPermission(name: PermissionName): Permission {
    return {
        getStatus: async () => getPermissionStatus(name),
        async request() {
            if (getPermissionStatus(name) === 'undetermined' && !arePromptsDismissed) {
                setPermissionStatus(name, 'granted');
            }
            return getPermissionStatus(name);
        },
    };
}
