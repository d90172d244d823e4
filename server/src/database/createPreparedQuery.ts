import type { PoolClient, QueryResultRow } from 'pg';
import type { DataSource } from 'typeorm';

/**
 * Returns a function that runs `text` as a named statement, which each connection parses and plans
 * once. TypeORM's `query` plans at every call, which takes longer than running a short statement.
 */
export function createPreparedQuery<Row extends QueryResultRow>(name: string, text: string) {
  return async function runQuery(dataSource: DataSource, values: unknown[]): Promise<Row[]> {
    const queryRunner = dataSource.createQueryRunner();
    try {
      const connection: PoolClient = await queryRunner.connect();
      return (await connection.query<Row>({ name, text, values })).rows;
    } finally {
      await queryRunner.release();
    }
  };
}
