import type { Core } from '../runtime/core';

export type Account = ReturnType<typeof createAccount>;

export function createAccount(dependencies: Core) {
  return { dependencies, async start(): Promise<void> {} };
}
