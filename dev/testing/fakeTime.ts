import { act } from '@testing-library/react-native';

/** Request and response bodies are streams, which take several turns of the event loop to read. */
const SETTLE_TURN_COUNT = 12;

/** Replaces the timers and `Date`. Runs before each test, so that no timer fires between a test's steps. */
export function installFakeTime(): void {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
}

async function settlePromises(): Promise<void> {
    for (let turn = 0; turn < SETTLE_TURN_COUNT; turn += 1) {
        await new Promise((resolve) => setImmediate(() => resolve(undefined)));
    }
}

/** Advances in steps of at most a second, and lets the requests of each step finish before the next. */
export async function advanceTime(durationMs: number): Promise<void> {
    let remainingMs = durationMs;
    await settlePromises();
    do {
        const stepMs = Math.min(remainingMs, 1_000);
        jest.advanceTimersByTime(stepMs);
        await settlePromises();
        remainingMs -= stepMs;
    } while (remainingMs > 0);
    // TanStack Query notifies its observers from a timer without a delay.
    jest.advanceTimersByTime(0);
}

/** As `advanceTime`, while the app is rendered. */
export function advanceAppTime(durationMs: number): Promise<void> {
    return act(() => advanceTime(durationMs));
}

/** Moves the clocks of the phone and the server together, without running the timers in between. */
export function jumpClocks(durationMs: number): void {
    jest.setSystemTime(Date.now() + durationMs);
}
