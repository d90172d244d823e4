import type { EntityManager } from 'typeorm';

const PUBLISH_CLIMB_SQL = `
  INSERT INTO shared_climbs AS shared
    (climb_id, user_id, revision, plan_id, is_paused, details, planned_descent_at, original_descent_at)
  SELECT climb.id, climb.user_id, climb.revision, climb.plan_id, climb.state = 'paused', climb.details,
    (climb.details ->> 'plannedDescentAt')::timestamptz,
    (climb.details ->> 'plannedDescentAt')::timestamptz
  FROM climbs climb
  JOIN users owner ON owner.id = climb.user_id
  WHERE climb.id = $1
    AND (climb.is_shared OR climb.received_at <= $2)
    AND owner.share_enabled
    AND (climb.ended_at IS NULL OR climb.ended_at >= owner.share_changed_at)
  ON CONFLICT (climb_id) DO UPDATE SET
    revision = excluded.revision,
    plan_id = excluded.plan_id,
    is_paused = excluded.is_paused,
    details = excluded.details,
    planned_descent_at = excluded.planned_descent_at,
    original_descent_at = coalesce(shared.original_descent_at, excluded.original_descent_at)
  WHERE excluded.revision >= shared.revision`;

/**
 * Copies the climb's current revision to where watchers see it, if it may be shared.
 *
 * The server's switch can lag hours behind an offline phone's, so it is not enough by itself: the
 * phone must have sent the revision as shared, or have shared a fix, at `sharedFixAt`, after it. A
 * climb that ended before sharing was turned on is never copied.
 */
export async function publishClimb(
  manager: EntityManager,
  climbId: string,
  sharedFixAt: Date | null = null,
): Promise<void> {
  await manager.query(PUBLISH_CLIMB_SQL, [climbId, sharedFixAt]);
}
