import {
    appendPage,
    createPhotoList,
    getListedPhotos,
    getNextCursor,
    hasNewPhotos,
    holdNewestPage,
    showPendingPage,
} from './photoList';

/** A later letter is a newer photo. */
function createPage(ids, nextCursor) {
    const items = ids.map((id) => ({ id, ratingCount: 0, uploadedAt: new Date(id.charCodeAt(0)).toISOString() }));
    return { items, nextCursor };
}

function getIds(list) {
    return getListedPhotos(list).map(({ id }) => id);
}

const list = appendPage(createPhotoList(createPage(['d', 'c'], 'after-c')), 'after-c', createPage(['b'], 'after-b'));

test('a held page leaves the displayed photos in their positions', () => {
    expect(getIds(holdNewestPage(list, createPage(['e', 'd'], 'after-d')))).toEqual(['d', 'c', 'b']);
});

test('a held page drops a displayed photo that is missing from its range', () => {
    expect(getIds(holdNewestPage(list, createPage(['e', 'c'], 'after-c')))).toEqual(['c', 'b']);
});

test('a held page without a next page drops every displayed photo that it lacks', () => {
    expect(getIds(holdNewestPage(list, createPage(['d'])))).toEqual(['d']);
});

test('a held page updates the displayed photos that it contains', () => {
    const heldList = holdNewestPage(list, { items: [{ id: 'd', ratingCount: 7 }] });

    expect(getListedPhotos(heldList)[0].ratingCount).toBe(7);
});

test('a held page that starts with an unknown photo has new photos', () => {
    expect(hasNewPhotos(holdNewestPage(list, createPage(['e', 'd'])))).toBe(true);
});

test('a held page that only lacks a removed photo has no new photos', () => {
    expect(hasNewPhotos(holdNewestPage(list, createPage(['c', 'b'])))).toBe(false);
});

test('showing a held page continues at its cursor, so more than a page of new photos leaves no gap', () => {
    const restartedList = showPendingPage(holdNewestPage(list, createPage(['h', 'g'], 'after-g')));

    expect(getIds(restartedList)).toEqual(['h', 'g']);
    expect(getNextCursor(restartedList)).toBe('after-g');
});

test('a page that arrives twice is appended once', () => {
    expect(getIds(appendPage(list, 'after-c', createPage(['b'], 'after-b')))).toEqual(['d', 'c', 'b']);
});
