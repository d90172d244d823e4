import { systemClock } from './clock';
import { readConfig } from './config';
import type { Context } from './context';
import { createDataSource } from './database/createDataSource';
import type { Environment } from './environment';
import { createLogger } from './logger';
import { createProviders } from './providers/providers';

/** Builds the production context. It opens no connection. */
export function createContext(environment: Environment): Context {
  const config = readConfig(environment);
  const dependencies = { config, clock: systemClock, logger: createLogger(config.logLevel) };
  return {
    ...dependencies,
    dataSource: createDataSource(config, dependencies.logger),
    providers: createProviders(environment, dependencies),
  };
}
