import type { Core } from '../runtime/core';

export type PlanLibrary = ReturnType<typeof createPlanLibrary>;

export function createPlanLibrary(dependencies: Core) {
  return { dependencies, async start(): Promise<void> {} };
}
