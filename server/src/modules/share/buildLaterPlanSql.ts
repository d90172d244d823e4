/**
 * Returns an SQL condition: the user has filed a plan that was both written and due to start over a
 * day after `lastExpectedAtSql`, the time by which an unfinished trip should have ended. That shows
 * that the climber came down. A plan filed in advance shows nothing of the kind, and must not
 * replace the trip of someone who is missing.
 */
export function buildLaterPlanSql(userIdSql: string, lastExpectedAtSql: string): string {
  return `EXISTS (
    SELECT FROM plans later
    WHERE later.user_id = ${userIdSql} AND later.notice_state IN ('filed', 'descended')
      AND least(later.start_at, later.edited_at) > ${lastExpectedAtSql} + interval '24 hours')`;
}
