import { useIsFocused } from 'expo-router';
import { useEffect, useEffectEvent, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { DEFAULT_MAP_BOUNDS, mapColors } from '../../constants/map';
import { containsCoordinate, getBoundingBox } from '../../domain/geo/boundingBox';
import type { BoundingBox, Coordinate } from '../../domain/geo/coordinate';
import { getViewportBounds, type Viewport } from '../../domain/map/viewport';
import type { Fix } from '../../domain/navigation/fix';
import { JAPAN_BOUNDS } from '../../domain/tiles/mapArea';
import { useMapCamera, type MapFocus } from '../../hooks/map/useMapCamera';
import { useMapLines, type MapLineOptions } from '../../hooks/map/useMapLines';
import { useMeasuredSize } from '../../hooks/map/useMeasuredSize';
import { useOverlayObstacles } from '../../hooks/map/useOverlayObstacles';
import { usePosition } from '../../hooks/map/usePosition';
import { useTileLayers } from '../../hooks/map/useTileLayers';
import { useRuntime } from '../../hooks/useRuntime';
import type { MapMarker } from '../../services/mapView';
import { createAccuracyCircle, createPositionMarker } from './createPositionMarker';
import { MapOverlay } from './MapOverlay';
import { PositionSheet } from './PositionSheet';
import { RecenterButton } from './RecenterButton';
import { useAnnotationMarkers, type AnnotationOptions } from './useAnnotationMarkers';

const MAX_EXTRA_MARKER_COUNT = 20;
const EXTRA_MARKER_MARGIN_PT = 32;

/** Arrays, objects and handlers are compared by identity, so keep them stable. */
export interface TrailMapProps extends MapLineOptions, AnnotationOptions {
  /** Extra markers, such as photos. They take no part in label collision. */
  markers?: MapMarker[];
  showsFootprints?: boolean;
  /** Shows the GPS dot and the recentre button. */
  showsPosition?: boolean;
  /** The dot shows the newer of this and the foreground fix. */
  loggedFix?: Fix | null;
  startsFollowing?: boolean;
  /** Without it the map fits the route, or else the track, until the user pans. */
  focus?: MapFocus;
  /** Fitted when there is no route and no track. */
  fallbackBounds?: BoundingBox;
  /** The heights that the caller's own views cover, in points. */
  insets?: { top?: number; bottom?: number };
  isInteractive?: boolean;
  /** Buttons above the recentre button. */
  controls?: ReactNode;
  onPress?(coordinate: Coordinate): void;
  onLongPress?(coordinate: Coordinate): void;
  onViewportChange?(viewport: Viewport): void;
  /** Views between the map and its legend. */
  children?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** Keeps the returned array's identity while the extent of `coordinates` is unchanged. */
function useBounds(
  coordinates: Coordinate[] | undefined,
  fallback = DEFAULT_MAP_BOUNDS,
): BoundingBox {
  const [west, south, east, north] = useMemo(
    () => (coordinates?.length ? getBoundingBox(coordinates) : fallback),
    [coordinates, fallback],
  );
  return useMemo(() => [west, south, east, north], [west, south, east, north]);
}

/** Returns the markers on the screen, evenly thinned when there are too many. */
function cullMarkers(markers: MapMarker[], viewport: Viewport): MapMarker[] {
  const bounds = getViewportBounds(viewport, EXTRA_MARKER_MARGIN_PT);
  const visibleMarkers = markers.filter(({ coordinate }) => containsCoordinate(bounds, coordinate));
  const stride = Math.ceil(visibleMarkers.length / MAX_EXTRA_MARKER_COUNT);
  return visibleMarkers.filter((_, index) => index % stride === 0);
}

/** The app's map: tiles, routes, tracks, pins and the position, online or offline. */
export function TrailMap(props: TrailMapProps) {
  const { route, track, focus, showsPosition = false, isInteractive = true } = props;
  const { top = 0, bottom = 0 } = props.insets ?? {};
  const { MapView } = useRuntime().services;
  const isFocused = useIsFocused();
  const { size, onLayout } = useMeasuredSize();
  const [isPositionSheetOpen, setIsPositionSheetOpen] = useState(false);

  const insets = useMemo(() => ({ top, bottom, left: 0, right: 0 }), [top, bottom]);
  const { obstacles, layoutHandlers, legendHeight } = useOverlayObstacles(size, insets);

  const position = usePosition(showsPosition, props.loggedFix ?? null);
  const isOnMap = position !== null && containsCoordinate(JAPAN_BOUNDS, position.fix);
  const { camera, isFollowing, startFollowing, stopFitting, ...cameraProps } = useMapCamera({
    size,
    insets,
    legendHeight,
    focus,
    defaultBounds: useBounds(route?.path.length ? route.path : track, props.fallbackBounds),
    position: isOnMap ? position.fix : null,
    startsFollowing: props.startsFollowing ?? false,
  });
  const viewport = useMemo(
    () => ({ center: camera.center, zoom: camera.zoom, ...size }),
    [camera, size],
  );
  const { offlineGap, ...tileProps } = useTileLayers(viewport, props.showsFootprints ?? false);
  const { lines, routeLine } = useMapLines(props);
  const surface = useMemo(() => ({ viewport, insets, obstacles }), [viewport, insets, obstacles]);
  const markers = [
    ...useAnnotationMarkers(surface, routeLine, props),
    ...cullMarkers(props.markers ?? [], viewport),
    ...(position ? [createPositionMarker(position, () => setIsPositionSheetOpen(true))] : []),
  ];

  const reportViewport = useEffectEvent(() => props.onViewportChange?.(viewport));
  useEffect(() => reportViewport(), [viewport]);

  return (
    <View style={[styles.map, props.style ?? styles.fill]} onLayout={onLayout}>
      <MapView
        {...cameraProps}
        {...tileProps}
        size={size}
        isInteractive={isInteractive}
        isFocused={isFocused}
        lines={lines}
        circles={position ? [createAccuracyCircle(position)] : []}
        markers={markers}
        onPress={(coordinate) => {
          stopFitting();
          props.onPress?.(coordinate);
        }}
        onLongPress={(coordinate) => {
          if (props.onLongPress) cameraProps.onPan();
          props.onLongPress?.(coordinate);
        }}
      />
      {props.children}
      <MapOverlay
        camera={camera}
        insets={insets}
        isInteractive={isInteractive}
        offlineGap={offlineGap}
        layoutHandlers={layoutHandlers}
      >
        {props.controls}
        {showsPosition && (
          <RecenterButton
            hasPosition={position !== null}
            isOnMap={isOnMap}
            isFollowing={isFollowing}
            onRecenter={startFollowing}
          />
        )}
      </MapOverlay>
      {position && isPositionSheetOpen && (
        <PositionSheet
          position={position}
          route={route ?? null}
          onClose={() => setIsPositionSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: mapColors.ground },
  fill: { flex: 1 },
});
