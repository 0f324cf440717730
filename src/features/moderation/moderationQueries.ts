import { useMutation, useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';

import { useApi } from '../../api/ApiContext';
import { getData } from '../../api/client';
import { getEventKey, getEventScopeKey } from '../../api/queryKeys';
import type { Photo, Schemas } from '../../api/types';
import { removeCachedAuthorPhotos, removeCachedPhotos } from '../photos/photoCache';

export type Block = Schemas['Block'];
export type ReportedPhoto = Schemas['ReportedPhoto'];
export type ReportReason = Schemas['ReportReason'];

const BLOCKS_KEY = ['blocks'] as const;

/** The rating queue, the cover photo and the results omit hidden photos, and no live update announces that. */
function refreshEventScope(queryClient: QueryClient, eventId: string) {
    void queryClient.invalidateQueries({ queryKey: getEventScopeKey(eventId) });
}

export function useReportPhoto({ id: photoId, eventId }: Photo) {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: (reason: ReportReason) =>
            api.POST('/photos/{photoId}/reports', { params: { path: { photoId } }, body: { reason } }),
        onSuccess: () => {
            removeCachedPhotos(queryClient, eventId, [photoId]);
            refreshEventScope(queryClient, eventId);
        },
    });
}

export function useBlockAuthor({ authorMembershipId: membershipId, eventId }: Photo) {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: () => api.PUT('/memberships/{membershipId}/block', { params: { path: { membershipId } } }),
        onSuccess: () => {
            removeCachedAuthorPhotos(queryClient, eventId, membershipId);
            refreshEventScope(queryClient, eventId);
        },
    });
}

export function useBlocks() {
    const api = useApi();
    return useQuery({
        queryKey: BLOCKS_KEY,
        queryFn: async () => (await getData(api.GET('/me/blocks'))).items,
        // The list spans events, so no single event's loss of access would drop it. It lives only while it is shown.
        gcTime: 0,
        meta: { isPersisted: false },
    });
}

export function useUnblockMember({ membershipId, eventId }: Block) {
    const api = useApi();
    const queryClient = useQueryClient();
    return useMutation({
        mutationFn: () => api.DELETE('/memberships/{membershipId}/block', { params: { path: { membershipId } } }),
        onSuccess: () => {
            queryClient.setQueryData<Block[]>(BLOCKS_KEY, (blocks) =>
                blocks?.filter((block) => block.membershipId !== membershipId),
            );
            refreshEventScope(queryClient, eventId);
        },
    });
}

export function useReportedPhotos(eventId: string) {
    const api = useApi();
    return useQuery({
        queryKey: getEventKey(eventId, 'reports'),
        queryFn: async () =>
            (await getData(api.GET('/events/{eventId}/reports', { params: { path: { eventId } } }))).items,
        // The count that leads here may be newer than this list.
        staleTime: 0,
    });
}

/** Returns a function that takes a decided photo off the host's list. */
export function useResolveReport(eventId: string): (photoId: string) => void {
    const queryClient = useQueryClient();
    return (photoId) => {
        queryClient.setQueryData<ReportedPhoto[]>(getEventKey(eventId, 'reports'), (reports) =>
            reports?.filter(({ photo }) => photo.id !== photoId),
        );
        void queryClient.invalidateQueries({ queryKey: getEventKey(eventId, 'statistics') });
    };
}

export function useKeepPhoto({ id: photoId, eventId }: Photo) {
    const api = useApi();
    const resolveReport = useResolveReport(eventId);
    return useMutation({
        mutationFn: () => api.DELETE('/photos/{photoId}/reports', { params: { path: { photoId } } }),
        onSuccess: () => resolveReport(photoId),
    });
}
