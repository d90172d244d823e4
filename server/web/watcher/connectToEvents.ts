import type { ShareSnapshot } from '../../src/modules/share/shareSchemas';
import { HEARTBEAT_INTERVAL_MS } from './heartbeat';

const SILENCE_TIMEOUT_MS = 2.5 * HEARTBEAT_INTERVAL_MS;
const FIRST_RETRY_DELAY_MS = 500;
const MAX_RETRY_DELAY_MS = 10_000;

export interface EventHandlers {
  /** A heartbeat has no `climb`. */
  onEvent(event: ShareSnapshot | Pick<ShareSnapshot, 'serverTime'>): void;
  onConnectionLost(): void;
}

/**
 * Keeps an event stream open. EventSource's own retry is not enough: it gives up after an HTTP
 * error, and does not notice a connection that has gone silent.
 */
export function connectToEvents(url: string, handlers: EventHandlers): void {
  let source: EventSource | undefined;
  let timer: number | undefined;
  let failureCount = 0;

  function schedule(callback: () => void, delayMs: number): void {
    window.clearTimeout(timer);
    timer = window.setTimeout(callback, delayMs);
  }

  function handleEvent({ data }: MessageEvent<string>): void {
    failureCount = 0;
    schedule(handleOutage, SILENCE_TIMEOUT_MS);
    handlers.onEvent(JSON.parse(data));
  }

  function retry(): void {
    source?.close();
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** failureCount, MAX_RETRY_DELAY_MS);
    failureCount += 1;
    schedule(connect, delayMs * (0.5 + Math.random() / 2));
  }

  function handleOutage(): void {
    handlers.onConnectionLost();
    retry();
  }

  function connect(): void {
    source?.close();
    source = new EventSource(url);
    source.addEventListener('snapshot', handleEvent);
    source.addEventListener('heartbeat', handleEvent);
    // The server ends streams in normal operation, so only a failed retry counts as an outage.
    source.addEventListener('error', () => (failureCount > 0 ? handleOutage() : retry()));
    schedule(handleOutage, SILENCE_TIMEOUT_MS);
  }

  window.addEventListener('offline', handleOutage);
  window.addEventListener('online', connect);
  // A phone suspends a page in the background, and its connection with it.
  document.addEventListener('visibilitychange', () => document.hidden || connect());
  connect();
}
