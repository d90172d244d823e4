import type { DataSource } from 'typeorm';

import { createPreparedQuery } from '../../database/createPreparedQuery';
import type { User } from '../account/user.entity';
import type { SharedClimb } from '../live/sharedClimb.entity';
import { buildLaterPlanSql } from './buildLaterPlanSql';
import { CLIMB_EXPIRY_SQL, CLIMB_LAST_EXPECTED_SQL } from './shareExpiry';
import type { TrackPoint } from './trackSegments';

const MAX_TRACK_POINT_COUNT = 20_000;

/**
 * An unfinished climb comes first, since its climber may need help. It is passed over once a later
 * climb or plan shows that its climber came down without finishing it.
 */
const SHARED_CLIMB_SQL = `
  SELECT owner.id, owner.display_name AS "displayName", owner.share_token AS "shareToken",
    owner.share_enabled AS "shareEnabled", owner.share_changed_at AS "shareChangedAt",
    owner.share_interval_min AS "shareIntervalMin", shown.*,
    (SELECT notice_ref FROM plans
      WHERE id = shown."planId" AND user_id = owner.id AND owner.share_enabled) AS "noticeRef",
    (SELECT json_agg(json_build_array(date_part('epoch', at) * 1000, lat, lon, is_after_gap) ORDER BY at)
      FROM (SELECT * FROM live_positions WHERE climb_id = shown."climbId"
        ORDER BY at DESC LIMIT ${MAX_TRACK_POINT_COUNT}) newest) AS track
  FROM users owner
  LEFT JOIN LATERAL (
    SELECT shared.climb_id AS "climbId", shared.plan_id AS "planId", shared.details,
      shared.is_paused AS "isPaused", shared.position, shared.position_at AS "positionAt",
      shared.position_shared_since AS "positionSharedSince",
      nullif(shared.original_descent_at, shared.planned_descent_at) AS "originalDescentAt",
      climb.started_at AS "startedAt", climb.ended_at AS "endedAt",
      ${CLIMB_EXPIRY_SQL} AS "expiresAt"
    FROM shared_climbs shared
    JOIN climbs climb ON climb.id = shared.climb_id
    WHERE shared.user_id = owner.id AND ${CLIMB_EXPIRY_SQL} > $2
      AND (climb.ended_at IS NOT NULL OR NOT EXISTS (
        SELECT FROM climbs later
        WHERE later.user_id = owner.id AND later.started_at > climb.started_at
          AND later.ended_at > greatest(climb.started_at, shared.position_at)))
      AND (climb.ended_at IS NOT NULL OR NOT ${buildLaterPlanSql('owner.id', CLIMB_LAST_EXPECTED_SQL)})
    ORDER BY climb.ended_at IS NULL DESC, greatest(climb.started_at, shared.position_at) DESC
    LIMIT 1
  ) shown ON true
  WHERE owner.id = $1`;

export type Owner = Pick<
  User,
  'id' | 'displayName' | 'shareToken' | 'shareEnabled' | 'shareChangedAt' | 'shareIntervalMin'
>;

export interface SharedClimbRow extends Omit<
  SharedClimb,
  'userId' | 'revision' | 'plannedDescentAt' | 'positionReportedAt'
> {
  startedAt: Date;
  endedAt: Date | null;
  expiresAt: Date;
  noticeRef: string | null;
  track: TrackPoint[] | null;
}

const selectSharedClimb = createPreparedQuery<Owner & (SharedClimbRow | { climbId: null })>(
  'select_shared_climb',
  SHARED_CLIMB_SQL,
);

/** Reads the user and the shared climb to show in one round trip. Null when the user is deleted. */
export async function findOwnerWithSharedClimb(dataSource: DataSource, userId: string, now: Date) {
  const [row] = await selectSharedClimb(dataSource, [userId, now]);
  return row ?? null;
}
