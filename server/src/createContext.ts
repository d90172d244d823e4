import { systemClock } from './clock';
import { readConfig } from './config';
import type { Context } from './context';
import { createDataSource } from './database/createDataSource';
import type { Environment } from './environment';
import { createLogger, openBufferedLog } from './logger';
import { createProviders } from './providers/providers';

/** Builds the production context. It opens no connection. */
export function createContext(environment: Environment): Context {
  const config = readConfig(environment);
  const logger = createLogger(config.logLevel, openBufferedLog(process.stdout.fd));
  const dependencies = { config, clock: systemClock, logger };
  return {
    ...dependencies,
    dataSource: createDataSource(config, logger),
    providers: createProviders(environment, dependencies),
  };
}
