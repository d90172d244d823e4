import { createStore } from 'zustand/vanilla';

import type { Climb } from '../../domain/climb/climb';
import type { Fix } from '../../domain/navigation/fix';

export interface ClimbRecorderState {
  /** The phone's active or paused climb. */
  climb: Climb | null;
  /** The last fix in that climb's GPS log. */
  lastFix: Fix | null;
  /** True when the device refused to start background logging. */
  hasLoggingFailed: boolean;
  /** True while fixes exist only in memory, because SQLite refused them. */
  hasWriteFailed: boolean;
}

export const IDLE_RECORDER_STATE: ClimbRecorderState = {
  climb: null,
  lastFix: null,
  hasLoggingFailed: false,
  hasWriteFailed: false,
};

export type ClimbStore = ReturnType<typeof createClimbStore>;

export function createClimbStore() {
  return createStore<ClimbRecorderState>(() => IDLE_RECORDER_STATE);
}
