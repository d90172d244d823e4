import type { Core } from '../runtime/core';

export type Notices = ReturnType<typeof createNotices>;

export function createNotices(dependencies: Core) {
  return { dependencies, async start(): Promise<void> {} };
}
