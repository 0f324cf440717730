import { addDays } from 'date-fns/addDays';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { nextSaturday } from 'date-fns/nextSaturday';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMinute } from 'date-fns/startOfMinute';

import { DAY_MS, HOUR_MS } from '../../utils/duration';
import { countCodePoints, normalizeSingleLine } from '../../utils/text';
import { formatIsoInstant, type TimeWindow } from './timeWindow';

export const MAX_EVENT_NAME_LENGTH = 60;

const MAX_EVENT_DURATION_MS = 7 * DAY_MS;
const DEFAULT_START_HOUR = 18;
const DEFAULT_END_HOUR = 1;
/** Keeps the default start in the future while the host picks the tasks. */
const MIN_LEAD_TIME_MS = HOUR_MS;

export interface EventDetails {
    name: string;
    window: TimeWindow;
}

export type EventNameError = 'nameMissing' | 'nameTooLong';
export type EventWindowError = 'endNotAfterStart' | 'tooLong' | 'endInPast';

export interface StartPreset {
    name: 'now' | 'tonight' | 'tomorrow' | 'saturday';
    start: number;
}

export function validateEventName(name: string): EventNameError | null {
    const length = countCodePoints(normalizeSingleLine(name));
    if (length === 0) {
        return 'nameMissing';
    }
    return length > MAX_EVENT_NAME_LENGTH ? 'nameTooLong' : null;
}

export function validateEventWindow({ start, end }: TimeWindow, now: number): EventWindowError | null {
    if (end <= start) {
        return 'endNotAfterStart';
    }
    if (end - start > MAX_EVENT_DURATION_MS) {
        return 'tooLong';
    }
    return end <= now ? 'endInPast' : null;
}

export function areEventDetailsValid({ name, window }: EventDetails, now: number): boolean {
    return validateEventName(name) === null && validateEventWindow(window, now) === null;
}

function getHourOfDay(day: Date | number, hour: number): number {
    return setHours(startOfDay(day), hour).getTime();
}

/** This evening if there is still time to prepare, otherwise tomorrow evening. */
export function getDefaultEventWindow(now: number): TimeWindow {
    const day = getHourOfDay(now, DEFAULT_START_HOUR) - now >= MIN_LEAD_TIME_MS ? now : addDays(now, 1);
    return { start: getHourOfDay(day, DEFAULT_START_HOUR), end: getHourOfDay(addDays(day, 1), DEFAULT_END_HOUR) };
}

export function getStartPresets(now: number): StartPreset[] {
    const tonight = getHourOfDay(now, DEFAULT_START_HOUR);
    const saturday = getHourOfDay(nextSaturday(now), DEFAULT_START_HOUR);
    const presets: StartPreset[] = [{ name: 'now', start: startOfMinute(now).getTime() }];
    if (tonight > now) {
        presets.push({ name: 'tonight', start: tonight });
    }
    presets.push({ name: 'tomorrow', start: getHourOfDay(addDays(now, 1), DEFAULT_START_HOUR) });
    if (differenceInCalendarDays(saturday, now) > 1) {
        presets.push({ name: 'saturday', start: saturday });
    }
    return presets;
}

export function serializeEventDetails({ name, window }: EventDetails) {
    return {
        name: normalizeSingleLine(name),
        startsAt: formatIsoInstant(window.start),
        endsAt: formatIsoInstant(window.end),
    };
}
