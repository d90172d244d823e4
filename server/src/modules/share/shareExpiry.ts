import { addHours } from 'date-fns/addHours';

import type { Context } from '../../context';

export const FINISHED_VISIBILITY_HOURS = 24;
const UNFINISHED_VISIBILITY_HOURS = 30 * 24;

/** The latest time at which a climb is known or planned to be in progress. */
export const CLIMB_LAST_EXPECTED_SQL =
  'greatest(climb.started_at, shared.planned_descent_at, shared.position_at)';

/** When a climb stops being shown, in a query on `climbs climb` and `shared_climbs shared`. */
export const CLIMB_EXPIRY_SQL = `coalesce(
  climb.ended_at + interval '${FINISHED_VISIBILITY_HOURS} hours',
  ${CLIMB_LAST_EXPECTED_SQL} + interval '${UNFINISHED_VISIBILITY_HOURS} hours')`;

export function getPlanExpiry(plannedDescentAt: string, endedAt: Date | null): Date {
  return endedAt
    ? addHours(endedAt, FINISHED_VISIBILITY_HOURS)
    : addHours(plannedDescentAt, UNFINISHED_VISIBILITY_HOURS);
}

/** Deletes the shared copies that have expired, and with them their positions. */
export async function deleteExpiredShares({ dataSource, clock }: Context): Promise<void> {
  await dataSource.query(
    `DELETE FROM shared_climbs shared USING climbs climb
     WHERE climb.id = shared.climb_id AND ${CLIMB_EXPIRY_SQL} <= $1`,
    [clock.now()],
  );
  await dataSource.query(
    `DELETE FROM shared_plans WHERE (details ->> 'plannedDescentAt')::timestamptz <= $1`,
    [addHours(clock.now(), -UNFINISHED_VISIBILITY_HOURS)],
  );
}
