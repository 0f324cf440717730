import type { Event, Photo } from '../../api/types';
import type { Translate } from '../../i18n/translate';
import type { PhotoListSource } from './photoListQueries';

export function getPhotoLabel(photo: Photo, t: Translate): string {
    return photo.isOwn ? t('photos.ownPhotoLabel') : t('photos.photoLabel', { author: photo.authorName });
}

export function getTaskTitle(event: Pick<Event, 'tasks'>, photo: Photo): string | undefined {
    return event.tasks.find(({ id }) => id === photo.taskId)?.title;
}

/** Also reads the tasks, because `photo.isWinner` is false in a page that was loaded before the end. */
export function isWinningPhoto(tasks: Event['tasks'], photo: Photo): boolean {
    return photo.isWinner || tasks.some(({ winnerPhotoId }) => winnerPhotoId === photo.id);
}

/** Counts the photos of a list, including pages that have not loaded. */
export function getPhotoCount(event: Event, source: PhotoListSource): number {
    const task = event.tasks.find(({ id }) => id === source.taskId);
    if (!task) {
        return event.photoCount;
    }
    return source.type === 'otherGuests' && task.ownPhoto ? Math.max(0, task.photoCount - 1) : task.photoCount;
}
