import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Camera, Insets } from '../../domain/map/viewport';
import { OVERLAY_MARGINS, type OverlayLayoutHandlers } from '../../hooks/map/useOverlayObstacles';
import type { OfflineGap } from '../../hooks/map/useTileLayers';
import { Chip } from '../common/Chip';
import { MapLegend } from './MapLegend';

interface MapOverlayProps {
  camera: Camera;
  insets: Insets;
  isInteractive: boolean;
  offlineGap: OfflineGap | null;
  layoutHandlers: OverlayLayoutHandlers;
  /** The buttons. */
  children: ReactNode;
}

/** What stays fixed over the map: the offline chip, the legend and the buttons. */
export function MapOverlay({ insets: { top, bottom }, offlineGap, ...props }: MapOverlayProps) {
  const { t } = useTranslation();
  const { layoutHandlers } = props;
  return (
    <View style={[styles.overlay, { top, bottom }]}>
      <View testID="map-chip" style={styles.chip} onLayout={layoutHandlers.chip}>
        {offlineGap && <Chip icon={MapTrifoldIcon} label={t(`map.offline.${offlineGap}`)} />}
      </View>
      <View style={styles.footer}>
        <View testID="map-legend" style={styles.legend} onLayout={layoutHandlers.legend}>
          <MapLegend camera={props.camera} isInteractive={props.isInteractive} />
        </View>
        <View style={styles.controls} onLayout={layoutHandlers.controls}>
          {props.children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  chip: {
    alignSelf: 'flex-start',
    marginHorizontal: OVERLAY_MARGINS.chip,
    marginTop: OVERLAY_MARGINS.top,
    pointerEvents: 'none',
  },
  footer: {
    position: 'absolute',
    left: OVERLAY_MARGINS.left,
    right: OVERLAY_MARGINS.right,
    bottom: OVERLAY_MARGINS.bottom,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: spacing.xs,
    pointerEvents: 'box-none',
  },
  legend: { flexShrink: 1, pointerEvents: 'box-none' },
  controls: { alignItems: 'flex-end', gap: spacing.sm, pointerEvents: 'box-none' },
});
