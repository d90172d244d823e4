import { circle, divIcon, marker, polyline, tileLayer, type Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useState } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';

import type { FileStore } from '../../../src/services/files';
import {
  getMarkerAnchor,
  LINE_CASING_WIDTH_PT,
  LINE_DASH_PATTERN_PT,
  type MapCircle,
  type MapLine,
  type MapMarker,
  type MapTileLayer,
} from '../../../src/services/mapView';
import { SavedTileLayer } from './SavedTileLayer';

interface LayerProps {
  map: LeafletMap;
}

interface TileLayerProps extends LayerProps {
  files: FileStore;
  layer: MapTileLayer;
  zIndex: number;
}

export function LeafletTileLayer({ map, files, layer, zIndex }: TileLayerProps) {
  const { urlTemplate, savedDirectory, maxNativeZoom, isEnabled } = layer;
  useEffect(() => {
    if (!isEnabled) return;
    const options = { maxNativeZoom, zIndex };
    const leafletLayer = savedDirectory
      ? new SavedTileLayer(files, savedDirectory, options)
      : tileLayer(urlTemplate, options);
    leafletLayer.addTo(map);
    return () => void leafletLayer.remove();
  }, [map, files, urlTemplate, savedDirectory, maxNativeZoom, isEnabled, zIndex]);
  return null;
}

export function LeafletLines({ map, lines }: LayerProps & { lines: MapLine[] }) {
  useEffect(() => {
    const paths = lines.flatMap(({ id, coordinates, color, widthPt, casingColor, isDashed }) => {
      const latLngs = coordinates.map(({ lat, lon }) => ({ lat, lng: lon }));
      const stroke = polyline(latLngs, {
        color,
        weight: widthPt,
        dashArray: isDashed ? LINE_DASH_PATTERN_PT : undefined,
        lineCap: isDashed ? 'butt' : 'round',
        interactive: false,
        className: `map-line-${id}`,
      });
      if (casingColor === null) return [stroke];
      const casing = polyline(latLngs, {
        color: casingColor,
        weight: widthPt + 2 * LINE_CASING_WIDTH_PT,
        lineCap: 'butt',
        interactive: false,
      });
      return [casing, stroke];
    });
    paths.forEach((path) => path.addTo(map));
    return () => paths.forEach((path) => path.remove());
  }, [map, lines]);
  return null;
}

export function LeafletCircle({ map, definition }: LayerProps & { definition: MapCircle }) {
  const { center, radiusM, fillColor, strokeColor } = definition;
  useEffect(() => {
    const path = circle([center.lat, center.lon], {
      radius: radiusM,
      fillColor,
      fillOpacity: 1,
      color: strokeColor,
      weight: 1,
      interactive: false,
    }).addTo(map);
    return () => void path.remove();
  }, [map, center.lat, center.lon, radiusM, fillColor, strokeColor]);
  return null;
}

export function LeafletMarker({ map, definition }: LayerProps & { definition: MapMarker }) {
  const { coordinate, size, zIndex = 0, accessibilityLabel, content, onPress } = definition;
  const anchor = getMarkerAnchor(definition);
  const isPressable = onPress !== undefined;
  const [container] = useState(() => document.createElement('div'));
  const [leafletMarker] = useState(() =>
    marker([coordinate.lat, coordinate.lon], {
      icon: divIcon({ html: container, className: '', iconSize: [0, 0] }),
      keyboard: false,
      interactive: false,
    }),
  );
  const handleClick = useEffectEvent((event: MouseEvent) => {
    event.stopPropagation();
    onPress?.();
  });

  useEffect(() => {
    leafletMarker.addTo(map);
    // A native listener, so that the click stops before it reaches the map's own.
    container.onclick = (event) => handleClick(event);
    return () => void leafletMarker.remove();
  }, [map, leafletMarker, container]);

  useEffect(() => {
    leafletMarker.setLatLng([coordinate.lat, coordinate.lon]).setZIndexOffset(zIndex * 10_000);
  }, [leafletMarker, coordinate.lat, coordinate.lon, zIndex]);

  return createPortal(
    <div
      role={isPressable ? 'button' : 'img'}
      aria-label={accessibilityLabel}
      style={{
        position: 'absolute',
        left: -anchor.x,
        top: -anchor.y,
        pointerEvents: isPressable ? 'auto' : 'none',
        cursor: 'pointer',
      }}
    >
      <View style={[size, { overflow: 'hidden', pointerEvents: 'none' }]}>{content}</View>
    </div>,
    container,
  );
}
