import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { useServices } from '../../services/ServicesContext';

export type TokenState = { status: 'loading' } | { status: 'unreadable' } | { status: 'loaded'; token: string | null };

export interface StoredToken {
    state: TokenState;
    readToken(): void;
    setToken(token: string | null): void;
}

/** A keychain that cannot be read is not an empty one: showing Welcome then would replace the user's identity. */
export function useStoredToken(): StoredToken {
    const { tokenStorage } = useServices();
    const [state, setState] = useState<TokenState>({ status: 'loading' });
    const setToken = useCallback((token: string | null) => setState({ status: 'loaded', token }), []);
    const readToken = useCallback(() => {
        tokenStorage.readToken().then(setToken, () => setState({ status: 'unreadable' }));
    }, [tokenStorage, setToken]);

    useEffect(readToken, [readToken]);

    useEffect(() => {
        if (state.status !== 'unreadable') {
            return undefined;
        }
        const subscription = AppState.addEventListener('change', readToken);
        return () => subscription.remove();
    }, [state.status, readToken]);

    return { state, readToken, setToken };
}
