import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { getEventKey } from '../../api/queryKeys';
import type { Event } from '../../api/types';
import { useShowToast } from '../../components/molecules/Toast';
import { useTranslation } from '../../i18n/useTranslation';
import { useAppNavigation } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { takeInterruptedPick } from './photoPicker';
import { useUploadQueue } from './UploadQueueProvider';
import { useSubmitPhoto } from './useSubmitPhoto';

/** Tells the queue of every event that arrives from the server, and queues a pick that Android interrupted. */
export function UploadCoordinator() {
    const { t } = useTranslation();
    const services = useServices();
    const navigation = useAppNavigation();
    const showToast = useShowToast();
    const queryClient = useQueryClient();
    const queue = useUploadQueue();
    const submitPhoto = useSubmitPhoto();

    useEffect(
        () =>
            queryClient.getQueryCache().subscribe((notification) => {
                if (notification.type !== 'updated' || notification.action.type !== 'success') {
                    return;
                }
                for (const eventId of new Set(queue.store.getState().entries.map((entry) => entry.eventId))) {
                    const event = queryClient.getQueryData<Event>(getEventKey(eventId, 'detail'));
                    if (event !== undefined && event === notification.query.state.data) {
                        queue.applyEvent(event);
                    }
                }
            }),
        [queryClient, queue],
    );

    const resumeInterruptedPick = useEffectEvent(async () => {
        const pick = await takeInterruptedPick(services);
        if (pick === null) {
            return;
        }
        const result = await submitPhoto(pick.target, pick.uri);
        const { eventId, taskId } = pick.target;
        navigation.navigate('Event', { eventId });
        navigation.navigate('TaskDetail', { eventId, taskId });
        if (!result.isQueued) {
            showToast(result.errorMessage, 'error');
        }
    });

    const reportPickerError = useEffectEvent(() => showToast(t('uploads.pickError'), 'error'));

    useEffect(() => {
        resumeInterruptedPick().catch(() => reportPickerError());
    }, []);

    return null;
}
