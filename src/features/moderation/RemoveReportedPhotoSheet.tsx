import { getErrorMessage } from '../../api/errorMessage';
import type { Photo } from '../../api/types';
import { ConfirmSheet } from '../../components/molecules/ConfirmSheet';
import { useShowToast } from '../../components/molecules/Toast';
import { useTranslation } from '../../i18n/useTranslation';
import { useDeletePhoto } from '../photos/photoQueries';
import { useResolveReport } from './moderationQueries';

export interface RemoveReportedPhotoSheetProps {
    photo: Photo;
    visible: boolean;
    onClose(): void;
}

export function RemoveReportedPhotoSheet({ photo, visible, onClose }: RemoveReportedPhotoSheetProps) {
    const { t } = useTranslation();
    const showToast = useShowToast();
    const deletion = useDeletePhoto(photo.eventId);
    const resolveReport = useResolveReport(photo.eventId);

    function handleRemoved() {
        resolveReport(photo.id);
        showToast(t('moderation.reportedPhotos.removed'));
        onClose();
    }

    return (
        <ConfirmSheet
            visible={visible}
            title={t('moderation.reportedPhotos.removeTitle')}
            description={t('moderation.reportedPhotos.removeDescription', { name: photo.authorName })}
            confirmLabel={t('moderation.reportedPhotos.removeConfirm')}
            loading={deletion.isPending}
            errorMessage={deletion.error ? getErrorMessage(deletion.error, t) : undefined}
            onConfirm={() => deletion.mutate(photo.id, { onSuccess: handleRemoved })}
            onClose={onClose}
        />
    );
}
