import { useMutation, useQueryClient } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { getData, type Api } from '../../api/client';
import type { Event, Schemas } from '../../api/types';
import { storeEvent } from './eventQueries';

/** A mutation whose reply is the whole event, which then replaces the cached one. */
export function useEventMutation<Variables = void>(sendRequest: (api: Api, variables: Variables) => Promise<Event>) {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (variables: Variables) => sendRequest(api, variables),
        onSuccess: (event) => storeEvent(queryClient, event),
    });
}

/** `onCreated` runs even if the calling screen has closed by the time the reply arrives. */
export function useCreateEvent(onCreated: () => void) {
    return useEventMutation(async (api, body: Schemas['EventInput']) => {
        const event = await getData(api.POST('/events', { body }));
        onCreated();
        return event;
    });
}

export function useJoinEvent() {
    return useEventMutation((api, code: string) => getData(api.POST('/events/join', { body: { code } })));
}

export function useUpdateEvent(eventId: string) {
    return useEventMutation((api, body: Schemas['EventPatch']) =>
        getData(api.PATCH('/events/{eventId}', { params: { path: { eventId } }, body })),
    );
}

export function useResetJoinCode(eventId: string) {
    return useEventMutation((api) =>
        getData(api.POST('/events/{eventId}/join-code', { params: { path: { eventId } } })),
    );
}
