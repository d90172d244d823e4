import type { Route } from '../route/route';
import { getReverseStandardMinAt, getStandardMinAt } from '../route/routeTime';
import { getLateEstimateMin } from '../route/standardTime';
import type { Instant } from '../time/instant';
import { addMinutes, type StageForecast } from './stageForecast';

const TURN_POINT_RESOLUTION_M = 1;

/**
 * `tight`: only the late estimate is after sunset. `afterSunset`: the finish ETA is, too. `night`:
 * the stage starts after sunset and finishes before sunrise.
 */
export type DaylightLevel = 'ample' | 'tight' | 'afterSunset' | 'night';

export interface Daylight {
  level: DaylightLevel;
  sunsetAt: Instant;
  /** Null unless the level is `night`. */
  sunriseAt: Instant | null;
  /** From the finish ETA to sunset; negative when the finish is after sunset. */
  spareMs: number;
  /** Null unless daylight is short and going back is shorter than going on. It can be past. */
  turnBackAt: Instant | null;
}

/** Returns the latest time to turn round and reach the day's start by sunset, with rests. */
function findTurnBackTime(route: Route, stage: StageForecast, sunsetAt: Instant): Instant | null {
  const { startM, progressM, endM, paceFactor, latePaceFactor, departureAt } = stage;
  const startMin = getStandardMinAt(route, startM);
  const progressMin = getStandardMinAt(route, progressM);
  const startReverseMin = getReverseStandardMinAt(route, startM);
  const getBackMin = (turnM: number) => getReverseStandardMinAt(route, turnM) - startReverseMin;
  if (getBackMin(progressM) >= stage.remainingMin) return null;

  const getArrivalTime = (turnM: number) =>
    addMinutes(departureAt, paceFactor * (getStandardMinAt(route, turnM) - progressMin));
  const getLatestTurnTime = (turnM: number) => {
    const backMin = getBackMin(turnM);
    const totalMin = getStandardMinAt(route, turnM) - startMin + backMin;
    return addMinutes(sunsetAt, -getLateEstimateMin(backMin, totalMin, latePaceFactor));
  };

  // Going farther makes the arrival later and the latest turn earlier: bisect for the crossing.
  let [reachableM, unreachableM] = [progressM, endM];
  while (unreachableM - reachableM > TURN_POINT_RESOLUTION_M) {
    const middleM = (reachableM + unreachableM) / 2;
    if (getArrivalTime(middleM) <= getLatestTurnTime(middleM)) reachableM = middleM;
    else unreachableM = middleM;
  }
  return Math.min(getArrivalTime(unreachableM), getLatestTurnTime(reachableM));
}

function getDaylightLevel(stage: StageForecast, sunsetAt: Instant): DaylightLevel {
  if (stage.finishEta > sunsetAt) return 'afterSunset';
  return stage.lateFinishEta > sunsetAt ? 'tight' : 'ample';
}

export function getDaylight(
  route: Route,
  stage: StageForecast,
  sunsetAt: Instant,
  hasTurnedBack: boolean,
): Daylight {
  const level = getDaylightLevel(stage, sunsetAt);
  const needsTurnBackTime = level !== 'ample' && !hasTurnedBack;
  return {
    level,
    sunsetAt,
    sunriseAt: null,
    spareMs: sunsetAt - stage.finishEta,
    turnBackAt: needsTurnBackTime ? findTurnBackTime(route, stage, sunsetAt) : null,
  };
}
