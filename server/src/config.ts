import path from 'node:path';

import { z } from 'zod';

import { type Environment, httpUrlSchema, parseEnvironment } from './environment';

const BYTES_PER_MB = 1_000_000;

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
});

const environmentSchema = databaseEnvironmentSchema.extend({
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  PUBLIC_URL: httpUrlSchema,
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  DATA_DIRECTORY: z.string(),
  WEB_ASSETS_DIRECTORY: z.string().default('dist/web'),
  TILE_CACHE_MAX_MB: z.coerce.number().positive().default(5000),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
});

export type Config = ReturnType<typeof readConfig>;

export function readConfig(environment: Environment) {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    /** The address that users reach the server at, without a trailing slash. */
    publicUrl: variables.PUBLIC_URL,
    host: variables.HOST,
    port: variables.PORT,
    trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
    mediaDirectory: path.resolve(variables.DATA_DIRECTORY, 'media'),
    chunkDirectory: path.resolve(variables.DATA_DIRECTORY, 'chunks'),
    tileCacheDirectory: path.resolve(variables.DATA_DIRECTORY, 'tiles'),
    tileCacheMaxBytes: variables.TILE_CACHE_MAX_MB * BYTES_PER_MB,
    webAssetsDirectory: path.resolve(variables.WEB_ASSETS_DIRECTORY),
    logLevel: variables.LOG_LEVEL,
  };
}
