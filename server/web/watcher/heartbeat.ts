/** The server sends at least one event this often while a stream is up to date. */
export const HEARTBEAT_INTERVAL_MS = 10_000;
