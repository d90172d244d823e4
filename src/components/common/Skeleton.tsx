import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../constants/theme';

const PULSE_DURATION_MS = 800;

interface SkeletonProps {
  /** The height of each placeholder block, from the top. */
  heights?: number[];
}

export function Skeleton({ heights = [116, 116, 116] }: SkeletonProps) {
  const { t } = useTranslation();
  const [opacity] = useState(() => new Animated.Value(0.5));

  useEffect(() => {
    const fadeTo = (toValue: number) =>
      Animated.timing(opacity, { toValue, duration: PULSE_DURATION_MS, useNativeDriver: true });
    const pulse = Animated.loop(Animated.sequence([fadeTo(1), fadeTo(0.5)]));
    pulse.start();
    return () => pulse.stop();
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[styles.blocks, { opacity }]}
    >
      {heights.map((height, index) => (
        <View key={index} style={[styles.block, { height }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  blocks: { gap: spacing.md },
  block: { borderRadius: radii.lg, backgroundColor: colors.surfaceElevated },
});
