import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import type { PermissionStatus } from '../../services/ports';
import { useServices } from '../../services/ServicesContext';

const PERMISSION_KEY = ['notificationPermission'] as const;

/** Undefined until it has been read. Read again on each return to the app, since the system settings can change it. */
export function useNotificationPermission(): PermissionStatus | undefined {
    const { localNotifications } = useServices();
    return useQuery({
        queryKey: PERMISSION_KEY,
        queryFn: () => localNotifications.permission.getStatus(),
        networkMode: 'always',
        staleTime: 0,
        meta: { isPersisted: false },
    }).data;
}

export function useRequestNotificationPermission() {
    const { localNotifications } = useServices();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: () => localNotifications.permission.request(),
        onSuccess: (status) => queryClient.setQueryData(PERMISSION_KEY, status),
    });
}
