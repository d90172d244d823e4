import { ApiError } from '../../api/apiError';
import { deleteDescentReport, findDescentReport } from '../../db/noticeRepository';
import { findPlanDetails } from '../../db/planRepository';
import { hasUpload } from '../../db/uploadRepository';
import { formatIsoInstant, MINUTE_MS } from '../../domain/time/instant';
import type { PlanLibrary } from '../plans/createPlanLibrary';
import type { Core } from '../runtime/core';
import type { UploadQueue } from '../uploads/createUploadQueue';
import type { UploadAttempt } from '../uploads/uploadHandler';

/** A late filing or report can cause a false alarm, so both retry sooner than other uploads. */
const MAX_BACKOFF_MS = MINUTE_MS;

/** The server's answers when it holds no open filing, such as after a deletion on another phone. */
const NO_FILING_ERROR_CODES = ['notice_not_filed', 'not_found'];

export function registerNoticeUploads({
  database,
  uploads,
  plans,
}: Core & { uploads: UploadQueue; plans: PlanLibrary }): void {
  uploads.registerHandler('notice', {
    maxBackoffMs: MAX_BACKOFF_MS,
    // It sends the plan itself and does not wait for the plan's backup, so that a refused backup
    // fails the filing instead of leaving it waiting.
    async send(attempt) {
      const { subjectId: id, api } = attempt;
      await plans.fillPlanElevations(id);
      if (!(await plans.sendPlan(attempt))) return undefined;
      const notice = await api.request('post', '/plans/{id}/notice', { path: { id } });
      return (transaction) => plans.writeNotice(transaction, id, notice);
    },
    async onFailed(transaction, subjectId) {
      // A failed upload would block the descent report that waits for it.
      if (await hasUpload(transaction, { kind: 'descentReport', subjectId })) {
        await uploads.discard(transaction, { kind: 'notice', subjectId });
      }
    },
  });

  /** Returns null when there is no filing to close. */
  async function sendDescentReport({ subjectId: id, api }: UploadAttempt) {
    const report = await findDescentReport(database, id);
    const plan = await findPlanDetails(database, id);
    if (!report || (plan && plan.noticeState !== 'filed' && !plan.hasUnconfirmedFiling))
      return null;
    try {
      return await api.request('post', '/plans/{id}/descent', {
        path: { id },
        body: { descendedAt: formatIsoInstant(report.descendedAt) },
      });
    } catch (error) {
      if (error instanceof ApiError && NO_FILING_ERROR_CODES.includes(error.code)) return null;
      throw error;
    }
  }

  uploads.registerHandler('descentReport', {
    maxBackoffMs: MAX_BACKOFF_MS,
    retriesEveryError: true,
    async send(attempt) {
      const notice = await sendDescentReport(attempt);
      return async (transaction) => {
        await deleteDescentReport(transaction, attempt.subjectId);
        if (notice) await plans.writeNotice(transaction, attempt.subjectId, notice);
      };
    },
  });
}
