import { getPathLengthM } from '../src/domain/geo/pathDistance';
import { advanceNavigation } from '../src/domain/navigation/advanceNavigation';
import { startNavigation } from '../src/domain/navigation/navigationState';
import { getNavigationStatus } from '../src/domain/navigation/navigationStatus';
import { getDistanceAtStandardMin, getStandardMinAt } from '../src/domain/route/routeTime';
import { MINUTE_MS } from '../src/domain/time/instant';
import { buildFix, buildWalk, MORNING } from './builders/buildFix';
import { buildPath } from './builders/buildRoute';

const FIX_INTERVAL_MS = 10_000;

/** Drives the navigation core with fixes 10 s apart, collecting its alerts and logged fixes. */
export function simulateClimb(route, startAt = MORNING) {
  const climb = {
    route,
    state: startNavigation(startAt),
    now: startAt,
    alerts: [],
    loggedFixes: [],

    sendFixes(fixes) {
      for (const fix of fixes) {
        const result = advanceNavigation(climb.route, climb.state, fix);
        climb.state = result.state;
        climb.now = Math.max(climb.now, fix.at);
        climb.alerts.push(...result.alerts);
        if (result.isLogged) climb.loggedFixes.push(fix);
      }
      return climb;
    },

    /** Sends a fix at each of `positions` ({ eastM, northM }), starting 10 s from now. */
    visit(...positions) {
      const { now } = climb;
      return climb.sendFixes(
        positions.map((fields, index) =>
          buildFix({ at: now + (index + 1) * FIX_INTERVAL_MS, ...fields }),
        ),
      );
    },

    /** Walks the planned route forwards, at `paceFactor` times the standard time. */
    walkRoute({ fromM = 0, toM = getPathLengthM(climb.route.path), paceFactor = 1 } = {}) {
      const [fromMin, toMin] = [fromM, toM].map((distanceM) =>
        getStandardMinAt(climb.route, distanceM),
      );
      const intervalCount = Math.round(
        ((toMin - fromMin) * paceFactor * MINUTE_MS) / FIX_INTERVAL_MS,
      );
      const fixes = Array.from({ length: intervalCount + 1 }, (_, index) => {
        const standardMin = fromMin + ((toMin - fromMin) * index) / intervalCount;
        const distanceM = getDistanceAtStandardMin(climb.route, standardMin);
        const [fix] = buildWalk(climb.route.path, { fromM: distanceM, toM: distanceM });
        return { ...fix, at: climb.now + index * FIX_INTERVAL_MS };
      });
      return climb.sendFixes(fixes);
    },

    /** Walks straight lines through `vertices` ({ eastM, northM }), by default at 3 km/h. */
    walkThrough(vertices, options = {}) {
      return climb.sendFixes(buildWalk(buildPath(vertices), { startAt: climb.now, ...options }));
    },

    /** Stays at the last fix's position, with a fix each minute. */
    rest(durationMin) {
      const { now, state } = climb;
      return climb.sendFixes(
        Array.from({ length: durationMin }, (_, index) => ({
          ...state.lastFix,
          at: now + (index + 1) * MINUTE_MS,
        })),
      );
    },

    /** Lets time pass without fixes. */
    skipMinutes(durationMin) {
      climb.now += durationMin * MINUTE_MS;
      return climb;
    },

    /** Applies `command(state, now)`. */
    runCommand(command) {
      climb.state = command(climb.state, climb.now);
      return climb;
    },

    getStatus: () => getNavigationStatus(climb.route, climb.state, climb.now),
    getGuidance: () => climb.getStatus().guidance,
    getPointStatuses: () => climb.getGuidance().timeline.map((entry) => entry.status),
    getMinutesUntil: (instant) => (instant - climb.now) / MINUTE_MS,
  };
  return climb;
}
