import { createStore } from 'zustand/vanilla';

import { findOpenClimb } from '../../db/climbRepository';
import type { Climb } from '../../domain/climb/climb';
import type { Fix } from '../../domain/navigation/fix';
import type { Core } from '../runtime/core';
import type { ClimbObserver } from './climbObserver';

export interface ClimbRecorderState {
  /** The phone's active or paused climb. */
  climb: Climb | null;
  /** The last accepted fix of that climb. */
  lastFix: Fix | null;
}

export type ClimbRecorder = ReturnType<typeof createClimbRecorder>;

export function createClimbRecorder({ database }: Core) {
  const store = createStore<ClimbRecorderState>(() => ({ climb: null, lastFix: null }));
  const observers: ClimbObserver[] = [];

  async function start(): Promise<void> {
    store.setState({ climb: await findOpenClimb(database) });
  }

  return { store, start, addObserver: (observer: ClimbObserver) => void observers.push(observer) };
}
