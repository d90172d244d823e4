import type { User } from '../domain/user/user';
import type { SqlExecutor } from '../services/sqlConnection';

/** `expired` means that the server refused the session token; the account's data stays visible. */
export type AccountStatus = 'signedIn' | 'expired' | 'signedOut';

export interface Account {
  user: User;
  status: AccountStatus;
}

export async function findCurrentAccount(executor: SqlExecutor): Promise<Account | null> {
  const [row] = await executor.getAll<{ profile_json: string; status: AccountStatus }>(
    `SELECT profile_json, status FROM accounts WHERE status != 'signedOut'`,
  );
  return row ? { user: JSON.parse(row.profile_json), status: row.status } : null;
}

/** Returns the stored profile of any account, including one that is signed out. */
export async function findStoredUser(executor: SqlExecutor, userId: string): Promise<User | null> {
  const [row] = await executor.getAll<{ profile_json: string }>(
    'SELECT profile_json FROM accounts WHERE user_id = ?',
    [userId],
  );
  return row ? JSON.parse(row.profile_json) : null;
}

/** Saves `account` and marks every other account as signed out. */
export async function saveAccount(executor: SqlExecutor, { user, status }: Account): Promise<void> {
  await executor.run(`UPDATE accounts SET status = 'signedOut' WHERE user_id != ?`, [user.id]);
  await executor.run(
    `INSERT INTO accounts (user_id, profile_json, status) VALUES (?, ?, ?)
     ON CONFLICT (user_id) DO UPDATE SET profile_json = excluded.profile_json, status = excluded.status`,
    [user.id, JSON.stringify(user), status],
  );
}
