import { StyleSheet, View } from 'react-native';

import { climbColors } from '../../constants/climb';
import { colors, radii } from '../../constants/theme';
import type { Daylight } from '../../domain/navigation/daylight';
import type { Instant } from '../../domain/time/instant';

const BAR_HEIGHT = 10;
const FORECAST_INSET = 2;
/** The share of the bar that follows its last time, so that the night always shows. */
const END_MARGIN_FRACTION = 0.06;

interface DaylightBarProps {
  daylight: Daylight;
  startedAt: Instant;
  now: Instant;
  finishEta: Instant;
  lateFinishEta: Instant;
}

/** The day's stage on a time axis: the time used, the range of the finish, and the night. */
export function DaylightBar(props: DaylightBarProps) {
  const { daylight, startedAt, now, finishEta, lateFinishEta } = props;
  const { sunriseAt, sunsetAt } = daylight;
  const spanMs =
    (Math.max(lateFinishEta, sunriseAt ?? sunsetAt) - startedAt) / (1 - END_MARGIN_FRACTION);
  const getPercent = (at: Instant) => (100 * Math.max(0, at - startedAt)) / spanMs;
  const getRange = (from: Instant, to: Instant) =>
    ({ left: `${getPercent(from)}%`, width: `${getPercent(to) - getPercent(from)}%` }) as const;
  const nightRange =
    sunriseAt === null ? getRange(sunsetAt, startedAt + spanMs) : getRange(startedAt, sunriseAt);
  const finishColor = daylight.level === 'ample' ? colors.textSecondary : colors.warning;

  return (
    <View aria-hidden style={styles.bar}>
      <View style={[styles.night, nightRange]} />
      <View style={[styles.elapsed, getRange(startedAt, now)]} />
      <View
        style={[
          styles.finish,
          getRange(finishEta, lateFinishEta),
          { backgroundColor: finishColor },
        ]}
      />
      {daylight.turnBackAt !== null && (
        <View style={[styles.turnBack, { left: `${getPercent(daylight.turnBackAt)}%` }]} />
      )}
    </View>
  );
}

const segment = { position: 'absolute', top: 0, bottom: 0 } as const;

const styles = StyleSheet.create({
  bar: {
    height: BAR_HEIGHT,
    borderRadius: radii.full,
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
  night: { ...segment, backgroundColor: climbColors.night },
  elapsed: {
    ...segment,
    minWidth: BAR_HEIGHT,
    borderRadius: radii.full,
    backgroundColor: colors.primary,
  },
  finish: {
    ...segment,
    top: FORECAST_INSET,
    bottom: FORECAST_INSET,
    minWidth: BAR_HEIGHT,
    borderRadius: radii.full,
  },
  turnBack: { ...segment, width: 3, backgroundColor: colors.text },
});
