import { getErrorMessage } from '../../api/errorMessage';
import type { Event } from '../../api/types';
import { ConfirmSheet } from '../../components/molecules/ConfirmSheet';
import { useShowToast } from '../../components/molecules/Toast';
import { useTranslation } from '../../i18n/useTranslation';
import { useEventStatus } from '../events/eventStatus';
import { useLeaveEvent } from './membershipQueries';

export interface LeaveEventSheetProps {
    event: Event;
    visible: boolean;
    onClose(): void;
}

export function LeaveEventSheet({ event, visible, onClose }: LeaveEventSheetProps) {
    const { t } = useTranslation();
    const showToast = useShowToast();
    const isExpired = useEventStatus(event) === 'purged';
    const descriptionKey = isExpired ? 'profile.leave.expiredDescription' : 'profile.leave.description';
    const leaving = useLeaveEvent(event, () => {
        showToast(t('profile.leave.done', { name: event.name }));
        onClose();
    });

    return (
        <ConfirmSheet
            visible={visible}
            title={t('profile.leave.title')}
            description={t(descriptionKey, { name: event.name })}
            confirmLabel={t('profile.leave.confirm')}
            loading={leaving.isPending}
            errorMessage={leaving.error ? getErrorMessage(leaving.error, t) : undefined}
            onConfirm={leaving.mutate}
            onClose={onClose}
        />
    );
}
