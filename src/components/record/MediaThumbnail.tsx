import { Image } from 'expo-image';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';
import { PlayCircleIcon } from 'phosphor-react-native/src/icons/PlayCircle';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, iconSizes, radii } from '../../constants/theme';
import type { MediaView } from '../../domain/record/recordView';
import { Touchable } from '../common/Touchable';

interface MediaThumbnailProps {
  item: MediaView;
  label: string;
  onPress(): void;
  style: StyleProp<ViewStyle>;
}

export function MediaThumbnail({ item, label, onPress, style }: MediaThumbnailProps) {
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={[styles.thumbnail, style]}>
      {item.kind === 'video' ? (
        <PlayCircleIcon size={iconSizes.xl} color={colors.text} weight="fill" />
      ) : (
        <ImageIcon size={iconSizes.lg} color={colors.textMuted} />
      )}
      {item.thumbnailUri !== null && (
        <Image
          source={{ uri: item.thumbnailUri }}
          accessibilityLabel=""
          style={StyleSheet.absoluteFill}
        />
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
});
