import { MoonIcon } from 'phosphor-react-native/src/icons/Moon';
import { SunHorizonIcon } from 'phosphor-react-native/src/icons/SunHorizon';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import { getElement } from '../../domain/geo/getElement';
import type { Route, RoutePoint } from '../../domain/route/route';
import { getRouteLegs, type RouteLeg } from '../../domain/route/routeLegs';
import type { RouteSchedule } from '../../domain/route/routeSchedule';
import { getJapanDayDifference } from '../../domain/time/japanTime';
import { formatRoutePointName } from '../../i18n/formatName';
import { formatDistance, formatMainElevationChange, joinDetails } from '../../i18n/formatQuantity';
import { formatClockTime, formatHoursMinutes } from '../../i18n/formatTime';
import { Badge } from '../common/Badge';
import { RouteTimelineRow } from '../common/RouteTimelineRow';

interface ItineraryRowProps {
  route: Route;
  schedule: RouteSchedule;
  point: RoutePoint;
  onPress?(): void;
}

/** A route point with its planned time, and the leg that starts there. */
export function ItineraryRow({ route, schedule, point, onPress }: ItineraryRowProps) {
  const { t } = useTranslation();
  const { arrivalTimes, stages } = schedule;
  const arrivalAt = getElement(arrivalTimes, point.seq);
  const leg = getRouteLegs(route)[point.seq];
  const sunsetAt = stages.find((stage) => point.seq <= stage.lastSeq)?.sunsetAt ?? Infinity;
  const isAfterSunset = arrivalAt > sunsetAt;
  const nextStage = stages.find((stage) => stage.firstSeq === point.seq && point.seq > 0);
  const dayNumber = getJapanDayDifference(getElement(arrivalTimes, 0), arrivalAt) + 1;

  function describeLeg({ standardMin, distanceM, ascentM, descentM, ...leg }: RouteLeg): string {
    const time = formatHoursMinutes(standardMin);
    const isMinimum = leg.hasUntracedSegment && !leg.to.isStandardMinOverwritten;
    return joinDetails(
      isMinimum ? t('plan.itinerary.minimumTime', { time }) : time,
      formatDistance(distanceM),
      ascentM + descentM >= 1 && formatMainElevationChange({ ascentM, descentM }),
    );
  }

  const badges = (
    <View style={styles.badges}>
      {nextStage && (
        <Badge
          tone="primary"
          icon={MoonIcon}
          label={t('plan.itinerary.overnight', { time: formatClockTime(nextStage.startAt) })}
        />
      )}
      {isAfterSunset && (
        <Badge tone="warning" icon={SunHorizonIcon} label={t('plan.itinerary.afterSunset')} />
      )}
    </View>
  );

  return (
    <RouteTimelineRow
      isLast={!leg}
      item={{
        time: formatClockTime(arrivalAt),
        timeTone: isAfterSunset ? 'warning' : undefined,
        timeNote: dayNumber > 1 ? t('plan.itinerary.day', { number: dayNumber }) : null,
        name: formatRoutePointName(point),
        elevationM: point.name === null ? null : point.elevationM,
        detail: leg && describeLeg(leg),
        accessory: (nextStage || isAfterSunset) && badges,
        onPress,
      }}
    />
  );
}

const styles = StyleSheet.create({
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
