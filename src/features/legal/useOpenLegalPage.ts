import { getErrorMessage } from '../../api/errorMessage';
import { useShowToast } from '../../components/molecules/Toast';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/ServicesContext';

export type LegalPage = 'terms' | 'privacy' | 'imprint';

/** Returns a function that opens one of the server's legal pages in the app's language. */
export function useOpenLegalPage(): (page: LegalPage) => void {
    const { apiBaseUrl, links } = useServices();
    const { t, locale } = useTranslation();
    const showToast = useShowToast();

    return (page) => {
        links
            .openWebPage(`${apiBaseUrl}/legal/${page}?locale=${locale}`)
            .catch((error: unknown) => showToast(getErrorMessage(error, t), 'error'));
    };
}
