import type { Photo } from '../../api/types';

function isObject(value: unknown): value is object {
    return typeof value === 'object' && value !== null;
}

export function isPhoto(value: unknown): value is Photo {
    return isObject(value) && 'urlsExpireAt' in value;
}

/** Searches a reply of any shape, such as a page, an event or the winners. */
export function findPhoto(data: unknown, isMatch: (photo: Photo) => boolean): Photo | undefined {
    if (isPhoto(data)) {
        return isMatch(data) ? data : undefined;
    }
    for (const child of isObject(data) ? Object.values(data) : []) {
        const photo = findPhoto(child, isMatch);
        if (photo) {
            return photo;
        }
    }
    return undefined;
}

/** Copies a reply of any shape, with `transform` applied to each photo. */
export function mapPhotos(data: unknown, transform: (photo: Photo) => Photo): unknown {
    if (isPhoto(data)) {
        return transform(data);
    }
    return mapChildren(data, (child) => mapPhotos(child, transform));
}

/** Copies a reply of any shape, without the matching photos that are array elements or an event's `coverPhoto`. */
export function omitPhotos(data: unknown, isMatch: (photo: Photo) => boolean): unknown {
    function isOmitted(value: unknown): boolean {
        return isPhoto(value) && isMatch(value);
    }

    if (isPhoto(data)) {
        return data;
    }
    const hasOmittedCover = isObject(data) && 'coverPhoto' in data && isOmitted(data.coverPhoto);
    const remainder = Array.isArray(data) ? data.filter((item) => !isOmitted(item)) : data;
    return mapChildren(hasOmittedCover ? { ...data, coverPhoto: null } : remainder, (child) =>
        omitPhotos(child, isMatch),
    );
}

function mapChildren(data: unknown, transform: (child: unknown) => unknown): unknown {
    if (Array.isArray(data)) {
        return data.map(transform);
    }
    if (isObject(data)) {
        return Object.fromEntries(Object.entries(data).map(([key, child]) => [key, transform(child)]));
    }
    return data;
}
