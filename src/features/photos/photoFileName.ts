import type { Event, Photo } from '../../api/types';
import { getTaskTitle } from './photoDescription';

/** Two parts of this length stay below the 255 bytes of a file name, at 4 bytes for each code point. */
const MAX_PART_LENGTH = 28;
const ID_SUFFIX_LENGTH = 8;

/** Keeps only letters and digits, so that a user's text cannot form a path, an extension or a hidden file. */
export function formatNamePart(text: string): string {
    const words = text.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
    return Array.from(words.join('-')).slice(0, MAX_PART_LENGTH).join('').replace(/-$/, '');
}

/** Returns a name such as `The-first-dance_Marie_1f0c9a2e.jpg`. */
export function getPhotoFileName(event: Pick<Event, 'tasks'>, photo: Photo): string {
    const taskTitle = getTaskTitle(event, photo) ?? '';
    const parts = [formatNamePart(taskTitle), formatNamePart(photo.authorName), photo.id.slice(-ID_SUFFIX_LENGTH)];
    return `${parts.filter((part) => part !== '').join('_')}.jpg`;
}
