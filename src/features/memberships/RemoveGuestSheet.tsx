import { getErrorMessage } from '../../api/errorMessage';
import { ConfirmSheet } from '../../components/molecules/ConfirmSheet';
import { useShowToast } from '../../components/molecules/Toast';
import { useTranslation } from '../../i18n/useTranslation';
import { useRemoveGuest, type Membership } from './membershipQueries';

export interface RemoveGuestSheetProps {
    eventId: string;
    guest: Membership;
    visible: boolean;
    onClose(): void;
}

export function RemoveGuestSheet({ eventId, guest, visible, onClose }: RemoveGuestSheetProps) {
    const { t } = useTranslation();
    const showToast = useShowToast();
    const removal = useRemoveGuest(eventId);

    function handleRemoved() {
        showToast(t('settings.removeGuest.done', { name: guest.displayName }));
        onClose();
    }

    return (
        <ConfirmSheet
            visible={visible}
            title={t('settings.removeGuest.title', { name: guest.displayName })}
            description={t('settings.removeGuest.description')}
            confirmLabel={t('settings.removeGuest.confirm')}
            loading={removal.isPending}
            errorMessage={removal.error ? getErrorMessage(removal.error, t) : undefined}
            onConfirm={() => removal.mutate(guest.id, { onSuccess: handleRemoved })}
            onClose={onClose}
        />
    );
}
