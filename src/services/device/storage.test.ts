import * as SecureStore from 'expo-secure-store';

import { tokenStorage } from './storage';

jest.mock('react-native-mmkv', () => ({ createMMKV: jest.fn() }));
jest.mock('expo-secure-store', () => ({ AFTER_FIRST_UNLOCK: 0, getItemAsync: jest.fn(), setItemAsync: jest.fn() }));

test('the token stays readable while the phone is locked', async () => {
    await tokenStorage.writeToken('token');

    expect(SecureStore.setItemAsync).toHaveBeenCalledWith('sessionToken', 'token', {
        keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK,
    });
});

test('a keychain error is not mistaken for a missing token', async () => {
    SecureStore.getItemAsync.mockRejectedValue(new Error('User interaction is not allowed'));

    await expect(tokenStorage.readToken()).rejects.toThrow('User interaction is not allowed');
});
