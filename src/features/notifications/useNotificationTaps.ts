import { useEffect } from 'react';

import { useAppNavigation } from '../../navigation/types';
import type { NotificationTarget } from '../../services/ports';
import { useServices } from '../../services/ServicesContext';

export function useNotificationTaps() {
    const { localNotifications, pushService } = useServices();
    const navigation = useAppNavigation();

    useEffect(() => {
        function openTarget({ eventId, taskId }: NotificationTarget) {
            // `pop` reuses an open event screen, so that going back leads to Home.
            navigation.navigate('Event', { eventId }, { pop: true });
            if (taskId !== undefined) {
                navigation.navigate('TaskDetail', { eventId, taskId });
            }
        }

        const unsubscribeFromLocal = localNotifications.onOpen(openTarget);
        const unsubscribeFromPush = pushService.onReminder(openTarget);
        return () => {
            unsubscribeFromLocal();
            unsubscribeFromPush();
        };
    }, [localNotifications, pushService, navigation]);
}
