import type { Logger } from 'pino';
import type { DataSource } from 'typeorm';

import type { Clock } from './clock';
import type { Config } from './config';
import type { Providers } from './providers/providers';

export interface Context {
  config: Config;
  clock: Clock;
  logger: Logger;
  dataSource: DataSource;
  providers: Providers;
}

/** The part of the context that exists before the providers do. */
export type ProviderDependencies = Pick<Context, 'config' | 'clock' | 'logger'>;
