import { findStoredUser } from '../../db/accountRepository';
import { hasUpload } from '../../db/uploadRepository';
import type { User } from '../../domain/user/user';
import type { SqlExecutor } from '../../services/sqlConnection';

/** Returns the server's profile with the fields that this phone has changed and not yet sent. */
export async function applyUnsentEdits(executor: SqlExecutor, serverUser: User): Promise<User> {
  const storedUser = await findStoredUser(executor, serverUser.id);
  if (!storedUser) return serverUser;

  const { id: subjectId, displayName, shareEnabled, shareIntervalMin } = storedUser;
  const isNameUnsent = await hasUpload(executor, { kind: 'profile', subjectId });
  const isSharingUnsent = await hasUpload(executor, { kind: 'sharingSettings', subjectId });
  return {
    ...serverUser,
    ...(isNameUnsent && { displayName }),
    ...(isSharingUnsent && { shareEnabled, shareIntervalMin }),
  };
}
