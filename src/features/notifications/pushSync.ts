import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '../../api/ConnectionProvider';
import { useTranslation } from '../../i18n/useTranslation';
import { useServices } from '../../services/ServicesContext';
import { useUpdateUser, useUser } from '../session/userQueries';
import { useNotificationPermission } from './permissionQueries';

/** Null without the permission or without push, and undefined until that is known. */
function usePushToken(): string | null | undefined {
    const { pushService } = useServices();
    const permission = useNotificationPermission();

    return useQuery({
        queryKey: ['pushToken', permission],
        queryFn: async () => (permission === 'granted' ? pushService.register() : null),
        enabled: permission !== undefined,
        // Registering once per launch is enough.
        staleTime: 'static',
        meta: { isPersisted: false },
    }).data;
}

/** Sends the push token once per launch, and clears it when push has stopped working. Retries on reconnect. */
export function usePushTokenSync() {
    const isOnline = useIsOnline();
    const { data: user } = useUser();
    const pushToken = usePushToken();
    const { mutate: updateUser, isSuccess, variables } = useUpdateUser();
    const sentToken = isSuccess ? variables.pushToken : undefined;
    const isOutdated = pushToken === null ? user?.pushEnabled === true : pushToken !== sentToken;

    useEffect(() => {
        if (isOnline && isOutdated && pushToken !== undefined) {
            updateUser({ pushToken });
        }
    }, [isOnline, isOutdated, pushToken, updateUser]);
}

/** The server writes its reminder in the user's `locale`. A language chosen offline is sent on reconnect. */
export function useLocaleSync() {
    const isOnline = useIsOnline();
    const { locale } = useTranslation();
    const serverLocale = useUser().data?.locale;
    const { mutate: updateUser } = useUpdateUser();

    useEffect(() => {
        if (isOnline && serverLocale !== undefined && serverLocale !== locale) {
            updateUser({ locale });
        }
    }, [isOnline, serverLocale, locale, updateUser]);
}
