import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useApi } from '../../api/ApiContext';
import { useConnection } from '../../api/ConnectionProvider';
import { getEventKey } from '../../api/queryKeys';
import type { Photo } from '../../api/types';
import type { ImageCache } from '../../services/ports';
import { useServices } from '../../services/ServicesContext';
import { createRequiredContext } from '../../utils/createRequiredContext';
import { storeUploadedPhoto } from '../photos/photoCache';
import { getPhotoCacheKey, type PhotoVariant } from '../photos/photoSource';
import { useSession } from '../session/SessionProvider';
import type { UploadEntry } from './uploadEntry';
import { UploadQueue } from './UploadQueue';

const SEEDED_VARIANTS: PhotoVariant[] = ['thumbnail', 'medium', 'original'];

const [UploadQueueContext, useUploadQueue] = createRequiredContext<UploadQueue>('UploadQueueContext');

export { useUploadQueue };

/** A variant that cannot be written is downloaded like any other photo. */
async function seedImageCache(imageCache: ImageCache, photo: Photo, fileUri: string): Promise<void> {
    await Promise.allSettled(
        SEEDED_VARIANTS.map((variant) => imageCache.writeImage(getPhotoCacheKey(photo.id, variant), fileUri)),
    );
}

/** Provides the upload queue, and runs it while there is a session. */
export function UploadQueueProvider({ children }: { children: ReactNode }) {
    const services = useServices();
    const api = useApi();
    const { connectivity, serverClock } = useConnection();
    const { token } = useSession();
    const queryClient = useQueryClient();

    const [queue] = useState(
        () =>
            new UploadQueue({
                services,
                api,
                connectivity,
                serverClock,
                onAcknowledged: async (photo, fileUri) => {
                    await seedImageCache(services.imageCache, photo, fileUri);
                    storeUploadedPhoto(queryClient, photo);
                },
                // A refusal means that the cached event is out of date.
                onRefused: ({ eventId }) =>
                    void queryClient.invalidateQueries({ queryKey: getEventKey(eventId, 'detail') }),
            }),
    );

    useEffect(() => (token === null ? queue.completeUserDeletion() : queue.startProcessing()), [queue, token]);

    return <UploadQueueContext value={queue}>{children}</UploadQueueContext>;
}

/** Returns the entries of one event, or of all. Progress does not change them. */
export function useUploadEntries(eventId?: string): UploadEntry[] {
    return useStore(
        useUploadQueue().store,
        useShallow(({ entries }) => entries.filter((entry) => eventId === undefined || entry.eventId === eventId)),
    );
}

export function useTaskUploadEntry(taskId: string): UploadEntry | undefined {
    return useStore(useUploadQueue().store, ({ entries }) => entries.find((entry) => entry.taskId === taskId));
}

export function useUploadPercentage(id: string): number {
    return useStore(useUploadQueue().store, ({ percentageById }) => percentageById[id] ?? 0);
}

export function useIsUploadQueuePersisted(): boolean {
    return useStore(useUploadQueue().store, ({ isPersisted }) => isPersisted);
}
