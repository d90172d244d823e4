import { getElement } from '../geo/getElement';
import { locateInSeries } from '../geo/series';
import type { Route } from '../route/route';
import { getRoutePointDistancesM } from '../route/routeProfile';
import { getStandardMinAt } from '../route/routeTime';
import { MINUTE_MS } from '../time/instant';

const MIN_PACE_FACTOR = 0.5;
const MAX_PACE_FACTOR = 3;
/** A partly walked leg shorter than this is too small a sample to set the pace. */
const MIN_PARTIAL_LEG_STANDARD_MIN = 10;

export interface LegTiming {
  actualMs: number;
  /** The standard minutes of the part that was not walked, or not timed. */
  skippedMin: number;
  isPartial: boolean;
}

export interface PaceTotals {
  actualMs: number;
  standardMin: number;
}

export const EMPTY_PACE_TOTALS: PaceTotals = { actualMs: 0, standardMin: 0 };

const EMPTY_LEG_TIMING: LegTiming = { actualMs: 0, skippedMin: 0, isPartial: false };

/** Adds `durationMs`, which is negative when a long stop is taken back, to one leg. */
export function addLegTime(
  timings: LegTiming[],
  legIndex: number,
  durationMs: number,
): LegTiming[] {
  const paddedTimings = timings.slice();
  while (paddedTimings.length <= legIndex) paddedTimings.push(EMPTY_LEG_TIMING);
  const timing = getElement(paddedTimings, legIndex);
  paddedTimings[legIndex] = {
    ...timing,
    actualMs: Math.max(0, Math.round(timing.actualMs + durationMs)),
  };
  return paddedTimings;
}

/** Returns the standard minutes that each leg has between two distances along `route`. */
function findLegOverlaps(route: Route, fromM: number, toM: number) {
  const distancesM = getRoutePointDistancesM(route);
  const overlaps: { legIndex: number; standardMin: number }[] = [];
  const firstLegIndex = locateInSeries(distancesM, fromM).index;
  for (let legIndex = firstLegIndex; legIndex < distancesM.length - 1; legIndex++) {
    const startM = Math.max(fromM, getElement(distancesM, legIndex));
    const endM = Math.min(toM, getElement(distancesM, legIndex + 1));
    if (startM >= toM) break;
    const standardMin = getStandardMinAt(route, endM) - getStandardMinAt(route, startM);
    if (standardMin > 0) overlaps.push({ legIndex, standardMin });
  }
  return overlaps;
}

/** Shares `durationMs` among the legs between two distances, in proportion to standard time. */
export function addWalkedSection(
  route: Route,
  timings: LegTiming[],
  [fromM, toM]: [number, number],
  durationMs: number,
): LegTiming[] {
  const overlaps = findLegOverlaps(route, fromM, toM);
  const totalMin = overlaps.reduce((sum, overlap) => sum + overlap.standardMin, 0);
  return overlaps.reduce(
    (result, { legIndex, standardMin }) =>
      addLegTime(result, legIndex, (durationMs * standardMin) / totalMin),
    timings,
  );
}

/** Leaves the part of `route` between two distances out of the pace. */
export function addSkippedSection(
  route: Route,
  timings: LegTiming[],
  [fromM, toM]: [number, number],
): LegTiming[] {
  const result = timings.slice();
  for (const { legIndex, standardMin } of findLegOverlaps(route, fromM, toM)) {
    while (result.length <= legIndex) result.push(EMPTY_LEG_TIMING);
    const { actualMs, skippedMin } = getElement(result, legIndex);
    result[legIndex] = { actualMs, skippedMin: skippedMin + standardMin, isPartial: true };
  }
  return result;
}

/** Adds the `timings` of completed legs, indexed by leg, from `firstLegIndex` on to `totals`. */
export function sumLegTimings(
  route: Route,
  timings: LegTiming[],
  totals: PaceTotals,
  firstLegIndex = 0,
): PaceTotals {
  let { actualMs, standardMin } = totals;
  timings.forEach((timing, legIndex) => {
    if (legIndex < firstLegIndex) return;
    const legMin = getElement(route.routePoints, legIndex + 1).standardMinFromPrev;
    const walkedMin = legMin - timing.skippedMin;
    if (timing.isPartial && walkedMin < MIN_PARTIAL_LEG_STANDARD_MIN) return;
    actualMs += timing.actualMs;
    standardMin += walkedMin;
  });
  return { actualMs, standardMin };
}

export function getPaceFactor({ actualMs, standardMin }: PaceTotals): number {
  if (standardMin <= 0) return 1;
  const ratio = actualMs / MINUTE_MS / standardMin;
  return Math.min(MAX_PACE_FACTOR, Math.max(MIN_PACE_FACTOR, ratio));
}
