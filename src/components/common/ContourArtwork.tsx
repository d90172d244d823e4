import { curveCatmullRomClosed, lineRadial } from 'd3-shape';
import { memo } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import { illustrationColors } from '../../constants/artwork';
import { colors } from '../../constants/theme';

const SIZE = 168;
const SUMMIT = { x: 104, y: 54 };
const CONTOUR_COUNT = 17;
const ANGLE_COUNT = 36;
const ROUTE_PATH = 'M50 134 L58 120 L74 114 L70 100 L86 90 L84 76 L98 68 L104 54';
const STREAM_PATH = 'M112 92 C116 108 108 116 116 130 S118 156 128 170';

function buildContourPath(level: number): string {
  const points = Array.from({ length: ANGLE_COUNT }, (_, index): [number, number] => {
    const angle = (index / ANGLE_COUNT) * 2 * Math.PI;
    const spurs = 0.17 * Math.sin(3 * angle + 2.4) + 0.07 * Math.sin(7 * angle + level / 3);
    return [angle, level * 8.5 * (1 + spurs)];
  });
  return lineRadial().curve(curveCatmullRomClosed)(points) ?? '';
}

/** A contour map with a route to its summit. It fills its square parent. */
export const ContourArtwork = memo(function ContourArtwork() {
  const levels = Array.from({ length: CONTOUR_COUNT }, (_, index) => CONTOUR_COUNT - index);
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${SIZE} ${SIZE}`}>
      <Rect width={SIZE} height={SIZE} fill={illustrationColors.paper} />
      <G transform={`translate(${SUMMIT.x} ${SUMMIT.y})`}>
        {levels.map((level) => (
          <Path
            key={level}
            d={buildContourPath(level)}
            fill={illustrationColors.highGround}
            fillOpacity={level < 9 ? 0.3 : 0}
            stroke={illustrationColors.contour}
            strokeWidth={level % 4 === 0 ? 1.1 : 0.5}
          />
        ))}
      </G>
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d={STREAM_PATH} stroke={illustrationColors.stream} strokeWidth={1.6} />
        <Path d={ROUTE_PATH} stroke={colors.white} strokeWidth={7} />
        <Path d={ROUTE_PATH} stroke={colors.plannedRoute} strokeWidth={3.5} />
      </G>
      <G stroke={colors.white} strokeWidth={2.5}>
        <Circle cx={50} cy={134} r={6.5} fill={colors.track} />
        <Circle cx={SUMMIT.x} cy={SUMMIT.y} r={6.5} fill={colors.card} />
      </G>
    </Svg>
  );
});
