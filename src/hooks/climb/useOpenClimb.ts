import { useStore } from 'zustand';

import type { Climb } from '../../domain/climb/climb';
import { useRuntime } from '../useRuntime';

/** Returns the phone's active or paused climb. It changes with every batch of fixes. */
export function useOpenClimb(): Climb | null {
  return useStore(useRuntime().climb.store, (state) => state.climb);
}
