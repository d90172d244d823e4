import type { TrackPoint } from '../climb/trackPoint';
import type { Coordinate } from '../geo/coordinate';
import { getElement } from '../geo/getElement';
import { getPathDistancesM } from '../geo/pathDistance';
import { findNearestProjection } from '../geo/pathProjection';
import { locateInSeries } from '../geo/series';
import { addTrackFix, INITIAL_TRACK_TOTALS } from '../navigation/trackTotals';
import { preparePath, type SourcePoint } from '../route/preparePath';
import type { ElevationSample } from '../route/routeProfile';
import type { Instant } from '../time/instant';
import type { RecordView } from './recordView';
import {
  isSameRange,
  isWithinRange,
  type RecordPassage,
  type TimeRange,
  type TrackStatistics,
  type TripRecord,
} from './tripRecord';

/** The GPS datum is up to 45 m above sea level in Japan. A much larger difference is an error. */
const MAX_ALTITUDE_OFFSET_M = 100;
/** A surveyed elevation this close to the highest GPS reading replaces that reading. */
const HIGHEST_POINT_TOLERANCE_M = 30;

type TrackFields = TimeRange & Pick<TripRecord, 'altitudeOffsetM' | 'passages'>;

/** Returns the smallest range that covers `range` and every one of `instants`. */
export function extendRange({ startedAt, endedAt }: TimeRange, instants: Instant[]): TimeRange {
  return {
    startedAt: instants.reduce((earliest, at) => Math.min(earliest, at), startedAt),
    endedAt: instants.reduce((latest, at) => Math.max(latest, at), endedAt),
  };
}

/** Returns the last position logged at or before `at`, or else the first; null without any. */
export function findPositionAt(track: TrackPoint[], at: Instant): Coordinate | null {
  if (track.length === 0) return null;
  const instants = track.map((point) => point.t);
  const { lat, lon } = getElement(track, locateInSeries(instants, at).index);
  return { lat, lon };
}

/** Returns the median difference between the known elevations and the GPS altitudes there. */
export function estimateAltitudeOffsetM(track: TrackPoint[], passages: RecordPassage[]): number {
  if (track.length === 0) return 0;
  const offsetsM = passages
    .flatMap((passage) => {
      const { altM } = getElement(track, findNearestProjection(track, passage).segmentIndex);
      return altM === null || passage.elevationM === null ? [] : [passage.elevationM - altM];
    })
    .filter((offsetM) => Math.abs(offsetM) <= MAX_ALTITUDE_OFFSET_M)
    .sort((left, right) => left - right);
  return offsetsM[Math.floor(offsetsM.length / 2)] ?? 0;
}

/** Returns the track within the record's range, with elevations above sea level. */
export function getKeptPath(
  track: TrackPoint[],
  record: Omit<TrackFields, 'passages'>,
): SourcePoint[] {
  return track
    .filter((point) => isWithinRange(record, point.t))
    .map(({ t, lat, lon, altM }) => ({
      at: t,
      lat,
      lon,
      elevationM: altM === null ? null : altM + record.altitudeOffsetM,
    }));
}

/** Returns the elevations along `points`, without the GPS jitter of rests. */
function getPathProfile(points: SourcePoint[]): ElevationSample[] {
  if (points.length === 0) return [];
  const { path } = preparePath(points);
  const distancesM = getPathDistancesM(path);
  return path.flatMap(({ elevationM }, index) =>
    elevationM === null ? [] : [{ distanceM: getElement(distancesM, index), elevationM }],
  );
}

/** Returns the samples for an elevation chart, whose axis ends at the record's stated distance. */
export function getRecordProfile({
  path,
  distanceM,
}: Pick<RecordView, 'path' | 'distanceM'>): ElevationSample[] {
  const samples = getPathProfile(path);
  const scale = distanceM / Math.max(samples.at(-1)?.distanceM ?? 0, 1);
  return samples.map((sample) => ({ ...sample, distanceM: sample.distanceM * scale }));
}

function findHighestM(points: { elevationM: number | null }[]): number {
  return points.reduce((maxM, { elevationM }) => Math.max(maxM, elevationM ?? maxM), -Infinity);
}

export function calculateStatistics(track: TrackPoint[], record: TrackFields): TrackStatistics {
  const totals = track
    .filter((point) => isWithinRange(record, point.t))
    .map(({ t, altM, ...position }) => ({ ...position, at: t, altitudeM: altM }))
    .reduce(addTrackFix, INITIAL_TRACK_TOTALS);
  const measuredM = findHighestM(getPathProfile(getKeptPath(track, record)));
  const surveyedM = findHighestM(record.passages.filter(({ at }) => isWithinRange(record, at)));
  const highestM = measuredM > surveyedM + HIGHEST_POINT_TOLERANCE_M ? measuredM : surveyedM;
  return {
    distanceM: totals.distanceM,
    ascentM: totals.ascent.ascentM,
    highestM: Number.isFinite(highestM) ? Math.round(highestM) : null,
  };
}

/** Keeps the stored figures while the range is unchanged: they also leave out paused movement. */
export function getStatisticsForRange(
  track: TrackPoint[],
  record: TripRecord,
  range: TimeRange,
): TrackStatistics {
  if (!isSameRange(record, range)) return calculateStatistics(track, { ...record, ...range });
  return { distanceM: record.distanceM, ascentM: record.ascentM, highestM: record.highestM };
}
