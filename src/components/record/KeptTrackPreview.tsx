import { memo, useMemo } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { mapColors, mapTypography } from '../../constants/map';
import { colors, radii, spacing } from '../../constants/theme';
import type { TrackPoint } from '../../domain/climb/trackPoint';
import { getKeptPath, getStatisticsForRange } from '../../domain/record/recordTrack';
import type { TimeRange, TripRecord } from '../../domain/record/tripRecord';
import { useTileSource } from '../../hooks/map/useTileSource';
import { RouteThumbnail } from '../map/RouteThumbnail';
import { RecordStatistics } from './RecordStatistics';

const HEIGHT_SHARE_OF_WINDOW = 0.2;

interface KeptTrackPreviewProps {
  record: TripRecord;
  track: TrackPoint[];
  range: TimeRange;
}

/** The map and the statistics that the record would have with `range`. */
export const KeptTrackPreview = memo(function KeptTrackPreview(props: KeptTrackPreviewProps) {
  const { record, track, range } = props;
  const { credit } = useTileSource();
  const { width, height } = useWindowDimensions();
  const { path, statistics } = useMemo(
    () => ({
      path: getKeptPath(track, { ...record, ...range }),
      statistics: getStatisticsForRange(track, record, range),
    }),
    [record, track, range],
  );
  return (
    <>
      {track.length > 1 && (
        <View>
          <RouteThumbnail
            path={path}
            color={colors.track}
            size={{
              width: width - 2 * spacing.page,
              height: Math.round(height * HEIGHT_SHARE_OF_WINDOW),
            }}
            style={styles.map}
          />
          <Text allowFontScaling={false} style={styles.credit}>
            {credit.text}
          </Text>
        </View>
      )}
      <RecordStatistics record={{ ...range, ...statistics }} />
    </>
  );
});

const styles = StyleSheet.create({
  map: { borderRadius: radii.lg },
  credit: {
    ...mapTypography.credit,
    position: 'absolute',
    left: spacing.sm,
    bottom: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.sm,
    color: mapColors.ink,
    backgroundColor: mapColors.plate,
  },
});
