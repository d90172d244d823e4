import { useTranslation } from 'react-i18next';

import type { RecordView } from '../../domain/record/recordView';
import { MINUTE_MS, type Instant } from '../../domain/time/instant';
import { getJapanDayDifference } from '../../domain/time/japanTime';
import { formatRoutePointName } from '../../i18n/formatName';
import { formatClockTime, formatDuration, formatShortDate } from '../../i18n/formatTime';
import { RouteTimeline } from '../common/RouteTimeline';

/** A point passed this soon after the start, or before the finish, stands for it. */
const END_TOLERANCE_MS = 10 * MINUTE_MS;

interface Stop {
  at: Instant;
  name: string;
  elevationM: number | null;
}

/** Legs are counted between the clock times as shown, so that the figures add up. */
function truncateToMinutes(at: Instant): number {
  return Math.floor(at / MINUTE_MS);
}

export function PassingTimes({ record }: { record: RecordView }) {
  const { t } = useTranslation();
  const { startedAt, endedAt } = record;
  const stops: Stop[] = record.passages.map((passage, seq) => ({
    ...passage,
    name: formatRoutePointName({ ...passage, seq }),
  }));
  const hasStopNear = (at: Instant) =>
    stops.some((stop) => Math.abs(stop.at - at) <= END_TOLERANCE_MS);
  const hasFinishStop = hasStopNear(endedAt);
  if (!hasStopNear(startedAt)) {
    stops.unshift({ at: startedAt, name: t('record.detail.start'), elevationM: null });
  }
  if (!hasFinishStop) {
    stops.push({ at: endedAt, name: t('record.detail.finish'), elevationM: null });
  }

  const items = stops.map(({ at, name, elevationM }, index) => {
    const nextStop = stops[index + 1];
    const isNewDay = getJapanDayDifference(stops[index - 1]?.at ?? startedAt, at) > 0;
    return {
      name,
      elevationM,
      time: formatClockTime(at),
      timeNote: isNewDay ? formatShortDate(at) : null,
      detail: nextStop && formatDuration(truncateToMinutes(nextStop.at) - truncateToMinutes(at)),
    };
  });
  return <RouteTimeline items={items} />;
}
