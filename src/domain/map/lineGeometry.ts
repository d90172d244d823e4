import type { Coordinate } from '../geo/coordinate';
import { simplifyPath } from '../geo/simplifyPath';
import type { PathPoint } from '../route/route';

/** About one point at zoom 16. */
const DRAWING_TOLERANCE_M = 2;

export const TRACK_CHUNK_POINT_COUNT = 200;

export interface PathRun {
  coordinates: Coordinate[];
  isUntraced: boolean;
}

/** Splits `path` into simplified runs that are wholly traced or wholly untraced. */
export function splitPathIntoRuns(path: PathPoint[]): PathRun[] {
  const runs: PathRun[] = [];
  path.forEach((point, index) => {
    const previous = path[index - 1];
    if (!previous) return;
    const isUntraced = point.isUntracedFromPrev === true;
    const run = runs.at(-1);
    if (run?.isUntraced === isUntraced) run.coordinates.push(point);
    else runs.push({ coordinates: [previous, point], isUntraced });
  });
  return runs.map((run) => ({
    ...run,
    coordinates: simplifyPath(run.coordinates, DRAWING_TOLERANCE_M),
  }));
}

/**
 * Returns a function that splits a growing track into joined chunks. A chunk keeps its identity
 * while its points are unchanged, so a new fix sends only the last chunk to the native map.
 */
export function createTrackChunker(): (track: Coordinate[]) => Coordinate[][] {
  let previousChunks = new Map<string, Coordinate[]>();
  return (track) => {
    const chunks = new Map<string, Coordinate[]>();
    for (let start = 0; start < track.length - 1; start += TRACK_CHUNK_POINT_COUNT) {
      const points = track.slice(start, start + TRACK_CHUNK_POINT_COUNT + 1);
      const [first, last] = [points[0], points.at(-1)];
      const key = [start, points.length, first?.lat, first?.lon, last?.lat, last?.lon].join();
      chunks.set(key, previousChunks.get(key) ?? simplifyPath(points, DRAWING_TOLERANCE_M));
    }
    previousChunks = chunks;
    return [...chunks.values()];
  };
}
