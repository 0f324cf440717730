import { useMemo, type ReactNode } from 'react';

import { ApiContext } from '../../api/ApiContext';
import { createApi } from '../../api/client';
import { useConnection } from '../../api/ConnectionProvider';
import { QueryProvider } from '../../api/QueryProvider';
import { UnexpectedError } from '../../components/molecules/UnexpectedError';
import type { AppServices } from '../../services/ports';
import { useServices } from '../../services/ServicesContext';
import { createRequiredContext } from '../../utils/createRequiredContext';
import { removeAllEventStates } from '../events/eventStorage';
import { useStoredToken, type StoredToken } from './useStoredToken';

export interface Session {
    /** Null before Welcome is completed. */
    token: string | null;
    startSession(token: string): Promise<void>;
    /** Returns to Welcome and drops the saved server data. The upload queue is kept. Never rejects. */
    endSession(): Promise<void>;
}

/** Enough of the token to tell users apart, and too little to authenticate if read from the unencrypted cache. */
const CACHE_OWNER_ID_LENGTH = 12;

const [SessionContext, useSession] = createRequiredContext<Session>('SessionContext');

export { useSession };

function createSession(services: AppServices, token: string | null, setToken: StoredToken['setToken']): Session {
    let hasEnded = false;

    async function startSession(nextToken: string) {
        await services.tokenStorage.writeToken(nextToken);
        setToken(nextToken);
    }

    async function endSession() {
        // A late 401 for this session must not delete the token of the next one.
        if (hasEnded) {
            return;
        }
        hasEnded = true;
        setToken(null);
        removeAllEventStates(services.keyValueStorage);
        // A failed step does not keep the session. An undeleted token gets another 401 at the next launch.
        await Promise.allSettled([
            services.tokenStorage.deleteToken(),
            services.imageCache.clear(),
            services.localNotifications.replaceScheduled([]),
            services.photoFiles.clearDownloads(),
        ]);
    }

    return { token, startSession, endSession };
}

/** Provides the session, and the API client and query cache that belong to it. Remounts `children` when it changes. */
export function SessionProvider({ children }: { children: ReactNode }) {
    const services = useServices();
    const { serverClock, connectivity } = useConnection();
    const { state, readToken, setToken } = useStoredToken();
    const token = state.status === 'loaded' ? state.token : null;

    const session = useMemo(() => createSession(services, token, setToken), [services, token, setToken]);

    const api = useMemo(
        () =>
            createApi({
                services,
                serverClock,
                connectivity,
                token: session.token,
                onUnauthorized: session.endSession,
            }),
        [services, serverClock, connectivity, session],
    );

    if (state.status === 'loading') {
        return null;
    }
    if (state.status === 'unreadable') {
        return <UnexpectedError onRetry={readToken} />;
    }
    const cacheOwnerId = token?.slice(-CACHE_OWNER_ID_LENGTH) ?? '';
    return (
        <SessionContext value={session}>
            <ApiContext value={api}>
                <QueryProvider key={token} cacheOwnerId={cacheOwnerId}>
                    {children}
                </QueryProvider>
            </ApiContext>
        </SessionContext>
    );
}
