import type { Core } from '../runtime/core';

export type PositionTracker = ReturnType<typeof createPositionTracker>;

export function createPositionTracker(dependencies: Core) {
  return { dependencies, async start(): Promise<void> {} };
}
