import { StyleSheet, Text, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { mapColors, mapTypography } from '../../constants/map';
import { colors, radii, spacing } from '../../constants/theme';
import type { DisplayedPosition } from '../../hooks/map/usePosition';
import { formatAge } from '../../i18n/formatTime';
import { i18n } from '../../i18n/i18n';
import type { MapCircle, MapMarker } from '../../services/mapView';

const DOT_SIZE = { width: 48, height: 48 };
const STALE_SIZE = { width: 96, height: 62 };
const POSITION_Z_INDEX = 10;

/** An arrowhead that points north from just outside the dot. */
const HEADING_ARROW_PATH = 'M0 -22 L8 -11.5 A14 14 0 0 0 -8 -11.5 Z';

function PositionDot({ headingDeg, isStale }: DisplayedPosition) {
  const fill = isStale ? mapColors.stalePosition : colors.track;
  return (
    <Svg {...DOT_SIZE} viewBox="-24 -24 48 48">
      {headingDeg !== null && !isStale && (
        <Path
          d={HEADING_ARROW_PATH}
          transform={`rotate(${headingDeg})`}
          fill={fill}
          stroke={mapColors.halo}
          strokeWidth={1.5}
          strokeLinejoin="round"
        />
      )}
      <Circle r={9} fill={fill} stroke={mapColors.halo} strokeWidth={3} />
    </Svg>
  );
}

/** Returns the GPS dot. A stale one is grey and shows its age above, clear of the legend. */
export function createPositionMarker(position: DisplayedPosition, onPress: () => void): MapMarker {
  const { fix, headingDeg, isStale, now } = position;
  const age = isStale ? formatAge(fix.at, now) : null;
  const size = isStale ? STALE_SIZE : DOT_SIZE;
  return {
    id: 'position',
    coordinate: fix,
    size,
    anchor: { x: size.width / 2, y: size.height - DOT_SIZE.height / 2 },
    content: (
      <View style={[styles.marker, size]}>
        {age && (
          <View style={styles.age}>
            <Text allowFontScaling={false} numberOfLines={1} style={styles.ageText}>
              {age}
            </Text>
          </View>
        )}
        <PositionDot {...position} />
      </View>
    ),
    appearanceKey: age ?? String(headingDeg),
    zIndex: POSITION_Z_INDEX,
    accessibilityLabel: age ? i18n.t('map.position.stale', { age }) : i18n.t('map.position.title'),
    onPress,
  };
}

export function createAccuracyCircle({ fix, isStale }: DisplayedPosition): MapCircle {
  return {
    id: 'accuracy',
    center: fix,
    radiusM: fix.accuracyM,
    fillColor: isStale ? mapColors.staleAccuracyFill : mapColors.accuracyFill,
    strokeColor: isStale ? mapColors.stalePosition : mapColors.accuracyStroke,
  };
}

const styles = StyleSheet.create({
  marker: { alignItems: 'center', justifyContent: 'flex-end' },
  age: {
    marginBottom: -spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 2,
    borderRadius: radii.full,
    backgroundColor: mapColors.halo,
  },
  ageText: { ...mapTypography.bubble, color: mapColors.secondaryText },
});
