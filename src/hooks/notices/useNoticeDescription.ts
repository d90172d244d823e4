import { useTranslation } from 'react-i18next';

import type { NoticeSubject } from '../../domain/plan/noticeStatus';
import { formatErrorCode } from '../../i18n/formatError';
import { useSession } from '../useSession';
import { useUpload } from '../useUploads';
import { useNoticeStatus } from './useNoticeStatus';

/** Explains a plan's notice in the user's words: its status, and what keeps it from being sent. */
export function useNoticeDescription(plan: NoticeSubject) {
  const { t } = useTranslation();
  const status = useNoticeStatus(plan);
  const upload = useUpload('notice', plan.id);
  const isSessionExpired = useSession().status === 'expired';
  const errorCode = upload?.errorCode ?? null;

  function describeProblem(): string | null {
    if (status === 'filingQueued' || status === 'updateQueued') {
      if (isSessionExpired) return t('notice.failures.signedOut');
      return errorCode === 'notice_unavailable' ? t('notice.failures.unavailable') : null;
    }
    if (status !== 'failed' && status !== 'unconfirmed' && status !== 'outOfDate') return null;
    if (errorCode === 'notice_not_configured') return t('notice.failures.notConfigured');
    if (errorCode === 'notice_incomplete') return t('notice.failures.incomplete');
    if (errorCode !== null) return formatErrorCode(errorCode);
    const reason = plan.noticeRefusalReason;
    if (reason === null || status === 'unconfirmed') return null;
    return t(status === 'failed' ? 'notice.failures.refused' : 'notice.failures.updateRefused', {
      reason,
    });
  }

  return { status, message: t(`notice.statuses.${status}`), problem: describeProblem() };
}
