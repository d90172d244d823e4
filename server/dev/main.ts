import { rm } from 'node:fs/promises';
import path from 'node:path';

import cors from 'cors';
import express from 'express';
import createPrettyStream from 'pino-pretty';
import { z } from 'zod';

import { buildWebAssets } from '../scripts/buildWebAssets';
import { runCommand } from '../src/commands/runCommand';
import { readConfig } from '../src/config';
import { createApp } from '../src/createApp';
import { createDataSource } from '../src/database/createDataSource';
import { parseEnvironment } from '../src/environment';
import { createLogger } from '../src/logger';
import { createElevationProvider } from '../src/providers/elevation/createElevationProvider';
import { createTileProvider } from '../src/providers/tiles/createTileProvider';
import { startServer, stopOnSignal } from '../src/startServer';
import { createDatabaseIfAbsent, DEV_DATABASE_URL, dropDatabase } from './databaseAdministration';
import type { DevContext } from './devContext';
import { createFakeProviders } from './fakes/createFakeProviders';
import { startDevInbox } from './inbox/startDevInbox';
import { createAuthDevRoutes } from './routes/createAuthDevRoutes';
import { createClockDevRoutes } from './routes/createClockDevRoutes';
import { createDemoPlansDevRoute } from './routes/createDemoPlansDevRoute';
import { createNoticeDevRoutes } from './routes/createNoticeDevRoutes';
import { seedDemoUser } from './seed/seedDemoUser';
import { seedPlaces } from './seed/seedPlaces';
import { seedRecords } from './seed/seedRecords';
import { loadSimulatedClock } from './simulatedClock';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1)(:\d+)?$/;

const devEnvironmentSchema = z.object({
  PORT: z.string().default('3000'),
  DATA_DIRECTORY: z.string().default('.data/dev'),
  LOG_LEVEL: z.string().default('warn'),
  USE_GSI: z.stringbool().default(false),
  DEV_RESET: z.stringbool().default(false),
});

await runCommand(async () => {
  const { DEV_RESET, USE_GSI, ...variables } = parseEnvironment(devEnvironmentSchema, process.env);
  const config = readConfig({
    PUBLIC_URL: `http://localhost:${variables.PORT}`,
    WEB_ASSETS_DIRECTORY: path.join(variables.DATA_DIRECTORY, 'web'),
    ...process.env,
    ...variables,
    DATABASE_URL: DEV_DATABASE_URL,
  });
  const clockFilePath = path.join(variables.DATA_DIRECTORY, 'clock-offset');
  if (DEV_RESET) {
    await dropDatabase(config.databaseUrl);
    await rm(config.mediaDirectory, { recursive: true, force: true });
    await rm(clockFilePath, { force: true });
  }
  await createDatabaseIfAbsent(config.databaseUrl);
  await buildWebAssets(config.webAssetsDirectory);

  const clock = await loadSimulatedClock(clockFilePath);
  const logger = createLogger(config.logLevel, createPrettyStream({ sync: true }));
  const dependencies = { config, clock, logger };
  const fakes = createFakeProviders(dependencies);
  const inbox = await startDevInbox(dependencies);
  const gsiProviders = USE_GSI && {
    tiles: createTileProvider(process.env, dependencies),
    elevation: createElevationProvider(process.env, dependencies),
  };
  const context: DevContext = {
    ...dependencies,
    dataSource: await createDataSource(config, logger).initialize(),
    providers: { ...fakes, ...gsiProviders, mail: inbox.mail },
    fakes,
  };
  await context.dataSource.runMigrations();
  for (const seed of [seedPlaces, seedDemoUser, seedRecords]) await seed(context);

  const devRoutes = [
    createDemoPlansDevRoute(),
    ...createClockDevRoutes(clock),
    ...createAuthDevRoutes(context),
    ...createNoticeDevRoutes(context),
  ];
  const app = createApp(context, [inbox.module, { routes: devRoutes }]);
  const handler = express().use(
    cors({ origin: LOOPBACK_ORIGIN_PATTERN, maxAge: 3600 }),
    app.handler,
  );
  stopOnSignal(await startServer(context, { ...app, handler }), context);
  console.log(`Dev server listening on ${config.publicUrl}`);
});
