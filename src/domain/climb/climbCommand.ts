import { changeRoute } from '../navigation/changeRoute';
import { startNavigation, type NavigationState } from '../navigation/navigationState';
import { pauseNavigation, resumeNavigation } from '../navigation/pause';
import { turnBack, undoTurnBack } from '../navigation/turnBack';
import type { Plan } from '../plan/plan';
import type { Route } from '../route/route';
import type { Instant } from '../time/instant';
import { applyNavigation, listNavigationChanges } from './applyNavigation';
import type { Climb } from './climb';
import { createClimbUpdate, type ClimbSnapshot, type ClimbUpdate } from './climbEvent';
import { listPassages } from './listPassages';

export interface ClimbStart {
  plan: Plan | null;
  plannedDescentAt: Instant;
}

export type ClimbCommand =
  | { type: 'pause' | 'resume' | 'turnBack' | 'undoTurnBack' }
  /** The title stays when `title` is undefined. */
  | { type: 'changeRoute'; route: Route | null; title?: string }
  | { type: 'setPlannedDescent'; plannedDescentAt: Instant }
  | { type: 'finish'; endedAt: Instant; isRemote: boolean };

function requireFutureDescent(plannedDescentAt: Instant, now: Instant): void {
  if (plannedDescentAt <= now) {
    throw new RangeError(`plannedDescentAt must be after ${now}, received ${plannedDescentAt}`);
  }
}

/** A draft's route can have fewer than two points, which leaves nothing to follow. */
function selectFollowableRoute(route: Route | null): Route | null {
  return route && route.routePoints.length >= 2 ? route : null;
}

export function createClimb(
  { id, userId, plan, plannedDescentAt }: ClimbStart & Pick<Climb, 'id' | 'userId'>,
  startedAt: Instant,
): ClimbUpdate {
  requireFutureDescent(plannedDescentAt, startedAt);
  const climb: Climb = {
    id,
    userId,
    planId: plan?.id ?? null,
    title: plan?.title ?? '',
    state: 'active',
    startedAt,
    endedAt: null,
    plannedDescentAt,
    partySize: plan?.members.length || null,
    gear: plan?.gear ?? '',
    escapeNote: plan?.escapeNote ?? '',
    distanceM: 0,
    ascentM: 0,
    paceFactor: 1,
    route: selectFollowableRoute(plan?.route ?? null),
    hasChangedRoute: false,
    earlierPassages: [],
    navigation: startNavigation(startedAt),
    revision: 0,
    routeRevision: 0,
  };
  return createClimbUpdate({ climb, lastFix: null }, [{ type: 'started' }], startedAt);
}

/** Returns no event for a command that changes nothing, such as pausing a paused climb. */
export function applyCommand(
  { climb, lastFix }: ClimbSnapshot,
  command: ClimbCommand,
  now: Instant,
): ClimbUpdate {
  function updateNavigation(navigation: NavigationState, changedClimb = climb): ClimbUpdate {
    const nextClimb = applyNavigation(changedClimb, navigation);
    const changes = listNavigationChanges(climb, nextClimb);
    return createClimbUpdate({ climb: nextClimb, lastFix }, changes, now);
  }

  switch (command.type) {
    case 'pause':
      return updateNavigation(pauseNavigation(climb.navigation, now));
    case 'resume':
      return updateNavigation(resumeNavigation(climb.navigation, now));
    case 'turnBack':
      return updateNavigation(turnBack(climb.route, climb.navigation, now));
    case 'undoTurnBack':
      return updateNavigation(undoTurnBack(climb.route, climb.navigation));
    case 'changeRoute': {
      // The copy makes choosing the same plan again a change too, which restarts the progress.
      const route = selectFollowableRoute(command.route && { ...command.route });
      return updateNavigation(changeRoute(climb.route, route, climb.navigation), {
        ...climb,
        route,
        title: command.title ?? climb.title,
        hasChangedRoute: true,
        earlierPassages: listPassages(climb),
      });
    }
    case 'setPlannedDescent': {
      const { plannedDescentAt } = command;
      requireFutureDescent(plannedDescentAt, now);
      const snapshot = { climb: { ...climb, plannedDescentAt }, lastFix };
      return createClimbUpdate(snapshot, [{ type: 'descentTimeChanged' }], now);
    }
    case 'finish': {
      const endedAt = Math.max(climb.startedAt, command.endedAt);
      return createClimbUpdate(
        { climb: { ...climb, state: 'finished', endedAt }, lastFix },
        [{ type: 'finished', isRemote: command.isRemote }],
        endedAt,
      );
    }
  }
}
