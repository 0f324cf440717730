import { SECOND_MS } from '../../utils/duration';
import { RefreshScheduler } from './RefreshScheduler';

/** Returns the seconds at which an event is refreshed while a photo arrives every second. */
function listRefreshSeconds(memberCount) {
    const startedAt = Date.now();
    const refreshSeconds = [];
    const scheduler = new RefreshScheduler(
        () => refreshSeconds.push((Date.now() - startedAt) / SECOND_MS),
        () => memberCount,
    );
    scheduler.setFrontScope('event');
    for (let second = 0; second < 55; second += 1) {
        scheduler.addChanges('event', ['photos']);
        jest.advanceTimersByTime(SECOND_MS);
    }
    scheduler.setFrontScope(null);
    return refreshSeconds;
}

beforeEach(() => jest.spyOn(Math, 'random').mockReturnValue(0.5));
afterEach(() => jest.restoreAllMocks());

test('a small event is refreshed at once, and then about every 15 s', () => {
    expect(listRefreshSeconds(25)).toEqual([0.75, 15.75, 30.75, 45.75]);
});

test('the phones of a large event spread their refreshes further apart', () => {
    expect(listRefreshSeconds(600)).toEqual([7.5, 52.5]);
});
