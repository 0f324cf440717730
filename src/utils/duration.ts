export const SECOND_MS = 1_000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
/** Always 24 hours, also across a daylight saving change. */
export const DAY_MS = 24 * HOUR_MS;

export interface DurationParts {
    days: number;
    hours: number;
    minutes: number;
    seconds: number;
}

/** Rounds up to whole seconds, so that a countdown reads zero only once it is over. A negative duration is zero. */
export function splitDuration(durationMs: number): DurationParts {
    const roundedMs = Math.ceil(Math.max(0, durationMs) / SECOND_MS) * SECOND_MS;
    return {
        days: Math.floor(roundedMs / DAY_MS),
        hours: Math.floor((roundedMs % DAY_MS) / HOUR_MS),
        minutes: Math.floor((roundedMs % HOUR_MS) / MINUTE_MS),
        seconds: (roundedMs % MINUTE_MS) / SECOND_MS,
    };
}
