/**
 * Returns an SQL condition: a later plan of the user shows that they came down from an unfinished
 * trip that should have ended by `lastExpectedAtSql`. That plan is due to start after that time and
 * has a descent report, or was both written and due to start over a day after it. A plan that was
 * only filed in advance shows nothing, and must not replace the trip of someone who is missing.
 */
export function buildLaterPlanSql(userIdSql: string, lastExpectedAtSql: string): string {
  return `EXISTS (
    SELECT FROM plans later
    WHERE later.user_id = ${userIdSql} AND later.notice_state IN ('filed', 'descended')
      AND (least(later.start_at, later.edited_at) > ${lastExpectedAtSql} + interval '24 hours'
        OR (later.start_at > ${lastExpectedAtSql} AND later.descended_at >= later.start_at)))`;
}
