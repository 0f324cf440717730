import { getPageWindow, WINDOW_RADIUS } from './pageWindow';

const photoIds = Array.from({ length: 9000 }, (_id, index) => `photo-${index}`);
const pageWindow = getPageWindow(photoIds, 4000);

test('has a bounded number of slots among 9,000 photos', () => {
    expect(pageWindow).toHaveLength(2 * WINDOW_RADIUS + 1);
});

test('is kept while the selection moves inside it', () => {
    expect(getPageWindow(photoIds, 4000 + WINDOW_RADIUS - 1, pageWindow)).toBe(pageWindow);
});

test.each([-1, 1])('gains the next neighbour when the selection reaches its edge in direction %d', (direction) => {
    const edgeIndex = 4000 + direction * WINDOW_RADIUS;

    expect(getPageWindow(photoIds, edgeIndex, pageWindow)).toContain(photoIds[edgeIndex + direction]);
});

test('is kept when photos are inserted before it', () => {
    expect(getPageWindow(['new', ...photoIds], 4001, pageWindow)).toBe(pageWindow);
});

test('drops a removed neighbour', () => {
    const remainingIds = photoIds.filter((id) => id !== 'photo-4001');

    expect(getPageWindow(remainingIds, 4000, pageWindow)).not.toContain('photo-4001');
});

test('is kept on the only photo', () => {
    const singleWindow = getPageWindow(['only'], 0);

    expect(getPageWindow(['only'], 0, singleWindow)).toBe(singleWindow);
});
