import { MINUTE_MS } from '../../utils/duration';

/** The times of an event or a task in a form, as milliseconds since the epoch. */
export interface TimeWindow {
    start: number;
    end: number;
}

export function parseTimeWindow(start: string, end: string): TimeWindow {
    return { start: Date.parse(start), end: Date.parse(end) };
}

export function formatIsoInstant(instant: number): string {
    return new Date(instant).toISOString();
}

function getUtcOffsetMs(instant: number): number {
    return -new Date(instant).getTimezoneOffset() * MINUTE_MS;
}

export function includesClockChange({ start, end }: TimeWindow): boolean {
    return getUtcOffsetMs(start) !== getUtcOffsetMs(end);
}

/**
 * Moves the end along with the start and keeps their distance on the wall clock: 18:00 to 04:00 stays 18:00 to 04:00
 * on a night with a daylight saving change, although that night is an hour longer or shorter.
 */
export function moveTimeWindow(window: TimeWindow, start: number): TimeWindow {
    const wallClockDurationMs = window.end + getUtcOffsetMs(window.end) - (window.start + getUtcOffsetMs(window.start));
    if (wallClockDurationMs <= 0) {
        return { ...window, start };
    }
    const end = new Date(start);
    // The local setters add wall-clock time.
    end.setMinutes(end.getMinutes() + wallClockDurationMs / MINUTE_MS);
    return { start, end: end.getTime() };
}
