import { setTimeout as sleep } from 'node:timers/promises';

import pg from 'pg';

import type { Context } from '../../context';

export const LISTENER_APPLICATION_NAME = 'shirube-listener';

const RECONNECT_DELAY_MS = 500;
const PING_INTERVAL_MS = 10_000;
const TIMEOUT_MS = 5000;

export interface ChannelHandlers {
  onNotification(payload: string): void;
  /** Notifications sent since the last `onDisconnect` are lost. */
  onConnect(): void;
  onDisconnect(): void;
}

/** Holds a LISTEN connection, and replaces it whenever it fails. Returns the function to stop. */
export function listenToChannel(
  { config, logger }: Context,
  channel: string,
  handlers: ChannelHandlers,
): () => Promise<void> {
  const stopController = new AbortController();

  async function listenUntilInterrupted(): Promise<void> {
    const client = new pg.Client({
      connectionString: config.databaseUrl,
      application_name: LISTENER_APPLICATION_NAME,
      connectionTimeoutMillis: TIMEOUT_MS,
      query_timeout: TIMEOUT_MS,
    });
    const interruption = new AbortController();
    const interrupt = (reason: unknown) => interruption.abort(reason);
    stopController.signal.addEventListener('abort', interrupt);
    client.on('error', interrupt);
    client.on('notification', ({ payload = '' }) => handlers.onNotification(payload));

    try {
      await client.connect();
      await client.query(`LISTEN ${pg.escapeIdentifier(channel)}`);
      handlers.onConnect();
      // A connection that a firewall or a failover has dropped reports nothing until it is used.
      for (;;) {
        await sleep(PING_INTERVAL_MS, null, { signal: interruption.signal });
        await client.query('SELECT 1');
      }
    } catch (error) {
      if (!stopController.signal.aborted) logger.warn({ err: error }, 'LISTEN connection lost');
    }
    stopController.signal.removeEventListener('abort', interrupt);
    handlers.onDisconnect();
    await client.end();
  }

  async function listenUntilStopped(): Promise<void> {
    while (!stopController.signal.aborted) {
      await listenUntilInterrupted();
      if (!stopController.signal.aborted) await sleep(RECONNECT_DELAY_MS);
    }
  }

  const listening = listenUntilStopped();
  return () => {
    stopController.abort();
    return listening;
  };
}
