import type { ApiSchema } from '../../api/api';
import type { Transaction } from '../../db/database';
import { savePlanNotice } from '../../db/noticeRepository';
import { deletePlanRow, savePlanDetails, savePlanRoute } from '../../db/planRepository';
import { hasUpload } from '../../db/uploadRepository';
import { getDefaultDescentAt } from '../../domain/plan/defaultDates';
import type { Plan, PlanDetails } from '../../domain/plan/plan';
import type { Route } from '../../domain/route/route';
import { SECOND_MS, type Instant } from '../../domain/time/instant';
import type { Core } from '../runtime/core';
import { createCoalescedTask } from '../runtime/createCoalescedTask';
import { invalidateAfterCommit } from '../runtime/invalidateAfterCommit';
import { runInBackground } from '../runtime/runInBackground';
import type { UploadQueue } from '../uploads/createUploadQueue';
import { parsePlanNotice } from './planConversions';
import { planQueryKeys } from './planQueryKeys';

/** Lets a run of route edits share one backup request. */
const BACKUP_DELAY_MS = 3 * SECOND_MS;

export type PlanWriter = ReturnType<typeof createPlanWriter>;

/** Changes plans inside a transaction, together with their uploads and the screens' queries. */
export function createPlanWriter({
  services,
  queryClient,
  uploads,
}: Core & { uploads: UploadQueue }) {
  // These queries read every plan, so a run of changes shares one refresh.
  const refreshAggregates = createCoalescedTask(() =>
    queryClient.invalidateQueries({ queryKey: planQueryKeys.aggregates }),
  );

  /** Leaves the queries of other plans alone, because each would parse its whole route again. */
  function invalidatePlan(transaction: Transaction, planId: string): void {
    invalidateAfterCommit(queryClient, transaction, planQueryKeys.plan(planId));
    transaction.afterCommit(() => runInBackground('Refreshing plans', refreshAggregates()));
  }

  /** Returns the `editedAt` for a change that the user makes now. */
  function getNextEditedAt(previousEditedAt = 0): Instant {
    return Math.max(Math.round(services.clock.now()), previousEditedAt + 1);
  }

  /** Stores the plan and queues its backup. The stored route stays unless `route` is given. */
  async function writePlan(transaction: Transaction, plan: PlanDetails, route?: Route) {
    await savePlanDetails(transaction, plan);
    if (route) await savePlanRoute(transaction, plan.id, route);
    await uploads.enqueue(transaction, {
      kind: 'plan',
      subjectId: plan.id,
      userId: plan.userId,
      delayMs: BACKUP_DELAY_MS,
    });
    invalidatePlan(transaction, plan.id);
  }

  /** Replaces `plan.route`. A descent time that the user has not chosen or filed follows it. */
  async function writeRoute(transaction: Transaction, plan: Plan, route: Route): Promise<void> {
    const isDescentDerived =
      plan.noticeState === 'draft' &&
      !plan.hasUnconfirmedFiling &&
      plan.plannedDescentAt === getDefaultDescentAt(plan.route, plan.startAt) &&
      !(await hasUpload(transaction, { kind: 'notice', subjectId: plan.id }));
    const plannedDescentAt = isDescentDerived
      ? getDefaultDescentAt(route, plan.startAt)
      : plan.plannedDescentAt;
    await writePlan(transaction, { ...plan, plannedDescentAt }, route);
  }

  async function writeNotice(
    transaction: Transaction,
    planId: string,
    notice: ApiSchema<'PlanNotice'>,
  ): Promise<void> {
    const values = { ...parsePlanNotice(notice), revision: notice.noticeRevision };
    if (await savePlanNotice(transaction, planId, values)) invalidatePlan(transaction, planId);
  }

  /** Removes the plan from this phone, with its unsent backup and filing. */
  async function removePlan(transaction: Transaction, planId: string): Promise<void> {
    await deletePlanRow(transaction, planId);
    await uploads.discard(transaction, { kind: 'plan', subjectId: planId });
    await uploads.discard(transaction, { kind: 'notice', subjectId: planId });
    invalidatePlan(transaction, planId);
  }

  return {
    invalidatePlan,
    getNextEditedAt,
    writePlan,
    writeRoute,
    writeNotice,
    removePlan,
  };
}
