import initSqlJs from 'sql.js';

import { selectRows } from './selectRows';

let sqlJsPromise;

/** A real in-memory SQLite database, whose content outlives the process that opened it. */
export async function createFakeSqlite() {
  sqlJsPromise ??= initSqlJs();
  const database = new (await sqlJsPromise).Database();
  let processId = 0;

  const getAll = (sql, parameters) => selectRows(database, sql, parameters);

  async function openDatabase() {
    const openingProcessId = processId;
    const guard =
      (operation) =>
      async (...parameters) =>
        openingProcessId === processId ? operation(...parameters) : new Promise(() => {});

    return {
      runScript: guard((sql) => void database.exec(sql)),
      run: guard((sql, parameters) => database.run(sql, parameters).getRowsModified()),
      getAll: guard(getAll),
    };
  }

  /** Rolls back the open transaction, and leaves every later query of the old connection pending. */
  function killProcess() {
    processId += 1;
    // SAVEPOINT opens a transaction when there is none, so ROLLBACK is valid in both cases.
    database.exec('SAVEPOINT process_kill; ROLLBACK');
  }

  return { openDatabase, killProcess, getAll };
}
