import { randomBytes, randomUUID } from 'node:crypto';

import type { Context } from '../../context';
import { notifyShareChanged } from '../share/shareChannel';
import type { Profile } from './accountSchemas';
import { User } from './user.entity';

/** 144 random bits, which encode as 24 characters. */
const SHARE_TOKEN_BYTE_COUNT = 18;

export function generateShareToken(): string {
  return randomBytes(SHARE_TOKEN_BYTE_COUNT).toString('base64url');
}

/** Does nothing when the id, the address or the Apple subject is already taken. */
export async function insertUser(
  { dataSource, clock }: Context,
  fields: Pick<User, 'authProvider'> & Partial<User>,
): Promise<void> {
  await dataSource
    .createQueryBuilder()
    .insert()
    .into(User)
    .values({
      id: randomUUID(),
      shareToken: generateShareToken(),
      shareChangedAt: new Date(0),
      createdAt: clock.now(),
      ...fields,
    })
    .orIgnore()
    .execute();
}

export async function findOrCreateEmailUser(context: Context, email: string): Promise<User> {
  await insertUser(context, { authProvider: 'email', email });
  return context.dataSource.manager.findOneByOrFail(User, { email });
}

export function isWeatherEntitled(user: User, now: Date): boolean {
  return user.weatherEntitledUntil !== null && user.weatherEntitledUntil > now;
}

export async function getProfile(context: Context, userId: string): Promise<Profile> {
  const user = await context.dataSource.manager.findOneByOrFail(User, { id: userId });
  return {
    id: user.id,
    displayName: user.displayName,
    email: user.email,
    authProvider: user.authProvider,
    noticeAccountLinked: user.noticeAccountLinked,
    weatherEntitled: isWeatherEntitled(user, context.clock.now()),
    adsRemoved: user.adsRemoved,
    shareEnabled: user.shareEnabled,
    shareIntervalMin: user.shareIntervalMin,
    shareUrl: `${context.config.publicUrl}/share/${user.shareToken}`,
  };
}

export async function updateDisplayName(context: Context, userId: string, displayName: string) {
  await context.dataSource.transaction(async (manager) => {
    await manager.update(User, userId, { displayName });
    await notifyShareChanged(manager, userId);
  });
}
