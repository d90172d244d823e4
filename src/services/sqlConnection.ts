export type SqlValue = string | number | null;

export interface SqlExecutor {
  /** Runs one statement and returns the number of changed rows. */
  run(sql: string, parameters?: SqlValue[]): Promise<number>;
  getAll<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
}

export interface SqlConnection extends SqlExecutor {
  /** Runs any number of statements without parameters. */
  runScript(sql: string): Promise<void>;
}
