import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Rectangle } from '../../domain/map/labelLayout';
import type { Camera, Insets, Size } from '../../domain/map/viewport';
import type { OfflineGap } from '../../hooks/map/useTileLayers';
import { Chip } from '../common/Chip';
import { MapLegend } from './MapLegend';

const LEGEND_SIZE = { width: 120, height: 30 };

interface MapOverlayProps {
  camera: Camera;
  insets: Insets;
  isInteractive: boolean;
  offlineGap: OfflineGap | null;
  onControlsLayout(size: Size): void;
  /** The buttons. */
  children: ReactNode;
}

/** Returns where the legend and the buttons lie on the map, for labels to stay clear of. */
export function getFooterRectangles(
  mapSize: Size,
  bottomInset: number,
  controlsSize: Size,
): Rectangle[] {
  const bottom = mapSize.height - bottomInset - spacing.sm;
  const controlsLeft = mapSize.width - spacing.md - controlsSize.width;
  return [
    { ...LEGEND_SIZE, x: spacing.sm, y: bottom - LEGEND_SIZE.height },
    { ...controlsSize, x: controlsLeft, y: bottom - controlsSize.height },
  ];
}

/** What stays fixed over the map: the offline notice, the legend and the buttons. */
export function MapOverlay({ insets: { top, bottom }, offlineGap, ...props }: MapOverlayProps) {
  const { t } = useTranslation();
  return (
    <View style={[styles.overlay, { top, bottom }]}>
      <View style={styles.notice}>
        {offlineGap && <Chip icon={MapTrifoldIcon} label={t(`map.offline.${offlineGap}`)} />}
      </View>
      <View style={styles.footer}>
        <MapLegend camera={props.camera} isInteractive={props.isInteractive} />
        <View
          style={styles.controls}
          onLayout={(event) => props.onControlsLayout(event.nativeEvent.layout)}
        >
          {props.children}
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
  notice: { paddingHorizontal: spacing.md, paddingTop: spacing.sm, pointerEvents: 'none' },
  footer: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.md,
    bottom: spacing.sm,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'box-none',
  },
  controls: { alignItems: 'flex-end', gap: spacing.sm, pointerEvents: 'box-none' },
});
