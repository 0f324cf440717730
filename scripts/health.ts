import { setTimeout as sleep } from 'node:timers/promises';

const POLL_INTERVAL_MS = 200;

/** Polls `url` while `shouldContinue` returns true. Resolves to whether it answered with a 2xx status. */
export async function waitUntilHealthy(url: string, shouldContinue: () => boolean): Promise<boolean> {
    while (shouldContinue()) {
        const response = await fetch(url).catch(() => null);
        if (response?.ok) {
            return true;
        }
        await sleep(POLL_INTERVAL_MS);
    }
    return false;
}
