import type { NavigationState } from '../navigation/navigationState';
import type { Route, RoutePoint } from '../route/route';
import type { Instant } from '../time/instant';

export type ClimbState = 'active' | 'paused' | 'finished';

/** A route point that the climber has reached. */
export interface Passage {
  routePoint: RoutePoint;
  at: Instant;
}

export interface Climb {
  id: string;
  /** The first owner. Null for a climb started while signed out, until the next sign-in. */
  userId: string | null;
  /** The plan that the climb was started from. "Change route" keeps it, and so its notice. */
  planId: string | null;
  /** The title of the plan that the route came from; empty without one. */
  title: string;
  state: ClimbState;
  startedAt: Instant;
  endedAt: Instant | null;
  plannedDescentAt: Instant;
  /** Null when no members were entered. */
  partySize: number | null;
  gear: string;
  escapeNote: string;
  distanceM: number;
  ascentM: number;
  paceFactor: number;
  /** The climb's own copy of the chosen route, as planned: turning back does not change it. */
  route: Route | null;
  hasChangedRoute: boolean;
  /** The passages on routes that "Change route" has replaced. */
  earlierPassages: Passage[];
  /** Read it through `getNavigationStatus`. */
  navigation: NavigationState;
  /** Increases with each change that the server is told about, but not with each fix. */
  revision: number;
  /** Increases whenever the route to follow changes, also by turning back. */
  routeRevision: number;
}
