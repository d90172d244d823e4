import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import type { RidgePalette } from '../../constants/artwork';
import type { RecordSummary } from '../../domain/record/recordView';
import { RidgeArtwork } from '../common/RidgeArtwork';
import { MediaImage } from './MediaImage';

const PALETTES: RidgePalette[] = ['day', 'dawn', 'dusk'];

interface RecordCoverProps {
  record: RecordSummary;
  groundColor: string;
  style: StyleProp<ViewStyle>;
}

/** The cover photo, over a drawing that shows when there is none or it cannot be loaded. */
export function RecordCover({ record, groundColor, style }: RecordCoverProps) {
  return (
    <View aria-hidden style={style}>
      <RidgeArtwork
        palette={PALETTES[record.id.charCodeAt(0) % PALETTES.length]}
        seed={record.id}
        groundColor={groundColor}
        style={StyleSheet.absoluteFill}
      />
      {record.coverUri !== null && (
        <MediaImage
          uri={record.coverUri}
          recyclingKey={record.id}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}
