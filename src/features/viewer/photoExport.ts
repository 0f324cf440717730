import { useMutation } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { getErrorMessage } from '../../api/errorMessage';
import { ApiError, NetworkError } from '../../api/errors';
import type { Event, Photo } from '../../api/types';
import { useShowToast } from '../../components/molecules/Toast';
import type { TranslationKey } from '../../i18n/translate';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/ServicesContext';
import { getPhotoFileName } from '../photos/photoFileName';
import { fetchPhoto } from '../photos/photoQueries';
import { getPhotoUrl } from '../photos/photoSource';

/** Returns a function that downloads a photo's original to a named file, and resolves to that file's URI. */
function useDownloadOriginal(event: Event): (photo: Photo) => Promise<string> {
    const api = useApi();
    const { apiBaseUrl, photoFiles } = useServices();

    return async ({ id }) => {
        // The cached URL may have expired.
        const photo = await fetchPhoto(api, id);
        return photoFiles.downloadFile({
            url: getPhotoUrl(apiBaseUrl, photo, 'original'),
            fileName: getPhotoFileName(event, photo),
        });
    };
}

function useShowExportError(deviceErrorKey: TranslationKey): (error: Error) => void {
    const { t } = useTranslation();
    const showToast = useShowToast();

    return (error) => {
        const isRequestError = error instanceof ApiError || error instanceof NetworkError;
        showToast(isRequestError ? getErrorMessage(error, t) : t(deviceErrorKey), 'error');
    };
}

/** Passes the file, never its URL, to the share sheet. The file is kept, because the receiving app reads it later. */
export function useSharePhoto(event: Event) {
    const { sharing } = useServices();
    const downloadOriginal = useDownloadOriginal(event);

    return useMutation({
        mutationFn: async (photo: Photo) => sharing.shareFile(await downloadOriginal(photo), 'image/jpeg'),
        onError: useShowExportError('photos.viewer.shareFailed'),
    });
}

/** Asks for the library permission at the moment of saving. `data` is 'denied' when it was refused. */
export function useSavePhoto(event: Event) {
    const { t } = useTranslation();
    const { photoFiles, photoLibrary } = useServices();
    const showToast = useShowToast();
    const downloadOriginal = useDownloadOriginal(event);

    return useMutation({
        mutationFn: async (photo: Photo): Promise<'saved' | 'denied'> => {
            if (!(await photoLibrary.requestPermission())) {
                return 'denied';
            }
            const uri = await downloadOriginal(photo);
            try {
                await photoLibrary.savePhoto(uri);
            } finally {
                await photoFiles.deleteDownload(uri);
            }
            showToast(t('photos.viewer.saved'));
            return 'saved';
        },
        onError: useShowExportError('photos.viewer.saveFailed'),
    });
}
