import type { PlanNotice } from '../domain/plan/plan';
import type { Instant } from '../domain/time/instant';
import type { SqlExecutor } from '../services/sqlConnection';

/**
 * Returns false, and changes nothing, unless `revision` is newer than the stored one. Responses can
 * arrive out of order, and an old "draft" over "filed" would suppress the descent report.
 */
export async function savePlanNotice(
  executor: SqlExecutor,
  planId: string,
  notice: PlanNotice & { revision: number },
): Promise<boolean> {
  const changedRowCount = await executor.run(
    `UPDATE plans SET notice_state = ?, notice_ref = ?, notice_refusal_reason = ?,
       filed_edited_at = ?, has_unconfirmed_filing = ?, notice_revision = ?
     WHERE id = ? AND notice_revision < ?`,
    [
      notice.noticeState,
      notice.noticeRef,
      notice.noticeRefusalReason,
      notice.filedEditedAt,
      Number(notice.hasUnconfirmedFiling),
      notice.revision,
      planId,
      notice.revision,
    ],
  );
  return changedRowCount > 0;
}

export interface DescentReport {
  planId: string;
  userId: string | null;
  descendedAt: Instant;
}

/** A report has its own row, because it must still be sent after its plan is deleted. */
export async function saveDescentReport(
  executor: SqlExecutor,
  { planId, userId, descendedAt }: DescentReport,
): Promise<void> {
  await executor.run(
    'INSERT OR REPLACE INTO descent_reports (plan_id, user_id, descended_at) VALUES (?, ?, ?)',
    [planId, userId, descendedAt],
  );
}

export async function findDescentReport(
  executor: SqlExecutor,
  planId: string,
): Promise<DescentReport | null> {
  const [report] = await executor.getAll<DescentReport>(
    `SELECT plan_id AS planId, user_id AS userId, descended_at AS descendedAt
     FROM descent_reports WHERE plan_id = ?`,
    [planId],
  );
  return report ?? null;
}

export async function deleteDescentReport(executor: SqlExecutor, planId: string): Promise<void> {
  await executor.run('DELETE FROM descent_reports WHERE plan_id = ?', [planId]);
}
