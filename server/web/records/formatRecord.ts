import { tz } from '@date-fns/tz';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';

import type { PublicRecordSummary } from '../../src/modules/records/recordSchemas';
import { formatCourseTime, formatKilometers, formatMeters, TIME_ZONE } from '../common/format';
import type { Language } from '../common/language';
import { RECORD_TEXT } from './recordText';

const DATE_FORMATS = {
  en: new Intl.DateTimeFormat('en-GB', { timeZone: TIME_ZONE, dateStyle: 'medium' }),
  ja: new Intl.DateTimeFormat('ja', { timeZone: TIME_ZONE, dateStyle: 'long' }),
};

export function formatTitle(record: PublicRecordSummary, language: Language): string {
  return record.title.trim() || RECORD_TEXT[language].untitled;
}

export function formatByline(record: PublicRecordSummary, language: Language): string {
  const { authorName, startedAt, endedAt } = record;
  const dayCount = differenceInCalendarDays(endedAt, startedAt, { in: tz('+09:00') }) + 1;
  const tripLength = RECORD_TEXT[language].formatTripLength(dayCount);
  return [authorName, DATE_FORMATS[language].format(startedAt), tripLength]
    .filter(Boolean)
    .join(' · ');
}

export function formatElapsedTime({ startedAt, endedAt }: PublicRecordSummary): string {
  return formatCourseTime((endedAt.getTime() - startedAt.getTime()) / 60_000);
}

export function formatTotals(record: PublicRecordSummary): string {
  const { distanceM, ascentM } = record;
  return `${formatKilometers(distanceM)} · ↑${formatMeters(ascentM)} · ${formatElapsedTime(record)}`;
}
