import type { Core } from '../runtime/core';

export type PlaceCatalog = ReturnType<typeof createPlaceCatalog>;

export function createPlaceCatalog(dependencies: Core) {
  return { dependencies, async start(): Promise<void> {} };
}
