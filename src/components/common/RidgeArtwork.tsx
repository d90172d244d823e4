import { memo, useId } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { ridgePalettes, type RidgePalette } from '../../constants/artwork';
import { colors } from '../../constants/theme';

const WIDTH = 390;
const HEIGHT = 260;
const SAMPLE_SPACING = 5;
/** Ridges fill the picture from `horizon` to this share of its height. */
const FOREGROUND_LEVEL = 0.95;

interface RidgeArtworkProps {
  palette?: RidgePalette;
  /** The same text always draws the same skyline. */
  seed?: string;
  /** The height of the farthest ridge, as a share of the picture from its top. */
  horizon?: number;
  /** The nearest ridge's colour, which blends the picture into the surface below it. */
  groundColor?: string;
  style?: StyleProp<ViewStyle>;
}

function calculatePhase(seed: string): number {
  return [...seed].reduce((phase, character) => (phase * 31 + character.charCodeAt(0)) % 997, 0);
}

function buildRidgePath(baseY: number, amplitude: number, phase: number): string {
  const points = Array.from({ length: WIDTH / SAMPLE_SPACING + 1 }, (_, index) => {
    const x = index * SAMPLE_SPACING;
    const peaks = 0.64 - Math.abs(Math.sin(x / 74 + phase));
    const shoulders = 0.3 * Math.sin(x / 31 + phase * 2.3);
    const crags = 0.1 * Math.sin(x / 11 + phase * 4.1) + 0.05 * Math.sin(x / 4.7 + phase);
    return `${x} ${(baseY - amplitude * (peaks + shoulders + crags)).toFixed(1)}`;
  });
  return `M${points.join('L')}V${HEIGHT + 1}H0Z`;
}

/** Layered ridge silhouettes under a sky. It fills the size that `style` gives it. */
export const RidgeArtwork = memo(function RidgeArtwork({
  palette = 'day',
  seed = 'shirube',
  horizon = 0.34,
  groundColor = colors.background,
  style,
}: RidgeArtworkProps) {
  const gradientId = useId();
  const { sky, ridges } = ridgePalettes[palette];
  const depth = (FOREGROUND_LEVEL - horizon) * HEIGHT;
  const phase = calculatePhase(seed);
  return (
    <View aria-hidden style={style}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${HEIGHT}`} preserveAspectRatio="none">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2={horizon + 0.1}>
            <Stop offset={0} stopColor={sky[0]} />
            <Stop offset={0.62} stopColor={sky[1]} />
            <Stop offset={1} stopColor={sky[2]} />
          </LinearGradient>
        </Defs>
        <Rect width={WIDTH} height={HEIGHT} fill={`url(#${gradientId})`} />
        {[...ridges, groundColor].map((fill, index) => (
          <Path
            key={index}
            fill={fill}
            d={buildRidgePath(
              horizon * HEIGHT + (depth * index) / ridges.length,
              depth * (0.32 - 0.062 * index),
              phase + index * 1.9,
            )}
          />
        ))}
      </Svg>
    </View>
  );
});
