import * as L from 'leaflet';

import { addMapButtons, addMapCredit } from './addMapControls';
import { createPinLayer } from './createPinLayer';
import { fetchJson } from './fetchJson';
import type { Language } from './language';
import type { LatLon, MapLine, MapPin, MapPosition, MapScene } from './mapScene';

const MIN_TILE_ZOOM = 9;
const MAX_TILE_ZOOM = 16;
const MAX_FIT_ZOOM = 15;
/** Below this zoom the whole route says little about where the position is. */
const MIN_POSITION_ZOOM = 13;
const FIT_PADDING_PX = 32;
const MAX_PLACE_COUNT = 30;
const PIN_PRIORITY: MapPin['kind'][] = ['summit', 'hut', 'trailhead', 'pass', 'junction', 'water'];

export interface TrailMap {
  /** For layers that a scene does not describe. */
  leafletMap: L.Map;
  showScene(scene: MapScene): void;
  remove(): void;
}

function createLineLayers({ kind, coordinates, isUncertain }: MapLine): L.Layer[] {
  const classes = `line-${kind} ${isUncertain ? 'is-uncertain' : ''}`;
  return ['line-casing', 'line'].map((role) =>
    L.polyline(coordinates, { className: `${role} ${classes}`, interactive: false }),
  );
}

function createPositionLayers({ lat, lon, accuracyM, isStale }: MapPosition): L.Layer[] {
  const staleClass = isStale ? 'is-stale' : '';
  const icon = L.divIcon({ className: `position ${staleClass}`, iconSize: [20, 20] });
  return [
    L.circle([lat, lon], {
      radius: accuracyM ?? 0,
      className: `accuracy ${staleClass}`,
      interactive: false,
    }),
    L.marker([lat, lon], { icon, interactive: false, keyboard: false, zIndexOffset: 10_000 }),
  ];
}

function getPinRank({ kind }: MapPin): number {
  return kind ? PIN_PRIORITY.indexOf(kind) : PIN_PRIORITY.length;
}

/**
 * Shows the server's base map in `element`, with the places around the scene. The camera follows
 * the scene until the user moves the map. For the browser only, as Leaflet needs `window`.
 */
export function createTrailMap(element: HTMLElement, language: Language): TrailMap {
  const map = L.map(element, {
    zoomControl: false,
    attributionControl: false,
    fadeAnimation: false,
    minZoom: MIN_TILE_ZOOM,
    maxZoom: MAX_TILE_ZOOM + 1,
  });
  const tileLayer = L.tileLayer('/tiles/{z}/{x}/{y}.png', { maxNativeZoom: MAX_TILE_ZOOM });
  const sceneLayer = L.layerGroup();
  const drawPins = createPinLayer(map, language);
  let scene: MapScene = { lines: [], pins: [], position: null };
  let places: MapPin[] = [];
  let isFollowing = true;
  let isRemoved = false;

  function updatePins(): void {
    if (isRemoved) return;
    const scenePins = [...scene.pins].sort(
      (first, second) => getPinRank(first) - getPinRank(second),
    );
    drawPins({ ...scene, pins: scenePins }, places);
  }

  async function loadPlaces(): Promise<void> {
    const bbox = map.getBounds().toBBoxString();
    const path = `/places?bbox=${bbox}&limit=${MAX_PLACE_COUNT}`;
    const response = await fetchJson<{ places: MapPin[] }>(path);
    if (isRemoved || bbox !== map.getBounds().toBBoxString()) return;
    places = response.places;
    updatePins();
  }

  function fitScene(): void {
    const { lines, pins, position } = scene;
    const points = position ? [...pins, position] : pins;
    const bounds = L.latLngBounds([
      ...lines.flatMap((line) => line.coordinates),
      ...points.map(({ lat, lon }): LatLon => [lat, lon]),
    ]);
    if (!bounds.isValid()) return;

    const padding = L.point(2 * FIT_PADDING_PX, 2 * FIT_PADDING_PX);
    const zoom = Math.min(map.getBoundsZoom(bounds, false, padding), MAX_FIT_ZOOM);
    if (position && zoom < MIN_POSITION_ZOOM) {
      map.setView([position.lat, position.lon], MIN_POSITION_ZOOM, { animate: false });
    } else {
      map.setView(bounds.getCenter(), zoom, { animate: false });
    }
  }

  const stopFollowing = () => (isFollowing = false);
  const reloadTiles = () => tileLayer.redraw();

  map.addLayer(tileLayer).addLayer(sceneLayer);
  map.on('dragstart dblclick keydown', stopFollowing);
  element.addEventListener('wheel', stopFollowing, { passive: true });
  element.addEventListener('touchmove', stopFollowing, { passive: true });
  window.addEventListener('online', reloadTiles);
  // The map is usable without place names or a credit, so a failed request is only logged.
  map.on('moveend', () => {
    updatePins();
    loadPlaces().catch(console.warn);
  });
  addMapCredit(map).then(updatePins).catch(console.warn);
  L.control.scale({ imperial: false, position: 'topleft' }).addTo(map);
  addMapButtons(map, language, {
    onZoom(step) {
      stopFollowing();
      map.zoomIn(step);
    },
    onRecenter() {
      isFollowing = true;
      fitScene();
    },
  });

  // The page gives the map a different height in different states.
  const resizeObserver = new ResizeObserver(() => {
    map.invalidateSize({ animate: false });
    if (isFollowing) fitScene();
  });
  resizeObserver.observe(element);

  return {
    leafletMap: map,
    showScene(newScene) {
      scene = newScene;
      sceneLayer.clearLayers();
      if (isFollowing) fitScene();
      const positionLayers = scene.position ? createPositionLayers(scene.position) : [];
      for (const layer of [...scene.lines.flatMap(createLineLayers), ...positionLayers]) {
        sceneLayer.addLayer(layer);
      }
      updatePins();
    },
    remove() {
      isRemoved = true;
      resizeObserver.disconnect();
      window.removeEventListener('online', reloadTiles);
      map.remove();
    },
  };
}
