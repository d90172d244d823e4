import type { ApiSchema } from '../../api/api';
import type { Climb } from '../../domain/climb/climb';
import { roundCoordinate } from '../../domain/geo/roundCoordinate';
import { getNavigationStatus, type Guidance } from '../../domain/navigation/navigationStatus';
import { buildSharedTrack } from '../../domain/sharing/buildSharedTrack';
import type { LiveShare, SharedFix } from '../../domain/sharing/liveShare';
import { formatIsoInstant } from '../../domain/time/instant';
import { buildClimbUpload } from '../climb/buildClimbUpload';

export interface LivePositionSource {
  share: LiveShare;
  climb: Climb;
  /** The last acknowledged fix and every later one, oldest first. */
  fixes: SharedFix[];
  newestFix: SharedFix;
  /** True when the server may lack the climb's current state. */
  includesClimb: boolean;
}

function buildProgress(
  { climb, share }: LivePositionSource,
  guidance: Guidance,
): ApiSchema<'LiveProgress'> {
  return {
    routeRevision: climb.routeRevision,
    distanceM: guidance.progressM,
    nextPointIndex: guidance.nextPoint?.routePoint.seq ?? guidance.timeline.length,
    // A passing time from before `sharedSince` would tell where the climber was while not sharing.
    pointTimes: guidance.timeline.map(({ at }) =>
      at === null || at < share.sharedSince ? null : formatIsoInstant(at),
    ),
    lateFinishEta: formatIsoInstant(guidance.lateFinishEta),
  };
}

export function buildLivePosition(
  source: LivePositionSource,
  batteryPercent: number | null,
): ApiSchema<'LiveUpdate'> {
  const { share, climb, fixes, newestFix, includesClimb } = source;
  // The ETAs count from the fix and not from now: the climber's progress since then is unknown.
  const { guidance, routeElevationM } = getNavigationStatus(
    climb.route,
    climb.navigation,
    newestFix.at,
  );
  const track = buildSharedTrack(fixes, share.sentFixAt);

  return {
    climbId: climb.id,
    ...roundCoordinate(newestFix),
    at: formatIsoInstant(newestFix.at),
    isAfterGap: track.at(-1)?.isAfterGap,
    elevationM: routeElevationM,
    accuracyM: newestFix.accuracyM,
    batteryPercent,
    isOffRoute: Boolean(guidance?.offRoute),
    progress: guidance ? buildProgress(source, guidance) : undefined,
    track: track.slice(0, -1).map((point) => ({
      ...roundCoordinate(point),
      at: formatIsoInstant(point.at),
      isAfterGap: point.isAfterGap || undefined,
    })),
    climb: includesClimb ? buildClimbUpload(climb, true) : undefined,
  };
}
