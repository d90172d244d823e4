import type { Database } from 'sql.js';

import type { SqlValue } from '../../src/services/sqlConnection';

/** Runs a query on a sql.js database, and returns each row as an object. */
export function selectRows(database: Database, sql: string, parameters: SqlValue[] = []) {
  const statement = database.prepare(sql, parameters);
  try {
    const rows = [];
    while (statement.step()) rows.push(statement.getAsObject());
    return rows;
  } finally {
    statement.free();
  }
}
