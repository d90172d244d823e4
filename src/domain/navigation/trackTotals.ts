import { getDistanceM } from '../geo/geometry';
import {
  addElevationSample,
  type AscentState,
  getMaxElevationStepM,
  INITIAL_ASCENT_STATE,
} from '../route/ascent';
import { MIN_POINT_SPACING_M } from '../route/preparePath';
import { SECOND_MS } from '../time/instant';
import type { Fix } from './fix';

const MAX_VERTICAL_SPEED_M_PER_S = 1;
const ALTITUDE_ERROR_M = 20;

export interface TrackTotals {
  distanceM: number;
  ascent: AscentState;
  /** The fix up to which the totals are counted; null at the start and after an interruption. */
  countedFix: Fix | null;
}

export const INITIAL_TRACK_TOTALS: TrackTotals = {
  distanceM: 0,
  ascent: INITIAL_ASCENT_STATE,
  countedFix: null,
};

/** Adds a logged fix. A step counts once it exceeds the fixes' error, so a rest adds nothing. */
export function addTrackFix(totals: TrackTotals, fix: Fix): TrackTotals {
  const { countedFix } = totals;
  const stepM = countedFix ? getDistanceM(countedFix, fix) : 0;
  const minStepM = Math.max(MIN_POINT_SPACING_M, fix.accuracyM + (countedFix?.accuracyM ?? 0));
  if (countedFix && stepM < minStepM) return totals;

  const durationS = (fix.at - (countedFix?.at ?? fix.at)) / SECOND_MS;
  const maxStepM = countedFix
    ? Math.min(
        getMaxElevationStepM(stepM),
        ALTITUDE_ERROR_M + MAX_VERTICAL_SPEED_M_PER_S * durationS,
      )
    : 0;
  const ascent =
    fix.altitudeM === null
      ? totals.ascent
      : addElevationSample(totals.ascent, fix.altitudeM, maxStepM);
  return { distanceM: totals.distanceM + stepM, ascent, countedFix: fix };
}
