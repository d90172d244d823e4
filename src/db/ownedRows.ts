import type { SqlExecutor } from '../services/sqlConnection';

// A table holds one account's data exactly when it has a `user_id` column. Null there means that
// the row was made while signed out. Child tables follow their parent through ON DELETE CASCADE.
async function listOwnedTableNames(executor: SqlExecutor): Promise<string[]> {
  const rows = await executor.getAll<{ name: string }>(
    `SELECT tables.name FROM sqlite_master AS tables, pragma_table_info(tables.name) AS columns
     WHERE tables.type = 'table' AND columns.name = 'user_id'`,
  );
  return rows.map((row) => row.name);
}

/** Assigns every row that was made while signed out to `userId`. */
export async function claimUnownedRows(executor: SqlExecutor, userId: string): Promise<void> {
  for (const tableName of await listOwnedTableNames(executor)) {
    await executor.run(`UPDATE ${tableName} SET user_id = ? WHERE user_id IS NULL`, [userId]);
  }
}

export async function deleteOwnedRows(executor: SqlExecutor, userId: string): Promise<void> {
  for (const tableName of await listOwnedTableNames(executor)) {
    await executor.run(`DELETE FROM ${tableName} WHERE user_id = ?`, [userId]);
  }
}
