import { z } from 'zod';

import { type Environment, httpUrlSchema, parseEnvironment } from '../../environment';
import { createHttpNoticeProvider } from './createHttpNoticeProvider';
import type { NoticeProvider } from './noticeProvider';

const TIMEOUT_MS = 8000;

const environmentSchema = z.object({ NOTICE_API_URL: httpUrlSchema, NOTICE_API_KEY: z.string() });

/** Returns null when neither variable is set. */
export function createNoticeProvider(environment: Environment): NoticeProvider | null {
  if (!environment.NOTICE_API_URL && !environment.NOTICE_API_KEY) return null;
  const { NOTICE_API_URL, NOTICE_API_KEY } = parseEnvironment(environmentSchema, environment);
  return createHttpNoticeProvider({
    baseUrl: NOTICE_API_URL,
    apiKey: NOTICE_API_KEY,
    timeoutMs: TIMEOUT_MS,
  });
}
