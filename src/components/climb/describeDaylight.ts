import type { TFunction } from 'i18next';

import type { Daylight } from '../../domain/navigation/daylight';
import { MINUTE_MS, type Instant } from '../../domain/time/instant';
import { formatClockTime, formatDuration } from '../../i18n/formatTime';

/** Returns the one thing to know about daylight: when to turn back, or else how much is left. */
export function describeDaylight(daylight: Daylight, now: Instant, t: TFunction): string {
  const { level, turnBackAt, spareMs } = daylight;
  if (turnBackAt !== null) {
    return turnBackAt <= now
      ? t('climb.daylight.turnBackDue')
      : t('climb.daylight.turnBackBy', { time: formatClockTime(turnBackAt) });
  }
  return level === 'ample'
    ? t('climb.daylight.spare', { duration: formatDuration(spareMs / MINUTE_MS) })
    : t(`climb.daylight.${level}`);
}

/** True when `describeDaylight` gives the turn-back time, and so leaves out the sunset warning. */
export function needsSunsetNote({ level, turnBackAt }: Daylight): boolean {
  return level === 'afterSunset' && turnBackAt !== null;
}
