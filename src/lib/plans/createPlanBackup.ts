import type { ApiSchema } from '../../api/api';
import type { Transaction } from '../../db/database';
import {
  findPlan,
  findPlanDetails,
  isPlanDeleted,
  savePlanDetails,
  savePlanRoute,
} from '../../db/planRepository';
import { hasUpload } from '../../db/uploadRepository';
import { SECOND_MS } from '../../domain/time/instant';
import type { SqlExecutor } from '../../services/sqlConnection';
import type { Authorization, Session } from '../auth/createSession';
import type { Core } from '../runtime/core';
import { createCoalescedTask } from '../runtime/createCoalescedTask';
import type { UploadQueue } from '../uploads/createUploadQueue';
import type { UploadAttempt } from '../uploads/uploadHandler';
import type { PlanWriter } from './createPlanWriter';
import { buildPlanUpload, parsePlanBackup } from './planConversions';

/** A long route is megabytes, on a weak signal. */
const PLAN_TRANSFER_TIMEOUT_MS = 90 * SECOND_MS;

/** True unless the phone has deleted the plan, holds an unsent edit, or has that version. */
async function shouldRestore(
  executor: SqlExecutor,
  planId: string,
  remoteEditedAt: string,
): Promise<boolean> {
  const localPlan = await findPlanDetails(executor, planId);
  if (!localPlan) return !(await isPlanDeleted(executor, planId));
  if (localPlan.editedAt >= Date.parse(remoteEditedAt)) return false;
  return !(await hasUpload(executor, { kind: 'plan', subjectId: planId }));
}

/** Sends plans to the server, and brings back what the account's other phones have changed. */
export function createPlanBackup(
  { database, session, uploads }: Core & { session: Session; uploads: UploadQueue },
  writer: PlanWriter,
) {
  /** Sends the plan as it is stored now. Returns null when it has been deleted. */
  async function sendPlan({ subjectId, api }: UploadAttempt) {
    const plan = await findPlan(database, subjectId);
    if (!plan) return null;
    return api.request('put', '/plans/{id}', {
      path: { id: plan.id },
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

  async function applyIndex(transaction: Transaction, index: ApiSchema<'PlanIndex'>) {
    for (const planId of index.deletedPlanIds) {
      if (await findPlanDetails(transaction, planId)) await writer.removePlan(transaction, planId);
    }
    for (const entry of index.plans) await writer.writeNotice(transaction, entry.id, entry);
  }

  async function restorePlan({ api, userId }: Authorization, id: string): Promise<void> {
    const backup = await api.request('get', '/plans/{id}', {
      path: { id },
      timeoutMs: PLAN_TRANSFER_TIMEOUT_MS,
    });
    await database.runTransaction(async (transaction) => {
      // The user can edit or delete the plan, or delete the account, during the request.
      if (session.getOwnerId() !== userId) return;
      if (!(await shouldRestore(transaction, id, backup.editedAt))) return;
      await savePlanDetails(transaction, parsePlanBackup(backup, { id, userId }));
      await savePlanRoute(transaction, id, backup.route);
      await writer.writeNotice(transaction, id, backup);
      writer.invalidatePlans(transaction);
    });
  }

  const restorePlans = createCoalescedTask(async () => {
    const authorization = await session.getAuthorization();
    if (!authorization) return;
    const index = await authorization.api.request('get', '/plans', {});
    await database.runTransaction((transaction) => applyIndex(transaction, index));
    for (const { id, editedAt } of index.plans) {
      if (await shouldRestore(database, id, editedAt)) await restorePlan(authorization, id);
    }
  });

  return { sendPlan, restorePlans };
}
