import { getActiveRoute } from '../navigation/activeRoute';
import type { NavigationState } from '../navigation/navigationState';
import { getPaceFactor } from '../navigation/pace';
import { getPaceTotals, hasArrived } from '../navigation/routeProgress';
import type { Climb } from './climb';
import type { ClimbChange } from './climbEvent';

/** Returns the open `climb` with `navigation`, and the fields that derive from it. */
export function applyNavigation(climb: Climb, navigation: NavigationState): Climb {
  const activeRoute = getActiveRoute(climb.route, navigation);
  return {
    ...climb,
    navigation,
    state: navigation.clock.pause ? 'paused' : 'active',
    distanceM: navigation.track.distanceM,
    ascentM: navigation.track.ascent.ascentM,
    paceFactor: getPaceFactor(getPaceTotals(activeRoute, navigation.progress)),
  };
}

function isAtRouteEnd({ route, navigation }: Climb): boolean {
  const activeRoute = getActiveRoute(route, navigation);
  return activeRoute !== null && hasArrived(activeRoute, navigation.progress);
}

/**
 * Lists what differs between two states of a climb. `fixChange` follows a resumption and precedes
 * everything else, so an accepted fix never appears inside a pause.
 */
export function listNavigationChanges(
  previous: Climb,
  next: Climb,
  fixChange: ClimbChange | null = null,
): ClimbChange[] {
  const previousPause = previous.navigation.clock.pause;
  const nextPause = next.navigation.clock.pause;
  const isPauseChanged = previousPause?.startedAt !== nextPause?.startedAt;
  const isRouteChanged =
    previous.route !== next.route ||
    previous.navigation.turnBack?.at !== next.navigation.turnBack?.at;

  const changes: ClimbChange[] = [];
  if (previousPause && isPauseChanged) changes.push({ type: 'resumed' });
  if (fixChange) changes.push(fixChange);
  if (isRouteChanged) changes.push({ type: 'routeChanged' });
  if (isAtRouteEnd(previous) !== isAtRouteEnd(next)) changes.push({ type: 'arrivalChanged' });
  if (nextPause && isPauseChanged) changes.push({ type: 'paused' });
  return changes;
}
