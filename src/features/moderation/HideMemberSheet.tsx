import { getErrorMessage } from '../../api/errorMessage';
import type { Photo } from '../../api/types';
import { ConfirmSheet } from '../../components/molecules/ConfirmSheet';
import { useShowToast } from '../../components/molecules/Toast';
import { useTranslation } from '../../i18n/useTranslation';
import { useBlockAuthor } from './moderationQueries';

export interface HideMemberSheetProps {
    /** Any photo of the member to hide. */
    photo: Photo;
    visible: boolean;
    onClose(): void;
    /** Called after `onClose`, once the member's photos are hidden. */
    onDone(): void;
}

export function HideMemberSheet({ photo, visible, onClose, onDone }: HideMemberSheetProps) {
    const { t } = useTranslation();
    const showToast = useShowToast();
    const block = useBlockAuthor(photo);

    function handleHidden() {
        showToast(t('moderation.hide.done', { name: photo.authorName }));
        onClose();
        onDone();
    }

    return (
        <ConfirmSheet
            visible={visible}
            variant='primary'
            title={t('moderation.hide.title', { name: photo.authorName })}
            description={t('moderation.hide.description')}
            confirmLabel={t('moderation.hide.confirm')}
            loading={block.isPending}
            errorMessage={block.error ? getErrorMessage(block.error, t) : undefined}
            onConfirm={() => block.mutate(undefined, { onSuccess: handleHidden })}
            onClose={onClose}
            onClosed={block.reset}
        />
    );
}
