import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { PlayIcon } from 'phosphor-react-native/src/icons/Play';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, iconSizes, radii, spacing } from '../../constants/theme';
import type { MediaView } from '../../domain/record/recordView';
import { Touchable } from '../common/Touchable';
import { MediaImage } from './MediaImage';

interface MediaThumbnailProps {
  item: MediaView;
  label: string;
  onPress(): void;
  style: StyleProp<ViewStyle>;
}

export function MediaThumbnail({ item, label, onPress, style }: MediaThumbnailProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.thumbnail, style]}>
      {item.kind === 'photo' && <ImageIcon size={iconSizes.lg} color={colors.textMuted} />}
      {item.thumbnailUri !== null && (
        <MediaImage uri={item.thumbnailUri} accessibilityLabel="" style={StyleSheet.absoluteFill} />
      )}
      {item.kind === 'video' && (
        <View style={styles.playBadge}>
          <PlayIcon size={iconSizes.sm} color={colors.text} weight="fill" />
        </View>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  thumbnail: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.sm,
    backgroundColor: colors.surfaceElevated,
    overflow: 'hidden',
  },
  playBadge: { padding: spacing.sm, borderRadius: radii.full, backgroundColor: colors.scrim },
});
