import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../constants/theme';
import type { Climb } from '../../domain/climb/climb';
import { useClimbStatus } from '../../hooks/climb/useClimbStatus';
import { useMeasuredSize } from '../../hooks/map/useMeasuredSize';
import { MapStatusBar } from '../common/MapStatusBar';
import { ClimbActions } from './ClimbActions';
import { ClimbBanner } from './ClimbBanner';
import { ClimbChips } from './ClimbChips';
import { ClimbMap } from './ClimbMap';
import { ClimbSheet } from './ClimbSheet';
import { FinishSheet } from './FinishSheet';

/** In a lower area, the daylight card would leave too little of the map. */
const MIN_REGULAR_AREA_HEIGHT = 530;
/** Banners above the tabs can shrink the area on a small phone to below this. */
const MIN_AREA_HEIGHT_FOR_STATS = 350;
const ESTIMATED_SHEET_HEIGHT = 260;

export function ActiveClimbScreen({ climb }: { climb: Climb }) {
  const status = useClimbStatus(climb);
  const safeArea = useSafeAreaInsets();
  const area = useMeasuredSize();
  const [overlayHeight, setOverlayHeight] = useState(0);
  const [sheetHeight, setSheetHeight] = useState(ESTIMATED_SHEET_HEIGHT);
  const [isFinishSheetOpen, setIsFinishSheetOpen] = useState(false);
  const openFinishSheet = () => setIsFinishSheetOpen(true);
  // Off route, the map matters most, and the expanded sheet must not cover the banner.
  const isOffRoute = Boolean(status.guidance?.offRoute);
  const isCompact = area.size.height < MIN_REGULAR_AREA_HEIGHT || isOffRoute;
  const uncoveredHeight = (isOffRoute ? overlayHeight : safeArea.top) + spacing.sm;

  return (
    <View style={styles.screen}>
      <MapStatusBar />
      <View style={styles.area} onLayout={area.onLayout}>
        <ClimbMap status={status} insets={{ top: overlayHeight, bottom: sheetHeight }} />
        <View
          style={[styles.overlay, { paddingTop: safeArea.top + spacing.sm }]}
          onLayout={({ nativeEvent }) => setOverlayHeight(nativeEvent.layout.height)}
        >
          <ClimbBanner status={status} onFinish={openFinishSheet} />
          {!isOffRoute && <ClimbChips status={status} showsDaylight={isCompact} />}
        </View>
        <ClimbSheet
          status={status}
          isCompact={isCompact}
          showsStats={area.size.height >= MIN_AREA_HEIGHT_FOR_STATS}
          collapsedHeight={sheetHeight}
          expandedHeight={area.size.height - uncoveredHeight}
          onCollapsedHeightChange={setSheetHeight}
        />
      </View>
      <ClimbActions isPaused={climb.state === 'paused'} onFinish={openFinishSheet} />
      {isFinishSheetOpen && (
        <FinishSheet climb={climb} onClose={() => setIsFinishSheetOpen(false)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  area: { flex: 1, overflow: 'hidden' },
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
});
