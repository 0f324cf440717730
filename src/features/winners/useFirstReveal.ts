import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useAppNavigation } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import { readEventState, updateEventState } from '../events/eventStorage';

/** Opens the reveal the first time that `isReady` holds for an event while its screen is in front. */
export function useFirstReveal(eventId: string, isReady: boolean) {
    const { keyValueStorage } = useServices();
    const navigation = useAppNavigation();
    const isFocused = useIsFocused();

    useEffect(() => {
        if (!isReady || !isFocused || readEventState(keyValueStorage, eventId).isRevealShown) {
            return;
        }
        // On a full disk the reveal would reopen every time it closes. "Replay" still opens it.
        if (updateEventState(keyValueStorage, eventId, { isRevealShown: true })) {
            navigation.navigate('Reveal', { eventId });
        }
    }, [eventId, isReady, isFocused, keyValueStorage, navigation]);
}
