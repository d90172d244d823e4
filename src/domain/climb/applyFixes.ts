import { advanceNavigation } from '../navigation/advanceNavigation';
import type { Fix } from '../navigation/fix';
import type { NavigationAlert } from '../navigation/navigationState';
import { applyNavigation, listNavigationChanges } from './applyNavigation';
import {
  createClimbUpdate,
  type ClimbEvent,
  type ClimbSnapshot,
  type ClimbUpdate,
} from './climbEvent';

export interface FixBatchUpdate extends ClimbUpdate {
  alerts: NavigationAlert[];
}

/** Advances the climb through `fixes` in time order. `climb` keeps its identity if none counts. */
export function applyFixes(snapshot: ClimbSnapshot, fixes: Fix[]): FixBatchUpdate {
  let { climb, lastFix } = snapshot;
  const events: ClimbEvent[] = [];
  const alerts: NavigationAlert[] = [];

  for (const measuredFix of [...fixes].sort((left, right) => left.at - right.at)) {
    // iOS reports fractions of a millisecond, which the API's ISO times cannot carry.
    const fix = { ...measuredFix, at: Math.round(measuredFix.at) };
    const result = advanceNavigation(climb.route, climb.navigation, fix);
    if (!result.isAccepted) continue;

    const advancedClimb = applyNavigation(climb, result.state);
    const changes = listNavigationChanges(
      climb,
      advancedClimb,
      result.isLogged ? { type: 'fixAccepted', fix, alerts: result.alerts } : null,
    );
    if (result.isLogged) lastFix = fix;
    const update = createClimbUpdate({ climb: advancedClimb, lastFix }, changes, fix.at);
    climb = update.climb;
    events.push(...update.events);
    alerts.push(...result.alerts);
  }
  return { climb, lastFix, events, alerts };
}
