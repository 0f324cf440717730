import type { paths } from '../../api/schema';
import type { Event } from '../../api/types';

type ArchiveQuery = NonNullable<paths['/events/{eventId}/archive']['get']['parameters']['query']>;

export type PhotoSelection = NonNullable<ArchiveQuery['selection']>;

export const PHOTO_SELECTIONS: PhotoSelection[] = ['all', 'winners', 'own'];

export function countSelectedPhotos(event: Event, selection: PhotoSelection): number {
    switch (selection) {
        case 'all':
            return event.photoCount;
        case 'winners':
            return event.tasks.filter((task) => task.winnerPhotoId !== null).length;
        case 'own':
            return event.tasks.filter((task) => task.ownPhoto !== null).length;
    }
}
