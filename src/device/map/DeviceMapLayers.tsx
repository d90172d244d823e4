import { Directory, Paths } from 'expo-file-system';
import { memo, useEffect, useMemo, useState } from 'react';
import { PixelRatio, Platform, View } from 'react-native';
import { Marker, Polyline, UrlTile } from 'react-native-maps';

import { TILE_SIZE_PT } from '../../domain/map/viewport';
import {
  getMarkerAnchor,
  LINE_CASING_WIDTH_PT,
  LINE_DASH_PATTERN_PT,
  type MapLine,
  type MapMarker,
  type MapTileLayer,
} from '../../services/mapView';
import { convertToLatLng } from './region';

/** Long enough for a marker's text, SVG and local images to be drawn. */
const MARKER_TRACKING_DURATION_MS = 500;
/**
 * React Native sorts sibling views by `zIndex`, and moves one by removing and adding it. That
 * resets an Android line and raises an iOS tile layer, so markers sort after all of those.
 * Apple Maps takes a marker's value as its priority, whose maximum is 1000.
 */
const MARKER_BASE_Z_INDEX = 900;

function getAbsolutePath(directory: string): string {
  const { uri } = new Directory(Paths.document, directory);
  return decodeURIComponent(uri.replace(/^file:\/\/|\/$/g, ''));
}

/**
 * `offlineMode` is always on for a saved layer: otherwise the native map would write into the
 * directory, on iOS even the bodies of HTTP errors. An online layer has no cache directory.
 */
export function DeviceTileLayer({ layer, index }: { layer: MapTileLayer; index: number }) {
  const { urlTemplate, savedDirectory, maxNativeZoom, isEnabled } = layer;
  const tileCachePath = useMemo(
    () => (savedDirectory === null ? undefined : getAbsolutePath(savedDirectory)),
    [savedDirectory],
  );
  // iOS moves a layer to the top when its opacity changes, so online layers keep theirs.
  const opacity = savedDirectory === null || isEnabled ? 1 : 0;
  return (
    <UrlTile
      // Android restores a layer's first opacity when its screen regains focus.
      key={Platform.OS === 'android' ? opacity : undefined}
      urlTemplate={urlTemplate}
      tileSize={TILE_SIZE_PT}
      maximumNativeZ={maxNativeZoom}
      tileCachePath={tileCachePath}
      offlineMode={savedDirectory !== null || !isEnabled}
      opacity={opacity}
      shouldReplaceMapContent={index === 0}
      zIndex={index}
    />
  );
}

export const DeviceLine = memo(function DeviceLine(props: MapLine & { zIndex: number }) {
  const { coordinates, color, widthPt, casingColor, isDashed, zIndex } = props;
  const latLngs = useMemo(() => coordinates.map(convertToLatLng), [coordinates]);
  // Android measures dashes in pixels, and draws them as dots under a round cap.
  const dashScale = Platform.OS === 'android' ? PixelRatio.get() : 1;
  return (
    <>
      {casingColor !== null && (
        <Polyline
          coordinates={latLngs}
          strokeColor={casingColor}
          strokeWidth={widthPt + 2 * LINE_CASING_WIDTH_PT}
          lineCap="butt"
          lineJoin="round"
          zIndex={zIndex}
        />
      )}
      <Polyline
        coordinates={latLngs}
        strokeColor={color}
        strokeWidth={widthPt}
        lineCap={isDashed ? 'butt' : 'round'}
        lineJoin="round"
        lineDashPattern={
          isDashed ? LINE_DASH_PATTERN_PT.map((lengthPt) => lengthPt * dashScale) : undefined
        }
        zIndex={zIndex + 1}
      />
    </>
  );
});

interface DeviceMarkerProps {
  marker: MapMarker;
  /**
   * The native marker receives no accessibility prop: screen readers read its title. A title also
   * opens a callout on each press, so it is set only while one is on.
   */
  hasTitle: boolean;
  /** Android gives a marker every press on it, even when it has no handler. */
  onUnhandledPress(): void;
}

export function DeviceMarker({ marker, hasTitle, onUnhandledPress }: DeviceMarkerProps) {
  const { size, appearanceKey = '' } = marker;
  const anchor = getMarkerAnchor(marker);
  const [drawnAppearanceKey, setDrawnAppearanceKey] = useState<string | null>(null);

  useEffect(() => {
    const timer = setTimeout(
      () => setDrawnAppearanceKey(appearanceKey),
      MARKER_TRACKING_DURATION_MS,
    );
    return () => {
      clearTimeout(timer);
      setDrawnAppearanceKey(null);
    };
  }, [appearanceKey]);

  return (
    <Marker
      coordinate={convertToLatLng(marker.coordinate)}
      anchor={{ x: anchor.x / size.width, y: anchor.y / size.height }}
      centerOffset={{ x: size.width / 2 - anchor.x, y: size.height / 2 - anchor.y }}
      zIndex={MARKER_BASE_Z_INDEX + (marker.zIndex ?? 0)}
      tracksViewChanges={drawnAppearanceKey !== appearanceKey}
      title={hasTitle ? marker.accessibilityLabel : undefined}
      stopPropagation
      onPress={() => (marker.onPress ?? onUnhandledPress)()}
    >
      <View collapsable={false} style={size}>
        {marker.content}
      </View>
    </Marker>
  );
}
