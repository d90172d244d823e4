import { Linking, StyleSheet, Text, View } from 'react-native';

import { mapColors, mapTypography } from '../../constants/map';
import { radii, spacing } from '../../constants/theme';
import { getScaleBar } from '../../domain/map/scaleBar';
import type { Camera } from '../../domain/map/viewport';
import { useTileSource } from '../../hooks/map/useTileSource';
import { formatDistance } from '../../i18n/formatQuantity';
import { showErrorToast } from '../../lib/toast/showToast';
import { Touchable } from '../common/Touchable';

const MAX_SCALE_BAR_WIDTH_PT = 84;
const CREDIT_HIT_SLOP_PT = 14;

/** The scale bar and the credit of the tiles. The credit is a link only on an interactive map. */
export function MapLegend({ camera, isInteractive }: { camera: Camera; isInteractive: boolean }) {
  const { distanceM, widthPt } = getScaleBar(camera, MAX_SCALE_BAR_WIDTH_PT);
  const { text, url } = useTileSource().credit;
  const credit = (
    <View style={styles.item}>
      <Text allowFontScaling={false} style={styles.text}>
        {text}
      </Text>
    </View>
  );

  return (
    <View style={styles.legend}>
      <View style={[styles.item, styles.scale]}>
        <View style={[styles.bar, { width: widthPt }]} />
        <Text allowFontScaling={false} style={styles.text}>
          {formatDistance(distanceM).replace('.0 ', ' ')}
        </Text>
      </View>
      {url && isInteractive ? (
        <Touchable
          role="link"
          hitSlop={CREDIT_HIT_SLOP_PT}
          onPress={() => Linking.openURL(url).catch(showErrorToast)}
        >
          {credit}
        </Touchable>
      ) : (
        credit
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { alignItems: 'flex-start', gap: 2, pointerEvents: 'box-none' },
  item: {
    paddingHorizontal: spacing.xs + 2,
    borderRadius: radii.sm,
    backgroundColor: mapColors.legendBackground,
    pointerEvents: 'none',
  },
  scale: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  bar: { height: 5, borderWidth: 1.5, borderTopWidth: 0, borderColor: mapColors.text },
  text: { ...mapTypography.credit, color: mapColors.text },
});
