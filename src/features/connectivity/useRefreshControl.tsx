import { useState, type ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useConnection, useIsOnline } from '../../api/ConnectionProvider';
import { colors } from '../../theme';

/** Returns a list's `refreshControl`. It spins for the user's own pull, never for a background refetch. */
export function useRefreshControl(refresh: () => Promise<unknown>): ReactElement<RefreshControlProps> {
    const { connectivity } = useConnection();
    const isOnline = useIsOnline();
    const [isRefreshing, setIsRefreshing] = useState(false);

    async function handleRefresh() {
        setIsRefreshing(true);
        try {
            // A refetch started while offline is paused, and would keep the spinner turning until the network returns.
            if (isOnline || (await connectivity.probeApi())) {
                await refresh();
            }
        } finally {
            setIsRefreshing(false);
        }
    }

    return (
        <RefreshControl
            refreshing={isRefreshing && isOnline}
            onRefresh={handleRefresh}
            tintColor={colors.secondaryText}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
        />
    );
}
