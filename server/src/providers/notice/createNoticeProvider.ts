import type { Environment } from '../../environment';
import { readPartnerSettings } from '../createPartnerClient';
import { createHttpNoticeProvider } from './createHttpNoticeProvider';
import type { NoticeProvider } from './noticeProvider';

/** Returns null unless NOTICE_API_URL and NOTICE_API_KEY are set. */
export function createNoticeProvider(environment: Environment): NoticeProvider | null {
  const settings = readPartnerSettings(environment, 'NOTICE');
  return settings && createHttpNoticeProvider(settings);
}
