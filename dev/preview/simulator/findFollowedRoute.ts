import { findPlanDetails } from '../../../src/db/planRepository';
import type { Climb } from '../../../src/domain/climb/climb';
import { getPathLengthM } from '../../../src/domain/geo/pathDistance';
import {
  findNearestProjection,
  findProjectionsWithin,
} from '../../../src/domain/geo/pathProjection';
import { getActiveRoute } from '../../../src/domain/navigation/activeRoute';
import type { Plan } from '../../../src/domain/plan/plan';
import type { Route } from '../../../src/domain/route/route';
import type { Runtime } from '../../../src/lib/runtime/createRuntime';
import { phoneStore } from './phoneStore';

const ON_ROUTE_RADIUS_M = 30;

export interface FollowedRoute {
  /** Changes when the walker has to start again. */
  key: string;
  title: string;
  route: Route;
  /** Returns the distance along the route at which the walker starts. */
  getStartDistanceM(): number;
}

let cachedPlan: Plan | null = null;

async function findActivePlan({ plans, database }: Runtime): Promise<Plan | null> {
  const planId = await plans.getActivePlanId();
  const details = planId === null ? null : await findPlanDetails(database, planId);
  if (!details) return null;
  if (cachedPlan?.id !== details.id || cachedPlan.editedAt !== details.editedAt) {
    cachedPlan = await plans.getPlan(details.id);
  }
  return cachedPlan;
}

/** After "Change route", the walker joins the new route where that first passes the phone. */
function getJoinDistanceM({ path }: Route): number {
  const { position } = phoneStore.getState();
  const [firstProjection] = findProjectionsWithin(path, position, ON_ROUTE_RADIUS_M);
  return (firstProjection ?? findNearestProjection(path, position)).alongTrackDistanceM;
}

function toFollowedRoute(source: Plan | Climb | null, isUnderWay: boolean): FollowedRoute | null {
  const route = source?.route;
  if (!source || !route || route.routePoints.length < 2) return null;
  return {
    key: `${source.id}:${Math.round(getPathLengthM(route.path))}`,
    title: source.title,
    route,
    getStartDistanceM: () => (isUnderWay ? getJoinDistanceM(route) : 0),
  };
}

/** The walker obeys "Turn back now". An automatic turn-back means that it has turned already. */
function getRouteToWalk({ route, navigation }: Climb): Route | null {
  return navigation.turnBack?.isAutomatic ? route : getActiveRoute(route, navigation);
}

/** Returns the open climb's route or, when there is none, the route of the plan opened last. */
export async function findFollowedRoute(runtime: Runtime): Promise<FollowedRoute | null> {
  const { climb } = runtime.climb.store.getState();
  return climb?.route
    ? toFollowedRoute({ ...climb, route: getRouteToWalk(climb) }, climb.distanceM > 0)
    : toFollowedRoute(await findActivePlan(runtime), false);
}
