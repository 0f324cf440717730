import type { TranslationKey } from '../../i18n/translate';
import { useTranslation } from '../../i18n/useTranslation';
import { isDiskFull } from '../../services/isDiskFull';
import { useServices } from '../../services/ServicesContext';

/** Returns a function that explains a failed download: a full disk where that is the cause, otherwise `key`'s text. */
export function useFailureMessage(): (key: TranslationKey) => string {
    const { t } = useTranslation();
    const { photoFiles } = useServices();

    return (key) => t(isDiskFull(photoFiles) ? 'downloads.diskFull' : key);
}
