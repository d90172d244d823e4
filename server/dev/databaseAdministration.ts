import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { describeError } from '../src/commands/runCommand';

export const DEV_DATABASE_URL =
  process.env.DATABASE_URL || 'postgres://postgres:postgres@localhost:5432/shirube_dev';

export interface TemporaryDatabase {
  name: string;
  url: string;
  drop(): Promise<void>;
}

export async function createDatabaseIfAbsent(databaseUrl: string): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const existing = await runAdministrativeQuery('SELECT FROM pg_database WHERE datname = $1', [
    name,
  ]);
  if (existing.rowCount === 0) {
    await runAdministrativeQuery(`CREATE DATABASE ${pg.escapeIdentifier(name)}`);
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runAdministrativeQuery(`DROP DATABASE IF EXISTS ${identifier} WITH (FORCE)`);
}

/** Creates a database with a random name on the development PostgreSQL server. */
export async function createTemporaryDatabase(
  templateName = 'template0',
): Promise<TemporaryDatabase> {
  const name = `shirube_test_${randomBytes(8).toString('hex')}`;
  const url = getDatabaseUrl(name);
  await runAdministrativeQuery(
    `CREATE DATABASE ${name} TEMPLATE ${pg.escapeIdentifier(templateName)}`,
  );
  return { name, url, drop: () => dropDatabase(url) };
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function getDatabaseUrl(name: string): string {
  const url = new URL(DEV_DATABASE_URL);
  url.pathname = name;
  return url.href;
}

async function runAdministrativeQuery(sql: string, parameters: string[] = []) {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres'),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: unknown) => {
    const { host } = new URL(DEV_DATABASE_URL);
    throw new Error(
      `Cannot connect to PostgreSQL at ${host} (${describeError(error)}). Start it, or set DATABASE_URL.`,
    );
  });
  return client.query(sql, parameters).finally(() => client.end());
}
