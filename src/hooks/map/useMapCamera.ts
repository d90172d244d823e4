import { useEffect, useEffectEvent, useState } from 'react';

import type { BoundingBox, Coordinate } from '../../domain/geo/coordinate';
import { getDistanceM } from '../../domain/geo/geometry';
import {
  calculateMetersPerPoint,
  fitCamera,
  offsetCamera,
  type Camera,
  type Insets,
  type Size,
} from '../../domain/map/viewport';
import { MIN_TILE_ZOOM } from '../../domain/tiles/tile';
import { MIN_TRAIL_ZOOM } from '../../domain/tiles/mapArea';
import type { CameraRequest } from '../../services/mapView';

/** Leaves room for the labels of points at the edge, as a fraction of the shorter side. */
const FIT_PADDING_FRACTION = 0.14;
/** The camera stays still, and a pinch is not interrupted, until the dot has moved this far. */
const FOLLOW_TOLERANCE_PT = 12;
/** Keeps a pin at the foot of a fitted box above the legend and a chip beside it. */
const LEGEND_CLEARANCE_PT = 22;
const MIN_RECENTER_ZOOM = 13;

/** A box stays fitted until the user pans. A point is shown once, at `minZoom` or closer. */
export type MapFocus = { bounds: BoundingBox } | { center: Coordinate; minZoom?: number };

interface MapFrame {
  size: Size;
  insets: Insets;
  /** From the bottom inset to the top of the legend. */
  legendHeight: number;
}

interface MapCameraOptions extends MapFrame {
  /** The camera goes there whenever this object's identity changes. */
  focus: MapFocus | undefined;
  /** Fitted while there is no `focus`, until the user pans. */
  defaultBounds: BoundingBox;
  position: Coordinate | null;
  startsFollowing: boolean;
}

function getFocusCamera(focus: MapFocus, zoom: number, frame: MapFrame): Camera {
  const { size, insets, legendHeight } = frame;
  if ('center' in focus) {
    return offsetCamera({ center: focus.center, zoom: Math.max(zoom, focus.minZoom ?? 0) }, insets);
  }
  const width = size.width - insets.left - insets.right;
  const height = size.height - insets.top - insets.bottom;
  const paddingPt = FIT_PADDING_FRACTION * Math.min(width, height - legendHeight);
  const bottomPaddingPt = Math.max(paddingPt, legendHeight + LEGEND_CLEARANCE_PT);
  const fitted = fitCamera(focus.bounds, {
    width: width - 2 * paddingPt,
    height: height - paddingPt - bottomPaddingPt,
  });
  const fittedZoom = Math.min(Math.max(fitted.zoom, MIN_TILE_ZOOM), MIN_TRAIL_ZOOM);
  return offsetCamera(
    { center: fitted.center, zoom: fittedZoom },
    { ...insets, top: insets.top + paddingPt, bottom: insets.bottom + bottomPaddingPt },
  );
}

/** Decides where the camera goes: to a fitted box, after the position, or where the user left it. */
export function useMapCamera(options: MapCameraOptions) {
  const { size, insets, legendHeight, focus, defaultBounds, position, startsFollowing } = options;
  const [mode, setMode] = useState<'fit' | 'follow' | 'free'>(startsFollowing ? 'follow' : 'fit');
  const [hasReachedPosition, setHasReachedPosition] = useState(false);
  const [cameraRequest, setCameraRequest] = useState<CameraRequest>(() => ({
    ...getFocusCamera(focus ?? { bounds: defaultBounds }, MIN_TILE_ZOOM, options),
    isAnimated: false,
  }));
  const [camera, setCamera] = useState<Camera>(cameraRequest);
  const bounds = focus && 'bounds' in focus ? focus.bounds : defaultBounds;
  const followedPosition = mode === 'follow' ? position : null;
  const isFitting = mode === 'fit' || (mode === 'follow' && !position);

  function moveCamera(target: Camera, isAnimated: boolean): void {
    setCameraRequest({ ...target, isAnimated });
    // iOS reports no camera before its first frame.
    setCamera(target);
  }

  const applyFocus = useEffectEvent((newFocus: MapFocus) => {
    setMode('center' in newFocus ? 'free' : 'fit');
    moveCamera(getFocusCamera(newFocus, camera.zoom, options), true);
  });

  const fitBounds = useEffectEvent(() => {
    if (focus && 'center' in focus) return;
    moveCamera(getFocusCamera({ bounds }, camera.zoom, options), false);
  });

  const followPosition = useEffectEvent((center: Coordinate) => {
    const isFirstMove = !hasReachedPosition;
    const zoom = isFirstMove && camera.zoom < MIN_TRAIL_ZOOM ? MIN_TRAIL_ZOOM : camera.zoom;
    const target = offsetCamera({ center, zoom }, insets);
    const offsetPt = getDistanceM(target.center, camera.center) / calculateMetersPerPoint(camera);
    if (isFirstMove || offsetPt > FOLLOW_TOLERANCE_PT) moveCamera(target, !isFirstMove);
    setHasReachedPosition(true);
  });

  useEffect(() => {
    if (isFitting) fitBounds();
  }, [isFitting, bounds, size, insets, legendHeight]);

  useEffect(() => {
    if (followedPosition) followPosition(followedPosition);
  }, [followedPosition, insets]);

  useEffect(() => {
    if (focus) applyFocus(focus);
  }, [focus]);

  return {
    camera,
    cameraRequest,
    isFollowing: followedPosition !== null,
    onCameraChange: setCamera,
    onPan: () => setMode('free'),
    /** Keeps a press that changes the route or the insets from moving the map. */
    stopFitting(): void {
      if (isFitting) setMode('free');
    },
    startFollowing(): void {
      setMode('follow');
      setHasReachedPosition(camera.zoom >= MIN_RECENTER_ZOOM);
    },
  };
}
