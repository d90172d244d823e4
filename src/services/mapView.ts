import type { ReactNode } from 'react';

import type { Coordinate } from '../domain/geo/coordinate';
import type { Camera, ScreenPoint, Size } from '../domain/map/viewport';

/** A saved layer fills a missing tile by scaling up one from at most this many zoom levels below. */
export const MAX_TILE_UPSCALE_LEVEL_COUNT = 3;

export interface MapTileLayer {
  id: string;
  /** Contains `{z}`, `{x}` and `{y}`. */
  urlTemplate: string;
  /** A FileStore directory of `{z}/{x}/{y}` files. When set, the layer never uses the network. */
  savedDirectory: string | null;
  /** Above this zoom level, tiles are scaled up. */
  maxNativeZoom: number;
  /** A disabled layer draws nothing and requests nothing. */
  isEnabled: boolean;
}

export interface MapLine {
  id: string;
  /** The whole line is sent to the native map again whenever this array's identity changes. */
  coordinates: Coordinate[];
  color: string;
  widthPt: number;
  /** The colour of a border under the line; null for none. */
  casingColor: string | null;
  isDashed: boolean;
}

export const LINE_CASING_WIDTH_PT = 1.5;

export const LINE_DASH_PATTERN_PT = [8, 7];

export interface MapCircle {
  id: string;
  center: Coordinate;
  radiusM: number;
  fillColor: string;
  strokeColor: string;
}

export interface MapMarker {
  id: string;
  coordinate: Coordinate;
  /** `content` is clipped to this size. */
  size: Size;
  /** The point of the view that lies on `coordinate`. Defaults to its centre. */
  anchor?: ScreenPoint;
  content: ReactNode;
  /** Android draws `content` to a bitmap, and draws it again only when this value changes. */
  appearanceKey?: string;
  zIndex?: number;
  accessibilityLabel: string;
  onPress?: () => void;
}

export interface CameraRequest extends Camera {
  isAnimated: boolean;
}

/** A north-up map that fills its parent. Layers and lines are drawn in array order, bottom first. */
export interface MapViewProps {
  /** The parent's size. */
  size: Size;
  /** The map moves there whenever this object's identity changes. */
  cameraRequest: CameraRequest;
  minZoom: number;
  maxZoom: number;
  isInteractive: boolean;
  /** False while another screen covers the map. */
  isFocused: boolean;
  /** The same layers in the same order on every render. */
  tileLayers: MapTileLayer[];
  /** Saved tiles are read again when this value changes. */
  savedTileRevision: number;
  lines: MapLine[];
  circles: MapCircle[];
  markers: MapMarker[];
  /** Called when the camera comes to rest, after a gesture or a request. */
  onCameraChange(camera: Camera): void;
  /** Called at least once while the user drags the map. */
  onPan(): void;
  /** Not called for a press on a marker that has its own `onPress`. */
  onPress(coordinate: Coordinate): void;
  onLongPress(coordinate: Coordinate): void;
}

export function getMarkerAnchor({ anchor, size }: MapMarker): ScreenPoint {
  return anchor ?? { x: size.width / 2, y: size.height / 2 };
}
