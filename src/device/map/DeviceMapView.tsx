import { Fragment, useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import MapView, { Circle, type LongPressEvent, type MapPressEvent } from 'react-native-maps';

import type { MapViewProps } from '../../services/mapView';
import { DeviceLine, DeviceMarker, DeviceTileLayer } from './DeviceMapLayers';
import { getLineKeys } from './getLineKeys';
import { convertToCamera, convertToCoordinate, convertToLatLng, convertToRegion } from './region';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';

const CAMERA_ANIMATION_DURATION_MS = 350;

export function DeviceMapView(props: MapViewProps) {
  const { size, cameraRequest, isInteractive, tileLayers, lines } = props;
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() => convertToRegion(cameraRequest, size));
  const isScreenReaderEnabled = useIsScreenReaderEnabled();
  const isAndroid = Platform.OS === 'android';
  // Apple Maps measures its zoom limits in 512-point tiles.
  const zoomLimitOffset = isAndroid ? 0 : -1;
  const lineKeys = getLineKeys(lines);

  const moveCamera = useEffectEvent(() => {
    const durationMs = cameraRequest.isAnimated ? CAMERA_ANIMATION_DURATION_MS : 0;
    mapRef.current?.animateToRegion(convertToRegion(cameraRequest, size), durationMs);
  });
  useEffect(() => {
    if (isReady) moveCamera();
  }, [isReady, cameraRequest]);

  function handlePress({ nativeEvent }: MapPressEvent): void {
    if (nativeEvent.action !== 'marker-press') {
      props.onPress(convertToCoordinate(nativeEvent.coordinate));
    }
  }

  // A map with scrolling disabled still reports these, and Android ignores its `pointerEvents`.
  const gestureHandlers = isInteractive && {
    // Apple Maps never sets `isGesture` on region events.
    onPanDrag: props.onPan,
    onPress: handlePress,
    onLongPress: ({ nativeEvent }: LongPressEvent) =>
      props.onLongPress(convertToCoordinate(nativeEvent.coordinate)),
  };

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={initialRegion}
      mapType={isAndroid ? 'none' : 'standard'}
      userInterfaceStyle="light"
      minZoomLevel={props.minZoom + zoomLimitOffset}
      maxZoomLevel={props.maxZoom + zoomLimitOffset}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      showsCompass={false}
      showsPointsOfInterests={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(region) => props.onCameraChange(convertToCamera(region, size))}
      {...gestureHandlers}
    >
      {/* The native maps remember missing tiles. iOS draws overlays in the order of mounting. */}
      <Fragment key={props.savedTileRevision}>
        {tileLayers.map((layer, index) => (
          <DeviceTileLayer key={layer.id} layer={layer} index={index} />
        ))}
        {/* Android restores a polyline's first coordinates when its screen regains focus. */}
        <Fragment key={String(isAndroid && props.isFocused)}>
          {lines.map((line, index) => (
            <DeviceLine key={lineKeys[index]} {...line} zIndex={tileLayers.length + 2 * index} />
          ))}
          {props.circles.map((circle) => (
            <Circle
              key={circle.id}
              center={convertToLatLng(circle.center)}
              radius={circle.radiusM}
              fillColor={circle.fillColor}
              strokeColor={circle.strokeColor}
              strokeWidth={1}
              zIndex={tileLayers.length + 2 * lines.length}
            />
          ))}
        </Fragment>
      </Fragment>
      {props.markers.map((marker) => (
        <DeviceMarker
          // An iOS marker grows with its content and never shrinks, which would shift its anchor.
          key={`${marker.id}-${marker.size.width}-${marker.size.height}`}
          marker={marker}
          hasTitle={isScreenReaderEnabled}
          onUnhandledPress={() => isInteractive && props.onPress(marker.coordinate)}
        />
      ))}
    </MapView>
  );
}
