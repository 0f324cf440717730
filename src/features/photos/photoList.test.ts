import {
    appendPage,
    createPhotoList,
    getListedPhotos,
    getNextCursor,
    hasNewPhotos,
    holdNewestPage,
    showPendingPage,
} from './photoList';

function createPage(ids, nextCursor) {
    return { items: ids.map((id) => ({ id, ratingCount: 0 })), nextCursor };
}

function getIds(list) {
    return getListedPhotos(list).map(({ id }) => id);
}

const list = appendPage(createPhotoList(createPage(['d', 'c'], 'after-c')), 'after-c', createPage(['b'], 'after-b'));

test('a held page leaves the displayed photos in their positions', () => {
    expect(getIds(holdNewestPage(list, createPage(['e', 'd'])))).toEqual(['d', 'c', 'b']);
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
