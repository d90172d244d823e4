import type { Fix } from '../navigation/fix';
import type { NavigationAlert } from '../navigation/navigationState';
import type { Instant } from '../time/instant';
import type { Climb } from './climb';

export type ClimbChange =
  | { type: 'started' }
  /** A fix that went into the GPS log. A paused climb accepts none. */
  | { type: 'fixAccepted'; fix: Fix; alerts: NavigationAlert[] }
  /** By the climber, or automatically at an overnight stop or in a vehicle. */
  | { type: 'paused' }
  | { type: 'resumed' }
  /** "Change route", turning back, or the undoing of that. */
  | { type: 'routeChanged' }
  /** The climber reached the last point of the route, or went back onto the route from there. */
  | { type: 'arrivalChanged' }
  | { type: 'descentTimeChanged' }
  /** `isRemote` is true when another phone finished the climb. */
  | { type: 'finished'; isRemote: boolean };

export interface ClimbSnapshot {
  climb: Climb;
  /**
   * The last fix in the GPS log; null before the first. Unlike `climb.navigation.lastFix`, it is
   * never a position measured during a pause, such as on the drive home.
   */
  lastFix: Fix | null;
}

/** A change, with the climb after it. `at` is the time of the command or of the causing fix. */
export type ClimbEvent = ClimbChange & ClimbSnapshot & { at: Instant };

export interface ClimbUpdate extends ClimbSnapshot {
  events: ClimbEvent[];
}

/** Applies `changes`, which led to `snapshot`, as one new revision unless they only add a fix. */
export function createClimbUpdate(
  snapshot: ClimbSnapshot,
  changes: ClimbChange[],
  at: Instant,
): ClimbUpdate {
  const { revision, routeRevision } = snapshot.climb;
  const isRevised = changes.some(({ type }) => type !== 'fixAccepted');
  const isRouteRevised = changes.some(({ type }) => type === 'routeChanged');
  const climb = {
    ...snapshot.climb,
    revision: isRevised ? revision + 1 : revision,
    routeRevision: isRouteRevised ? routeRevision + 1 : routeRevision,
  };
  const { lastFix } = snapshot;
  return { climb, lastFix, events: changes.map((change) => ({ ...change, at, climb, lastFix })) };
}
