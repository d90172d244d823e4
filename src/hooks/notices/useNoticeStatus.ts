import {
  getNoticeStatus,
  type NoticeStatus,
  type NoticeSubject,
} from '../../domain/plan/noticeStatus';
import { useUploads } from '../useUploads';

/** Returns `draft` without a plan. */
export function useNoticeStatus(plan: NoticeSubject | null | undefined): NoticeStatus {
  const uploads = useUploads();
  return plan ? getNoticeStatus(plan, uploads) : 'draft';
}
