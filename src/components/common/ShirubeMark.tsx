import Svg, { G, Path } from 'react-native-svg';

import { MARK_SIZE, MARK_STROKE_WIDTH, markPaths } from '../../constants/artwork';
import { colors } from '../../constants/theme';

export function ShirubeMark({ size = 48 }: { size?: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={`0 0 ${MARK_SIZE} ${MARK_SIZE}`}>
      <G strokeWidth={MARK_STROKE_WIDTH} strokeLinecap="round" strokeLinejoin="round">
        <Path d={markPaths.post} stroke={colors.text} />
        <Path d={markPaths.ridge} stroke={colors.primary} fill="none" />
        <Path d={markPaths.upperSign} stroke={colors.text} fill={colors.text} />
        <Path d={markPaths.lowerSign} stroke={colors.text} fill={colors.text} />
      </G>
    </Svg>
  );
}
