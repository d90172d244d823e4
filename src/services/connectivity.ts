import type { Unsubscribe } from './subscription';

export interface Connectivity {
  /** Returns the last known state; true while it is unknown. */
  isOnline(): boolean;
  /** Reports each change of state. */
  watch(listener: (isOnline: boolean) => void): Unsubscribe;
}
