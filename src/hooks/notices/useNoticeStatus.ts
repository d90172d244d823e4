import { useStore } from 'zustand';

import {
  getNoticeStatus,
  type NoticeStatus,
  type NoticeSubject,
} from '../../domain/plan/noticeStatus';
import { useRuntime } from '../useRuntime';

/** Returns `draft` without a plan. An unrelated upload causes no render. */
export function useNoticeStatus(plan: NoticeSubject | null | undefined): NoticeStatus {
  return useStore(useRuntime().uploads.store, ({ uploads }) =>
    plan ? getNoticeStatus(plan, uploads) : 'draft',
  );
}
