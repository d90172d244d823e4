import pLimit from 'p-limit';

import type { ApiSchema } from '../../api/api';
import { getErrorCode } from '../../api/apiError';
import type { Transaction } from '../../db/database';
import {
  findPlanDetails,
  isPlanDeleted,
  listPlanVersions,
  savePlanDetails,
  savePlanRoute,
} from '../../db/planRepository';
import { hasUpload } from '../../db/uploadRepository';
import type { SqlExecutor } from '../../services/sqlConnection';
import type { Authorization, Session } from '../auth/createSession';
import type { Core } from '../runtime/core';
import { createCoalescedTask } from '../runtime/createCoalescedTask';
import { PLAN_TRANSFER_TIMEOUT_MS } from './createPlanSender';
import type { PlanWriter } from './createPlanWriter';
import { parsePlanBackup } from './planConversions';

/** The plans of a batch share one commit and one refresh of the list. */
const RESTORE_BATCH_SIZE = 20;
/** Below the platforms' limits for one host, so a connection stays free for other requests. */
const DOWNLOAD_CONCURRENCY = 3;

type PlanBackup = ApiSchema<'PlanBackup'> & { id: string };

/** True unless the phone has deleted the plan, holds an unsent edit, or has that version. */
async function shouldRestore(executor: SqlExecutor, { id, editedAt }: PlanBackup) {
  const localPlan = await findPlanDetails(executor, id);
  if (!localPlan) return !(await isPlanDeleted(executor, id));
  if (localPlan.editedAt >= Date.parse(editedAt)) return false;
  return !(await hasUpload(executor, { kind: 'plan', subjectId: id }));
}

/** Returns null when the server has no such plan. */
async function fetchBackup({ api }: Authorization, id: string): Promise<PlanBackup | null> {
  try {
    const options = { path: { id }, timeoutMs: PLAN_TRANSFER_TIMEOUT_MS };
    return { ...(await api.request('get', '/plans/{id}', options)), id };
  } catch (error) {
    if (getErrorCode(error) === 'not_found') return null;
    throw error;
  }
}

/** Brings to this phone what the account's other phones have changed. */
export function createPlanRestorer(
  { database, session }: Core & { session: Session },
  writer: PlanWriter,
) {
  const limitConcurrency = pLimit(DOWNLOAD_CONCURRENCY);

  /** Applies the deletions and notices. Returns the ids of the plans that are newer than here. */
  async function applyIndex(
    transaction: Transaction,
    userId: string,
    index: ApiSchema<'PlanIndex'>,
  ): Promise<string[]> {
    const versions = await listPlanVersions(transaction, userId);
    const versionsById = new Map(versions.map((version) => [version.id, version]));
    for (const planId of index.deletedPlanIds) {
      if (versionsById.has(planId)) await writer.removePlan(transaction, planId);
    }
    const changedPlanIds: string[] = [];
    for (const entry of index.plans) {
      const version = versionsById.get(entry.id);
      if (version && version.noticeRevision < entry.noticeRevision) {
        await writer.writeNotice(transaction, entry.id, entry);
      }
      if (!version || version.editedAt < Date.parse(entry.editedAt)) changedPlanIds.push(entry.id);
    }
    return changedPlanIds;
  }

  async function storeBackup(transaction: Transaction, userId: string, backup: PlanBackup) {
    // The user can edit or delete the plan, or delete the account, during the request.
    if (session.getOwnerId() !== userId) return;
    if (await shouldRestore(transaction, backup)) {
      await savePlanDetails(transaction, parsePlanBackup(backup, { id: backup.id, userId }));
      await savePlanRoute(transaction, backup.id, backup.route);
      writer.invalidatePlan(transaction, backup.id);
    }
    await writer.writeNotice(transaction, backup.id, backup);
  }

  /** Stores every plan that arrives, and then rejects with the first failure. */
  async function restoreBatch(authorization: Authorization, planIds: string[]): Promise<void> {
    const results = await Promise.allSettled(
      planIds.map((planId) => limitConcurrency(fetchBackup, authorization, planId)),
    );
    await database.runTransaction(async (transaction) => {
      for (const result of results) {
        if (result.status === 'fulfilled' && result.value) {
          await storeBackup(transaction, authorization.userId, result.value);
        }
      }
    });
    const failure = results.find((result) => result.status === 'rejected');
    if (failure) throw failure.reason;
  }

  const restorePlans = createCoalescedTask(async () => {
    const authorization = await session.getAuthorization();
    if (!authorization) return;
    const index = await authorization.api.request('get', '/plans', {});
    const planIds = await database.runTransaction((transaction) =>
      applyIndex(transaction, authorization.userId, index),
    );
    for (let offset = 0; offset < planIds.length; offset += RESTORE_BATCH_SIZE) {
      await restoreBatch(authorization, planIds.slice(offset, offset + RESTORE_BATCH_SIZE));
    }
  });

  /** Restores one plan and its notice, without waiting for `restorePlans`. */
  async function restorePlan(planId: string): Promise<void> {
    const authorization = await session.requireAuthorization();
    const backup = await fetchBackup(authorization, planId);
    if (!backup) return;
    await database.runTransaction((transaction) =>
      storeBackup(transaction, authorization.userId, backup),
    );
  }

  return { restorePlans, restorePlan };
}
