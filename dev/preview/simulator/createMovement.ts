import pLimit from 'p-limit';

import type { Fix } from '../../../src/domain/navigation/fix';
import type { Route } from '../../../src/domain/route/route';
import { getRoutePointDistancesM } from '../../../src/domain/route/routeProfile';
import { getStandardMinAt } from '../../../src/domain/route/routeTime';
import { MINUTE_MS, SECOND_MS, type Instant } from '../../../src/domain/time/instant';
import { DEFAULT_ACCURACY_M, deliverFixes, getCurrentFix } from '../services/previewLocation';
import { showDueNotifications } from '../services/previewNotifications';
import type { FollowedRoute } from './findFollowedRoute';
import { phoneStore } from './phoneStore';
import { advanceClockTo, simulatedClock } from './simulatedClock';
import {
  advanceWalker,
  getWalkerHeadingDeg,
  getWalkerPosition,
  hasWalkerReachedEnd,
  INITIAL_WALKER,
  startDetour,
  type Walker,
} from './walker';

const FIX_INTERVAL_MS = 10 * SECOND_MS;
const FIXES_PER_BATCH = 24;
const OFF_ROUTE_DETOUR = { targetDistanceM: 200, speedMps: 0.9 };
const DRIVE_DETOUR = { targetDistanceM: 15_000, speedMps: 12 };

export type FixInput = Pick<Fix, 'lat' | 'lon'> & Partial<Fix>;

export type Movement = ReturnType<typeof createMovement>;

function updateWalker(changes: Partial<Walker>): void {
  phoneStore.setState(({ walker }) => ({ walker: { ...walker, ...changes } }));
}

function createWalkerFix(route: Route, walker: Walker, at: Instant): Fix {
  const { lat, lon, elevationM } = getWalkerPosition(route, walker);
  return { lat, lon, altitudeM: elevationM, accuracyM: DEFAULT_ACCURACY_M, at };
}

