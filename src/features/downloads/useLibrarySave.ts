import { useState } from 'react';

import { useApi } from '../../api/ApiContext';
import { getData } from '../../api/client';
import type { Event, Photo } from '../../api/types';
import { useServices } from '../../services/ServicesContext';
import { readEventState, updateEventState } from '../events/eventStorage';
import { getPhotoFileName } from '../photos/photoFileName';
import { getPhotoUrl } from '../photos/photoSource';
import type { PhotoSelection } from './photoSelection';
import { savePhotos, type SaveOutcome, type SaveProgress } from './savePhotos';
import { useCancellation } from './useCancellation';

/** Small enough that a page is saved before its signed URLs expire, also at 100 kbit/s. */
const PAGE_SIZE = 20;

export type LibrarySaveState = SaveProgress & { status: SaveOutcome | 'saving' };

/** Saves an event's photos to the phone's library, and remembers which, so that a later run saves none twice. */
export function useLibrarySave(event: Event) {
    const api = useApi();
    const services = useServices();
    const { createSignal, cancelOperation } = useCancellation();
    const [state, setState] = useState<LibrarySaveState | null>(null);
    // Also kept in memory, so that a retry saves nothing twice when a full disk has refused to store the ids.
    const [savedPhotoIds] = useState(() => new Set(readEventState(services.keyValueStorage, event.id).savedPhotoIds));

    async function startSaving(selection: PhotoSelection, { isRepeat = false } = {}) {
        const signal = createSignal();

        async function savePhoto(photo: Photo) {
            const uri = await services.photoFiles.downloadFile({
                url: getPhotoUrl(services.apiBaseUrl, photo, 'original'),
                fileName: getPhotoFileName(event, photo),
                signal,
            });
            try {
                await services.photoLibrary.savePhoto(uri);
                savedPhotoIds.add(photo.id);
                updateEventState(services.keyValueStorage, event.id, { savedPhotoIds: [...savedPhotoIds] });
            } finally {
                await services.photoFiles.deleteDownload(uri);
            }
        }

        setState({ status: 'saving', savedCount: 0, addedCount: 0 });
        const status = await savePhotos({
            fetchPage: (cursor) =>
                getData(
                    api.GET('/events/{eventId}/photos', {
                        params: { path: { eventId: event.id }, query: { selection, cursor, limit: PAGE_SIZE } },
                    }),
                ),
            isSaved: (photo) => !isRepeat && savedPhotoIds.has(photo.id),
            savePhoto,
            onProgress: (progress) => setState({ status: 'saving', ...progress }),
            signal,
        }).catch((): SaveOutcome => 'failed');
        setState((current) => current && { ...current, status });
    }

    return { state, startSaving, cancelSaving: cancelOperation };
}
