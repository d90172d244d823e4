import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing, type Tone } from '../../constants/theme';
import type { Arrival } from '../../domain/navigation/arrival';
import type { NextPoint } from '../../domain/navigation/navigationStatus';
import type { RoutePoint } from '../../domain/route/route';
import { MINUTE_MS } from '../../domain/time/instant';
import type { ClimbStatus } from '../../hooks/climb/useClimbStatus';
import { formatRoutePointName } from '../../i18n/formatName';
import {
  formatDistance,
  formatElevation,
  formatMainElevationChange,
  joinDetails,
} from '../../i18n/formatQuantity';
import {
  formatClockTime,
  formatDay,
  formatDuration,
  formatTimeFromNow,
} from '../../i18n/formatTime';
import { AppText } from '../common/AppText';

interface Headline {
  label: string;
  name: string;
  detail: string;
  time: string | null;
  timeNote: string | null;
  timeTone: Tone;
}

/** An unnamed point already has its elevation as its name. */
function formatPointElevation({ name, elevationM }: RoutePoint): string | null {
  return name === null || elevationM === null ? null : formatElevation(elevationM);
}

function describeNextPoint(next: NextPoint, status: ClimbStatus, t: TFunction): Headline {
  const stay = status.guidance?.overnightStay;
  return {
    label: stay
      ? t('climb.summary.nextMorning', { time: formatClockTime(stay.departureAt) })
      : t('climb.summary.next'),
    name: formatRoutePointName(next.routePoint),
    detail: joinDetails(
      formatDistance(next.distanceM),
      formatMainElevationChange(next),
      formatPointElevation(next.routePoint),
    ),
    time: formatClockTime(next.eta),
    timeNote: stay
      ? formatDay(next.eta, status.now)
      : t('climb.summary.timeLeft', {
          // Whole clock minutes, so that it agrees with the two times on screen.
          duration: formatDuration(
            Math.floor(next.eta / MINUTE_MS) - Math.floor(status.now / MINUTE_MS),
          ),
        }),
    timeTone: status.pauseReason ? 'secondary' : 'primary',
  };
}

function formatDescentTime({ climb, now }: ClimbStatus, t: TFunction): string {
  return t('climb.summary.downBy', { time: formatTimeFromNow(climb.plannedDescentAt, now) });
}

function describeArrival({ routePoint, at }: Arrival, status: ClimbStatus, t: TFunction): Headline {
  return {
    label: t('climb.summary.arrived'),
    name: formatRoutePointName(routePoint),
    detail: joinDetails(formatPointElevation(routePoint), formatDescentTime(status, t)),
    time: at === null ? null : formatClockTime(at),
    timeNote: null,
    timeTone: 'default',
  };
}

function describeHeadline(status: ClimbStatus, t: TFunction): Headline {
  const { guidance, pauseReason, sunsetAt } = status;
  if (guidance?.nextPoint) return describeNextPoint(guidance.nextPoint, status, t);
  if (guidance?.arrival) return describeArrival(guidance.arrival, status, t);
  return {
    label: t(pauseReason ? 'climb.summary.paused' : 'climb.summary.climbing'),
    name: t('climb.summary.noRoute'),
    detail: formatDescentTime(status, t),
    time: sunsetAt === null ? null : formatClockTime(sunsetAt),
    timeNote: sunsetAt === null ? null : t('climb.summary.sunset'),
    timeTone: 'default',
  };
}

/** The next point and its ETA, or what takes their place after the arrival and without a route. */
export function ClimbHeadline({ status }: { status: ClimbStatus }) {
  const { t } = useTranslation();
  const { label, name, detail, time, timeNote, timeTone } = describeHeadline(status, t);
  return (
    <View>
      <View style={styles.row}>
        <View style={styles.fill}>
          <AppText variant="label" numberOfLines={1}>
            {label}
          </AppText>
          <AppText variant="heading" numberOfLines={2} style={styles.name}>
            {name}
          </AppText>
        </View>
        {time !== null && (
          <AppText variant="display" tone={timeTone}>
            {time}
          </AppText>
        )}
      </View>
      <View style={styles.row}>
        <AppText variant="caption" tone="secondary" style={styles.fill}>
          {detail}
        </AppText>
        {timeNote !== null && (
          <AppText variant="caption" tone="secondary">
            {timeNote}
          </AppText>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  fill: { flex: 1 },
  name: { marginVertical: 2 },
});
