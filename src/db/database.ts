import pLimit from 'p-limit';

import type { SqlConnection, SqlExecutor } from '../services/sqlConnection';
import { migrateDatabase } from './migrateDatabase';
import { runAtomically } from './runAtomically';

export interface Transaction extends SqlExecutor {
  /** Registers a callback for store updates and other effects that must not precede the commit. */
  afterCommit(callback: () => void): void;
}

export interface Database extends SqlExecutor {
  /**
   * Commits when `work` resolves and rolls back when it rejects. Inside `work`, query through
   * `transaction` only: a query on the Database waits for the commit, which is a deadlock.
   */
  runTransaction<Result>(work: (transaction: Transaction) => Promise<Result>): Promise<Result>;
}

/** Opens and migrates the database, and serialises all access on its one connection. */
export function createDatabase(openConnection: () => Promise<SqlConnection>): Database {
  const limitConcurrency = pLimit(1);
  let migratedConnection: SqlConnection | null = null;

  // A failed open is tried again by the next query, so a retry from an error screen can succeed.
  async function getConnection(): Promise<SqlConnection> {
    if (migratedConnection) return migratedConnection;
    const connection = await openConnection();
    await migrateDatabase(connection);
    migratedConnection = connection;
    return connection;
  }

  function runExclusively<Result>(work: (connection: SqlConnection) => Promise<Result>) {
    return limitConcurrency(async () => work(await getConnection()));
  }

  return {
    run: (sql, parameters) => runExclusively((connection) => connection.run(sql, parameters)),
    getAll: (sql, parameters) => runExclusively((connection) => connection.getAll(sql, parameters)),
    runTransaction: (work) => runExclusively((connection) => runTransaction(connection, work)),
  };
}

async function runTransaction<Result>(
  connection: SqlConnection,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const callbacks: (() => void)[] = [];
  const result = await runAtomically(connection, () =>
    work({
      run: (sql, parameters) => connection.run(sql, parameters),
      getAll: (sql, parameters) => connection.getAll(sql, parameters),
      afterCommit: (callback) => callbacks.push(callback),
    }),
  );
  callbacks.forEach((callback) => callback());
  return result;
}
