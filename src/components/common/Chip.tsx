import type { Icon } from 'phosphor-react-native';
import { StyleSheet, View } from 'react-native';

import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  floatingShadow,
  iconSizes,
  radii,
  sizes,
  spacing,
  toneColors,
  type Tone,
} from '../../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const CHIP_HEIGHT = 32;
const TARGET_OVERHANG = (sizes.touchTarget - CHIP_HEIGHT) / 2;

interface ChipProps {
  label: string;
  icon?: Icon;
  tone?: Tone;
  onPress?(): void;
}

/** A dark pill on a map or a photo. */
export function Chip({ label, icon: ChipIcon, tone = 'default', onPress }: ChipProps) {
  const chip = (
    <View style={styles.chip}>
      {ChipIcon && <ChipIcon size={iconSizes.sm + 2} color={toneColors[tone]} weight="bold" />}
      <AppText
        variant="captionStrong"
        tone={tone}
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </AppText>
    </View>
  );

  if (!onPress) return chip;
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.target}>
      {chip}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    ...floatingShadow,
    alignSelf: 'flex-start',
    maxWidth: '100%',
    minHeight: CHIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs + 2,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.lg,
    backgroundColor: colors.card,
  },
  label: { flexShrink: 1 },
  target: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingVertical: TARGET_OVERHANG,
    marginVertical: -TARGET_OVERHANG,
  },
});
