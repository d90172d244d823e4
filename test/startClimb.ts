import { getPathPointAtDistance } from '../src/domain/route/path';
import { HOUR_MS } from '../src/domain/time/instant';
import { buildFix, buildWalk } from './builders/buildFix';
import { buildPlan } from './builders/buildPlan';

/**
 * Starts a climb at the clock's time. `plan` is a stored plan, or null for none; by default one is
 * created from `planFields`, on the out-and-back test route.
 */
export async function startClimb(
  runtime,
  {
    plan = undefined,
    plannedDescentAt = runtime.services.clock.now() + 11 * HOUR_MS,
    ...planFields
  } = {},
) {
  return runtime.climb.startClimb({
    plan: plan === undefined ? await runtime.plans.createPlan(buildPlan(planFields)) : plan,
    plannedDescentAt,
  });
}

/** Moves the clock to the last of `fixes`, and delivers them as one batch. */
export async function deliverFixes(runtime, fixes) {
  const { clock, location } = runtime.services;
  clock.set(Math.max(clock.now(), fixes.at(-1).at));
  await location.emitFixes(fixes);
}

/** Delivers one fix, 10 s from now. Takes the options of `buildFix`. */
export function deliverFix(runtime, fields = {}) {
  return deliverFixes(runtime, [
    buildFix({ at: runtime.services.clock.now() + 10_000, ...fields }),
  ]);
}

/** Walks the open climb's planned route from now. Takes the options of `buildWalk`. */
export function walkRoute(runtime, options = {}) {
  const { route } = runtime.climb.store.getState().climb;
  const startAt = runtime.services.clock.now();
  return deliverFixes(runtime, buildWalk(route.path, { startAt, ...options }));
}

/** Delivers three fixes 150 m east of the point `progressM` along the open climb's route. */
export async function leaveRoute(runtime, progressM = 0) {
  const { route } = runtime.climb.store.getState().climb;
  const { lat } = getPathPointAtDistance(route.path, progressM);
  for (let fixCount = 0; fixCount < 3; fixCount++) await deliverFix(runtime, { eastM: 150, lat });
}
