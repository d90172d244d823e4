import type { Core } from '../runtime/core';

export type Purchases = ReturnType<typeof createPurchases>;

export function createPurchases(dependencies: Core) {
  return { dependencies, async start(): Promise<void> {} };
}
