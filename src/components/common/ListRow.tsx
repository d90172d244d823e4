import type { Icon } from 'phosphor-react-native';
import { CaretRightIcon } from 'phosphor-react-native/src/icons/CaretRight';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, iconSizes, sizes, spacing, toneColors, type Tone } from '../../constants/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  /** Truncates the subtitle after this many lines. */
  subtitleLineCount?: number;
  icon?: Icon;
  /** The icon's colour. */
  tone?: Tone;
  titleTone?: Tone;
  /** Secondary text at the right, such as the current setting. */
  value?: string;
  /** A control here needs a row without `onPress`: screen readers cannot reach nested buttons. */
  trailing?: ReactNode;
  onPress?(): void;
  /** Defaults to true for a pressable row without `trailing`. */
  hasChevron?: boolean;
  isDisabled?: boolean;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  subtitleLineCount,
  icon: RowIcon,
  tone = 'secondary',
  titleTone,
  value,
  trailing,
  onPress,
  hasChevron = onPress !== undefined && !trailing,
  isDisabled,
  accessibilityLabel,
}: ListRowProps) {
  const content = (
    <>
      {RowIcon && <RowIcon size={iconSizes.lg} color={toneColors[tone]} />}
      <View style={styles.text}>
        <AppText variant="bodyMedium" tone={titleTone}>
          {title}
        </AppText>
        {subtitle ? (
          <AppText variant="caption" tone="secondary" numberOfLines={subtitleLineCount}>
            {subtitle}
          </AppText>
        ) : null}
      </View>
      {value ? (
        <AppText tone="secondary" align="right" style={styles.value}>
          {value}
        </AppText>
      ) : null}
      {trailing}
      {hasChevron && <CaretRightIcon size={iconSizes.sm + 2} color={colors.textMuted} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.climbTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  text: { flex: 1, paddingVertical: spacing.sm },
  value: { maxWidth: '45%' },
});
