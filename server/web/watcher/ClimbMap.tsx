import { createContext } from 'preact';
import { useContext, useEffect, useRef } from 'preact/hooks';

import type { WatchedClimb } from '../../src/modules/share/shareSchemas';
import type { createTrailMap, TrailMap } from '../common/createTrailMap';
import { formatDay } from '../common/format';
import { buildMapScene } from './buildMapScene';
import type { Wording } from './createWording';
import { isPositionStale } from './watcherStatus';

/** Leaflet cannot load on the server, so the browser's entry point provides the map. */
export const MapFactoryContext = createContext<typeof createTrailMap | null>(null);

export function hasMapContent({ route, position }: WatchedClimb): boolean {
  return position !== null || Boolean(route?.path.length);
}

export function ClimbMap({ climb, wording }: { climb: WatchedClimb; wording: Wording }) {
  const { text, language, now } = wording;
  const createMap = useContext(MapFactoryContext);
  const elementRef = useRef<HTMLDivElement>(null);
  const mapRef = useRef<TrailMap | null>(null);

  useEffect(() => {
    if (!createMap || !elementRef.current) return;
    mapRef.current = createMap(elementRef.current, language);
    return mapRef.current.remove;
  }, [createMap, language]);

  // The scene depends on `now` only through these two.
  const today = formatDay(now, language);
  const isStale = climb.position !== null && isPositionStale(climb.position, now);
  useEffect(() => mapRef.current?.showScene(buildMapScene(climb, now)), [climb, today, isStale]);

  return (
    <section class="map-frame needs-script" aria-label={text.mapLabel}>
      <div ref={elementRef} />
    </section>
  );
}
