import type { ApiSchema } from '../../api/api';
import type { Climb } from '../../domain/climb/climb';
import { getNavigationStatus } from '../../domain/navigation/navigationStatus';
import { formatIsoInstant } from '../../domain/time/instant';
import { buildClimbRoute } from './buildClimbRoute';

/** Describes the climb for the server. Its route is the one in force, such as the way back. */
export function buildClimbUpload(climb: Climb, isShared: boolean): ApiSchema<'ClimbUpload'> {
  const { clock, lastFix } = climb.navigation;
  const lastKnownAt = lastFix?.at ?? climb.startedAt;
  const { guidance } = getNavigationStatus(climb.route, climb.navigation, lastKnownAt);
  const arrival = guidance?.arrival;
  const overnightPoint = guidance?.overnightStay?.routePoint;
  return {
    revision: climb.revision,
    state: climb.state,
    startedAt: formatIsoInstant(climb.startedAt),
    endedAt: climb.endedAt === null ? null : formatIsoInstant(climb.endedAt),
    planId: climb.planId,
    title: climb.title,
    distanceM: climb.distanceM,
    ascentM: climb.ascentM,
    paceFactor: climb.paceFactor,
    isShared,
    route: guidance && buildClimbRoute(guidance.route, climb.routeRevision),
    plannedDescentAt: formatIsoInstant(climb.plannedDescentAt),
    partySize: climb.partySize,
    gear: climb.gear,
    escapeNote: climb.escapeNote,
    hasTurnedBack: Boolean(guidance?.turnedBack),
    hasChangedRoute: climb.hasChangedRoute,
    // An arrival replaces "overdue" for watchers, so it must not count at a summit or a hut.
    arrivedAt: arrival?.offersFinish ? formatIsoInstant(arrival.at ?? lastKnownAt) : null,
    overnightStay:
      overnightPoint && clock.pause
        ? {
            since: formatIsoInstant(clock.pause.startedAt),
            name: overnightPoint.name,
            englishName: overnightPoint.englishName,
          }
        : null,
  };
}
