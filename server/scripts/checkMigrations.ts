import { createTemporaryDatabase } from '../dev/databaseAdministration';
import { runCommand } from '../src/commands/runCommand';
import { createDataSource } from '../src/database/createDataSource';

/** Returns the SQL that the entities need and the migrations lack. */
async function listMissingStatements(databaseUrl: string): Promise<string[]> {
  const dataSource = await createDataSource({ databaseUrl }).initialize();
  try {
    await dataSource.runMigrations();
    const { upQueries } = await dataSource.driver.createSchemaBuilder().log();
    return upQueries.map(({ query }) => `${query};`);
  } finally {
    await dataSource.destroy();
  }
}

await runCommand(async () => {
  const database = await createTemporaryDatabase();
  const statements = await listMissingStatements(database.url).finally(database.drop);
  if (statements.length > 0) {
    throw new Error(`The migrations do not match the entities. Missing:\n${statements.join('\n')}`);
  }
});
