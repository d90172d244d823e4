import { ArrowsOutSimpleIcon } from 'phosphor-react-native/src/icons/ArrowsOutSimple';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { radii, spacing } from '../../constants/theme';
import type { RecordView } from '../../domain/record/recordView';
import { createRoutePoint } from '../../domain/route/routePoint';
import { IconButton } from '../common/IconButton';
import { Sheet } from '../common/Sheet';
import { TrailMap } from '../map/TrailMap';
import { useAttachmentMarkers } from './useAttachmentMarkers';

/** Keeps the pin of a photo at the top of the track inside the map. */
const PIN_CLEARANCE = { top: spacing.xl };

function ExpandedMap({ record, onClose }: { record: RecordView; onClose(): void }) {
  const { markers, viewer } = useAttachmentMarkers(record);
  return (
    <Sheet isOpen isScrollable={false} title={record.title} onClose={onClose}>
      <TrailMap
        track={record.path}
        markers={markers}
        insets={PIN_CLEARANCE}
        showsPlaces
        style={styles.expandedMap}
      />
      {viewer}
    </Sheet>
  );
}

/** The track, which stays still while the page scrolls. Expanded, it also has the photo pins. */
export function RecordMap({ record }: { record: RecordView }) {
  const { t } = useTranslation();
  // A route without a path labels the points passed, and leaves out the other places nearby.
  const passedPoints = useMemo(() => {
    const namedPassages = record.passages.filter(({ name }) => name !== null);
    const routePoints = namedPassages.map((passage, seq) =>
      createRoutePoint(0, { ...passage, seq }),
    );
    return { path: [], routePoints };
  }, [record.passages]);
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <View>
      <TrailMap
        // The map treats a track as append-only, so a newly cut one needs a new map.
        key={`${record.startedAt}-${record.endedAt}`}
        track={record.path}
        route={passedPoints}
        isInteractive={false}
        style={styles.map}
      />
      <IconButton
        icon={ArrowsOutSimpleIcon}
        label={t('record.detail.expandMap')}
        variant="floating"
        onPress={() => setIsExpanded(true)}
        style={styles.expandButton}
      />
      {isExpanded && <ExpandedMap record={record} onClose={() => setIsExpanded(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { height: 240, borderRadius: radii.lg },
  expandedMap: { flex: 1, borderRadius: radii.lg },
  expandButton: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
});
