import { useEffect, useRef } from 'react';

import { useClockValue, useConnection } from '../../api/ConnectionProvider';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/ServicesContext';
import { SECOND_MS } from '../../utils/duration';
import { useEvents } from '../events/eventQueries';
import { useUser } from '../session/userQueries';
import { isUploadPending } from '../uploads/uploadEntry';
import { useUploadEntries } from '../uploads/UploadQueueProvider';
import { useNotificationPermission } from './permissionQueries';
import { planNotifications } from './planNotifications';

/** Cancels nothing on unmount, which also happens when Android closes the app. `endSession` cancels them. */
export function useScheduledNotifications() {
    const { localNotifications } = useServices();
    const { serverClock } = useConnection();
    const { t } = useTranslation();
    const permission = useNotificationPermission();
    const { data: events } = useEvents();
    const { data: user } = useUser();
    const uploadEntries = useUploadEntries();
    // Whole seconds, so that small corrections reschedule nothing. Rounded down, so that nothing fires early.
    const clockOffsetMs = useClockValue(() => Math.floor(serverClock.getOffsetMs() / SECOND_MS) * SECOND_MS);
    const scheduledPlanJson = useRef<string | null>(null);

    useEffect(() => {
        // Until both are known, the notifications of the previous launch stand.
        if (events === undefined || permission === undefined) {
            return;
        }
        const pendingUploads = uploadEntries.filter(isUploadPending);
        const now = serverClock.getNow();
        const plan =
            permission === 'granted' ? planNotifications({ events, pendingUploads, user, now, clockOffsetMs, t }) : [];

        // Events change with every new photo, and the plan rarely does.
        const planJson = JSON.stringify(plan);
        if (planJson !== scheduledPlanJson.current) {
            scheduledPlanJson.current = planJson;
            localNotifications.replaceScheduled(plan).catch(() => {
                // Makes the next change try again.
                scheduledPlanJson.current = null;
            });
        }
    }, [localNotifications, serverClock, permission, events, user, uploadEntries, clockOffsetMs, t]);
}
