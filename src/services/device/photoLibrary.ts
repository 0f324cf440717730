import { Asset, requestPermissionsAsync } from 'expo-media-library';

import type { PhotoLibrary } from '../ports';

const IS_WRITE_ONLY = true;

export const photoLibrary: PhotoLibrary = {
    requestPermission: async () => (await requestPermissionsAsync(IS_WRITE_ONLY)).granted,
    savePhoto: async (uri) => void (await Asset.create(uri)),
};
