import { measureDistanceM } from '../../src/geo/coordinate';
import type { Passage } from '../../src/modules/records/recordSchemas';
import type { TrackPointFields } from '../../src/modules/trackPoints/trackPointSchemas';
import type { DemoRoute } from '../terrain/buildDemoRoute';
import { createSeededNoise } from '../terrain/createSeededNoise';

const GPS_ERROR_DEG = 0.00014;
const MS_PER_FLAT_M = 650;
const MS_PER_ASCENT_M = 7500;
const MS_PER_DESCENT_M = 5000;

/** Returns the log of a climber who walks `route` from `startedAt`, with GPS error. */
export function simulateWalk({ path, stops }: DemoRoute, startedAt: Date, seed: string) {
  const noise = createSeededNoise(seed);
  const paceFactor = 1 + 0.15 * noise(0.5, 9.5);
  const track: TrackPointFields[] = [];
  const passages: Passage[] = [];
  let t = startedAt;
  let distanceM = 0;
  let ascentM = 0;

  for (const [index, point] of path.entries()) {
    const previous = path[index - 1] ?? point;
    const lengthM = measureDistanceM(previous, point);
    const riseM = point.elevationM - previous.elevationM;
    const verticalMs = riseM > 0 ? riseM * MS_PER_ASCENT_M : -riseM * MS_PER_DESCENT_M;
    t = new Date(t.getTime() + paceFactor * (lengthM * MS_PER_FLAT_M + verticalMs));
    distanceM += lengthM;
    ascentM += Math.max(0, riseM);
    track.push({
      t,
      lat: point.lat + GPS_ERROR_DEG * noise(index / 4, 0),
      lon: point.lon + GPS_ERROR_DEG * noise(index / 4, 5),
      altM: point.elevationM,
      accuracyM: 8,
    });
    const place = stops.find((stop) => stop.pathIndex === index)?.place;
    if (place) {
      const { name, englishName, kind, lat, lon, elevationM } = place;
      passages.push({ name, englishName, kind, lat, lon, elevationM, at: t.toISOString() });
    }
  }
  const highestM = Math.max(...path.map((point) => point.elevationM));
  return { track, passages, startedAt, endedAt: t, distanceM, ascentM, highestM };
}
