import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { de } from 'date-fns/locale/de';
import { enGB } from 'date-fns/locale/en-GB';

import { DAY_MS, splitDuration } from '../utils/duration';
import type { Locale, Translate } from './translate';

/** An ISO 8601 string, or milliseconds since the epoch. Shown in the phone's time zone. */
export type Instant = string | number;

export interface Formatters {
    /** `21:00` */
    formatTime(instant: Instant): string;
    /** `Sat 21:00` */
    formatWeekdayTime(instant: Instant): string;
    /** `Sat 17 Jul` */
    formatDate(instant: Instant): string;
    /** `Saturday, 17 July 2027` */
    formatLongDate(instant: Instant): string;
    /** `Today 21:00` within a day of `now`, otherwise `Sat 17 Jul, 21:00`. */
    formatDateTime(instant: Instant, now?: number): string;
    /** `Sat 17 Jul, 14:00 – 03:00`. The end has its own date when it is 24 hours or more after the start. */
    formatRange(start: Instant, end: Instant, now?: number): string;
    /** The largest unit: `3 days`, `5 h`, `48 min` or `30 s`. */
    formatTimeRemaining(durationMs: number): string;
    /** As `formatTimeRemaining`, with minutes after the hours: `5 h 18 min`. */
    formatPreciseTimeRemaining(durationMs: number): string;
    /** `2:17:40`, or `3 days` from 24 hours. */
    formatCountdown(durationMs: number): string;
    formatNumber(value: number): string;
    /** `4.5` */
    formatAverage(value: number): string;
}

const DATE_FORMATS = {
    en: { locale: enGB, date: 'EEE d MMM', longDate: 'EEEE, d MMMM yyyy' },
    de: { locale: de, date: 'EEE d. MMM', longDate: 'EEEE, d. MMMM yyyy' },
};

const RELATIVE_DAY_KEYS = ['time.yesterday', 'time.today', 'time.tomorrow'] as const;

export function padTwoDigits(value: number): string {
    return String(value).padStart(2, '0');
}

export function createFormatters(locale: Locale, t: Translate): Formatters {
    const formats = DATE_FORMATS[locale];
    const numberFormat = new Intl.NumberFormat(locale);
    const averageFormat = new Intl.NumberFormat(locale, { minimumFractionDigits: 1, maximumFractionDigits: 1 });
    function formatPattern(instant: Instant, pattern: string): string {
        return format(instant, pattern, { locale: formats.locale });
    }

    function formatTime(instant: Instant): string {
        return formatPattern(instant, 'HH:mm');
    }

    function formatDate(instant: Instant): string {
        return formatPattern(instant, formats.date);
    }

    function formatDateTime(instant: Instant, now?: number): string {
        const dayKey = now === undefined ? undefined : RELATIVE_DAY_KEYS[differenceInCalendarDays(instant, now) + 1];
        return dayKey ? `${t(dayKey)} ${formatTime(instant)}` : `${formatDate(instant)}, ${formatTime(instant)}`;
    }

    function formatRange(start: Instant, end: Instant, now?: number): string {
        const isWithinOneDay = new Date(end).getTime() - new Date(start).getTime() < DAY_MS;
        return `${formatDateTime(start, now)} – ${isWithinOneDay ? formatTime(end) : formatDateTime(end, now)}`;
    }

    function formatTimeRemaining(durationMs: number): string {
        const { days, hours, minutes, seconds } = splitDuration(durationMs);
        if (days > 0) {
            return t('time.days', { count: days });
        }
        if (hours > 0) {
            return t('time.hours', { hours });
        }
        return minutes > 0 ? t('time.minutes', { minutes }) : t('time.seconds', { seconds });
    }

    function formatPreciseTimeRemaining(durationMs: number): string {
        const { days, hours, minutes } = splitDuration(durationMs);
        return days === 0 && hours > 0
            ? t('time.hoursAndMinutes', { hours, minutes })
            : formatTimeRemaining(durationMs);
    }

    function formatCountdown(durationMs: number): string {
        const { days, hours, minutes, seconds } = splitDuration(durationMs);
        return days > 0
            ? t('time.days', { count: days })
            : `${hours}:${padTwoDigits(minutes)}:${padTwoDigits(seconds)}`;
    }

    return {
        formatTime,
        formatWeekdayTime: (instant) => formatPattern(instant, 'EEE HH:mm'),
        formatDate,
        formatLongDate: (instant) => formatPattern(instant, formats.longDate),
        formatDateTime,
        formatRange,
        formatTimeRemaining,
        formatPreciseTimeRemaining,
        formatCountdown,
        formatNumber: (value) => numberFormat.format(value),
        formatAverage: (value) => averageFormat.format(value),
    };
}
