import type { ServerResponse } from 'node:http';

/** A watcher that has stopped reading is disconnected, and gets a fresh snapshot on return. */
const MAX_BUFFERED_BYTES = 2_000_000;

export function openEventStream(response: ServerResponse): void {
  response.writeHead(200, { 'Content-Type': 'text/event-stream', 'X-Accel-Buffering': 'no' });
  response.flushHeaders();
}

/** JSON holds no raw line break, so users' text cannot start a field or an event. */
export function encodeEvent(name: 'snapshot' | 'heartbeat', data: object): Buffer {
  return Buffer.from(`event: ${name}\ndata: ${JSON.stringify(data)}\n\n`);
}

export function writeEvent(response: ServerResponse, event: Buffer): void {
  if (response.writableLength > MAX_BUFFERED_BYTES) response.destroy();
  else response.write(event);
}
