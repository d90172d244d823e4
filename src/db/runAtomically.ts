import type { SqlConnection } from '../services/sqlConnection';

/** Runs `work` between BEGIN and COMMIT, and rolls back when it rejects. */
export async function runAtomically<Result>(
  connection: SqlConnection,
  work: () => Promise<Result>,
): Promise<Result> {
  await connection.runScript('BEGIN');
  try {
    const result = await work();
    await connection.runScript('COMMIT');
    return result;
  } catch (error) {
    // SQLite rolls back by itself on a full disk, and ROLLBACK then fails. `error` names the cause.
    await Promise.allSettled([connection.runScript('ROLLBACK')]);
    throw error;
  }
}
