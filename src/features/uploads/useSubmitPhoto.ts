import { useCallback } from 'react';

import { useConnection } from '../../api/ConnectionProvider';
import type { Task } from '../../api/types';
import { useTranslation } from '../../i18n/useTranslation';
import { isDiskFull } from '../../services/isDiskFull';
import { useServices } from '../../services/ServicesContext';
import type { UploadTarget } from './uploadEntry';
import { useUploadQueue } from './UploadQueueProvider';

export type SubmitResult = { isQueued: true } | { isQueued: false; errorMessage: string };

export function getUploadTarget(task: Task): UploadTarget {
    return { eventId: task.eventId, taskId: task.id, taskTitle: task.title, closesAt: task.closesAt };
}

/** Hands a photo to the upload queue. A photo that is not queued stays at `uri`. */
export function useSubmitPhoto(): (target: UploadTarget, uri: string) => Promise<SubmitResult> {
    const { t } = useTranslation();
    const { photoFiles } = useServices();
    const { serverClock } = useConnection();
    const queue = useUploadQueue();

    return useCallback(
        async (target, uri) => {
            // A late photo would be refused, after replacing a queued one that the grace period still covers.
            if (serverClock.getNow() >= Date.parse(target.closesAt)) {
                return { isQueued: false, errorMessage: t('errors.task_closed') };
            }
            try {
                await queue.enqueueUpload(target, uri);
                return { isQueued: true };
            } catch {
                const errorMessage = t(`uploads.reasons.${isDiskFull(photoFiles) ? 'disk_full' : 'unreadable_file'}`);
                return { isQueued: false, errorMessage };
            }
        },
        [queue, photoFiles, serverClock, t],
    );
}
