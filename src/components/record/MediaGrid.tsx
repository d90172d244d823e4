import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { MediaView } from '../../domain/record/recordView';
import { useDeferredMedia } from '../../hooks/records/useDeferredMedia';
import { joinDetails } from '../../i18n/formatQuantity';
import { formatMediaLabel } from './formatAttachmentLabel';
import { MediaThumbnail } from './MediaThumbnail';

interface MediaGridProps {
  media: MediaView[];
  onOpen(id: string): void;
}

export const MediaGrid = memo(function MediaGrid({ media, onOpen }: MediaGridProps) {
  const renderedMedia = useDeferredMedia(media);
  return (
    <View style={styles.grid}>
      {renderedMedia.map((item) => (
        <View key={item.id} style={styles.cell}>
          <MediaThumbnail
            item={item}
            label={joinDetails(formatMediaLabel(item, media), item.caption)}
            onPress={() => onOpen(item.id)}
            style={styles.thumbnail}
          />
        </View>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  thumbnail: { aspectRatio: 4 / 3 },
});
