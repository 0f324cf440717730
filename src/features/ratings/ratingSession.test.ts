import { appendBatch, createRatingSession, getExcludedPhotoIds } from './ratingSession';

function createPhotos(...ids) {
    return ids.map((id) => ({ id, callerStars: null }));
}

const session = createRatingSession({ items: createPhotos('a', 'b'), totalCount: 5 });

test('excludes only the photos without a rating', () => {
    const photos = [{ id: 'rated', callerStars: 4 }, ...createPhotos('skipped')];

    expect(getExcludedPhotoIds({ photos, remainingCount: 0 })).toEqual(['skipped']);
});

test('excludes at most the latest 100 photos', () => {
    const ids = Array.from({ length: 120 }, (_id, index) => String(index));

    expect(getExcludedPhotoIds({ photos: createPhotos(...ids), remainingCount: 0 })).toEqual(ids.slice(20));
});

test('a batch does not repeat a photo of the session', () => {
    const { photos } = appendBatch(session, { items: createPhotos('a', 'c'), totalCount: 5 }, 1);

    expect(photos.map(({ id }) => id)).toEqual(['a', 'b', 'c']);
});

test('photos uploaded during the session raise the remaining count', () => {
    expect(appendBatch(session, { items: createPhotos('c'), totalCount: 9 }, 2).remainingCount).toBe(6);
});

test('a rating that overtakes the request does not lower the remaining count', () => {
    expect(appendBatch(session, { items: createPhotos('c'), totalCount: 4 }, 2).remainingCount).toBe(2);
});

test('an empty batch ends the session', () => {
    expect(appendBatch(session, { items: [], totalCount: 2 }, 2).remainingCount).toBe(0);
});
