import { randomUUID } from 'expo-crypto';

import { tolerateApiError } from '../../api/tolerateApiError';
import type { Transaction } from '../../db/database';
import {
  findActivePlanId,
  findLastPlanWith,
  findPlan,
  findPlanDetails,
  listPlanSummaries,
  markPlanActive,
} from '../../db/planRepository';
import { moveDatesToTomorrow } from '../../domain/plan/defaultDates';
import { createDraftPlan, type NewPlan } from '../../domain/plan/createDraftPlan';
import { isBlankPlan } from '../../domain/plan/isBlankPlan';
import type { Plan, PlanDetails, PlanFields } from '../../domain/plan/plan';
import type { Route } from '../../domain/route/route';
import { i18n } from '../../i18n/i18n';
import type { Session } from '../auth/createSession';
import type { Core } from '../runtime/core';
import { invalidateAfterCommit } from '../runtime/invalidateAfterCommit';
import { runInBackground } from '../runtime/runInBackground';
import { watchForeground } from '../runtime/watchForeground';
import { watchReconnect } from '../runtime/watchReconnect';
import type { UploadQueue } from '../uploads/createUploadQueue';
import { createElevationFiller } from './createElevationFiller';
import { createPlanRestorer } from './createPlanRestorer';
import { createPlanSender } from './createPlanSender';
import { createPlanWriter } from './createPlanWriter';
import { planQueryKeys } from './planQueryKeys';

export type PlanLibrary = ReturnType<typeof createPlanLibrary>;

function requirePlan<Found extends PlanDetails>(plan: Found | null, planId: string): Found {
  if (!plan) throw new Error(`No plan has the id ${planId}`);
  return plan;
}

/** The current account's plans. Every operation works offline and signed out. */
export function createPlanLibrary(dependencies: Core & { session: Session; uploads: UploadQueue }) {
  const { services, database, queryClient, session, uploads } = dependencies;
  const writer = createPlanWriter(dependencies);
  const sender = createPlanSender(dependencies, writer);
  const restorer = createPlanRestorer(dependencies, writer);
  const elevations = createElevationFiller(dependencies, writer);

  const requestAllElevations = () =>
    runInBackground('Filling elevations', elevations.fillElevations());
  const requestElevations = (planId: string) =>
    runInBackground('Filling elevations', elevations.fillPlanElevations(planId));

  function requestSynchronization(): void {
    const description = 'Restoring plans';
    runInBackground(description, tolerateApiError(description, restorer.restorePlans()));
    requestAllElevations();
  }

  session.watchSignIn(requestSynchronization);

  async function start(): Promise<void> {
    watchReconnect(services.connectivity, requestSynchronization);
    watchForeground(requestSynchronization);
    requestAllElevations();
  }

  /** Returns null for a deleted plan, and for another account's. */
  async function getPlan(planId: string): Promise<Plan | null> {
    const plan = await findPlan(database, planId);
    return plan?.userId === session.getOwnerId() ? plan : null;
  }

  async function createPlan(values: NewPlan = {}): Promise<Plan> {
    const plan = createDraftPlan(values, {
      id: randomUUID(),
      userId: session.getOwnerId(),
      editedAt: writer.getNextEditedAt(),
    });
    await database.runTransaction((transaction) => writer.writePlan(transaction, plan, plan.route));
    requestElevations(plan.id);
    return plan;
  }

  /** Creates an unfiled copy that starts tomorrow. */
  async function duplicatePlan(planId: string): Promise<Plan> {
    const plan = requirePlan(await getPlan(planId), planId);
    const title = plan.title && i18n.t('plan.copyTitle', { title: plan.title });
    return createPlan({ ...plan, ...moveDatesToTomorrow(plan, services.clock.now()), title });
  }

  /** Changes the given fields only, and never the route. */
  async function writeFields(
    transaction: Transaction,
    planId: string,
    fields: Partial<PlanFields>,
  ) {
    const plan = requirePlan(await findPlanDetails(transaction, planId), planId);
    const editedPlan = { ...plan, ...fields };
    // A save without a change must not make a filed plan out of date.
    if (JSON.stringify(editedPlan) === JSON.stringify(plan)) return;
    const editedAt = writer.getNextEditedAt(plan.editedAt);
    await writer.writePlan(transaction, { ...editedPlan, editedAt });
  }

  /** Replaces the route with `transformRoute(storedRoute)` in one transaction. */
  async function updateRoute(planId: string, transformRoute: (route: Route) => Route) {
    await database.runTransaction(async (transaction) => {
      const plan = requirePlan(await findPlan(transaction, planId), planId);
      const editedAt = writer.getNextEditedAt(plan.editedAt);
      await writer.writeRoute(transaction, { ...plan, editedAt }, transformRoute(plan.route));
    });
    requestElevations(planId);
  }

  /** The server cancels the plan's filing, unless a descent report closes it first. */
  function deletePlan(planId: string): Promise<void> {
    return database.runTransaction(async (transaction) => {
      const plan = await findPlanDetails(transaction, planId);
      if (!plan) return;
      await writer.removePlan(transaction, planId);
      if (plan.userId === null) return;
      await uploads.enqueue(transaction, {
        kind: 'planDeletion',
        subjectId: planId,
        userId: plan.userId,
        dependencies: [{ kind: 'descentReport', subjectId: planId }],
      });
    });
  }

  async function deleteIfBlank(planId: string): Promise<void> {
    const plan = await getPlan(planId);
    if (plan && isBlankPlan(plan)) await deletePlan(planId);
  }

  /** Makes the plan the one that the Map tab shows. */
  async function writeActivation(transaction: Transaction, planId: string): Promise<void> {
    await markPlanActive(transaction, planId);
    invalidateAfterCommit(queryClient, transaction, planQueryKeys.activeId);
  }

  return {
    start,
    listPlans: () => listPlanSummaries(database, session.getOwnerId()),
    getPlan,
    getActivePlanId: () => findActivePlanId(database, session.getOwnerId()),
    getLastPlanWith: (field: 'members' | 'gear', excludedPlanId: string) =>
      findLastPlanWith(database, field, { userId: session.getOwnerId(), excludedPlanId }),
    createPlan,
    duplicatePlan,
    saveFields: (planId: string, fields: Partial<PlanFields>) =>
      database.runTransaction((transaction) => writeFields(transaction, planId, fields)),
    updateRoute,
    saveRoute: (planId: string, route: Route) => updateRoute(planId, () => route),
    deletePlan,
    deleteIfBlank,
    activatePlan: (planId: string) =>
      database.runTransaction((transaction) => writeActivation(transaction, planId)),
    ...elevations,
    ...sender,
    ...restorer,
    writeFields,
    writeActivation,
    writeNotice: writer.writeNotice,
  };
}
