import type { Core } from '../runtime/core';

export type LiveSharing = ReturnType<typeof createLiveSharing>;

export function createLiveSharing(dependencies: Core) {
  return { dependencies, async start(): Promise<void> {} };
}
