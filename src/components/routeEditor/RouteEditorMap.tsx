import { ArrowUUpLeftIcon } from 'phosphor-react-native/src/icons/ArrowUUpLeft';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../constants/theme';
import { getElement } from '../../domain/geo/getElement';
import { findTraceGap } from '../../domain/routeEditing/traceLegs';
import { useFootprintSetting } from '../../hooks/map/useFootprintSetting';
import type { RouteEditor } from '../../hooks/routeEditor/useRouteEditor';
import type { MapMarker } from '../../services/mapView';
import { IconButton } from '../common/IconButton';
import { PlaceSearchSheet } from '../map/PlaceSearchSheet';
import { SearchButton } from '../map/SearchButton';
import { TrailMap } from '../map/TrailMap';

const TRACE_TIP_SIZE = { width: 16, height: 16 };
const SEARCH_INSETS = { top: sizes.control + spacing.sm };

export function RouteEditorMap({ editor }: { editor: RouteEditor }) {
  const { t } = useTranslation();
  const { route, mode } = editor;
  const [showsFootprints] = useFootprintSetting();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const isTracing = mode.type === 'trace';
  const gap = isTracing ? findTraceGap(route, mode.seq) : null;
  const traceTip: MapMarker | null = gap && {
    id: 'trace-tip',
    coordinate: getElement(route.path, gap.startIndex),
    size: TRACE_TIP_SIZE,
    content: <View style={styles.traceTip} />,
    zIndex: 3,
    accessibilityLabel: t('routeEditor.trace.tip'),
  };

  return (
    <>
      {/* A marker takes the taps on it, so tracing shows as few as it can. */}
      <TrailMap
        route={route}
        focus={editor.focus}
        insets={isTracing ? undefined : SEARCH_INSETS}
        showsPlaces={!isTracing}
        showsCourseTimes={!isTracing}
        showsFootprints={showsFootprints}
        markers={traceTip ? [traceTip] : undefined}
        selectedSeq={mode.type === 'append' ? null : mode.seq}
        onPlacePress={editor.addPoint}
        onRoutePointPress={editor.pressRoutePoint}
        onPress={editor.pressMap}
        onLongPress={editor.longPressMap}
        onViewportChange={editor.onViewportChange}
        controls={
          editor.canUndo && (
            <IconButton
              variant="floating"
              icon={ArrowUUpLeftIcon}
              label={t('routeEditor.undo')}
              onPress={editor.undo}
            />
          )
        }
      >
        {!isTracing && (
          <View style={styles.search}>
            <SearchButton onPress={() => setIsSearchOpen(true)} />
          </View>
        )}
      </TrailMap>
      <PlaceSearchSheet
        isOpen={isSearchOpen}
        onClose={() => setIsSearchOpen(false)}
        onSelect={(place) => {
          setIsSearchOpen(false);
          editor.addSearchResult(place);
        }}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { position: 'absolute', top: spacing.sm, left: spacing.md, right: spacing.md },
  traceTip: {
    ...TRACE_TIP_SIZE,
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.plannedRoute,
    backgroundColor: colors.white,
  },
});
