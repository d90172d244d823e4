import { HOUR_MS } from '../time/instant';
import type { Upload } from '../upload/upload';
import type { PlanNotice, PlanSummary } from './plan';

/** After this long unsent, the climber is told to contact their family directly. */
export const DESCENT_REPORT_LATE_MS = HOUR_MS;

/** The server's `noticeState`, refined by what the phone has yet to send. */
export type NoticeStatus =
  | 'draft'
  | 'filingQueued'
  | 'unconfirmed'
  | 'failed'
  | 'filed'
  | 'outOfDate'
  | 'updateQueued'
  | 'descentQueued'
  | 'descended';

export type NoticeSubject = PlanNotice & Pick<PlanSummary, 'id' | 'editedAt'>;

export function findNoticeUpload(uploads: Upload[], planId: string): Upload | undefined {
  return uploads.find(({ kind, subjectId }) => kind === 'notice' && subjectId === planId);
}

export function isEditedSinceFiling(plan: NoticeSubject): boolean {
  return plan.editedAt > (plan.filedEditedAt ?? 0);
}

export function getNoticeStatus(plan: NoticeSubject, uploads: Upload[]): NoticeStatus {
  if (plan.noticeState === 'descended') return 'descended';
  if (uploads.some(({ kind, subjectId }) => kind === 'descentReport' && subjectId === plan.id)) {
    return 'descentQueued';
  }
  const uploadState = findNoticeUpload(uploads, plan.id)?.state;
  if (plan.noticeState === 'filed') {
    if (uploadState === 'pending') return 'updateQueued';
    return isEditedSinceFiling(plan) ? 'outOfDate' : 'filed';
  }
  if (uploadState === 'pending') return 'filingQueued';
  if (plan.hasUnconfirmedFiling) return 'unconfirmed';
  return uploadState === 'failed' ? 'failed' : plan.noticeState;
}

/** True when the notification system holds, may hold or will get a filing that is open. */
export function isAwaitingDescent(status: NoticeStatus): boolean {
  return ['filingQueued', 'unconfirmed', 'filed', 'outOfDate', 'updateQueued'].includes(status);
}
