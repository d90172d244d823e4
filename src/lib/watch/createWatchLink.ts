import type { Core } from '../runtime/core';

export type WatchLink = ReturnType<typeof createWatchLink>;

export function createWatchLink(dependencies: Core) {
  return { dependencies, async start(): Promise<void> {} };
}
