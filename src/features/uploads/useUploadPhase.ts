import { useIsOnline } from '../../api/ConnectionProvider';
import { useTranslation } from '../../i18n/useTranslation';
import type { UploadEntry } from './uploadEntry';
import { getUploadExplanation, getUploadPhase, PHASE_APPEARANCES } from './uploadPresentation';
import { useUploadPercentage } from './UploadQueueProvider';

/** Re-renders with the upload's progress, so it belongs in a small component. */
export function useUploadPhase(entry: UploadEntry) {
    const { t } = useTranslation();
    const phase = getUploadPhase(entry, useIsOnline());
    const percentage = useUploadPercentage(entry.id);

    return {
        ...PHASE_APPEARANCES[phase],
        phase,
        percentage,
        label: t(`uploads.phases.${phase}`, { percentage }),
        explanation: getUploadExplanation(entry, phase, t),
    };
}
