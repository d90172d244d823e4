import * as L from 'leaflet';
import { render } from 'preact';

import { formatMeters } from './format';
import { Icon } from './Icon';
import type { Language } from './language';
import {
  contains,
  getSquare,
  intersects,
  layOutPins,
  PIN_RADIUS_PX,
  type Rectangle,
} from './layOutPins';
import { getPlaceName, type MapPin, type MapScene } from './mapScene';

const POSITION_RADIUS_PX = 11;
const LINE_SAMPLE_SPACING_PX = 8;
const MAX_SAMPLE_COUNT_PER_EDGE = 200;

function createMarker(pin: MapPin, language: Language) {
  const element = document.createElement('div');
  render(
    <>
      <Icon name={pin.kind ?? 'point'} />
      <div class="pin-label">
        <b>{getPlaceName(pin, language)}</b>
        {pin.elevationM !== null && formatMeters(pin.elevationM)}
      </div>
    </>,
    element,
  );
  element.className = 'pin';
  const iconSize = L.point(2 * PIN_RADIUS_PX, 2 * PIN_RADIUS_PX);
  const icon = L.divIcon({ html: element, className: '', iconSize });
  const marker = L.marker([pin.lat, pin.lon], { icon, interactive: false, keyboard: false });
  return { marker, element };
}

function sampleLine(points: L.Point[]): L.Point[] {
  return points.flatMap((end, index) => {
    const start = points[index - 1] ?? end;
    const spacedCount = Math.ceil(start.distanceTo(end) / LINE_SAMPLE_SPACING_PX);
    const length = Math.min(spacedCount, MAX_SAMPLE_COUNT_PER_EDGE);
    const step = end.subtract(start).divideBy(length);
    return Array.from({ length }, (_, stepIndex) => start.add(step.multiplyBy(stepIndex)));
  });
}

/** Returns the function that replaces the pins. `places` fill the room that a scene leaves. */
export function createPinLayer(map: L.Map, language: Language) {
  const layer = L.layerGroup().addTo(map);

  function getOverlayRectangles(selector: string): Rectangle[] {
    const container = map.getContainer();
    const origin = container.getBoundingClientRect();
    return [...container.querySelectorAll(selector)].map((overlay) => {
      const { x, y, width, height } = overlay.getBoundingClientRect();
      return { x: x - origin.x, y: y - origin.y, width, height };
    });
  }

  return function drawPins({ pins, lines, position }: MapScene, places: MapPin[]): void {
    const project = (coordinate: L.LatLngExpression) => map.latLngToContainerPoint(coordinate);
    const viewport = { x: 0, y: 0, width: map.getSize().x, height: map.getSize().y };
    const controls = getOverlayRectangles('.leaflet-control');
    const isInView = ({ lat, lon }: MapPin) => {
      const square = getSquare(project([lat, lon]), PIN_RADIUS_PX);
      return contains(viewport, square) && !controls.some((area) => intersects(area, square));
    };
    layer.clearLayers();
    const markers = [...pins, ...places]
      .filter(isInView)
      .map((pin) => ({ ...createMarker(pin, language), isOptional: places.includes(pin) }));
    for (const { marker } of markers) layer.addLayer(marker);

    const measuredPins = markers.map(({ marker, element, isOptional }) => {
      const { x, y } = project(marker.getLatLng());
      const label = element.lastElementChild?.getBoundingClientRect();
      return { x, y, isOptional, labelWidth: label?.width ?? 0, labelHeight: label?.height ?? 0 };
    });
    const positionSquares = position
      ? [getSquare(project([position.lat, position.lon]), POSITION_RADIUS_PX)]
      : [];
    const layouts = layOutPins(measuredPins, {
      viewport,
      // A photo moves a label but never hides a pin: most photos are taken at a summit or a hut.
      obstacles: [...controls, ...getOverlayRectangles('.photo-pin'), ...positionSquares],
      linePoints: lines.flatMap((line) => sampleLine(line.coordinates.map(project))),
    });

    markers.forEach(({ marker, element }, index) => {
      const layout = layouts[index];
      if (!layout?.isVisible) layer.removeLayer(marker);
      else if (layout.labelSide) element.dataset.side = layout.labelSide;
      else element.lastElementChild?.remove();
    });
  };
}
