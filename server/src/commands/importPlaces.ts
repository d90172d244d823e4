import { readFile } from 'node:fs/promises';
import { parseArgs } from 'node:util';

import { databaseEnvironmentSchema } from '../config';
import { createDataSource } from '../database/createDataSource';
import { parseEnvironment } from '../environment';
import { importPlaces } from '../modules/places/importPlaces';
import { parsePlacesCsv } from '../modules/places/parsePlacesCsv';
import { runCommand } from './runCommand';

await runCommand(async () => {
  const { values, positionals } = parseArgs({
    options: { encoding: { type: 'string', default: 'utf-8' } },
    allowPositionals: true,
  });
  const [filePath] = positionals;
  if (!filePath || positionals.length > 1) {
    throw new Error('Usage: npm run places:import -- [--encoding shift_jis] FILE.csv');
  }
  const { DATABASE_URL } = parseEnvironment(databaseEnvironmentSchema, process.env);
  const text = new TextDecoder(values.encoding, { fatal: true }).decode(await readFile(filePath));
  const { places, errors } = parsePlacesCsv(text);
  for (const error of errors) console.error(`${filePath}:${error.lineNumber}: ${error.message}`);

  const dataSource = await createDataSource({ databaseUrl: DATABASE_URL }).initialize();
  const counts = await importPlaces(dataSource, places).finally(() => dataSource.destroy());
  console.log(
    `Read ${places.length} places: ${counts.addedCount} added, ${counts.updatedCount} updated. Skipped ${errors.length} invalid rows.`,
  );
  if (errors.length > 0) process.exitCode = 1;
});
