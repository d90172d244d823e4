import type { Transaction } from '../../db/database';
import { findPlanDetails, savePlanDetails, savePlanRoute } from '../../db/planRepository';
import type { PlanDetails, PlanFields } from '../../domain/plan/plan';
import type { Route } from '../../domain/route/route';
import { SECOND_MS } from '../../domain/time/instant';
import type { Core } from '../runtime/core';
import { runInBackground } from '../runtime/runInBackground';
import type { UploadQueue } from '../uploads/createUploadQueue';
import { planQueryKeys } from './planQueryKeys';

/** Lets a run of route edits share one backup request. */
const BACKUP_DELAY_MS = 3 * SECOND_MS;

export type PlanWriter = ReturnType<typeof createPlanWriter>;

export async function requirePlanDetails(
  transaction: Transaction,
  planId: string,
): Promise<PlanDetails> {
  const plan = await findPlanDetails(transaction, planId);
  if (!plan) throw new Error(`No plan has the id ${planId}`);
  return plan;
}

/** The steps that every change of a plan shares: a new version, its backup, and fresh queries. */
export function createPlanWriter({
  services,
  queryClient,
  uploads,
}: Core & { uploads: UploadQueue }) {
  function invalidateAfterCommit(transaction: Transaction, queryKey = planQueryKeys.all): void {
    transaction.afterCommit(() =>
      runInBackground('Refreshing plans', queryClient.invalidateQueries({ queryKey })),
    );
  }

  function enqueueBackup(
    transaction: Transaction,
    { id, userId }: PlanDetails,
    delayMs = BACKUP_DELAY_MS,
  ): Promise<void> {
    return uploads.enqueue(transaction, {
      kind: 'plan',
      subjectId: id,
      userId,
      delayMs,
      // A filed plan shows on the watcher page, so "sharing off" must reach the server first.
      dependencies: userId ? [{ kind: 'sharingSettings', subjectId: userId }] : [],
    });
  }

  /** Leaves the stored route as it is unless `route` is given. */
  async function writePlan(transaction: Transaction, plan: PlanDetails, route?: Route) {
    await savePlanDetails(transaction, plan);
    if (route) await savePlanRoute(transaction, plan.id, route);
    await enqueueBackup(transaction, plan);
    invalidateAfterCommit(transaction);
  }

  /** Stores a change made by the user as the next version of `plan`. */
  async function writeEdit(
    transaction: Transaction,
    plan: PlanDetails,
    { route, ...fields }: Partial<PlanFields> & { route?: Route },
  ): Promise<void> {
    const editedAt = Math.max(Math.round(services.clock.now()), plan.editedAt + 1);
    await writePlan(transaction, { ...plan, ...fields, editedAt }, route);
  }

  return { invalidateAfterCommit, enqueueBackup, writePlan, writeEdit };
}
