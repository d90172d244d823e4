import type { Icon } from 'phosphor-react-native';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  iconSizes,
  radii,
  sizes,
  spacing,
} from '../../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const VARIANT_COLORS = {
  default: { backgroundColor: colors.surfaceElevated, color: colors.text },
  active: { backgroundColor: colors.primaryTint, color: colors.primary },
  warning: { backgroundColor: colors.warningTint, color: colors.warning },
  primary: { backgroundColor: colors.primary, color: colors.onPrimary },
};

interface RoundActionProps {
  icon: Icon;
  label: string;
  onPress(): void;
  variant?: keyof typeof VARIANT_COLORS;
  isLoading?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

/** A glove-sized action of the active climb. Several share a row equally. */
export function RoundAction({
  icon: ActionIcon,
  label,
  onPress,
  variant = 'default',
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
}: RoundActionProps) {
  const { backgroundColor, color } = VARIANT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={styles.action}
    >
      <View style={[styles.circle, { backgroundColor }]}>
        {isLoading ? (
          <ActivityIndicator aria-hidden color={color} />
        ) : (
          <ActionIcon
            size={iconSizes.lg}
            color={color}
            weight={variant === 'default' ? 'regular' : 'fill'}
          />
        )}
      </View>
      <AppText
        variant="caption"
        tone="secondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1, minWidth: sizes.climbTarget, alignItems: 'center', gap: spacing.xs },
  circle: {
    width: sizes.climbTarget,
    height: sizes.climbTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
  },
});
