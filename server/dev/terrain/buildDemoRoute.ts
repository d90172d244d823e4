import type { Coordinate } from '../../src/geo/coordinate';
import { createPlaceId } from '../../src/modules/places/importPlaces';
import type { PlaceFields } from '../../src/modules/places/placeSchemas';
import { DEMO_AREA, DEMO_TRAILS, type DemoPoint, listSegments } from './demoArea';

export interface DemoRoute {
  path: DemoPoint[];
  /** Every place that the path passes, in order. */
  stops: { pathIndex: number; place: PlaceFields & { id: string } }[];
}

/** Follows the drawn trails through places given by English name; each pair must share a trail. */
export function buildDemoRoute(englishNames: string[]): DemoRoute {
  const path = listSegments(englishNames.map(getPlace)).flatMap(([from, to], index) =>
    sliceTrail(from, to).slice(index === 0 ? 0 : 1),
  );
  const stops = path.flatMap((point, pathIndex) => {
    const place = DEMO_AREA.places.find((candidate) => isSamePosition(candidate, point));
    return place ? [{ pathIndex, place: { ...place, id: createPlaceId(place) } }] : [];
  });
  return { path, stops };
}

function getPlace(englishName: string): PlaceFields {
  const place = DEMO_AREA.places.find((candidate) => candidate.englishName === englishName);
  if (!place) throw new Error(`The demo area has no place named ${englishName}`);
  return place;
}

function sliceTrail(from: PlaceFields, to: PlaceFields): DemoPoint[] {
  for (const trail of DEMO_TRAILS) {
    const fromIndex = trail.findIndex((point) => isSamePosition(point, from));
    const toIndex = trail.findIndex((point) => isSamePosition(point, to));
    if (fromIndex < 0 || toIndex < 0) continue;
    return fromIndex < toIndex
      ? trail.slice(fromIndex, toIndex + 1)
      : trail.slice(toIndex, fromIndex + 1).reverse();
  }
  throw new Error(`No demo trail joins ${from.englishName} and ${to.englishName}`);
}

function isSamePosition(first: Coordinate, second: Coordinate): boolean {
  return first.lat === second.lat && first.lon === second.lon;
}
