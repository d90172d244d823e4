import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { COMPACT_MAX_FONT_SCALE, spacing, type Tone } from '../../constants/theme';
import { AppText } from './AppText';

/** Below this window width, four statistics fit on one line only in a smaller size. */
const NARROW_WIDTH = 360;

export interface Stat {
  label: string;
  value: string;
  unit?: string;
  tone?: Tone;
}

export function StatRow({ stats }: { stats: Stat[] }) {
  const isNarrow = useWindowDimensions().width < NARROW_WIDTH;
  return (
    <View style={styles.row}>
      {stats.map(({ label, value, unit, tone }) => (
        <View key={label} accessible>
          <AppText variant={isNarrow ? 'compactStat' : 'stat'} tone={tone}>
            {value}
            {unit ? <AppText variant="caption" tone="secondary">{`\u2009${unit}`}</AppText> : null}
          </AppText>
          <AppText variant="label" maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}>
            {label}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: spacing.sm,
    columnGap: spacing.xs,
  },
});
