import { ConfirmSheet } from '../../components/molecules/ConfirmSheet';
import { useTranslation } from '../../i18n/useTranslation';
import type { UploadEntry } from './uploadEntry';
import { useUploadQueue } from './UploadQueueProvider';

export interface DiscardUploadSheetProps {
    /** The sheet is visible while there is an entry. */
    entry: UploadEntry | undefined;
    onClose(): void;
}

export function DiscardUploadSheet({ entry, onClose }: DiscardUploadSheetProps) {
    const { t } = useTranslation();
    const queue = useUploadQueue();

    return (
        <ConfirmSheet
            visible={entry !== undefined}
            title={t('uploads.discardTitle')}
            description={t('uploads.discardDescription')}
            confirmLabel={t('uploads.discardConfirm')}
            onConfirm={() => entry && queue.discardUpload(entry.id)}
            onClose={onClose}
        />
    );
}
