import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Guidance } from '../../domain/navigation/navigationStatus';
import type { TimelineEntry } from '../../domain/navigation/timeline';
import { getRouteLegs } from '../../domain/route/routeLegs';
import type { Instant } from '../../domain/time/instant';
import { getJapanDayDifference } from '../../domain/time/japanTime';
import { formatRoutePointName } from '../../i18n/formatName';
import { formatDistance, formatMainElevationChange, joinDetails } from '../../i18n/formatQuantity';
import { formatClockTime, formatHoursMinutes, formatShortDate } from '../../i18n/formatTime';
import { Badge } from '../common/Badge';
import { Button } from '../common/Button';
import { RouteTimeline } from '../common/RouteTimeline';
import type { TimelineItem } from '../common/RouteTimelineRow';

const INITIAL_PASSED_ROW_COUNT = 2;
/** A route can have 500 points, and every row renders again with each fix. */
const ROW_COUNT_STEP = 25;

export function ClimbTimeline({ guidance, now }: { guidance: Guidance; now: Instant }) {
  const { t } = useTranslation();
  const [passedRowCount, setPassedRowCount] = useState(INITIAL_PASSED_ROW_COUNT);
  const [upcomingRowCount, setUpcomingRowCount] = useState(ROW_COUNT_STEP);
  const { timeline, route, nextPoint, destination, daylight } = guidance;
  const nextIndex = nextPoint?.routePoint.seq ?? timeline.length;
  const startIndex = Math.max(0, nextIndex - passedRowCount);
  const endIndex = Math.min(timeline.length, nextIndex + upcomingRowCount);

  function buildItem({ routePoint, status, at }: TimelineEntry): TimelineItem {
    const leg = getRouteLegs(route)[routePoint.seq];
    const isAheadToday = routePoint.seq >= nextIndex && routePoint.seq <= destination.seq;
    const isAfterSunset =
      isAheadToday && (daylight?.level === 'night' || (at ?? 0) > (daylight?.sunsetAt ?? Infinity));
    const isOtherDay = at !== null && getJapanDayDifference(now, at) !== 0;
    const dayNote = isOtherDay ? formatShortDate(at) : null;
    return {
      status,
      time: at === null ? '–' : formatClockTime(at),
      timeTone: isAfterSunset ? 'warning' : undefined,
      timeNote: isAfterSunset ? t('climb.details.afterSunset') : dayNote,
      name: formatRoutePointName(routePoint),
      elevationM: routePoint.name === null ? null : routePoint.elevationM,
      detail:
        leg &&
        joinDetails(
          formatHoursMinutes(leg.standardMin),
          formatDistance(leg.distanceM),
          formatMainElevationChange(leg),
        ),
      accessory: routePoint.isOvernightStop && routePoint.seq > 0 && (
        <Badge icon={MoonIcon} label={t('climb.details.overnightStop')} />
      ),
    };
  }

  return (
    <>
      <RouteTimeline items={timeline.slice(startIndex, endIndex).map(buildItem)} />
      {endIndex < timeline.length && (
        <Button
          variant="text"
          label={t('climb.details.showLater')}
          onPress={() => setUpcomingRowCount(upcomingRowCount + ROW_COUNT_STEP)}
        />
      )}
      {startIndex > 0 && (
        <Button
          variant="text"
          label={t('climb.details.showEarlier')}
          onPress={() => setPassedRowCount(passedRowCount + ROW_COUNT_STEP)}
        />
      )}
    </>
  );
}
