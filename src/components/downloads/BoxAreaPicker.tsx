import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import type { Rectangle } from '../../domain/map/labelLayout';
import { convertToBounds, createDefaultBox } from '../../domain/map/selectionBox';
import type { Camera, Viewport } from '../../domain/map/viewport';
import { MAX_AREA_TILE_COUNT, MIN_FREE_SPACE_BYTES } from '../../domain/tiles/mapArea';
import { countTiles, listBoxSpans } from '../../domain/tiles/tileSpans';
import type { ZoomRange } from '../../domain/tiles/zoomRange';
import { useDownloadAction } from '../../hooks/map/useDownloadAction';
import { useMeanTileSizeBytes, useStorageUsage } from '../../hooks/map/useMapAreas';
import { useRuntime } from '../../hooks/useRuntime';
import { formatBytes, formatInteger, joinDetails } from '../../i18n/formatQuantity';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { TrailMap } from '../map/TrailMap';
import { SelectionBox } from './SelectionBox';
import { ZoomLevelPicker } from './ZoomLevelPicker';

interface BoxAreaPickerProps {
  initialCamera: Camera;
  zoomRange: ZoomRange;
  onZoomRangeChange(range: ZoomRange): void;
  onStarted(): void;
}

/** The user moves the map under a box, and sees its tile count and size change. */
export function BoxAreaPicker(props: BoxAreaPickerProps) {
  const { initialCamera, zoomRange } = props;
  const { t } = useTranslation();
  const { mapAreas } = useRuntime();
  const runAction = useDownloadAction();
  const freeBytes = useStorageUsage().data?.freeBytes ?? Infinity;
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [draggedBox, setDraggedBox] = useState<Rectangle | null>(null);
  const focus = useMemo(
    () => ({ center: initialCamera.center, minZoom: initialCamera.zoom }),
    [initialCamera],
  );

  const box = draggedBox ?? (viewport && createDefaultBox(viewport));
  const bbox = viewport && box && convertToBounds(viewport, box);
  const tileCount = bbox ? countTiles(listBoxSpans(bbox, zoomRange)) : 0;
  const sizeBytes = tileCount * useMeanTileSizeBytes();
  const isTooLarge = tileCount > MAX_AREA_TILE_COUNT;

  function getWarning(): string | null {
    if (isTooLarge) return t('downloads.picker.tooLarge');
    if (bbox && tileCount === 0) return t('downloads.refusals.outsideJapan');
    const hasEnoughSpace = freeBytes - sizeBytes >= MIN_FREE_SPACE_BYTES;
    return hasEnoughSpace ? null : t('downloads.picker.notEnoughSpace');
  }

  function startDownload(): void {
    if (bbox) runAction(() => mapAreas.downloadBox(bbox, zoomRange).then(props.onStarted));
  }

  const warning = getWarning();
  return (
    <>
      <TrailMap showsPlaces focus={focus} onViewportChange={setViewport} style={styles.map}>
        {viewport && box && <SelectionBox box={box} mapSize={viewport} onChange={setDraggedBox} />}
      </TrailMap>
      <ZoomLevelPicker range={zoomRange} onChange={props.onZoomRangeChange} />
      <View aria-live="polite" style={styles.summary}>
        <AppText variant="bodyStrong" tone={isTooLarge ? 'warning' : 'default'} align="center">
          {joinDetails(
            t('downloads.picker.tileCount', { count: tileCount, tiles: formatInteger(tileCount) }),
            t('downloads.estimatedSize', { size: formatBytes(sizeBytes) }),
          )}
        </AppText>
        <AppText variant="caption" tone={warning ? 'warning' : 'secondary'} align="center">
          {warning ?? t('downloads.picker.boxAdvice')}
        </AppText>
      </View>
      <Button
        icon={DownloadSimpleIcon}
        label={t('downloads.picker.downloadBox')}
        isDisabled={isTooLarge || tileCount === 0}
        onPress={startDownload}
      />
    </>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1, borderRadius: radii.lg },
  // Room for two lines of advice, so that the map keeps its size when a warning appears.
  summary: { minHeight: 2 * spacing.xl + spacing.md, justifyContent: 'center' },
});
