import type { Core } from '../runtime/core';

export type MapAreas = ReturnType<typeof createMapAreas>;

export function createMapAreas(dependencies: Core) {
  return { dependencies, async start(): Promise<void> {} };
}
