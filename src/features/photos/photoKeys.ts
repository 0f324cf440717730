import { getEventKey } from '../../api/queryKeys';

/** The prefix of an event's photo lists: the whole gallery, and one list for each task. */
export function getPhotoListsKey(eventId: string) {
    return [...getEventKey(eventId, 'photos'), 'list'] as const;
}

export function getPhotoListKey(eventId: string, taskId: string | undefined) {
    return [...getPhotoListsKey(eventId), taskId ?? null] as const;
}

export function getPhotoKey(eventId: string, photoId: string) {
    return [...getEventKey(eventId, 'photos'), 'single', photoId] as const;
}

/** For a request whose reply is written into other queries. Concurrent callers with one key share one request. */
export function getPhotoRequestKey(eventId: string, ...parameters: (string | null)[]) {
    return [...getEventKey(eventId, 'photos'), 'request', ...parameters] as const;
}
