import type { Icon } from 'phosphor-react-native';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { colors, iconSizes, radii, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const CONTENT_COLORS = {
  primary: colors.onPrimary,
  secondary: colors.text,
  danger: colors.text,
  text: colors.textSecondary,
  link: colors.primary,
  dangerText: colors.danger,
};

interface ButtonProps {
  label: string;
  onPress(): void;
  variant?: keyof typeof CONTENT_COLORS;
  icon?: Icon;
  isCompact?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Replaces `label` for screen readers, where the label alone is ambiguous. */
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: ButtonIcon,
  isCompact = false,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const color = CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.button,
        isCompact && styles.compact,
        styles[variant],
        isLoading && styles.loading,
        style,
      ]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {!isLoading && ButtonIcon && <ButtonIcon size={iconSizes.md} color={color} weight="bold" />}
      <AppText
        variant={isCompact && variant !== 'link' ? 'control' : 'bodyStrong'}
        align="center"
        style={[styles.label, { color }]}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    minWidth: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radii.full,
  },
  compact: { minHeight: sizes.touchTarget, gap: spacing.xs + 2 },
  loading: { opacity: 1 },
  label: { flexShrink: 1 },
  primary: { backgroundColor: colors.primary },
  secondary: {
    backgroundColor: colors.surfaceElevated,
    borderWidth: 1,
    borderColor: colors.border,
  },
  danger: { backgroundColor: colors.dangerFill },
  text: {},
  link: { paddingHorizontal: 0 },
  dangerText: {},
});
