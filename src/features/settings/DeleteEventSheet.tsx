import { getErrorMessage } from '../../api/errorMessage';
import type { Event } from '../../api/types';
import { ConfirmSheet } from '../../components/molecules/ConfirmSheet';
import { useShowToast } from '../../components/molecules/Toast';
import { useTranslation } from '../../i18n/useTranslation';
import { useDeleteEvent } from './settingsQueries';

export interface DeleteEventSheetProps {
    event: Event;
    visible: boolean;
    onClose(): void;
    onDeleted(): void;
}

export function DeleteEventSheet({ event, visible, onClose, onDeleted }: DeleteEventSheetProps) {
    const { t } = useTranslation();
    const showToast = useShowToast();
    const deletion = useDeleteEvent(event.id, () => {
        showToast(t('settings.deleteEvent.done'));
        onDeleted();
    });

    return (
        <ConfirmSheet
            visible={visible}
            title={t('settings.deleteEvent.title')}
            description={t('settings.deleteEvent.description', { name: event.name })}
            confirmLabel={t('settings.deleteEvent.confirm')}
            loading={deletion.isPending}
            errorMessage={deletion.error ? getErrorMessage(deletion.error, t) : undefined}
            onConfirm={deletion.mutate}
            onClose={onClose}
            onClosed={deletion.reset}
        />
    );
}
