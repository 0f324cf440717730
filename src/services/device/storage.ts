import * as SecureStore from 'expo-secure-store';
import { createMMKV } from 'react-native-mmkv';

import type { KeyValueStorage, TokenStorage } from '../ports';

const TOKEN_KEY = 'sessionToken';

// With the default, WHEN_UNLOCKED, a read fails when iOS wakes the app for a finished upload while the phone is locked.
const KEYCHAIN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK };

export const tokenStorage: TokenStorage = {
    readToken: () => SecureStore.getItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
    writeToken: (token) => SecureStore.setItemAsync(TOKEN_KEY, token, KEYCHAIN_OPTIONS),
    deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, KEYCHAIN_OPTIONS),
};

export function createKeyValueStorage(): KeyValueStorage {
    const storage = createMMKV();
    return {
        get: (key) => storage.getString(key),
        set: (key, value) => storage.set(key, value),
        remove: (key) => void storage.remove(key),
    };
}
