import { databaseEnvironmentSchema } from '../config';
import { runMigrations } from '../database/runMigrations';
import { parseEnvironment } from '../environment';
import { runCommand } from './runCommand';

await runCommand(async () => {
  const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema, process.env);
  const names = await runMigrations(DATABASE_URL);
  console.log(names.length > 0 ? `Applied ${names.join(', ')}` : 'No pending migrations');
});
