import type { Context } from '../../context';
import { requireProvider } from '../../providers/requireProvider';
import { deleteRateLimits } from '../auth/rateLimits';
import { SignInCode } from '../auth/signInCode.entity';
import { deleteUserFiles } from '../media/mediaFiles';
import { cancelOpenFilings } from '../notices/cancelOpenFilings';
import { notifyShareChanged } from '../share/shareChannel';
import { User } from './user.entity';

/**
 * Deletes the user and everything that they own. The outside services are called first: when one
 * is unavailable, the account still exists and the request can be repeated. Filings go last,
 * so that a failed deletion does not leave a climber without them.
 */
export async function deleteAccount(context: Context, userId: string): Promise<void> {
  const { dataSource, providers } = context;
  const { email, appleRefreshToken } = await dataSource.manager.findOneByOrFail(User, {
    id: userId,
  });
  if (appleRefreshToken) await requireProvider(providers, 'apple').revokeToken(appleRefreshToken);
  await cancelOpenFilings(context, userId);

  await dataSource.transaction(async (manager) => {
    if (email) {
      await manager.delete(SignInCode, { email });
      await deleteRateLimits(manager, email);
    }
    await deleteRateLimits(manager, userId);
    await manager.delete(User, userId);
    await deleteUserFiles(context.config, userId);
    await notifyShareChanged(manager, userId);
  });
}
