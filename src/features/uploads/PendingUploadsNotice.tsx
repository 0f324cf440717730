import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import { useState } from 'react';

import { useIsOnline } from '../../api/ConnectionProvider';
import { Notice } from '../../components/molecules/Notice';
import { useTranslation } from '../../i18n/useTranslation';
import { getUploadPhase, isProgressing, type UploadPhase } from './uploadPresentation';
import { useIsUploadQueuePersisted, useUploadEntries } from './UploadQueueProvider';
import { UploadsSheet } from './UploadsSheet';

export interface PendingUploadsNoticeProps {
    /** Limits the notice to one event. */
    eventId?: string;
}

const SUMMARY_APPEARANCES = {
    failed: { tone: 'error', icon: CloudAlert },
    waiting: { tone: 'warning', icon: CloudOff },
    sending: { tone: 'info', icon: CloudUpload },
} as const;

function summarizePhases(phases: UploadPhase[]): { kind: keyof typeof SUMMARY_APPEARANCES; count: number } {
    const failedCount = phases.filter((phase) => phase === 'failed' || phase === 'refused').length;
    if (failedCount > 0) {
        return { kind: 'failed', count: failedCount };
    }
    return { kind: phases.every(isProgressing) ? 'sending' : 'waiting', count: phases.length };
}

/** Says how many photos have not arrived, and opens "Your uploads". */
export function PendingUploadsNotice({ eventId }: PendingUploadsNoticeProps) {
    const { t } = useTranslation();
    const entries = useUploadEntries(eventId);
    const isOnline = useIsOnline();
    const isPersisted = useIsUploadQueuePersisted();
    const [isSheetVisible, setIsSheetVisible] = useState(false);

    const { kind, count } = summarizePhases(entries.map((entry) => getUploadPhase(entry, isOnline)));
    // In an event the task rows show ordinary progress, and a notice for every upload would make them jump.
    const isNoticeVisible = count > 0 && (eventId === undefined || kind !== 'sending');

    return (
        <>
            {isNoticeVisible && (
                <Notice
                    {...SUMMARY_APPEARANCES[kind]}
                    title={t(`uploads.notice.${kind}`, { count })}
                    message={isPersisted ? t('uploads.notice.message', { count }) : t('uploads.notPersisted')}
                    onPress={() => setIsSheetVisible(true)}
                />
            )}
            <UploadsSheet visible={isSheetVisible} entries={entries} onClose={() => setIsSheetVisible(false)} />
        </>
    );
}
