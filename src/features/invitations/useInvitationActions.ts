import { useMutation } from '@tanstack/react-query';

import { getErrorMessage } from '../../api/errorMessage';
import type { Event } from '../../api/types';
import { useShowToast } from '../../components/molecules/Toast';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/ServicesContext';
import { getWebLink } from './joinCode';
import { renderTableCards } from './tableCards';

export interface InvitationActions {
    copyCode(): void;
    shareInvitation(): void;
    printCards(): void;
    isPrinting: boolean;
}

export function useInvitationActions(event: Event): InvitationActions {
    const translation = useTranslation();
    const { t, formatLongDate, formatTime } = translation;
    const { apiBaseUrl, sharing, printing } = useServices();
    const showToast = useShowToast();
    const { name, joinCode: code, startsAt } = event;
    const url = getWebLink(apiBaseUrl, code);
    const date = `${formatLongDate(startsAt)}, ${formatTime(startsAt)}`;

    function showError(error: unknown) {
        showToast(getErrorMessage(error, t), 'error');
    }

    const printCards = useMutation({
        mutationFn: () => printing.printHtml(renderTableCards(event, url, translation)),
        onError: showError,
    });

    return {
        copyCode: () => sharing.copyText(code).then(() => showToast(t('invitations.codeCopied')), showError),
        shareInvitation: () => sharing.shareText(t('invitations.message', { name, date, code, url })).catch(showError),
        printCards: () => printCards.mutate(),
        isPrinting: printCards.isPending,
    };
}
