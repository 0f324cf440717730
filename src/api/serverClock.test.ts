import { FakeDisk, FakeKeyValueStorage } from '../../dev/fakes/storage';
import { HOUR_MS } from '../utils/duration';
import { correctOffset, createServerClock } from './serverClock';

test.each([2 * HOUR_MS, -2 * HOUR_MS])('an offset of %d ms is found to within the round trip', (offsetMs) => {
    const sample = { sentAt: 0, serverTime: offsetMs + 100, receivedAt: 200 };

    expect(Math.abs(correctOffset(0, sample) - offsetMs)).toBe(100);
});

test('a reply that was read an hour late leaves a correct offset unchanged', () => {
    expect(correctOffset(500, { sentAt: 0, serverTime: 600, receivedAt: HOUR_MS })).toBe(500);
});

test('the offset is applied although a full disk cannot store it', () => {
    const disk = Object.assign(new FakeDisk(), { isFull: true });
    const clock = createServerClock(new FakeKeyValueStorage(disk));

    clock.addSample({ sentAt: 0, serverTime: HOUR_MS, receivedAt: 0 });

    expect(clock.getOffsetMs()).toBe(HOUR_MS);
});