/** Moves the simulated phone through space and time. Its operations run one at a time. */
export function createMovement(findFollowedRoute: () => Promise<FollowedRoute | null>) {
  const limitConcurrency = pLimit(1);
  let lastFixAt = simulatedClock.now();

  /** Also puts the walker on the route when that has changed. */
  async function findRoute(): Promise<Route | null> {
    const followed = await findFollowedRoute();
    const { routeKey, paceFactor } = phoneStore.getState().walker;
    if (followed && followed.key !== routeKey) {
      const standardMin = getStandardMinAt(followed.route, followed.getStartDistanceM());
      updateWalker({ ...INITIAL_WALKER, routeKey: followed.key, standardMin, paceFactor });
    }
    if (!followed && routeKey !== null) updateWalker({ routeKey: null });
    return followed?.route ?? null;
  }

  async function requireRoute(): Promise<Route> {
    const route = await findRoute();
    if (!route) throw new Error('No route to follow: start a climb or open a plan first');
    return route;
  }

  async function deliverBatch(fixes: Fix[]): Promise<void> {
    lastFixAt = Math.max(lastFixAt, ...fixes.map(({ at }) => at));
    advanceClockTo(lastFixAt);
    await deliverFixes(fixes);
    showDueNotifications();
  }

  /** Emits a fix every 10 s up to `endAt`, along `route` or, when it is null, standing still. */
  async function emitFixesUntil(endAt: Instant, route: Route | null): Promise<void> {
    while (lastFixAt + FIX_INTERVAL_MS <= endAt) {
      const fixes: Fix[] = [];
      let { walker } = phoneStore.getState();
      for (let at = lastFixAt + FIX_INTERVAL_MS; at <= endAt; at += FIX_INTERVAL_MS) {
        if (route) walker = advanceWalker(route, walker, FIX_INTERVAL_MS);
        fixes.push(route ? createWalkerFix(route, walker, at) : { ...getCurrentFix(), at });
        if (fixes.length === FIXES_PER_BATCH) break;
      }
      if (route) phoneStore.setState({ walker, headingDeg: getWalkerHeadingDeg(route, walker) });
      await deliverBatch(fixes);
    }
  }

  function emitFixesFor(durationMs: number, route: Route | null): Promise<void> {
    lastFixAt = simulatedClock.now();
    const fixCount = Math.ceil(durationMs / FIX_INTERVAL_MS);
    return emitFixesUntil(lastFixAt + fixCount * FIX_INTERVAL_MS, route);
  }

  /** Called a few times a second, with the real time since the previous call. */
  async function handleTick(elapsedMs: number): Promise<void> {
    const { isGpsPeriodic, isWalking, timeScale, walker: previousWalker } = phoneStore.getState();
    if (!isGpsPeriodic) return showDueNotifications();

    const route = await findRoute();
    const { walker } = phoneStore.getState();
    if (route && walker.routeKey !== previousWalker.routeKey) {
      await deliverBatch([createWalkerFix(route, walker, simulatedClock.now())]);
    }
    if (isWalking) advanceClockTo(simulatedClock.now() + (timeScale - 1) * elapsedMs);
    await emitFixesUntil(simulatedClock.now(), isWalking ? route : null);
    if (isWalking && (!route || hasWalkerReachedEnd(route, phoneStore.getState().walker))) {
      phoneStore.setState({ isWalking: false });
    }
    showDueNotifications();
  }

  /** Walks to route point `seq`, by default the next one in the direction of travel. */
  async function walkToPoint(seq?: number): Promise<void> {
    const route = await requireRoute();
    const { standardMin, direction, paceFactor } = phoneStore.getState().walker;
    const remainingMinutes = getRoutePointDistancesM(route).map(
      (distanceM) => (getStandardMinAt(route, distanceM) - standardMin) * direction,
    );
    const remainingMin =
      seq === undefined
        ? Math.min(...remainingMinutes.filter((minutes) => minutes > 1))
        : remainingMinutes[seq];
    if (remainingMin === undefined) throw new RangeError(`The route has no point with seq ${seq}`);
    if (!Number.isFinite(remainingMin)) return;
    updateWalker({ detour: null });
    await emitFixesFor(remainingMin * paceFactor * MINUTE_MS, route);
  }

  /** Each fix without an `at` comes 10 s after the previous one. */
  async function emitFixes(inputs: FixInput[]): Promise<void> {
    const startAt = simulatedClock.now();
    await deliverBatch(
      inputs.map((input, index) => ({
        ...getCurrentFix(),
        at: startAt + (index + 1) * FIX_INTERVAL_MS,
        ...input,
      })),
    );
  }

  async function advanceTimeTo(instant: Instant): Promise<void> {
    advanceClockTo(instant);
    lastFixAt = simulatedClock.now();
    showDueNotifications();
  }

  async function setDetour(movement: typeof OFF_ROUTE_DETOUR): Promise<void> {
    const route = await requireRoute();
    updateWalker(startDetour(route, phoneStore.getState().walker, movement));
  }

  async function returnToRoute(): Promise<void> {
    const { detour } = phoneStore.getState().walker;
    updateWalker({ detour: detour && { ...detour, targetDistanceM: 0 } });
  }

  async function turnRound(): Promise<void> {
    await requireRoute();
    updateWalker({ direction: phoneStore.getState().walker.direction === 1 ? -1 : 1 });
  }

  function serialize<Parameters extends unknown[]>(
    operation: (...parameters: Parameters) => Promise<void>,
  ) {
    return (...parameters: Parameters) => limitConcurrency(() => operation(...parameters));
  }

  return {
    handleTick: serialize(handleTick),
    emitFixes: serialize(emitFixes),
    walk: serialize(async (minutes: number) =>
      emitFixesFor(minutes * MINUTE_MS, await requireRoute()),
    ),
    walkToPoint: serialize(walkToPoint),
    standStill: serialize((minutes: number) => emitFixesFor(minutes * MINUTE_MS, null)),
    advanceTimeTo: serialize(advanceTimeTo),
    leaveRoute: serialize(() => setDetour(OFF_ROUTE_DETOUR)),
    driveAway: serialize(() => setDetour(DRIVE_DETOUR)),
    returnToRoute: serialize(returnToRoute),
    turnRound: serialize(turnRound),
    setPaceFactor: serialize(async (paceFactor: number) => updateWalker({ paceFactor })),
  };
}
