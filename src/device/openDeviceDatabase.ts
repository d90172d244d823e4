import { openDatabaseAsync } from 'expo-sqlite';

import type { SqlConnection } from '../services/sqlConnection';

export async function openDeviceDatabase(): Promise<SqlConnection> {
  // A failed migration opens the file again. Android would give both handles one connection, and
  // close it when the first handle is garbage collected.
  const database = await openDatabaseAsync('shirube.db', { useNewConnection: true });
  // A commit then costs one append and one sync, and a climb commits every 10 s.
  await database.execAsync('PRAGMA journal_mode = WAL');

  return {
    run: async (sql, parameters = []) => (await database.runAsync(sql, parameters)).changes,
    getAll: (sql, parameters = []) => database.getAllAsync(sql, parameters),
    runScript: (sql) => database.execAsync(sql),
  };
}
