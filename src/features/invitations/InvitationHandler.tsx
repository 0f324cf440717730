import { useEffect } from 'react';

import { useAppNavigation } from '../../navigation/types';
import { usePendingInvitation } from './InvitationProvider';

/** Passes the code of an opened invitation link to the Join screen. */
export function InvitationHandler() {
    const navigation = useAppNavigation();
    const { pendingCode, clearPendingCode } = usePendingInvitation();

    useEffect(() => {
        if (pendingCode !== null) {
            navigation.navigate('Join', { code: pendingCode });
            clearPendingCode();
        }
    }, [pendingCode, clearPendingCode, navigation]);

    return null;
}
