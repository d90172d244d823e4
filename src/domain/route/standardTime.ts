const MIN_PER_HORIZONTAL_M = 12 / 1000;
const MIN_PER_ASCENT_M = 15 / 100;
const MIN_PER_DESCENT_M = 11 / 100;

const REST_ALLOWANCE_FACTOR = 0.6;

/** Returns the standard course time of Japanese guidebooks, unrounded. */
export function getStandardMin(distanceM: number, ascentM: number, descentM: number): number {
  return (
    distanceM * MIN_PER_HORIZONTAL_M + ascentM * MIN_PER_ASCENT_M + descentM * MIN_PER_DESCENT_M
  );
}

/**
 * Returns the minutes left including the rests still to come. `remainingMin` and `totalMin` are
 * standard minutes of the day's stage.
 */
export function getLateEstimateMin(
  remainingMin: number,
  totalMin: number,
  paceFactor: number,
): number {
  if (totalMin <= 0) return 0;
  return remainingMin * (paceFactor + (REST_ALLOWANCE_FACTOR * remainingMin) / totalMin);
}
