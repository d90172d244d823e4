import type { TrackSegment } from './shareSchemas';

const DAY_MS = 86_400_000;
const JAPAN_UTC_OFFSET_MS = 9 * 3_600_000;

export type TrackPoint = [atMs: number, lat: number, lon: number, isAfterGap: boolean];

function getJapanDayNumber(atMs: number): number {
  return Math.floor((atMs + JAPAN_UTC_OFFSET_MS) / DAY_MS);
}

/** Rounds to about 1 m. */
export function roundDegrees(degrees: number): number {
  return Math.round(degrees * 1e5) / 1e5;
}

function getCoordinate([, lat, lon]: TrackPoint): [number, number] {
  return [roundDegrees(lat), roundDegrees(lon)];
}

/** Splits a track, oldest first, where a gap or a day begins or ends. Segments share their ends. */
export function splitTrack(points: TrackPoint[]): TrackSegment[] {
  const runs: (Omit<TrackSegment, 'endedAt'> & { endedAtMs: number })[] = [];

  points.forEach((point, index) => {
    const previous = points[index - 1];
    if (!previous) return;
    const [atMs, , , isGap] = point;
    const run = runs.at(-1);
    if (run?.isGap === isGap && getJapanDayNumber(run.endedAtMs) === getJapanDayNumber(atMs)) {
      run.coordinates.push(getCoordinate(point));
      run.endedAtMs = atMs;
    } else {
      runs.push({ isGap, endedAtMs: atMs, coordinates: [previous, point].map(getCoordinate) });
    }
  });
  return runs.map(({ endedAtMs, ...run }) => ({
    ...run,
    endedAt: new Date(endedAtMs).toISOString(),
  }));
}
