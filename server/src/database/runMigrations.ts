import { createDataSource } from './createDataSource';

/** Applies the pending migrations in one transaction, and returns their names. */
export async function runMigrations(databaseUrl: string): Promise<string[]> {
  const dataSource = await createDataSource({ databaseUrl }).initialize();
  try {
    const migrations = await dataSource.runMigrations({ transaction: 'all' });
    return migrations.map((migration) => migration.name);
  } finally {
    await dataSource.destroy();
  }
}
