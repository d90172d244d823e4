import 'leaflet/dist/leaflet.css';
import './tiles.css';

import { map as createMap, type LatLng, type Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent, useRef, useState, type ComponentType } from 'react';

import type { Coordinate } from '../../../src/domain/geo/coordinate';
import type { FileStore } from '../../../src/services/files';
import type { MapViewProps } from '../../../src/services/mapView';
import { LeafletCircle, LeafletLines, LeafletMarker, LeafletTileLayer } from './LeafletLayers';
import { useLongPress } from './useLongPress';

interface PreviewMapViewProps extends MapViewProps {
  files: FileStore;
}

function convertToCoordinate({ lat, lng }: LatLng): Coordinate {
  return { lat, lon: lng };
}

function MapContent({ map, ...props }: PreviewMapViewProps & { map: LeafletMap }) {
  const { size, cameraRequest, minZoom, maxZoom, isFocused } = props;
  const reportCamera = useEffectEvent(() =>
    props.onCameraChange({ center: convertToCoordinate(map.getCenter()), zoom: map.getZoom() }),
  );
  const reportPan = useEffectEvent(props.onPan);
  const reportPress = useEffectEvent(props.onPress);
  useLongPress(map, (position) => props.onLongPress(convertToCoordinate(position)));

  useEffect(() => {
    const handlers = {
      moveend: () => reportCamera(),
      dragstart: () => reportPan(),
      click: ({ latlng }: { latlng: LatLng }) => reportPress(convertToCoordinate(latlng)),
    };
    map.on(handlers);
    return () => void map.off(handlers);
  }, [map]);

  useEffect(() => {
    // A covered screen has no size in the browser.
    if (isFocused) map.invalidateSize();
  }, [map, size.width, size.height, isFocused]);

  useEffect(() => void map.setMinZoom(minZoom).setMaxZoom(maxZoom), [map, minZoom, maxZoom]);

  useEffect(() => {
    const { center, zoom, isAnimated } = cameraRequest;
    // Leaflet ignores requests during a zoom animation, so only pans are animated.
    const animate = isAnimated && zoom === map.getZoom();
    map.setView([center.lat, center.lon], zoom, { animate });
  }, [map, cameraRequest]);

  return (
    <>
      {props.tileLayers.map((layer, index) => (
        <LeafletTileLayer
          key={layer.savedDirectory ? `${layer.id}-${props.savedTileRevision}` : layer.id}
          map={map}
          files={props.files}
          layer={layer}
          zIndex={index}
        />
      ))}
      <LeafletLines map={map} lines={props.lines} />
      {props.circles.map((circle) => (
        <LeafletCircle key={circle.id} map={map} definition={circle} />
      ))}
      {props.markers.map((marker) => (
        <LeafletMarker key={marker.id} map={map} definition={marker} />
      ))}
    </>
  );
}

function PreviewMapView(props: PreviewMapViewProps) {
  const { isInteractive } = props;
  const containerRef = useRef<HTMLDivElement>(null);
  const [map, setMap] = useState<LeafletMap | null>(null);
  const getCameraRequest = useEffectEvent(() => props.cameraRequest);

  useEffect(() => {
    if (!containerRef.current) return;
    const { center, zoom } = getCameraRequest();
    const createdMap = createMap(containerRef.current, {
      center: [center.lat, center.lon],
      zoom,
      zoomSnap: 0,
      zoomControl: false,
      attributionControl: false,
      doubleClickZoom: false,
      fadeAnimation: false,
      keyboard: false,
      trackResize: false,
    });
    setMap(createdMap);
    return () => void createdMap.remove();
  }, []);

  return (
    <>
      <div
        ref={containerRef}
        data-testid="map-view"
        style={{
          position: 'absolute',
          inset: 0,
          zIndex: 0,
          background: 'transparent',
          pointerEvents: isInteractive ? 'auto' : 'none',
        }}
      />
      {map && <MapContent {...props} map={map} />}
    </>
  );
}

/** Returns a Leaflet MapView that reads saved tiles from `files`. */
export function createPreviewMapView(files: FileStore): ComponentType<MapViewProps> {
  return function MapViewWithFiles(props) {
    return <PreviewMapView {...props} files={files} />;
  };
}
