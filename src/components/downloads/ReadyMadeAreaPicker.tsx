import { useRouter } from 'expo-router';
import { MapTrifoldIcon } from 'phosphor-react-native/src/icons/MapTrifold';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import type { Coordinate } from '../../domain/geo/coordinate';
import { convertToBox } from '../../domain/map/selectionBox';
import type { Viewport } from '../../domain/map/viewport';
import type { ReadyMadeArea } from '../../domain/tiles/mapArea';
import type { ZoomRange } from '../../domain/tiles/zoomRange';
import { useAreaChoices, type AreaChoice } from '../../hooks/map/useAreaChoices';
import { useDownloadAction } from '../../hooks/map/useDownloadAction';
import { useMeanTileSizeBytes, useStorageUsage } from '../../hooks/map/useMapAreas';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useRuntime } from '../../hooks/useRuntime';
import { formatBytes } from '../../i18n/formatQuantity';
import { AppText } from '../common/AppText';
import { Chip } from '../common/Chip';
import { ListGroup } from '../common/ListGroup';
import { OfflineChip } from '../common/OfflineChip';
import { QueryState } from '../common/QueryState';
import { TrailMap } from '../map/TrailMap';
import { AreaChoiceRow } from './AreaChoiceRow';
import { SelectionBox } from './SelectionBox';
import { UnfinishedDownloads } from './UnfinishedDownloads';
import { ZoomLevelPicker } from './ZoomLevelPicker';

const PREVIEW_HEIGHT_FRACTION = 0.23;

interface ReadyMadeAreaPickerProps {
  /** Areas are listed by their distance from here. */
  origin: Coordinate;
  zoomRange: ZoomRange;
  onZoomRangeChange(range: ZoomRange): void;
}

function AreaPreview({ choice: { bbox, savedArea } }: { choice: AreaChoice }) {
  const { t } = useTranslation();
  const router = useRouter();
  const height = Math.round(useWindowDimensions().height * PREVIEW_HEIGHT_FRACTION);
  const [viewport, setViewport] = useState<Viewport | null>(null);

  return (
    <TrailMap
      isInteractive={false}
      fallbackBounds={bbox}
      onViewportChange={setViewport}
      style={[styles.preview, { height }]}
      controls={
        savedArea && (
          <Chip
            icon={MapTrifoldIcon}
            label={t('downloads.picker.openMap')}
            onPress={() => router.dismissTo({ pathname: '/', params: { areaId: savedArea.id } })}
          />
        )
      }
    >
      {viewport && <SelectionBox box={convertToBox(viewport, bbox)} mapSize={viewport} />}
    </TrailMap>
  );
}

export function ReadyMadeAreaPicker(props: ReadyMadeAreaPickerProps) {
  const { origin, zoomRange } = props;
  const { t } = useTranslation();
  const { mapAreas } = useRuntime();
  const isOnline = useIsOnline();
  const runAction = useDownloadAction();
  const { query, choices } = useAreaChoices(origin);
  const meanTileSizeBytes = useMeanTileSizeBytes();
  const storage = useStorageUsage().data;
  const scrollRef = useRef<ScrollView>(null);
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const selectedChoice = choices.find(({ id }) => id === selectedId) ?? choices[0];
  const listedChoices = choices.filter((choice) => !choice.isUnfinished);

  function startDownload(source: ReadyMadeArea): void {
    setSelectedId(source.id);
    scrollRef.current?.scrollTo({ y: 0 });
    runAction(() => mapAreas.downloadReadyMadeArea(source, zoomRange));
  }

  return (
    <>
      {selectedChoice && <AreaPreview choice={selectedChoice} />}
      <ScrollView ref={scrollRef} style={styles.list} contentContainerStyle={styles.content}>
        <OfflineChip detail={t('downloads.picker.needsSignal')} />
        <ZoomLevelPicker range={zoomRange} onChange={props.onZoomRangeChange} />
        <UnfinishedDownloads />
        {listedChoices.length > 0 && (
          <ListGroup>
            {listedChoices.map((choice) => (
              <AreaChoiceRow
                key={choice.id}
                choice={choice}
                zoomRange={zoomRange}
                meanTileSizeBytes={meanTileSizeBytes}
                isSelected={choice === selectedChoice}
                onSelect={() => setSelectedId(choice.id)}
                onDownload={startDownload}
              />
            ))}
          </ListGroup>
        )}
        {isOnline && (
          <QueryState query={query} skeletonHeights={[64, 64, 64]}>
            {() => null}
          </QueryState>
        )}
      </ScrollView>
      {storage && (
        <AppText variant="caption" tone="secondary" align="center">
          {t('downloads.storage', {
            used: formatBytes(storage.usedBytes),
            free: formatBytes(storage.freeBytes),
          })}
        </AppText>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // At the lowest zoom level, a large area needs this height above the legend.
  preview: { minHeight: 150, borderRadius: radii.lg },
  list: { flex: 1 },
  content: { gap: spacing.md },
});
