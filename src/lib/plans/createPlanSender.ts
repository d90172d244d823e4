import { findStoredUser } from '../../db/accountRepository';
import { getSwitchChange } from '../../db/liveShareRepository';
import { findPlan } from '../../db/planRepository';
import { hasUpload } from '../../db/uploadRepository';
import { formatIsoInstant, SECOND_MS } from '../../domain/time/instant';
import type { SqlExecutor } from '../../services/sqlConnection';
import type { Core } from '../runtime/core';
import type { UploadQueue } from '../uploads/createUploadQueue';
import type { UploadAttempt } from '../uploads/uploadHandler';
import type { PlanWriter } from './createPlanWriter';
import { buildPlanUpload } from './planConversions';

/** A long route is megabytes, on a weak signal. */
export const PLAN_TRANSFER_TIMEOUT_MS = 90 * SECOND_MS;

/**
 * A filed plan shows on the watcher page, so "sharing off" must reach the server before it. The
 * plan's request carries that change, because a filing must not wait for another upload.
 */
async function findUnsentSharingOffAt(executor: SqlExecutor, userId: string) {
  if (!(await hasUpload(executor, { kind: 'sharingSettings', subjectId: userId })))
    return undefined;
  const user = await findStoredUser(executor, userId);
  const { changedAt } = await getSwitchChange(executor, userId);
  return user?.shareEnabled === false ? formatIsoInstant(changedAt) : undefined;
}

/** Sends plans and their deletions to the server. */
export function createPlanSender(
  { database, uploads }: Core & { uploads: UploadQueue },
  writer: PlanWriter,
) {
  /** Sends the plan as it is stored now. Returns null when it has been deleted. */
  async function sendPlan({ subjectId, userId, api }: UploadAttempt) {
    const { plan, sharingOffAt } = await database.runTransaction(async (transaction) => ({
      plan: await findPlan(transaction, subjectId),
      sharingOffAt: await findUnsentSharingOffAt(transaction, userId),
    }));
    if (!plan) return null;
    return api.request('put', '/plans/{id}', {
      path: { id: plan.id },
      query: { sharingOffAt },
      body: buildPlanUpload(plan),
      timeoutMs: PLAN_TRANSFER_TIMEOUT_MS,
    });
  }

  uploads.registerHandler('plan', {
    async send(attempt) {
      const notice = await sendPlan(attempt);
      if (!notice) return undefined;
      return (transaction) => writer.writeNotice(transaction, attempt.subjectId, notice);
    },
    async onFailed(transaction, planId, error) {
      if (error.code === 'plan_deleted') await writer.removePlan(transaction, planId);
    },
  });

  uploads.registerHandler('planDeletion', {
    send: ({ subjectId, api }) => api.request('delete', '/plans/{id}', { path: { id: subjectId } }),
  });

  return { sendPlan };
}
