import { useId, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Defs, G, Line, LinearGradient, Path, Stop } from 'react-native-svg';

import { colors, spacing, typography } from '../../constants/theme';
import type { ElevationSample } from '../../domain/route/routeProfile';
import { formatDistance, formatElevation, formatInteger } from '../../i18n/formatQuantity';
import { AppText } from './AppText';
import { layOutProfile } from './elevationProfileLayout';

const AXIS_WIDTH = 40;
/** Room around the plot for the position dot. */
const PLOT_INSET = 8;
const AXIS_TEXT_PROPS = { variant: 'small', tone: 'muted', allowFontScaling: false } as const;

interface ElevationProfileProps {
  /** In order of distance. Keep the array's identity stable: the layout is memoised on it. */
  points: ElevationSample[];
  /** The climber's distance along the route, marked with a dot. */
  progressM?: number | null;
  /** A range of distances to emphasise. */
  highlight?: { startM: number; endM: number };
  height?: number;
}

/** Renders nothing for fewer than two points. */
export function ElevationProfile({
  points,
  progressM = null,
  highlight,
  height = 104,
}: ElevationProfileProps) {
  const { t } = useTranslation();
  const gradientId = useId();
  const [width, setWidth] = useState(0);
  const plotWidth = Math.max(width - AXIS_WIDTH - PLOT_INSET, 0);
  const layout = useMemo(
    () => (points.length < 2 ? null : layOutProfile(points, plotWidth, height - PLOT_INSET)),
    [points, plotWidth, height],
  );
  if (!layout) return null;

  const progress = progressM === null ? null : layout.getSection(0, progressM);
  const section = highlight ? layout.getSection(highlight.startM, highlight.endM) : progress;
  const distance = formatDistance(layout.totalDistanceM);
  return (
    <View
      accessible
      role="img"
      aria-label={t('common.profile.description', {
        distance,
        lowest: formatElevation(layout.lowestM),
        highest: formatElevation(layout.highestM),
      })}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={colors.primary} stopOpacity={0.35} />
            <Stop offset={1} stopColor={colors.primary} stopOpacity={0.02} />
          </LinearGradient>
        </Defs>
        <G transform={`translate(${AXIS_WIDTH} ${PLOT_INSET})`}>
          {layout.ticks.map(({ valueM, y }) => (
            <Line key={valueM} x1={0} x2={plotWidth} y1={y} y2={y} stroke={colors.border} />
          ))}
          <Path d={layout.areaPath} fill={`url(#${gradientId})`} />
          {section && <Path d={section.areaPath} fill={colors.primary} fillOpacity={0.3} />}
          <Path
            d={layout.linePath}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2}
            strokeLinejoin="round"
          />
          {progress && (
            <Circle
              cx={progress.endX}
              cy={progress.endY}
              r={5.5}
              fill={colors.track}
              stroke={colors.white}
              strokeWidth={2}
            />
          )}
        </G>
      </Svg>
      {layout.ticks.map(({ valueM, y }) => (
        <AppText key={valueM} {...AXIS_TEXT_PROPS} style={[styles.tickLabel, { top: y }]}>
          {formatInteger(valueM)}
        </AppText>
      ))}
      <View style={styles.distanceAxis}>
        <AppText {...AXIS_TEXT_PROPS}>0</AppText>
        <AppText {...AXIS_TEXT_PROPS}>{distance}</AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tickLabel: { position: 'absolute', marginTop: PLOT_INSET - typography.small.lineHeight / 2 },
  distanceAxis: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingTop: spacing.xs,
    paddingLeft: AXIS_WIDTH,
    paddingRight: PLOT_INSET,
  },
});
