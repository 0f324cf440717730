import { CommonActions } from '@react-navigation/native';

import { useAppNavigation } from '../../navigation/types';

/** Returns a function that opens an event's screen directly above Home, so that Back skips the finished form. */
export function useOpenAboveHome(): (name: 'Event' | 'ShareEvent', eventId: string) => void {
    const navigation = useAppNavigation();

    return (name, eventId) =>
        navigation.dispatch((state) =>
            CommonActions.reset({
                ...state,
                index: 1,
                routes: [...state.routes.slice(0, 1), { name, params: { eventId } }],
            }),
        );
}
