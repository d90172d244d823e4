import type { SqlConnection } from '../services/sqlConnection';
import { CREATE_ACCOUNTS } from './migrations/001-accounts';
import { CREATE_UPLOADS } from './migrations/002-uploads';
import { CREATE_MAP_AREAS } from './migrations/003-mapAreas';
import { CREATE_PLANS } from './migrations/004-plans';
import { CREATE_CLIMBS } from './migrations/005-climbs';
import { CREATE_LIVE_POSITIONS } from './migrations/006-livePositions';
import { CREATE_RECORDS } from './migrations/007-records';
import { runAtomically } from './runAtomically';

/** `user_version` counts the applied entries. Append only: never edit a released migration. */
const MIGRATIONS = [
  CREATE_ACCOUNTS,
  CREATE_UPLOADS,
  CREATE_MAP_AREAS,
  CREATE_PLANS,
  CREATE_CLIMBS,
  CREATE_LIVE_POSITIONS,
  CREATE_RECORDS,
];

export async function migrateDatabase(connection: SqlConnection): Promise<void> {
  await connection.runScript('PRAGMA foreign_keys = ON');
  const [row] = await connection.getAll<{ user_version: number }>('PRAGMA user_version');
  const appliedCount = row?.user_version ?? 0;

  for (const [index, script] of MIGRATIONS.entries()) {
    if (index < appliedCount) continue;
    await runAtomically(connection, () =>
      connection.runScript(`${script}; PRAGMA user_version = ${index + 1}`),
    );
  }
}
