import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';

import { getErrorMessage } from '../../api/errorMessage';
import type { Photo } from '../../api/types';
import { Button } from '../../components/molecules/Button';
import { Notice } from '../../components/molecules/Notice';
import { Sheet } from '../../components/molecules/Sheet';
import { useShowToast } from '../../components/molecules/Toast';
import { useTranslation } from '../../i18n/useTranslation';
import { useReportPhoto, type ReportReason } from './moderationQueries';
import { ReportReasonList } from './ReportReasonList';

export interface ReportSheetProps {
    photo: Photo;
    visible: boolean;
    onClose(): void;
    /** Called after `onClose`, once the photo is hidden. */
    onDone(): void;
}

export function ReportSheet({ photo, visible, onClose, onDone }: ReportSheetProps) {
    const { t } = useTranslation();
    const showToast = useShowToast();
    const report = useReportPhoto(photo);
    const [reason, setReason] = useState<ReportReason | null>(null);

    function handleReported() {
        showToast(t('moderation.report.done'));
        onClose();
        onDone();
    }

    function resetForm() {
        setReason(null);
        report.reset();
    }

    return (
        <Sheet
            visible={visible}
            title={t('moderation.report.title')}
            description={t('moderation.report.description')}
            onClose={onClose}
            onClosed={resetForm}
        >
            <ReportReasonList value={reason} onChange={setReason} />
            {report.error && <Notice tone='error' message={getErrorMessage(report.error, t)} />}
            <Button
                icon={Flag}
                label={t('moderation.report.confirm')}
                disabled={reason === null}
                loading={report.isPending}
                onPress={() => reason && report.mutate(reason, { onSuccess: handleReported })}
            />
        </Sheet>
    );
}
