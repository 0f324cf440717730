import { requestPermissionsAsync } from 'expo-media-library';

import { toPermissionStatus } from './permissions';
import { photoLibrary } from './photoLibrary';

jest.mock('expo-media-library', () => ({ requestPermissionsAsync: jest.fn(async () => ({ granted: true })) }));

test.each([
    [{ status: 'granted', granted: true, canAskAgain: true }, 'granted'],
    [{ status: 'undetermined', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: true }, 'undetermined'],
    [{ status: 'denied', granted: false, canAskAgain: false }, 'denied'],
])('%j is %s', (response, expected) => {
    expect(toPermissionStatus(response)).toBe(expected);
});

test('saving a photo asks for write-only access', async () => {
    await photoLibrary.requestPermission();

    expect(requestPermissionsAsync).toHaveBeenCalledWith(true);
});
