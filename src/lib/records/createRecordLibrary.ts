import type { Core } from '../runtime/core';

export type RecordLibrary = ReturnType<typeof createRecordLibrary>;

export function createRecordLibrary(dependencies: Core) {
  return { dependencies, async start(): Promise<void> {} };
}
