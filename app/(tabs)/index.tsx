import { DownloadSimpleIcon } from 'phosphor-react-native/src/icons/DownloadSimple';
import { FootprintsIcon } from 'phosphor-react-native/src/icons/Footprints';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '../../src/components/common/IconButton';
import { MapStatusBar } from '../../src/components/common/MapStatusBar';
import { DraftAdditionPanel } from '../../src/components/map/DraftAdditionPanel';
import { MapPanel } from '../../src/components/map/MapPanel';
import { MapTabHeader } from '../../src/components/map/MapTabHeader';
import { PlacePanel } from '../../src/components/map/PlacePanel';
import { PlaceSearchSheet } from '../../src/components/map/PlaceSearchSheet';
import { TrailMap } from '../../src/components/map/TrailMap';
import { useFootprintSetting } from '../../src/hooks/map/useFootprintSetting';
import { SEARCH_RESULT_ZOOM, useMapTab } from '../../src/hooks/map/useMapTab';

/** Applies until the panel is measured, so that the first selected place is centred above it. */
const ESTIMATED_PANEL_HEIGHT = 160;

export default function MapScreen() {
  const { t } = useTranslation();
  const { activePlan, draft, selectedPlace, hasPanel, mapProps, ...actions } = useMapTab();
  const [showsFootprints, setShowsFootprints] = useFootprintSetting();
  const [isSearchOpen, setIsSearchOpen] = useState(false);
  const [headerHeight, setHeaderHeight] = useState(0);
  const [panelHeight, setPanelHeight] = useState(ESTIMATED_PANEL_HEIGHT);

  return (
    <View style={styles.screen}>
      <MapStatusBar />
      <TrailMap
        {...mapProps}
        showsPlaces
        showsCourseTimes
        showsPosition
        startsFollowing
        showsFootprints={showsFootprints}
        insets={{ top: headerHeight, bottom: hasPanel ? panelHeight : 0 }}
        onLongPress={actions.addToPlan}
        controls={
          !draft.addition && (
            <>
              <IconButton
                variant="floating"
                icon={FootprintsIcon}
                label={t('map.footprints')}
                isSelected={showsFootprints}
                onPress={() => setShowsFootprints(!showsFootprints)}
              />
              <IconButton
                variant="floating"
                icon={DownloadSimpleIcon}
                label={t('map.downloadArea')}
                onPress={actions.openAreaPicker}
              />
            </>
          )
        }
      />
      <MapTabHeader
        activePlan={activePlan}
        onSearch={() => setIsSearchOpen(true)}
        onOpenDownloads={actions.openAreaPicker}
        onHeightChange={setHeaderHeight}
      />
      {hasPanel && (
        <MapPanel onClose={actions.closePanel} onHeightChange={setPanelHeight}>
          {selectedPlace && <PlacePanel place={selectedPlace} onAddToPlan={actions.addToPlan} />}
          {draft.addition && (
            <DraftAdditionPanel
              addition={draft.addition}
              onUndo={draft.undo}
              onMoveToNewPlan={draft.moveToNewPlan}
            />
          )}
        </MapPanel>
      )}
      <PlaceSearchSheet
        isOpen={isSearchOpen}
        onClose={() => setIsSearchOpen(false)}
        onSelect={(place) => {
          setIsSearchOpen(false);
          actions.selectPlace(place, SEARCH_RESULT_ZOOM);
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
