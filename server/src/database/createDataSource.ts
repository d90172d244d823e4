import 'reflect-metadata';

import type { Logger } from 'pino';
import { DataSource } from 'typeorm';

import { MIGRATIONS } from '../migrations/migrations';
import { MODULE_DEFINITIONS } from '../modules/moduleDefinitions';
import { SnakeCaseNamingStrategy } from './snakeCaseNamingStrategy';

const CONNECT_TIMEOUT_MS = 10_000;

export function createDataSource(
  settings: { databaseUrl: string; databasePoolSize?: number },
  logger?: Logger,
): DataSource {
  return new DataSource({
    type: 'postgres',
    url: settings.databaseUrl,
    poolSize: settings.databasePoolSize,
    connectTimeoutMS: CONNECT_TIMEOUT_MS,
    installExtensions: false,
    uuidExtension: 'pgcrypto',
    entities: MODULE_DEFINITIONS.flatMap((definition) => definition.entities),
    migrations: MIGRATIONS,
    namingStrategy: new SnakeCaseNamingStrategy(),
    // The pool replaces a broken connection at the next query.
    poolErrorHandler: (error: unknown) => logger?.warn({ err: error }, 'Database connection lost'),
  });
}
