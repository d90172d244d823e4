import { tolerateApiError } from '../../api/tolerateApiError';
import {
  findPlan,
  findPlanRoute,
  listPlanIdsNeedingElevations,
  markElevationsLookedUp,
  needsElevations,
} from '../../db/planRepository';
import type { Coordinate } from '../../domain/geo/coordinate';
import {
  applyElevations,
  listMissingElevationCoordinates,
} from '../../domain/route/routeElevations';
import type { Session } from '../auth/createSession';
import type { Core } from '../runtime/core';
import { createCoalescedTask } from '../runtime/createCoalescedTask';
import type { PlanWriter } from './createPlanWriter';

/** The server reads at most 256 elevation tiles a request, and each point can lie in its own. */
const LOOKUP_BATCH_SIZE = 250;

const getCoordinateKey = ({ lat, lon }: Coordinate) => `${lat},${lon}`;

/** Completes stored routes from the server's elevation service. */
export function createElevationFiller(
  { services, database, session }: Core & { session: Session },
  writer: PlanWriter,
) {
  const tasksByPlanId = new Map<string, () => Promise<void>>();

  async function fetchElevations(allCoordinates: Coordinate[]) {
    const elevationsByKey = new Map<string, number | null>();
    for (let offset = 0; offset < allCoordinates.length; offset += LOOKUP_BATCH_SIZE) {
      const coordinates = allCoordinates.slice(offset, offset + LOOKUP_BATCH_SIZE);
      const { elevationsM } = await services.api.request('post', '/elevations', {
        body: { coordinates },
      });
      coordinates.forEach((coordinate, index) =>
        elevationsByKey.set(getCoordinateKey(coordinate), elevationsM[index] ?? null),
      );
    }
    return elevationsByKey;
  }

  async function fillRoute(planId: string): Promise<void> {
    if (!services.connectivity.isOnline() || !(await needsElevations(database, planId))) return;
    const requestedRoute = await findPlanRoute(database, planId);
    if (!requestedRoute) return;
    const elevationsByKey = await fetchElevations(listMissingElevationCoordinates(requestedRoute));

    // The route can be edited during the lookup, so results are matched by position, not by index.
    await database.runTransaction(async (transaction) => {
      const plan = await findPlan(transaction, planId);
      if (!plan) return;
      const keys = listMissingElevationCoordinates(plan.route).map(getCoordinateKey);
      const elevationsM = keys.map((key) => elevationsByKey.get(key) ?? null);
      if (elevationsM.some((elevationM) => elevationM !== null)) {
        await writer.writeRoute(transaction, plan, applyElevations(plan.route, elevationsM));
      }
      if (keys.every((key) => elevationsByKey.has(key))) {
        await markElevationsLookedUp(transaction, planId);
      }
    });
  }

  /** Waits for no other plan, and does not repeat a lookup of this plan that is under way. */
  function fillPlanElevations(planId: string): Promise<void> {
    const runTask =
      tasksByPlanId.get(planId) ??
      createCoalescedTask(() => tolerateApiError('Looking up elevations', fillRoute(planId)));
    tasksByPlanId.set(planId, runTask);
    return runTask();
  }

  const fillElevations = createCoalescedTask(async () => {
    for (const planId of await listPlanIdsNeedingElevations(database, session.getOwnerId())) {
      await fillPlanElevations(planId);
    }
  });

  return { fillPlanElevations, fillElevations };
}
