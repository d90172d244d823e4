import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, sizes, spacing } from '../../constants/theme';
import { AppText } from './AppText';
import { BackButton } from './BackButton';

export interface ScreenHeaderProps {
  /** `tab` has a large title; `stack` has a back button and a centred title. */
  kind?: 'tab' | 'stack';
  title?: string;
  /** Controls at the right. */
  action?: ReactNode;
  onBack?(): void;
}

export function ScreenHeader({ kind = 'stack', title, action, onBack }: ScreenHeaderProps) {
  if (kind === 'tab') {
    return (
      <View style={styles.tabHeader}>
        <AppText role="heading" variant="title" style={styles.tabTitle}>
          {title}
        </AppText>
        {action ? <View style={styles.actions}>{action}</View> : null}
      </View>
    );
  }
  return (
    <View style={styles.stackHeader}>
      <View style={styles.side}>
        <BackButton onPress={onBack} />
      </View>
      {title ? (
        <AppText
          role="heading"
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={styles.stackTitle}
        >
          {title}
        </AppText>
      ) : null}
      <View style={styles.side}>
        <View style={[styles.actions, styles.stackActions]}>{action}</View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabHeader: {
    minHeight: 68,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingHorizontal: spacing.page,
    paddingVertical: spacing.md,
  },
  tabTitle: { flexShrink: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  stackHeader: {
    minHeight: sizes.climbTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xs,
  },
  side: { flexGrow: 1, minWidth: sizes.climbTarget },
  stackTitle: { flexShrink: 1 },
  stackActions: {
    // Without an action it matches the back button and its margin, which centres the title.
    minWidth: sizes.touchTarget + spacing.xs,
    justifyContent: 'flex-end',
    paddingRight: spacing.page,
  },
});
