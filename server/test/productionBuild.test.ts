import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, mkdtemp, rm } from 'node:fs/promises';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import supertest from 'supertest';
import { afterAll, describe, expect, it } from 'vitest';

import { createTemporaryDatabase } from '../dev/databaseAdministration';
import { buildServer } from '../scripts/buildServer';

// Inside the package, so that the build finds node_modules.
await mkdir('.data', { recursive: true });
const outputDirectory = await mkdtemp('.data/build-');
const sourcePaths = await buildServer(outputDirectory);
const database = await createTemporaryDatabase();
const environment = {
  DATABASE_URL: database.url,
  PUBLIC_URL: 'https://shirube.test',
  PORT: '0',
  DATA_DIRECTORY: path.join(outputDirectory, 'data'),
  WEB_ASSETS_DIRECTORY: path.join(outputDirectory, 'web'),
  // No test may reach the real tile server.
  GSI_URL: 'http://127.0.0.1:1',
};

afterAll(async () => {
  await database.drop();
  await rm(outputDirectory, { recursive: true });
});

function runEntry(fileName, env = environment) {
  return promisify(execFile)(process.execPath, [path.join(outputDirectory, fileName)], { env });
}

it('contains only production source', () => {
  expect(sourcePaths).toContain('src/createApp.ts');
  expect(sourcePaths.filter((sourcePath) => !/^(src|web)\//.test(sourcePath))).toEqual([]);
});

describe('the compiled server', { timeout: 90_000 }, () => {
  it('names every invalid variable and exits', async () => {
    await expect(runEntry('main.js', { PORT: 'eighty' })).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/DATABASE_URL.*PUBLIC_URL.*PORT.*DATA_DIRECTORY/),
    });
  });

  it('serves after migration, has no dev routes, and exits on SIGTERM', async ({
    onTestFinished,
  }) => {
    await expect(runEntry('main.js')).rejects.toThrow('pending migrations');
    await runEntry('commands/migrate.js');
    const child = spawn(process.execPath, [path.join(outputDirectory, 'main.js')], {
      env: environment,
    });
    onTestFinished(() => child.kill('SIGKILL'));
    const [firstLine] = await once(createInterface(child.stdout), 'line');
    const http = supertest(`http://127.0.0.1:${JSON.parse(firstLine).port}`);

    await http.get('/health').expect(200);
    await http.get('/trips').expect(200);
    await http.get('/assets/record.js').expect(200);
    await http.post('/dev/sessions').send({}).expect(404);
    child.kill('SIGTERM');

    expect(await once(child, 'exit')).toEqual([0, null]);
  });
});
