import CloudCheck from 'lucide-react-native/icons/cloud-check';
import { useState } from 'react';

import { Notice } from '../../components/molecules/Notice';
import { Sheet } from '../../components/molecules/Sheet';
import { StateMessage } from '../../components/molecules/StateMessage';
import { useTranslation } from '../../i18n/useTranslation';
import { colors } from '../../theme';
import { DiscardUploadChoices } from './DiscardUploadChoices';
import type { UploadEntry } from './uploadEntry';
import { useIsUploadQueuePersisted } from './UploadQueueProvider';
import { UploadRow } from './UploadRow';

export interface UploadsSheetProps {
    visible: boolean;
    entries: UploadEntry[];
    onClose(): void;
}

/** Lists the photos that have not arrived. The confirmation of a discard takes the list's place in the same sheet. */
export function UploadsSheet({ visible, entries, onClose }: UploadsSheetProps) {
    const { t } = useTranslation();
    const isPersisted = useIsUploadQueuePersisted();
    const [discardId, setDiscardId] = useState<string | null>(null);
    const entryToDiscard = entries.find(({ id }) => id === discardId);
    const isEmpty = entries.length === 0;

    if (entryToDiscard) {
        return (
            <Sheet
                visible={visible}
                title={t('uploads.discardTitle')}
                description={t('uploads.discardDescription')}
                onClose={() => setDiscardId(null)}
            >
                <DiscardUploadChoices entry={entryToDiscard} onCancel={() => setDiscardId(null)} />
            </Sheet>
        );
    }

    return (
        <Sheet
            visible={visible}
            title={t('uploads.title')}
            description={isEmpty || !isPersisted ? undefined : t('uploads.description')}
            onClose={onClose}
        >
            {!isEmpty && !isPersisted && <Notice tone='error' message={t('uploads.notPersisted')} />}
            {entries.map((entry) => (
                <UploadRow key={entry.id} entry={entry} onDiscard={() => setDiscardId(entry.id)} />
            ))}
            {isEmpty && (
                <StateMessage
                    icon={CloudCheck}
                    color={colors.success}
                    title={t('uploads.emptyTitle')}
                    description={t('uploads.emptyDescription')}
                />
            )}
        </Sheet>
    );
}
