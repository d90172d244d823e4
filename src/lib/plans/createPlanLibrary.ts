import { randomUUID } from 'expo-crypto';

import type { Transaction } from '../../db/database';
import {
  deletePlanRow,
  findActivePlanId,
  findLastPlanWith,
  findPlan,
  findPlanDetails,
  listPlanSummaries,
  markPlanActive,
} from '../../db/planRepository';
import {
  getDefaultDescentAt,
  getDefaultStartAt,
  moveDatesToTomorrow,
} from '../../domain/plan/defaultDates';
import {
  MAX_PLAN_TITLE_LENGTH,
  UNFILED_NOTICE,
  type Plan,
  type PlanFields,
  type PlanSource,
} from '../../domain/plan/plan';
import type { Route } from '../../domain/route/route';
import type { Instant } from '../../domain/time/instant';
import { i18n } from '../../i18n/i18n';
import type { Session } from '../auth/createSession';
import type { Core } from '../runtime/core';
import type { UploadQueue } from '../uploads/createUploadQueue';
import { createPlanWriter, requirePlanDetails } from './createPlanWriter';
import { planQueryKeys } from './planQueryKeys';

export type NewPlan = Partial<PlanFields> & { route?: Route; source?: PlanSource };

export type PlanLibraryDependencies = Core & { session: Session; uploads: UploadQueue };

export type PlanLibrary = ReturnType<typeof createPlanLibrary>;

/** The current account's plans. Every operation works offline and signed out. */
export function createPlanLibrary(dependencies: PlanLibraryDependencies) {
  const { services, database, session, uploads } = dependencies;
  const writer = createPlanWriter(dependencies);

  /** Returns null for a deleted plan, and for another account's. */
  async function getPlan(planId: string): Promise<Plan | null> {
    const plan = await findPlan(database, planId);
    return plan?.userId === session.getOwnerId() ? plan : null;
  }

  async function createPlan(values: NewPlan = {}): Promise<Plan> {
    const now = Math.round(services.clock.now());
    const route = values.route ?? { routePoints: [], path: [] };
    const startAt = values.startAt ?? getDefaultStartAt(now);
    const plan: Plan = {
      id: randomUUID(),
      userId: session.getOwnerId(),
      title: (values.title ?? '').trim().slice(0, MAX_PLAN_TITLE_LENGTH),
      startAt,
      plannedDescentAt: values.plannedDescentAt ?? getDefaultDescentAt(route, startAt),
      members: values.members ?? [],
      leaderPhone: values.leaderPhone ?? '',
      leaderAddress: values.leaderAddress ?? '',
      gear: values.gear ?? '',
      escapeNote: values.escapeNote ?? '',
      route,
      source: values.source ?? 'manual',
      editedAt: now,
      ...UNFILED_NOTICE,
    };
    await database.runTransaction((transaction) => writer.writePlan(transaction, plan, route));
    return plan;
  }

  /** Creates an unfiled copy that starts tomorrow. */
  async function duplicatePlan(planId: string): Promise<Plan> {
    const plan = await getPlan(planId);
    if (!plan) throw new Error(`No plan has the id ${planId}`);
    const title = plan.title && i18n.t('plan.copyTitle', { title: plan.title });
    return createPlan({ ...plan, ...moveDatesToTomorrow(plan, services.clock.now()), title });
  }

  /** Changes the given fields only, and never the route. */
  function saveFields(planId: string, fields: Partial<PlanFields>): Promise<void> {
    return database.runTransaction(async (transaction) =>
      writer.writeEdit(transaction, await requirePlanDetails(transaction, planId), fields),
    );
  }

  /** Replaces the route with `transformRoute(storedRoute)` in one transaction. */
  function updateRoute(planId: string, transformRoute: (route: Route) => Route): Promise<void> {
    return database.runTransaction(async (transaction) => {
      const plan = await findPlan(transaction, planId);
      if (!plan) throw new Error(`No plan has the id ${planId}`);
      const route = transformRoute(plan.route);
      // A descent time that the user has not chosen follows the route.
      const hasDefaultDescent =
        plan.noticeState === 'draft' &&
        plan.plannedDescentAt === getDefaultDescentAt(plan.route, plan.startAt);
      const plannedDescentAt = hasDefaultDescent
        ? getDefaultDescentAt(route, plan.startAt)
        : plan.plannedDescentAt;
      await writer.writeEdit(transaction, plan, { route, plannedDescentAt });
    });
  }

  /**
   * Stores the descent time of the plan's running climb. Does nothing when the plan is deleted or
   * already has that time.
   */
  async function updateDescentTime(
    transaction: Transaction,
    planId: string,
    { startedAt, plannedDescentAt }: { startedAt: Instant; plannedDescentAt: Instant },
  ): Promise<void> {
    const plan = await findPlanDetails(transaction, planId);
    if (!plan || plan.plannedDescentAt === plannedDescentAt) return;
    await writer.writeEdit(transaction, plan, { startAt: startedAt, plannedDescentAt });
  }

  function deletePlan(planId: string): Promise<void> {
    return database.runTransaction(async (transaction) => {
      await deletePlanRow(transaction, planId);
      await uploads.discard(transaction, { kind: 'plan', subjectId: planId });
      writer.invalidateAfterCommit(transaction);
    });
  }

  /** Makes the plan the one that the Map tab shows. */
  function activatePlan(planId: string): Promise<void> {
    return database.runTransaction(async (transaction) => {
      await markPlanActive(transaction, planId);
      writer.invalidateAfterCommit(transaction, planQueryKeys.activeId);
    });
  }

  return {
    async start(): Promise<void> {},
    listPlans: () => listPlanSummaries(database, session.getOwnerId()),
    getPlan,
    getActivePlanId: () => findActivePlanId(database, session.getOwnerId()),
    getLastPlanWith: (field: 'members' | 'gear', excludedPlanId: string) =>
      findLastPlanWith(database, field, { userId: session.getOwnerId(), excludedPlanId }),
    createPlan,
    duplicatePlan,
    saveFields,
    updateRoute,
    saveRoute: (planId: string, route: Route) => updateRoute(planId, () => route),
    updateDescentTime,
    deletePlan,
    activatePlan,
  };
}
