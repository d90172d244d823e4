import type { Context } from '../../context';
import { HttpError } from '../../http/httpError';
import type { NoticeCredentials } from '../../providers/notice/noticeProvider';
import { requireProvider } from '../../providers/requireProvider';
import { User } from '../account/user.entity';
import { consumeRateLimit } from '../auth/rateLimits';
import { NoticeAccount } from './noticeAccount.entity';

export function saveNoticeAccount({ dataSource }: Context, account: NoticeAccount): Promise<void> {
  return dataSource.transaction(async (manager) => {
    await manager.upsert(NoticeAccount, account, ['userId']);
    await manager.update(User, account.userId, { noticeAccountLinked: true });
  });
}

export async function linkNoticeAccount(
  context: Context,
  userId: string,
  credentials: NoticeCredentials,
): Promise<void> {
  const provider = requireProvider(context.providers, 'notice');
  await consumeRateLimit(context, 'noticeLinksPerUser', userId);
  const accountId = await provider.linkAccount(credentials);
  if (accountId === null) {
    // Not a 401, which would end the user's own session.
    throw new HttpError(422, 'notice_credentials_refused', 'The email or password was refused');
  }
  await saveNoticeAccount(context, { userId, accountId });
}

/** Open filings stay: cancelling them and reporting descent need no account. */
export function unlinkNoticeAccount({ dataSource }: Context, userId: string): Promise<void> {
  return dataSource.transaction(async (manager) => {
    await manager.delete(NoticeAccount, { userId });
    await manager.update(User, userId, { noticeAccountLinked: false });
  });
}
