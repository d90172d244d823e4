import type { TrackPoint } from '../climb/trackPoint';
import { getDistanceM } from '../geo/geometry';
import { getElement } from '../geo/getElement';
import { getPathDistancesM } from '../geo/pathDistance';
import { MINUTE_MS, SECOND_MS } from '../time/instant';
import type { TimeRange } from './tripRecord';

/** 16 km/h, which a trail runner does not sustain and a car on a forest road does. */
const MIN_RIDE_SPEED_M_PER_S = 4.5;
const SPEED_WINDOW_MS = MINUTE_MS;
/** A fast stretch that ends nearer than this to its start is a GPS error. */
const MIN_RIDE_DISPLACEMENT_M = 250;
/** A gap in the log that covers more than this was not walked, however long it took. */
const MAX_WALKED_GAP_M = 10_000;
/** Less than this on foot between two rides is a stop at a shop, a bath house or home. */
const MIN_WALK_EXTENT_M = 500;
/** A ride of up to this length between two walks, such as a ropeway, is part of the trip. */
const MAX_LINK_DISTANCE_M = 5000;
/** A longer time from the last logged fix to "Finish climb" was spent paused, on the way home. */
const MAX_UNLOGGED_END_MS = 30 * MINUTE_MS;

interface IndexRange {
  first: number;
  last: number;
}

interface Walk extends IndexRange {
  /** The greatest distance from the walk's first point. */
  extentM: number;
}

function findRides(track: TrackPoint[]): IndexRange[] {
  const distancesM = getPathDistancesM(track);
  const rides: IndexRange[] = [];
  let last = 0;
  for (let first = 0; first < track.length - 1; first++) {
    const getDurationMs = () => getElement(track, last).t - getElement(track, first).t;
    while (last < track.length - 1 && getDurationMs() < SPEED_WINDOW_MS) last++;
    const distanceM = getElement(distancesM, last) - getElement(distancesM, first);
    const speedMPerS = distanceM / (getDurationMs() / SECOND_MS);
    if (speedMPerS < MIN_RIDE_SPEED_M_PER_S && distanceM <= MAX_WALKED_GAP_M) continue;

    const previousRide = rides.at(-1);
    if (previousRide && first <= previousRide.last) previousRide.last = last;
    else rides.push({ first, last });
  }
  return rides.filter((ride) => getGapM(track, ride.first, ride.last) >= MIN_RIDE_DISPLACEMENT_M);
}

function getGapM(track: TrackPoint[], firstIndex: number, secondIndex: number): number {
  return getDistanceM(getElement(track, firstIndex), getElement(track, secondIndex));
}

function findWalks(track: TrackPoint[]): Walk[] {
  const rides = findRides(track);
  return [0, ...rides.map((ride) => ride.last)].map((first, walkIndex) => {
    const last = rides[walkIndex]?.first ?? track.length - 1;
    let extentM = 0;
    for (let index = first; index <= last; index++) {
      extentM = Math.max(extentM, getGapM(track, first, index));
    }
    return { first, last, extentM };
  });
}

/** Returns the longest walk, with the walks that short rides link to it. */
function findTrip(track: TrackPoint[]): IndexRange {
  const walks = findWalks(track);
  const mainWalk = walks.reduce((best, walk) => (walk.extentM > best.extentM ? walk : best));
  const longWalks = walks.filter((walk) => walk.extentM >= MIN_WALK_EXTENT_M);
  let { first, last } = mainWalk;
  for (const walk of longWalks.filter((other) => other.first > mainWalk.first)) {
    if (getGapM(track, last, walk.first) > MAX_LINK_DISTANCE_M) break;
    last = walk.last;
  }
  for (const walk of longWalks.filter((other) => other.first < mainWalk.first).reverse()) {
    if (getGapM(track, walk.last, first) > MAX_LINK_DISTANCE_M) break;
    first = walk.first;
  }
  return { first, last };
}

/** Returns `climbRange` without the travel at vehicle speed at either end of `track`. */
export function findWalkingRange(track: TrackPoint[], climbRange: TimeRange): TimeRange {
  if (track.length < 2) return climbRange;
  const { first, last } = findTrip(track);
  const lastAt = getElement(track, last).t;
  const isEndCut = last < track.length - 1 || climbRange.endedAt - lastAt > MAX_UNLOGGED_END_MS;
  return {
    startedAt: first > 0 ? getElement(track, first).t : climbRange.startedAt,
    endedAt: isEndCut ? lastAt : climbRange.endedAt,
  };
}
