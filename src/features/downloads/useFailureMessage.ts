import type { TranslationKey } from '../../i18n/translate';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/ServicesContext';

const LOW_DISK_BYTE_COUNT = 50_000_000;

/** Returns a function that explains a failed download: a full disk where that is the cause, otherwise `key`'s text. */
export function useFailureMessage(): (key: TranslationKey) => string {
    const { t } = useTranslation();
    const { photoFiles } = useServices();

    return (key) => t(photoFiles.getAvailableByteCount() < LOW_DISK_BYTE_COUNT ? 'downloads.diskFull' : key);
}
