const DIRECTION_CHANGE_THRESHOLD_M = 5;

/** A running total of ascent and descent. Plain JSON. */
export interface AscentState {
  ascentM: number;
  descentM: number;
  /** The elevation up to which the totals are counted; null before the first sample. */
  countedElevationM: number | null;
  previousElevationM: number | null;
  /** 1 while ascending, -1 while descending, 0 until the first counted change. */
  direction: number;
}

export const INITIAL_ASCENT_STATE: AscentState = {
  ascentM: 0,
  descentM: 0,
  countedElevationM: null,
  previousElevationM: null,
  direction: 0,
};

/**
 * Adds one elevation sample. A change of direction counts once it reaches 5 m. A step larger than
 * `maxStepM` is a measurement error: counting restarts from the new elevation.
 */
export function addElevationSample(
  state: AscentState,
  elevationM: number,
  maxStepM: number,
): AscentState {
  const { ascentM, descentM, countedElevationM, previousElevationM, direction } = state;
  if (
    countedElevationM === null ||
    previousElevationM === null ||
    Math.abs(elevationM - previousElevationM) > maxStepM
  ) {
    const elevations = { countedElevationM: elevationM, previousElevationM: elevationM };
    return { ascentM, descentM, ...elevations, direction: 0 };
  }

  const changeM = elevationM - countedElevationM;
  const isCounted = changeM * direction > 0 || Math.abs(changeM) >= DIRECTION_CHANGE_THRESHOLD_M;
  if (!isCounted) return { ...state, previousElevationM: elevationM };
  return {
    ascentM: ascentM + Math.max(0, changeM),
    descentM: descentM + Math.max(0, -changeM),
    countedElevationM: elevationM,
    previousElevationM: elevationM,
    direction: Math.sign(changeM),
  };
}

/** Returns the largest elevation change that a path can make over `distanceM`, with GPS error. */
export function getMaxElevationStepM(distanceM: number): number {
  return 50 + 2 * distanceM;
}
