import { getPathLengthM } from '../../src/domain/geo/pathDistance';
import { getPathPointAtDistance } from '../../src/domain/route/path';
import { MINUTE_MS } from '../../src/domain/time/instant';
import { buildCoordinate } from './buildRoute';

/** 06:00 on 1 August 2026 in Japan. Sunset at the test origin is at 18:55. */
export const MORNING = Date.parse('2026-08-01T06:00:00+09:00');

/** Takes { eastM, northM } from the test origin, and any Fix field. */
export function buildFix({ eastM = 0, northM = 0, ...fields } = {}) {
  return {
    ...buildCoordinate(eastM, northM),
    at: MORNING,
    accuracyM: 8,
    altitudeM: 1500,
    ...fields,
  };
}

/** Returns the fixes of a steady walk along `path`, from `fromM` to `toM`, both ends included. */
export function buildWalk(
  path,
  {
    startAt = MORNING,
    fromM = 0,
    toM = getPathLengthM(path),
    durationMin = Math.abs(toM - fromM) / 50,
    intervalMs = 10_000,
  } = {},
) {
  const intervalCount = Math.max(1, Math.round((durationMin * MINUTE_MS) / intervalMs));
  return Array.from({ length: intervalCount + 1 }, (_, index) => {
    const distanceM = fromM + ((toM - fromM) * index) / intervalCount;
    const { lat, lon, elevationM } = getPathPointAtDistance(path, distanceM);
    return buildFix({ lat, lon, altitudeM: elevationM, at: startAt + index * intervalMs });
  });
}
