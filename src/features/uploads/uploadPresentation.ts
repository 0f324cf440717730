import type { LucideIcon } from 'lucide-react-native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Clock from 'lucide-react-native/icons/clock';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';

import { getErrorCodeMessage } from '../../api/errorMessage';
import type { Translate } from '../../i18n/translate';
import { colors } from '../../theme';
import type { UploadEntry, UploadStatus } from './uploadEntry';

/** An entry's status as the guest sees it. */
export type UploadPhase = UploadStatus | 'offline' | 'retrying';

export const PHASE_APPEARANCES: Record<UploadPhase, { icon: LucideIcon; color: string }> = {
    preparing: { icon: ArrowUp, color: colors.warning },
    queued: { icon: Clock, color: colors.warning },
    uploading: { icon: ArrowUp, color: colors.warning },
    offline: { icon: Clock, color: colors.warning },
    retrying: { icon: RotateCw, color: colors.warning },
    failed: { icon: CircleAlert, color: colors.errorText },
    refused: { icon: X, color: colors.errorText },
};

export function getUploadPhase(entry: UploadEntry, isOnline: boolean): UploadPhase {
    // Reconnecting restarts a failed upload, so offline it is waiting like any other.
    if (!isOnline && entry.isResized && entry.status !== 'refused') {
        return 'offline';
    }
    return entry.status === 'queued' && entry.retryAt !== null ? 'retrying' : entry.status;
}

/** Whether the photo is on its way and needs neither attention nor an explanation. */
export function isProgressing(phase: UploadPhase): boolean {
    return phase === 'preparing' || phase === 'queued' || phase === 'uploading';
}

/** Says why a photo has not arrived, and what happens next. */
export function getUploadExplanation(entry: UploadEntry, phase: UploadPhase, t: Translate): string | null {
    if (phase === 'offline') {
        return t('uploads.reasons.offline');
    }
    if (entry.lastError === null || isProgressing(phase)) {
        return null;
    }
    switch (entry.lastError) {
        case 'disk_full':
        case 'unreadable_file':
        case 'photo_removed':
        case 'task_closed':
        case 'task_not_open':
        case 'ratings_locked':
        case 'access_denied':
            return t(`uploads.reasons.${entry.lastError}`);
        case 'network':
            return t('uploads.reasons.network');
        default:
            return getErrorCodeMessage(entry.lastError, t);
    }
}
