import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { Screen } from '../../src/components/common/Screen';
import { SegmentedControl } from '../../src/components/common/SegmentedControl';
import { BoxAreaPicker } from '../../src/components/downloads/BoxAreaPicker';
import { ReadyMadeAreaPicker } from '../../src/components/downloads/ReadyMadeAreaPicker';
import { DEFAULT_MAP_BOUNDS } from '../../src/constants/map';
import { spacing } from '../../src/constants/theme';
import { getBoundingBoxCenter } from '../../src/domain/geo/boundingBox';
import type { Camera } from '../../src/domain/map/viewport';
import { FULL_ZOOM_RANGE } from '../../src/domain/tiles/mapArea';
import { MIN_TILE_ZOOM } from '../../src/domain/tiles/tile';

/** A closer view would frame too little ground to be worth saving. */
const MAX_INITIAL_ZOOM = 12;

/** The Map tab passes its camera. A link without one opens on the default view. */
const cameraParamsSchema = z
  .object({
    lat: z.coerce.number().min(-85).max(85),
    lon: z.coerce.number().min(-180).max(180),
    zoom: z.coerce.number(),
  })
  .catch({ ...getBoundingBoxCenter(DEFAULT_MAP_BOUNDS), zoom: MAX_INITIAL_ZOOM })
  .transform(({ lat, lon, zoom }): Camera => ({
    center: { lat, lon },
    zoom: Math.min(Math.max(zoom, MIN_TILE_ZOOM), MAX_INITIAL_ZOOM),
  }));

export default function DownloadAreaScreen() {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const [initialCamera] = useState(() => cameraParamsSchema.parse(params));
  const [mode, setMode] = useState<'readyMade' | 'drawBox'>('readyMade');
  const [zoomRange, setZoomRange] = useState(FULL_ZOOM_RANGE);
  const zoomProps = { zoomRange, onZoomRangeChange: setZoomRange };

  return (
    <Screen title={t('downloads.picker.title')} isScrollable={false} contentStyle={styles.content}>
      <SegmentedControl
        label={t('downloads.picker.mode')}
        options={[
          { value: 'readyMade', label: t('downloads.picker.readyMade') },
          { value: 'drawBox', label: t('downloads.picker.drawBox') },
        ]}
        value={mode}
        onChange={(value) => setMode(value)}
      />
      {mode === 'readyMade' ? (
        <ReadyMadeAreaPicker {...zoomProps} origin={initialCamera.center} />
      ) : (
        <BoxAreaPicker
          {...zoomProps}
          initialCamera={initialCamera}
          onStarted={() => setMode('readyMade')}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: spacing.md },
});
