import { useState } from 'react';

import { Sheet } from '../../components/molecules/Sheet';
import { useTranslation } from '../../i18n/useTranslation';
import { DiscardUploadChoices } from './DiscardUploadChoices';
import type { UploadEntry } from './uploadEntry';

export interface DiscardUploadSheetProps {
    /** The sheet is visible while there is an entry. */
    entry: UploadEntry | undefined;
    onClose(): void;
}

export function DiscardUploadSheet({ entry, onClose }: DiscardUploadSheetProps) {
    const { t } = useTranslation();
    // Keeps the content while the sheet closes.
    const [shownEntry, setShownEntry] = useState(entry);
    if (entry !== undefined && entry !== shownEntry) {
        setShownEntry(entry);
    }

    return (
        <Sheet
            visible={entry !== undefined}
            title={t('uploads.discardTitle')}
            description={t('uploads.discardDescription')}
            onClose={onClose}
        >
            {shownEntry && <DiscardUploadChoices key={shownEntry.id} entry={shownEntry} onCancel={onClose} />}
        </Sheet>
    );
}
