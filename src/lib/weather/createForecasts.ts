import type { Core } from '../runtime/core';

export type Forecasts = ReturnType<typeof createForecasts>;

export function createForecasts(dependencies: Core) {
  return { dependencies, async start(): Promise<void> {} };
}
