import { useEffect, useMemo, useState, type ReactNode } from 'react';

import { useServices } from '../../services/ServicesContext';
import { createRequiredContext } from '../../utils/createRequiredContext';
import { parseInvitationLink } from './joinCode';

export interface PendingInvitation {
    /** The code of an opened link that the app has not yet acted on. */
    pendingCode: string | null;
    clearPendingCode(): void;
}

const [InvitationContext, usePendingInvitation] = createRequiredContext<PendingInvitation>('InvitationContext');

export { usePendingInvitation };

/** Receives invitation links. It is outside the session, so that a link opened before Welcome continues after it. */
export function InvitationProvider({ children }: { children: ReactNode }) {
    const { links, apiBaseUrl } = useServices();
    const [pendingCode, setPendingCode] = useState<string | null>(null);

    useEffect(() => {
        function receiveUrl(url: string | null) {
            const code = url === null ? null : parseInvitationLink(url, apiBaseUrl);
            if (code !== null) {
                setPendingCode(code);
            }
        }

        void links.getInitialUrl().then(receiveUrl);
        return links.subscribe(receiveUrl);
    }, [links, apiBaseUrl]);

    const invitation = useMemo(() => ({ pendingCode, clearPendingCode: () => setPendingCode(null) }), [pendingCode]);

    return <InvitationContext value={invitation}>{children}</InvitationContext>;
}
