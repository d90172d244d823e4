import CheapRuler from 'cheap-ruler';
import { z } from 'zod';

import { type Coordinate, measureDistanceM } from '../../src/geo/coordinate';
import { placePointSchema } from '../../src/modules/places/placeSchemas';
import demoAreaJson from '../demo-area.json';
import { createSeededNoise } from './createSeededNoise';

const VERTEX_SPACING_M = 25;
const MEANDER_WAVELENGTH_M = 190;

export interface DemoPoint extends Coordinate {
  elevationM: number;
}

const lineSchema = z.array(
  z
    .tuple([z.number(), z.number(), z.number()])
    .transform(([lon, lat, elevationM]): DemoPoint => ({ lat, lon, elevationM })),
);

export const DEMO_AREA = z
  .object({
    bbox: z.tuple([z.number(), z.number(), z.number(), z.number()]),
    places: z.array(placePointSchema.omit({ id: true })),
    ridges: z.array(lineSchema),
    valleys: z.array(lineSchema),
    trails: z.array(z.object({ points: lineSchema })),
  })
  .parse(demoAreaJson);

export const DEMO_TRAILS = DEMO_AREA.trails.map(({ points }) => addMeander(points, 'trail'));
export const DEMO_STREAMS = DEMO_AREA.valleys.map((points) => addMeander(points, 'stream'));

export function listSegments<Point>(line: Point[]): [Point, Point][] {
  return line.flatMap((end, index) => {
    const start = line[index - 1];
    return start ? [[start, end]] : [];
  });
}

/** Densifies `line` and bends it sideways, more where it is steep. Its own vertices stay. */
function addMeander(line: DemoPoint[], seed: string): DemoPoint[] {
  const noise = createSeededNoise(seed);
  const points = line.slice(0, 1);
  for (const [start, end] of listSegments(line)) {
    const ruler = new CheapRuler(start.lat, 'meters');
    const bearing = ruler.bearing([start.lon, start.lat], [end.lon, end.lat]);
    const lengthM = measureDistanceM(start, end);
    const amplitudeM = 16 + (45 * Math.abs(end.elevationM - start.elevationM)) / lengthM;
    const stepCount = Math.ceil(lengthM / VERTEX_SPACING_M);
    for (let stepIndex = 1; stepIndex < stepCount; stepIndex++) {
      const ratio = stepIndex / stepCount;
      const envelope = Math.min(1, Math.min(stepIndex, stepCount - stepIndex) / 3);
      const offsetM =
        amplitudeM * envelope * noise((ratio * lengthM) / MEANDER_WAVELENGTH_M, start.elevationM);
      const center = ruler.destination([start.lon, start.lat], ratio * lengthM, bearing);
      const [lon, lat] = ruler.destination(center, offsetM, bearing + 90);
      points.push({
        lat: Number(lat.toFixed(6)),
        lon: Number(lon.toFixed(6)),
        elevationM: Math.round(start.elevationM + (end.elevationM - start.elevationM) * ratio),
      });
    }
    points.push(end);
  }
  return points;
}
