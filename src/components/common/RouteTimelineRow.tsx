import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import {
  colors,
  COMPACT_MAX_FONT_SCALE,
  radii,
  sizes,
  spacing,
  tabularNumbers,
  type Tone,
} from '../../constants/theme';
import { formatElevation } from '../../i18n/formatQuantity';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const TIME_COLUMN_WIDTH = 50;
const DOT_SIZE = 12;
const DOT_OFFSET = 5;

type TimelineStatus = 'passed' | 'skipped' | 'next' | 'upcoming';

const STATUS_TONES: Record<TimelineStatus, Tone> = {
  passed: 'muted',
  skipped: 'muted',
  next: 'primary',
  upcoming: 'default',
};

export interface TimelineItem {
  /** A clock time, such as "10:49". */
  time: string;
  name: string;
  elevationM: number | null;
  /** The leg that starts here, such as "2:33 · 3.9 km · ↑665 m". */
  detail?: string | null;
  status?: TimelineStatus;
  /** Overrides the time's colour, such as `warning` after sunset. */
  timeTone?: Tone;
  /** Small text under the time, such as the day. */
  timeNote?: string | null;
  /** Rendered under the name, such as a Badge. */
  accessory?: ReactNode;
  onPress?(): void;
}

export function RouteTimelineRow({ item, isLast }: { item: TimelineItem; isLast: boolean }) {
  const { t } = useTranslation();
  const { fontScale } = useWindowDimensions();
  const { status = 'upcoming', onPress } = item;
  const tone = STATUS_TONES[status];
  const isBehind = status === 'passed' || status === 'skipped';
  const accessibilityHint = status === 'upcoming' ? undefined : t(`common.timeline.${status}`);

  const content = (
    <>
      <View style={{ width: TIME_COLUMN_WIDTH * Math.min(fontScale, COMPACT_MAX_FONT_SCALE) }}>
        <AppText
          variant="bodyStrong"
          tone={item.timeTone ?? tone}
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={tabularNumbers}
        >
          {item.time}
        </AppText>
        {item.timeNote ? (
          <AppText variant="small" tone="muted">
            {item.timeNote}
          </AppText>
        ) : null}
      </View>
      <View style={styles.rail}>
        <View style={[styles.dot, styles[status]]} />
        {!isLast && <View style={[styles.line, isBehind && styles.lineBehind]} />}
      </View>
      <View style={styles.text}>
        <View style={styles.nameRow}>
          <AppText
            variant="bodyMedium"
            tone={tone}
            style={[styles.name, status === 'skipped' && styles.skippedName]}
          >
            {item.name}
          </AppText>
          {item.elevationM !== null && (
            <AppText variant="caption" tone="secondary">
              {formatElevation(item.elevationM)}
            </AppText>
          )}
        </View>
        {item.accessory}
        {item.detail ? (
          <AppText variant="caption" tone="muted">
            {item.detail}
          </AppText>
        ) : null}
      </View>
    </>
  );

  return onPress ? (
    <Touchable
      accessibilityHint={accessibilityHint}
      onPress={() => onPress()}
      style={[styles.row, styles.target]}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible accessibilityHint={accessibilityHint} style={styles.row}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm + 2 },
  target: { minHeight: sizes.touchTarget },
  rail: { alignItems: 'center', paddingTop: DOT_OFFSET },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    borderRadius: radii.full,
    borderWidth: 2,
    borderColor: colors.textMuted,
  },
  passed: { backgroundColor: colors.textMuted },
  skipped: { borderColor: colors.border },
  next: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
    boxShadow: `0 0 0 4px ${colors.primaryTint}`,
  },
  upcoming: {},
  line: { flex: 1, width: 2, marginBottom: -DOT_OFFSET, backgroundColor: colors.border },
  lineBehind: { backgroundColor: colors.textMuted },
  text: { flex: 1, gap: 2, paddingBottom: spacing.sm + 2 },
  nameRow: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.sm },
  name: { flex: 1 },
  skippedName: { textDecorationLine: 'line-through' },
});
