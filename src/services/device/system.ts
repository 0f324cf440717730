import { setStringAsync } from 'expo-clipboard';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import * as Linking from 'expo-linking';
import { getLocales } from 'expo-localization';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { openBrowserAsync } from 'expo-web-browser';
import { Share } from 'react-native';

import { colors } from '../../theme';
import type { Links, Printing, Sharing, SystemSettings } from '../ports';
import { hasErrorCode } from './errors';

/** iOS identifies a file's type by a uniform type identifier, Android by a MIME type. */
const UNIFORM_TYPE_IDENTIFIERS = { 'image/jpeg': 'public.jpeg', 'application/zip': 'public.zip-archive' };

/** In points. The library's default is US Letter. */
const A4_PAGE_SIZE = { width: 595, height: 842 };

export const sharing: Sharing = {
    shareFile: (uri, mimeType) => shareAsync(uri, { mimeType, UTI: UNIFORM_TYPE_IDENTIFIERS[mimeType] }),
    shareText: async (message) => void (await Share.share({ message })),
    copyText: async (text) => void (await setStringAsync(text)),
};

export const printing: Printing = {
    async printHtml(html) {
        const { uri } = await printToFileAsync({ html, ...A4_PAGE_SIZE });
        try {
            await printAsync({ uri });
        } catch (error) {
            // iOS rejects when the user closes the dialog without printing.
            if (!hasErrorCode(error, 'ERR_PRINT_INCOMPLETE')) {
                throw error;
            }
        }
    },
};

export const systemSettings: SystemSettings = {
    openSettings: Linking.openSettings,
    getLanguageCodes: () => getLocales().flatMap(({ languageCode }) => languageCode ?? []),
    keepScreenAwake() {
        // Both calls reject on Android without an activity, when there is no screen to keep awake.
        activateKeepAwakeAsync().catch(() => undefined);
        return () => void deactivateKeepAwake().catch(() => undefined);
    },
};

export const links: Links = {
    getInitialUrl: Linking.getInitialURL,
    subscribe(listener) {
        const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
        return () => subscription.remove();
    },
    async openWebPage(url) {
        await openBrowserAsync(url, { toolbarColor: colors.background, controlsColor: colors.primary });
    },
};
