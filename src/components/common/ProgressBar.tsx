import { StyleSheet, View } from 'react-native';

import { colors, radii, toneColors, type Tone } from '../../constants/theme';

interface ProgressBarProps {
  /** Read by screen readers. */
  label: string;
  /** 0-1. */
  fraction: number;
  tone?: Tone;
}

export function ProgressBar({ label, fraction, tone = 'primary' }: ProgressBarProps) {
  const percent = Math.floor(Math.min(Math.max(fraction, 0), 1) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill, { width: `${percent}%`, backgroundColor: toneColors[tone] }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: radii.full, backgroundColor: colors.border },
  fill: { height: '100%', borderRadius: radii.full },
});
