import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import supertest from 'supertest';

import type { DevContext } from '../dev/devContext';
import { createFakeProviders } from '../dev/fakes/createFakeProviders';
import { readConfig } from '../src/config';
import { createApp } from '../src/createApp';
import { createDataSource } from '../src/database/createDataSource';
import type { Environment } from '../src/environment';
import { createLogger } from '../src/logger';
import type { Providers } from '../src/providers/providers';
import { startServer } from '../src/startServer';
import { createTestClock, type TestClock } from './createTestClock';

export interface TestServerOptions {
  /** Replaces fakes; null makes a provider unconfigured. */
  providers?: Partial<Providers>;
  environment?: Environment;
  clock?: TestClock;
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;

const PINO_ERROR_LEVEL = 50;

/** Starts a server with fake providers on a migrated database and a free loopback port. */
export async function startTestServer(databaseUrl: string, options: TestServerOptions = {}) {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'shirube-data-'));
  const environment = {
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'https://shirube.test',
    PORT: '0',
    DATA_DIRECTORY: temporaryDirectory,
    ...options.environment,
  };
  const config = readConfig(environment);
  const logLines: string[] = [];
  const logger = createLogger(config.logLevel, {
    write(line) {
      logLines.push(line);
      if (line.startsWith(`{"level":${PINO_ERROR_LEVEL}`)) console.error(line);
    },
  });
  const clock = options.clock ?? createTestClock();
  const fakes = createFakeProviders({ config, clock, logger });
  const dataSource = await createDataSource(config, logger).initialize();
  const providers = { ...fakes, ...options.providers };
  const context: DevContext = { config, clock, logger, dataSource, providers, fakes };
  const server = await startServer(context, createApp(context));
  const url = `http://127.0.0.1:${server.port}`;

  return {
    url,
    http: supertest(url),
    context,
    environment,
    dataSource,
    clock,
    fakes,
    logLines,
    async stop() {
      await server.stop();
      await rm(temporaryDirectory, { recursive: true });
    },
  };
}
