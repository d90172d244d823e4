import type { Language } from './language';

export const TIME_ZONE = 'Asia/Tokyo';

const clockTimeFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: TIME_ZONE,
  hour: '2-digit',
  minute: '2-digit',
  hourCycle: 'h23',
});

const calendarDateFormat = new Intl.DateTimeFormat('en-GB', { timeZone: TIME_ZONE });

const dayFormats = {
  en: new Intl.DateTimeFormat('en-GB', { timeZone: TIME_ZONE, day: 'numeric', month: 'short' }),
  ja: new Intl.DateTimeFormat('ja', { timeZone: TIME_ZONE, day: 'numeric', month: 'long' }),
};

const integerFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 0 });

const DURATION_UNITS = {
  en: { day: ' d', hour: ' h', minute: ' min', separator: ' ' },
  ja: { day: '日', hour: '時間', minute: '分', separator: '' },
};

/** An ISO 8601 string or epoch milliseconds. */
export type DateInput = string | number;

export function formatClockTime(time: DateInput): string {
  return clockTimeFormat.format(new Date(time));
}

export function formatDay(time: DateInput, language: Language): string {
  return dayFormats[language].format(new Date(time));
}

export function formatDayAndTime(time: DateInput, language: Language): string {
  return `${formatDay(time, language)} ${formatClockTime(time)}`;
}

export function isSameJapanDay(first: DateInput, second: DateInput): boolean {
  return calendarDateFormat.format(new Date(first)) === calendarDateFormat.format(new Date(second));
}

/** Returns the clock time, preceded by the date unless `time` is on the same day as `now`. */
export function formatTime(time: DateInput, now: number, language: Language): string {
  return isSameJapanDay(time, now) ? formatClockTime(time) : formatDayAndTime(time, language);
}

/** Returns the two largest units, such as "2 h 10 min", rounded down. */
export function formatDuration(durationMs: number, language: Language): string {
  const units = DURATION_UNITS[language];
  const totalMin = Math.max(0, Math.floor(durationMs / 60_000));
  const totalHours = Math.floor(totalMin / 60);
  const joinUnits = (major: string, minorCount: number, minorUnit: string) =>
    minorCount === 0 ? major : `${major}${units.separator}${minorCount}${minorUnit}`;

  if (totalHours === 0) return `${totalMin}${units.minute}`;
  if (totalHours < 48) return joinUnits(`${totalHours}${units.hour}`, totalMin % 60, units.minute);
  return joinUnits(`${Math.floor(totalHours / 24)}${units.day}`, totalHours % 24, units.hour);
}

/** Returns a course time as "2:05". */
export function formatCourseTime(durationMin: number): string {
  const roundedMin = Math.round(durationMin);
  return `${Math.floor(roundedMin / 60)}:${String(roundedMin % 60).padStart(2, '0')}`;
}

export function formatInteger(value: number): string {
  return integerFormat.format(value);
}

export function formatMeters(lengthM: number): string {
  return `${formatInteger(lengthM)} m`;
}

export function formatKilometers(distanceM: number): string {
  return `${(distanceM / 1000).toFixed(1)} km`;
}

export function formatCoordinate({ lat, lon }: { lat: number; lon: number }): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
