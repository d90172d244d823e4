import { once } from 'node:events';
import { createServer, type Server } from 'node:http';

import type { Context } from './context';
import type { App } from './createApp';
import { startPeriodicJob } from './startPeriodicJob';

const SHUTDOWN_TIMEOUT_MS = 10_000;
const IDLE_CONNECTION_POLL_INTERVAL_MS = 50;
/** Longer than a proxy's usual 60 s, so that the proxy closes an idle connection first. */
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  port: number;
  /** Lets requests in progress finish, then closes every connection, the database's included. */
  stop(): Promise<void>;
}

/** `context.dataSource` must be initialized. */
export async function startServer(context: Context, app: App): Promise<RunningServer> {
  const { config, logger, dataSource } = context;
  for (const module of app.modules) await module.start?.();

  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, app.handler);
  await once(server.listen(config.port, config.host), 'listening');
  const address = server.address();
  const stopJobFunctions = app.modules
    .flatMap((module) => module.jobs ?? [])
    .map((job) => startPeriodicJob(job, logger));

  return {
    port: typeof address === 'object' && address ? address.port : config.port,
    async stop() {
      await Promise.all([
        closeHttpServer(server),
        ...app.modules.map((module) => module.stop?.()),
        ...stopJobFunctions.map((stopJob) => stopJob()),
      ]);
      await dataSource.destroy();
    },
  };
}

export function stopOnSignal(server: Pick<RunningServer, 'stop'>, { logger }: Context): void {
  let isStopping = false;
  async function handleSignal(signal: string) {
    if (isStopping) return;
    isStopping = true;
    logger.info({ signal }, 'Shutting down');
    await server.stop();
    process.exit(0);
  }
  process.on('SIGTERM', handleSignal).on('SIGINT', handleSignal);
}

async function closeHttpServer(server: Server): Promise<void> {
  // close() ends only the connections that are idle when it is called.
  const poller = setInterval(() => server.closeIdleConnections(), IDLE_CONNECTION_POLL_INTERVAL_MS);
  const timeout = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
  await once(server.close(), 'close');
  clearInterval(poller);
  clearTimeout(timeout);
}
