import { min } from 'date-fns/min';

import type { Context } from '../../context';
import { createPreparedQuery } from '../../database/createPreparedQuery';
import { SHARE_CHANNEL } from '../share/shareChannel';
import type { LiveResult, LiveUpdate } from './liveSchemas';

/**
 * One statement checks, writes and notifies, so a position costs one round trip and is checked
 * against the switch as it stands when it is written.
 *
 * The phone's own times order its positions. A stored time that is still over 15 minutes in the
 * future came from a wrong clock, and must not hold the position after that clock is corrected.
 */
const STORE_POSITIONS_SQL = `
  WITH target AS (
    SELECT climb.id, owner.share_enabled, owner.share_changed_at,
      owner.share_enabled AND shared.climb_id IS NOT NULL AS is_open,
      tstzmultirange(tstzrange(owner.share_changed_at, NULL))
        * tstzmultirange(tstzrange(NULL, climb.ended_at, '(]')) AS shared_period,
      climb.revision IS DISTINCT FROM shared.revision AS is_copy_outdated
    FROM climbs climb
    JOIN users owner ON owner.id = climb.user_id
    LEFT JOIN shared_climbs shared ON shared.climb_id = climb.id
    WHERE climb.id = $1 AND climb.user_id = $2
  ), inserted_track AS (
    INSERT INTO live_positions (climb_id, at, lat, lon, is_after_gap)
    SELECT target.id, fix.*
    FROM target,
      unnest($7::timestamptz[], $8::float8[], $9::float8[], $10::boolean[]) AS fix(at, lat, lon, is_after_gap)
    WHERE target.is_open AND target.shared_period @> fix.at
    ON CONFLICT DO NOTHING
  ), updated_position AS (
    UPDATE shared_climbs shared SET
      position = $6,
      position_at = CASE WHEN shared.position_reported_at = $4 THEN shared.position_at ELSE $5 END,
      position_reported_at = $4,
      position_shared_since = target.share_changed_at
    FROM target
    WHERE shared.climb_id = target.id AND target.is_open AND target.shared_period @> $5::timestamptz
      AND (shared.position_reported_at IS NULL
        OR $4 >= shared.position_reported_at
        OR (shared.position_reported_at > $3::timestamptz + interval '15 minutes'
          AND $4 <= $3 AND $4 > shared.position_at))
  )
  SELECT share_enabled AS "shareEnabled",
    is_open AND shared_period @> $5::timestamptz AS "isStored",
    share_enabled AND is_copy_outdated AND shared_period @> $5::timestamptz AS "needsPublishing",
    CASE WHEN is_open THEN pg_notify('${SHARE_CHANNEL}', $2::text) END
  FROM target`;

export interface StoreResult extends LiveResult {
  /** True when the position may be shared, but watchers lack the climb's current revision. */
  needsPublishing: boolean;
}

const runStorePositions = createPreparedQuery<StoreResult>('store_positions', STORE_POSITIONS_SQL);

/**
 * Stores the fixes of `update` that were recorded since sharing was last turned on and before the
 * finish. Returns null when the user has no such climb.
 */
export async function storePositions(
  { dataSource, clock }: Context,
  userId: string,
  update: LiveUpdate,
): Promise<StoreResult | null> {
  const { climbId, at, track, isAfterGap, climb, ...readings } = update;
  const receivedAt = clock.now();
  const newestFix = { at, lat: readings.lat, lon: readings.lon, isAfterGap: isAfterGap ?? !track };
  // Of two fixes with one time, the first is kept: the track's copy knows about a gap before it.
  const fixes = [...(track ?? []).filter((fix) => fix.at <= at), newestFix];

  const [result] = await runStorePositions(dataSource, [
    climbId,
    userId,
    receivedAt,
    at,
    min([at, receivedAt]),
    readings,
    fixes.map((fix) => min([fix.at, receivedAt])),
    fixes.map((fix) => fix.lat),
    fixes.map((fix) => fix.lon),
    fixes.map((fix) => fix.isAfterGap ?? false),
  ]);
  return result ?? null;
}
