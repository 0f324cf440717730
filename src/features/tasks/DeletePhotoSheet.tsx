import { getErrorMessage } from '../../api/errorMessage';
import type { Photo } from '../../api/types';
import { ConfirmSheet } from '../../components/molecules/ConfirmSheet';
import { useShowToast } from '../../components/molecules/Toast';
import { useTranslation } from '../../i18n/useTranslation';
import { useDeletePhoto } from '../photos/photoQueries';

export interface DeletePhotoSheetProps {
    eventId: string;
    /** The sheet is visible while there is a photo. */
    photo: Photo | null;
    onClose(): void;
}

export function DeletePhotoSheet({ eventId, photo, onClose }: DeletePhotoSheetProps) {
    const { t } = useTranslation();
    const showToast = useShowToast();
    const deletion = useDeletePhoto(eventId);

    function handleDeleted() {
        onClose();
        showToast(t('tasks.deleted'));
    }

    return (
        <ConfirmSheet
            visible={photo !== null}
            title={t('tasks.deleteTitle')}
            description={t('tasks.deleteDescription')}
            confirmLabel={t('tasks.deleteConfirm')}
            loading={deletion.isPending}
            errorMessage={deletion.error ? getErrorMessage(deletion.error, t) : undefined}
            onConfirm={() => photo && deletion.mutate(photo.id, { onSuccess: handleDeleted })}
            onClose={onClose}
            onClosed={deletion.reset}
        />
    );
}
