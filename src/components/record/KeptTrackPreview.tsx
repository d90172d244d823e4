import { memo } from 'react';
import { StyleSheet, Text, useWindowDimensions, View } from 'react-native';

import { mapTypography } from '../../constants/map';
import { colors, radii, spacing } from '../../constants/theme';
import { useTileSource } from '../../hooks/map/useTileSource';
import type { KeptTrack } from '../../hooks/records/useKeptTrack';
import { RouteThumbnail } from '../map/RouteThumbnail';
import { RecordStatistics } from './RecordStatistics';

const HEIGHT_SHARE_OF_WINDOW = 0.2;

/** The map and the statistics that the record would have with its current cut. */
export const KeptTrackPreview = memo(function KeptTrackPreview({ path, statistics }: KeptTrack) {
  const { credit } = useTileSource();
  const { width, height } = useWindowDimensions();
  return (
    <>
      {path !== null && (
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
      <RecordStatistics record={statistics} />
    </>
  );
});

const styles = StyleSheet.create({
  map: { borderRadius: radii.lg },
  credit: {
    ...mapTypography.credit,
    alignSelf: 'flex-end',
    marginTop: spacing.xs,
    color: colors.textMuted,
  },
});
