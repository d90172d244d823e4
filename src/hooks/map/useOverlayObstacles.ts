import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Rectangle } from '../../domain/map/labelLayout';
import type { Insets, Size } from '../../domain/map/viewport';

/** From the map's insets to the footer on three sides, and to the chip above and beside it. */
export const OVERLAY_MARGINS = {
  top: spacing.sm,
  right: spacing.md,
  bottom: spacing.sm,
  left: spacing.sm,
  chip: spacing.md,
};

const EMPTY_SIZE: Size = { width: 0, height: 0 };
/** Applies until the legend is measured, so that the first fit of the camera usually stands. */
const ESTIMATED_LEGEND_SIZE: Size = { width: 120, height: 30 };

export type OverlayLayoutHandlers = Record<
  'chip' | 'legend' | 'controls',
  (event: LayoutChangeEvent) => void
>;

/** Measures the views of MapOverlay, and returns the rectangles that they cover on the map. */
export function useOverlayObstacles(mapSize: Size, insets: Insets) {
  const [chipSize, setChipSize] = useState(EMPTY_SIZE);
  const [legendSize, setLegendSize] = useState(ESTIMATED_LEGEND_SIZE);
  const [controlsSize, setControlsSize] = useState(EMPTY_SIZE);

  const obstacles = useMemo((): Rectangle[] => {
    const right = mapSize.width - OVERLAY_MARGINS.right;
    const bottom = mapSize.height - insets.bottom - OVERLAY_MARGINS.bottom;
    return [
      { ...chipSize, x: OVERLAY_MARGINS.chip, y: insets.top + OVERLAY_MARGINS.top },
      { ...legendSize, x: OVERLAY_MARGINS.left, y: bottom - legendSize.height },
      { ...controlsSize, x: right - controlsSize.width, y: bottom - controlsSize.height },
    ];
  }, [mapSize, insets, chipSize, legendSize, controlsSize]);

  const layoutHandlers: OverlayLayoutHandlers = {
    chip: (event) => setChipSize(event.nativeEvent.layout),
    legend: (event) => setLegendSize(event.nativeEvent.layout),
    controls: (event) => setControlsSize(event.nativeEvent.layout),
  };
  return { obstacles, layoutHandlers, legendHeight: OVERLAY_MARGINS.bottom + legendSize.height };
}
