import { useMemo, useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

import { spacing } from '../../constants/theme';
import type { Rectangle } from '../../domain/map/labelLayout';
import type { Insets, Size } from '../../domain/map/viewport';

/** The distances from the top left, bottom left and bottom right corners of the map's insets. */
export const OVERLAY_MARGINS = {
  chip: { x: spacing.md, y: spacing.sm },
  legend: { x: spacing.sm, y: spacing.sm },
  controls: { x: spacing.md, y: spacing.sm },
};

const EMPTY_SIZE: Size = { width: 0, height: 0 };

export type OverlayLayoutHandlers = Record<
  keyof typeof OVERLAY_MARGINS,
  (event: LayoutChangeEvent) => void
>;

/** Measures the views of MapOverlay, and returns the rectangles that they cover on the map. */
export function useOverlayObstacles(mapSize: Size, insets: Insets) {
  const [chipSize, setChipSize] = useState(EMPTY_SIZE);
  const [legendSize, setLegendSize] = useState(EMPTY_SIZE);
  const [controlsSize, setControlsSize] = useState(EMPTY_SIZE);

  const obstacles = useMemo((): Rectangle[] => {
    const { chip, legend, controls } = OVERLAY_MARGINS;
    const bottom = mapSize.height - insets.bottom;
    return [
      { ...chipSize, x: chip.x, y: insets.top + chip.y },
      { ...legendSize, x: legend.x, y: bottom - legend.y - legendSize.height },
      {
        ...controlsSize,
        x: mapSize.width - controls.x - controlsSize.width,
        y: bottom - controls.y - controlsSize.height,
      },
    ];
  }, [mapSize, insets, chipSize, legendSize, controlsSize]);

  const layoutHandlers: OverlayLayoutHandlers = {
    chip: (event) => setChipSize(event.nativeEvent.layout),
    legend: (event) => setLegendSize(event.nativeEvent.layout),
    controls: (event) => setControlsSize(event.nativeEvent.layout),
  };
  return { obstacles, layoutHandlers };
}
