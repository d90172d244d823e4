import { get, type IncomingMessage } from 'node:http';
import { createInterface } from 'node:readline';

import type { ShareSnapshot } from '../src/modules/share/shareSchemas';

const DATA_PREFIX = 'data: ';

/** Opens the event stream of `shareUrl`, and records its events. */
export async function connectWatcher(
  shareUrl: string,
  onSnapshot?: (snapshot: ShareSnapshot) => void,
) {
  const request = get(`${shareUrl}/events`, { agent: false });
  const response = await new Promise<IncomingMessage>((resolve, reject) =>
    request.on('response', resolve).on('error', reject),
  );
  const snapshots: ShareSnapshot[] = [];
  const heartbeatTimes: string[] = [];
  const handleSnapshot = onSnapshot ?? ((snapshot) => snapshots.push(snapshot));

  const lines = createInterface({ input: response });
  const errors: unknown[] = [];
  lines.on('error', (error) => errors.push(error));
  lines.on('line', (line) => {
    if (!line.startsWith(DATA_PREFIX)) return;
    const event = JSON.parse(line.slice(DATA_PREFIX.length));
    if ('climb' in event) handleSnapshot(event);
    else heartbeatTimes.push(event.serverTime);
  });

  return {
    headers: response.headers,
    /** Stays empty when `onSnapshot` is given. */
    snapshots,
    heartbeatTimes,
    /** A server process that exits resets its streams. */
    errors,
    /** Undefined before the first snapshot. */
    getClimb: () => snapshots.at(-1)?.climb,
    hasEnded: () => response.complete,
  };
}
