import type { Coordinate } from '../geo/coordinate';
import { getElement } from '../geo/getElement';
import { simplifyPath } from '../geo/simplifyPath';
import type { PathPoint, Route } from '../route/route';

/** About one point at zoom 16. */
const DRAWING_TOLERANCE_M = 2;
const TRACK_CHUNK_POINT_COUNT = 200;

export interface PathRun {
  coordinates: Coordinate[];
  isUntraced: boolean;
}

/** Simplifies each chunk of a line. A chunk unchanged since the last call keeps its result. */
export type ChunkSimplifier = (chunks: Coordinate[][]) => Coordinate[][];

function getChunkKey(chunk: Coordinate[]): string {
  const checksum = chunk.reduce((sum, { lat, lon }, index) => sum + (index + 1) * lat * lon, 0);
  return `${chunk.length} ${checksum}`;
}

export function createChunkSimplifier(): ChunkSimplifier {
  let previousResults = new Map<string, Coordinate[]>();
  return (chunks) => {
    const results = new Map<string, Coordinate[]>();
    const simplifiedChunks = chunks.map((chunk) => {
      const key = getChunkKey(chunk);
      const simplified = previousResults.get(key) ?? simplifyPath(chunk, DRAWING_TOLERANCE_M);
      results.set(key, simplified);
      return simplified;
    });
    previousResults = results;
    return simplifiedChunks;
  };
}

/** Splits a track into joined chunks of a fixed size, so that a new fix changes only the last. */
export function splitTrackIntoChunks(track: Coordinate[]): Coordinate[][] {
  const chunks = [];
  for (let start = 0; start < track.length - 1; start += TRACK_CHUNK_POINT_COUNT) {
    chunks.push(track.slice(start, start + TRACK_CHUNK_POINT_COUNT + 1));
  }
  return chunks;
}

/** Cuts the legs from `fromSeq` to `toSeq` at each route point and wherever tracing changes. */
function splitLegsIntoChunks({ path, routePoints }: Route, fromSeq: number, toSeq: number) {
  const chunks: PathPoint[][] = [];
  let startIndex = routePoints[fromSeq]?.pathIndex ?? 0;
  for (const { pathIndex: endIndex } of routePoints.slice(fromSeq + 1, toSeq + 1)) {
    let isUntraced = !!path[startIndex + 1]?.isUntracedFromPrev;
    for (let index = startIndex + 1; index <= endIndex; index += 1) {
      const isNextUntraced = !!path[index + 1]?.isUntracedFromPrev;
      if (index < endIndex && isNextUntraced === isUntraced) continue;
      chunks.push(path.slice(startIndex, index + 1));
      startIndex = index;
      isUntraced = isNextUntraced;
    }
  }
  return chunks;
}

function getEndsKey(from: Coordinate, to: Coordinate): string {
  return `${from.lat} ${from.lon} ${to.lat} ${to.lon}`;
}

/**
 * Returns the legs from `fromSeq` to `toSeq` as simplified runs that are wholly traced or wholly
 * untraced. An untraced line walked twice appears once, because two sets of dashes look solid.
 */
export function splitRouteIntoRuns(
  route: Route,
  simplifyChunks: ChunkSimplifier,
  { fromSeq = 0, toSeq = route.routePoints.length - 1 } = {},
): PathRun[] {
  const chunks = splitLegsIntoChunks(route, fromSeq, toSeq);
  const runs: PathRun[] = [];
  const drawnUntracedKeys = new Set<string>();
  let isAfterSkippedChunk = false;

  for (const [index, coordinates] of simplifyChunks(chunks).entries()) {
    const isUntraced = chunks[index]?.at(-1)?.isUntracedFromPrev === true;
    if (isUntraced) {
      const [from, to] = [getElement(coordinates, 0), getElement(coordinates, -1)];
      if (drawnUntracedKeys.has(getEndsKey(from, to))) {
        isAfterSkippedChunk = true;
        continue;
      }
      drawnUntracedKeys.add(getEndsKey(from, to)).add(getEndsKey(to, from));
    }
    const lastRun = runs.at(-1);
    if (lastRun?.isUntraced === isUntraced && !isAfterSkippedChunk) {
      for (const coordinate of coordinates.slice(1)) lastRun.coordinates.push(coordinate);
    } else {
      runs.push({ coordinates: [...coordinates], isUntraced });
    }
    isAfterSkippedChunk = false;
  }
  return runs;
}
