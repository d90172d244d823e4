import { min } from 'date-fns/min';

import type { Context } from '../../context';
import { listWatchedPlans, type WatchedPlan } from './filedPlans';
import { limitGeometry } from './limitGeometry';
import { findOwnerWithSharedClimb, type Owner, type SharedClimbRow } from './sharedClimbQuery';
import type { WatchedClimb } from './shareSchemas';
import { splitTrack } from './trackSegments';

const MAX_LINE_POINT_COUNT = 2000;

export interface ShareView {
  shareToken: string;
  climb: WatchedClimb | null;
  /** When the view will change without any write: an expiry, or the start of a filed plan. */
  nextChangeAt: Date | null;
}

function describeOwner({ displayName, shareIntervalMin, shareEnabled, shareChangedAt }: Owner) {
  const sharingOffAt = shareEnabled ? null : shareChangedAt.toISOString();
  return { displayName, shareIntervalMin, sharingOffAt };
}

function describePosition(row: SharedClimbRow): WatchedClimb['position'] {
  if (!row.position || !row.positionAt) return null;
  const { progress, ...readings } = row.position;
  const position = { ...readings, at: row.positionAt.toISOString() };
  // Progress along one route means nothing on another.
  if (!progress || progress.routeRevision !== row.details.route?.revision) return position;

  // The time at which a point was passed is a fix too, and may be from while sharing was off.
  const sharedSinceMs = row.positionSharedSince?.getTime() ?? Infinity;
  const pointTimes = progress.pointTimes.map((time) =>
    time && Date.parse(time) >= sharedSinceMs ? time : null,
  );
  return { ...position, progress: { ...progress, pointTimes } };
}

function describeClimb(row: Owner & SharedClimbRow): WatchedClimb {
  const climb = {
    ...describeOwner(row),
    ...row.details,
    expiresAt: row.expiresAt.toISOString(),
    startedAt: row.startedAt.toISOString(),
    endedAt: row.endedAt?.toISOString() ?? null,
    isPaused: row.isPaused,
    originalDescentAt: row.originalDescentAt?.toISOString() ?? null,
    noticeRef: row.noticeRef,
    plannedPointTimes: null,
    position: describePosition(row),
    trackSegments: splitTrack(row.track ?? []),
  };
  return limitGeometry(climb, MAX_LINE_POINT_COUNT);
}

function describePlan(owner: Owner, plan: WatchedPlan): WatchedClimb {
  return {
    ...describeOwner(owner),
    ...plan.details,
    expiresAt: plan.expiresAt.toISOString(),
    endedAt: plan.endedAt?.toISOString() ?? null,
    noticeRef: plan.noticeRef,
    isPaused: false,
    hasTurnedBack: false,
    hasChangedRoute: false,
    arrivedAt: null,
    overnightStay: null,
    originalDescentAt: null,
    position: null,
    trackSegments: [],
  };
}

/** A finished climb says more than the plan that it belongs to, but must not hide the next one. */
function replacesFinishedClimb(plan: WatchedPlan, climbEndedAt: Date): boolean {
  return plan.endedAt === null || new Date(plan.details.startedAt) > climbEndedAt;
}

/** Returns what the user's share link shows now, or null when the user no longer exists. */
export async function loadShareView(context: Context, userId: string): Promise<ShareView | null> {
  const { dataSource } = context;
  const now = context.clock.now();
  const row = await findOwnerWithSharedClimb(dataSource, userId, now);
  if (!row) return null;

  const { shareToken } = row;
  const sharedClimb = row.climbId === null ? null : row;
  if (sharedClimb && !sharedClimb.endedAt) {
    return { shareToken, climb: describeClimb(sharedClimb), nextChangeAt: sharedClimb.expiresAt };
  }

  const plans = await listWatchedPlans(dataSource.manager, row, now);
  const plan = plans.find(({ details }) => new Date(details.startedAt) <= now);
  const showsPlan =
    plan && (!sharedClimb?.endedAt || replacesFinishedClimb(plan, sharedClimb.endedAt));
  const climb = showsPlan ? describePlan(row, plan) : sharedClimb && describeClimb(sharedClimb);

  const changeTimes = plans
    .map(({ details }) => details.startedAt)
    .filter((startedAt) => new Date(startedAt) > now)
    .concat(climb?.expiresAt ?? []);
  return { shareToken, climb, nextChangeAt: changeTimes.length > 0 ? min(changeTimes) : null };
}
