import { getElement } from '../geo/getElement';
import { memoizeByReference } from '../geo/memoizeByReference';
import { interpolateSeries } from '../geo/series';
import type { Route } from './route';
import { getRouteLegs, type RouteLeg } from './routeLegs';
import { getRouteProfile } from './routeProfile';
import { getStandardMin } from './standardTime';

/** Spreads each leg's time over its samples in proportion to `unscaledMinutes`. */
function distributeLegTimes(
  route: Route,
  unscaledMinutes: number[],
  getLegMin: (leg: RouteLeg) => number,
): number[] {
  const { sampleIndexes } = getRouteProfile(route);
  const minutes = [0];
  for (const leg of getRouteLegs(route)) {
    const firstIndex = getElement(sampleIndexes, leg.from.seq);
    const lastIndex = getElement(sampleIndexes, leg.to.seq);
    const startMin = getElement(minutes, firstIndex);
    const unscaledStartMin = getElement(unscaledMinutes, firstIndex);
    const unscaledLegMin = getElement(unscaledMinutes, lastIndex) - unscaledStartMin;
    for (let index = firstIndex + 1; index <= lastIndex; index++) {
      const unscaledMin = getElement(unscaledMinutes, index) - unscaledStartMin;
      const fraction = unscaledLegMin > 0 ? unscaledMin / unscaledLegMin : 1;
      minutes.push(startMin + getLegMin(leg) * fraction);
    }
  }
  return minutes;
}

/** Returns the cumulative standard minutes at each sample of the profile, in both directions. */
const getRouteTimeSeries = memoizeByReference((route: Route) => {
  const { distancesM, ascentsM, descentsM } = getRouteProfile(route);
  const getUnscaledMinutes = (upM: number[], downM: number[]) =>
    distancesM.map((distanceM, index) =>
      getStandardMin(distanceM, getElement(upM, index), getElement(downM, index)),
    );
  return {
    distancesM,
    forwardMinutes: distributeLegTimes(
      route,
      getUnscaledMinutes(ascentsM, descentsM),
      (leg) => leg.standardMin,
    ),
    reverseMinutes: distributeLegTimes(
      route,
      getUnscaledMinutes(descentsM, ascentsM),
      (leg) => leg.reverseStandardMin,
    ),
  };
});

/** Returns the standard minutes from the start of `route` to `distanceM` along it. */
export function getStandardMinAt(route: Route, distanceM: number): number {
  const { distancesM, forwardMinutes } = getRouteTimeSeries(route);
  return interpolateSeries(distancesM, forwardMinutes, distanceM);
}

/** Returns the standard minutes from `distanceM` along `route` back to its start. */
export function getReverseStandardMinAt(route: Route, distanceM: number): number {
  const { distancesM, reverseMinutes } = getRouteTimeSeries(route);
  return interpolateSeries(distancesM, reverseMinutes, distanceM);
}

/** The inverse of `getStandardMinAt`. */
export function getDistanceAtStandardMin(route: Route, standardMin: number): number {
  const { distancesM, forwardMinutes } = getRouteTimeSeries(route);
  return interpolateSeries(forwardMinutes, distancesM, standardMin);
}
