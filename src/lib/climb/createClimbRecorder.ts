import type { Core } from '../runtime/core';

export type ClimbRecorder = ReturnType<typeof createClimbRecorder>;

export function createClimbRecorder(dependencies: Core) {
  return { dependencies, async start(): Promise<void> {} };
}
