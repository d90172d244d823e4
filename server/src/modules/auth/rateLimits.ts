import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { type EntityManager, In, LessThan } from 'typeorm';

import type { Context } from '../../context';
import { HttpError } from '../../http/httpError';
import { hashText } from './hashText';
import { RATE_LIMIT_TABLE_NAME, RateLimitCounter } from './rateLimitCounter.entity';

/** The limits for an IP address are loose, because a mobile carrier puts many users behind one. */
export const RATE_LIMITS = {
  codesPerEmail: { requestCount: 5, windowS: 15 * 60 },
  dailyCodesPerEmail: { requestCount: 20, windowS: 24 * 3600 },
  codesPerIp: { requestCount: 60, windowS: 3600 },
  signInsPerIp: { requestCount: 200, windowS: 3600 },
  noticeLinksPerUser: { requestCount: 10, windowS: 3600 },
  weatherLinksPerUser: { requestCount: 10, windowS: 3600 },
  receiptsPerUser: { requestCount: 100, windowS: 3600 },
};

/** Counts one request of `subject`, and throws a 429 error when it is over the limit. */
export async function consumeRateLimit(
  { dataSource }: Context,
  name: keyof typeof RATE_LIMITS,
  subject: string,
): Promise<void> {
  const { requestCount, windowS } = RATE_LIMITS[name];
  const limiter = new RateLimiterPostgres({
    storeClient: dataSource,
    storeType: 'typeorm',
    tableName: RATE_LIMIT_TABLE_NAME,
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: name,
    points: requestCount,
    duration: windowS,
  });

  try {
    await limiter.consume(hashText(subject));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const retryAfterS = Math.ceil(error.msBeforeNext / 1000);
    throw new HttpError(429, 'rate_limited', `At most ${requestCount} requests in ${windowS} s`, {
      details: { retryAfterS },
      headers: { 'Retry-After': String(retryAfterS) },
    });
  }
}

export async function deleteExpiredRateLimits({ dataSource }: Context): Promise<void> {
  await dataSource.manager.delete(RateLimitCounter, { expire: LessThan(String(Date.now())) });
}

/** Deletes the counters of `subject` for every limit. */
export async function deleteRateLimits(manager: EntityManager, subject: string): Promise<void> {
  const keys = Object.keys(RATE_LIMITS).map((name) => `${name}:${hashText(subject)}`);
  await manager.delete(RateLimitCounter, { key: In(keys) });
}
