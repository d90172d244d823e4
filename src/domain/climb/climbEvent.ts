import type { Fix } from '../navigation/fix';
import type { Instant } from '../time/instant';
import type { Climb } from './climb';

export type ClimbChange =
  | { type: 'started' }
  /** A fix that went into the GPS log. A paused climb accepts none. */
  | { type: 'fixAccepted'; fix: Fix; alerts: string[] }
  /** By the climber, or automatically at an overnight stop or in a vehicle. */
  | { type: 'paused' }
  | { type: 'resumed' }
  /** "Change route", turning back, or the undoing of that. */
  | { type: 'routeChanged' }
  | { type: 'descentTimeChanged' }
  /** `isRemote` is true when another phone finished the climb. */
  | { type: 'finished'; isRemote: boolean };

export type ClimbEvent = ClimbChange & {
  /** The time of the command, or of the fix that caused the change. */
  at: Instant;
  /** The climb after the change. */
  climb: Climb;
  /** The last accepted fix; null before the first. */
  lastFix: Fix | null;
};
