import type { Context } from '../../context';
import { HttpError } from '../../http/httpError';
import { requireProvider } from '../../providers/requireProvider';
import { User } from '../account/user.entity';
import { isWeatherEntitled } from '../account/userService';
import { consumeRateLimit } from '../auth/rateLimits';
import { recomputeEntitlements } from '../purchases/entitlements';
import { WeatherAccount } from './weatherAccount.entity';

const MINUTE_MS = 60_000;
/** Bounds how long a cancelled membership goes on working. */
const ENTITLED_CHECK_INTERVAL_MS = 24 * 60 * MINUTE_MS;
/** Bounds how long a renewed membership goes unnoticed. */
const UNENTITLED_CHECK_INTERVAL_MS = MINUTE_MS;

/** A membership serves one user, so linking it takes it from the user who had it before. */
export async function linkWeatherAccount(
  context: Context,
  userId: string,
  credentials: { email: string; password: string },
): Promise<void> {
  const provider = requireProvider(context.providers, 'weather');
  await consumeRateLimit(context, 'weatherLinksPerUser', userId);
  const membership = await provider.linkAccount(credentials);
  if (!membership) {
    throw new HttpError(422, 'weather_credentials_refused', 'The provider refused the credentials');
  }

  const { memberId } = membership;
  await context.dataSource.transaction(async (manager) => {
    await manager.query('SELECT pg_advisory_xact_lock(hashtextextended($1, 0))', [memberId]);
    const previousLink = await manager.findOneBy(WeatherAccount, { memberId });
    await manager.delete(WeatherAccount, { memberId });
    const link = { ...membership, userId, email: credentials.email };
    await manager.upsert(WeatherAccount, { ...link, checkedAt: context.clock.now() }, ['userId']);
    if (previousLink) await recomputeEntitlements(manager, previousLink.userId);
    await recomputeEntitlements(manager, userId);
  });
}

export async function unlinkWeatherAccount({ dataSource }: Context, userId: string): Promise<void> {
  await dataSource.transaction(async (manager) => {
    await manager.delete(WeatherAccount, { userId });
    await recomputeEntitlements(manager, userId);
  });
}

async function refreshMembership(context: Context, { userId, memberId }: WeatherAccount) {
  const provider = requireProvider(context.providers, 'weather');
  const expiresAt = await provider.getMembershipExpiry(memberId);
  await context.dataSource.transaction(async (manager) => {
    const changes = { expiresAt, checkedAt: context.clock.now() };
    await manager.update(WeatherAccount, { userId, memberId }, changes);
    await recomputeEntitlements(manager, userId);
  });
}

/** Throws a 403 error unless a purchase or a membership entitles the user to forecasts. */
export async function requireWeatherEntitlement(context: Context, userId: string): Promise<void> {
  const { manager } = context.dataSource;
  const now = context.clock.now();
  const readIsEntitled = async () =>
    isWeatherEntitled(await manager.findOneByOrFail(User, { id: userId }), now);

  let isEntitled = await readIsEntitled();
  const account = await manager.findOneBy(WeatherAccount, { userId });
  const checkIntervalMs = isEntitled ? ENTITLED_CHECK_INTERVAL_MS : UNENTITLED_CHECK_INTERVAL_MS;
  if (account && now.getTime() - account.checkedAt.getTime() >= checkIntervalMs) {
    try {
      await refreshMembership(context, account);
      isEntitled = await readIsEntitled();
    } catch (error) {
      // The provider's outage must not end an entitlement that has not expired.
      if (!isEntitled || !(error instanceof HttpError)) throw error;
      context.logger.warn({ err: error }, 'Checking a weather membership failed');
    }
  }
  if (!isEntitled) {
    throw new HttpError(403, 'weather_not_entitled', 'Forecasts need a membership or a plan');
  }
}
