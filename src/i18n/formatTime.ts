import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { parseISO } from 'date-fns/parseISO';

import { DAY_MS, formatIsoInstant, HOUR_MS, MINUTE_MS, type Instant } from '../domain/time/instant';
import {
  getJapanDate,
  getJapanDayDifference,
  JAPAN_UTC_OFFSET_MIN,
} from '../domain/time/japanTime';
import { i18n } from './i18n';
import { getLanguage } from './language';

const LOCALES = { en: enUS, ja };
const RELATIVE_DAY_KEYS = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

/**
 * Returns the date in Japan as a local date. @date-fns/tz is too slow for lists: without offset
 * zones in Intl, it constructs a failing Intl.DateTimeFormat four times for each value.
 */
function getCalendarDate(instant: Instant): Date {
  return parseISO(getJapanDate(instant));
}

function formatDateInJapan(instant: Instant, pattern: string): string {
  return format(getCalendarDate(instant), pattern, { locale: LOCALES[getLanguage()] });
}

function isSameDayInJapan(first: Instant, second: Instant): boolean {
  return getJapanDayDifference(first, second) === 0;
}

function formatRange(start: string, end: string): string {
  return i18n.t('common.time.range', { start, end });
}

/** "05:30" */
export function formatClockTime(instant: Instant): string {
  return formatIsoInstant(instant + JAPAN_UTC_OFFSET_MIN * MINUTE_MS).slice(11, 16);
}

/** "Sat 9 Oct" */
export function formatDate(instant: Instant): string {
  return formatDateInJapan(instant, i18n.t('common.time.patterns.date'));
}

/** "9 Oct" */
export function formatShortDate(instant: Instant): string {
  return formatDateInJapan(instant, i18n.t('common.time.patterns.shortDate'));
}

/** "Sat 9 Oct 2027" */
export function formatFullDate(instant: Instant): string {
  return formatDateInJapan(instant, i18n.t('common.time.patterns.fullDate'));
}

/** "Today", "Tomorrow", "Yesterday" or the date, with its year when that differs from `now`'s. */
export function formatDay(instant: Instant, now: Instant): string {
  const key = RELATIVE_DAY_KEYS.get(getJapanDayDifference(now, instant));
  if (key) return i18n.t(`common.time.${key}`);
  return isSameYear(getCalendarDate(instant), getCalendarDate(now))
    ? formatDate(instant)
    : formatFullDate(instant);
}

/** "Sat 9 Oct, 05:30". Given `now`, the day is that of `formatDay`: "Today, 05:30". */
export function formatDateTime(instant: Instant, now?: Instant): string {
  const day = now === undefined ? formatDate(instant) : formatDay(instant, now);
  return i18n.t('common.time.dayAndTime', { day, time: formatClockTime(instant) });
}

/** "16:30" on the day of `now`, and "Tomorrow, 16:30" on another. */
export function formatTimeFromNow(instant: Instant, now: Instant): string {
  return isSameDayInJapan(instant, now) ? formatClockTime(instant) : formatDateTime(instant, now);
}

/** "Today, 05:30 – 16:30" within one day, and "Sat 16 Oct – Sun 17 Oct" over several. */
export function formatDateRange(start: Instant, end: Instant, now: Instant): string {
  return isSameDayInJapan(start, end)
    ? formatRange(formatDateTime(start, now), formatClockTime(end))
    : formatRange(formatDay(start, now), formatDay(end, now));
}

export function isDeviceInJapanTime(now: Instant): boolean {
  return new Date(now).getTimezoneOffset() === -JAPAN_UTC_OFFSET_MIN;
}

function splitMinutes(durationMin: number) {
  const wholeMinutes = Math.max(0, Math.round(durationMin));
  return { hours: Math.floor(wholeMinutes / 60), minutes: wholeMinutes % 60 };
}

/** "9:09", for course times and elapsed time. */
export function formatHoursMinutes(durationMin: number): string {
  const { hours, minutes } = splitMinutes(durationMin);
  return `${hours}:${String(minutes).padStart(2, '0')}`;
}

/** "1 h 51 min", "2 h" or "45 min" */
export function formatDuration(durationMin: number): string {
  const { hours, minutes } = splitMinutes(durationMin);
  if (hours === 0) return i18n.t('common.time.minutes', { minutes });
  if (minutes === 0) return i18n.t('common.time.hours', { hours });
  return i18n.t('common.time.hoursAndMinutes', { hours, minutes });
}

/** "just now", "12 min ago", "3 h ago" or "2 days ago" */
export function formatAge(instant: Instant, now: Instant): string {
  const ageMs = now - instant;
  if (ageMs < MINUTE_MS) return i18n.t('common.time.justNow');
  return i18n.t('common.time.ago', { duration: formatLargestUnit(ageMs) });
}

function formatLargestUnit(durationMs: number): string {
  if (durationMs < HOUR_MS) return formatDuration(Math.floor(durationMs / MINUTE_MS));
  if (durationMs < DAY_MS) return formatDuration(Math.floor(durationMs / HOUR_MS) * 60);
  return i18n.t('common.time.days', { count: Math.floor(durationMs / DAY_MS) });
}
