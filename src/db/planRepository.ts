import type { Plan, PlanDetails, PlanSummary } from '../domain/plan/plan';
import { summarizeRoute } from '../domain/plan/summarizeRoute';
import type { Route } from '../domain/route/route';
import type { Instant } from '../domain/time/instant';
import type { SqlExecutor } from '../services/sqlConnection';

const SUMMARY_COLUMNS = `id, title, start_at AS startAt, planned_descent_at AS plannedDescentAt,
  edited_at AS editedAt, notice_state AS noticeState, notice_ref AS noticeRef,
  notice_refusal_reason AS noticeRefusalReason, filed_edited_at AS filedEditedAt,
  has_unconfirmed_filing AS hasUnconfirmedFiling`;

const DETAIL_COLUMNS = `${SUMMARY_COLUMNS}, user_id AS userId, members_json AS membersJson,
  leader_phone AS leaderPhone, leader_address AS leaderAddress, gear, escape_note AS escapeNote,
  source`;

type PlanRow<Value> = Omit<Value, 'hasUnconfirmedFiling'> & { hasUnconfirmedFiling: number };
type DetailsRow = PlanRow<Omit<PlanDetails, 'members'>> & { membersJson: string };
type SummaryRow = PlanRow<Omit<PlanSummary, 'overview'>> & { overviewJson: string };

function parseDetailsRow({ membersJson, ...row }: DetailsRow): PlanDetails {
  const hasUnconfirmedFiling = Boolean(row.hasUnconfirmedFiling);
  return { ...row, hasUnconfirmedFiling, members: JSON.parse(membersJson) };
}

function parseSummaryRow({ overviewJson, ...row }: SummaryRow): PlanSummary {
  const hasUnconfirmedFiling = Boolean(row.hasUnconfirmedFiling);
  return { ...row, hasUnconfirmedFiling, overview: JSON.parse(overviewJson) };
}

/** Inserts or updates everything but the route and the notice. */
export async function savePlanDetails(executor: SqlExecutor, plan: PlanDetails): Promise<void> {
  await executor.run(
    `INSERT INTO plans (id, user_id, title, start_at, planned_descent_at, members_json,
       leader_phone, leader_address, gear, escape_note, source, edited_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?, ?)
     ON CONFLICT (id) DO UPDATE SET
       title = excluded.title, start_at = excluded.start_at,
       planned_descent_at = excluded.planned_descent_at, members_json = excluded.members_json,
       leader_phone = excluded.leader_phone, leader_address = excluded.leader_address,
       gear = excluded.gear, escape_note = excluded.escape_note, edited_at = excluded.edited_at`,
    [
      plan.id,
      plan.userId,
      plan.title,
      plan.startAt,
      plan.plannedDescentAt,
      JSON.stringify(plan.members),
      plan.leaderPhone,
      plan.leaderAddress,
      plan.gear,
      plan.escapeNote,
      plan.source,
      plan.editedAt,
    ],
  );
}

export async function savePlanRoute(
  executor: SqlExecutor,
  planId: string,
  route: Route,
): Promise<void> {
  const isElevationMissing = route.path.some((point) => point.elevationM === null);
  await executor.run(
    `INSERT OR REPLACE INTO plan_routes (plan_id, needs_elevations, overview_json, route_json)
     VALUES (?, ?, ?, ?)`,
    [
      planId,
      Number(isElevationMissing),
      JSON.stringify(summarizeRoute(route)),
      JSON.stringify(route),
    ],
  );
}

/** Keeps a plan whose remaining gaps have no elevation data from being looked up again. */
export async function markElevationsLookedUp(executor: SqlExecutor, planId: string): Promise<void> {
  await executor.run('UPDATE plan_routes SET needs_elevations = 0 WHERE plan_id = ?', [planId]);
}

export async function findPlanDetails(
  executor: SqlExecutor,
  planId: string,
): Promise<PlanDetails | null> {
  const [row] = await executor.getAll<DetailsRow>(
    `SELECT ${DETAIL_COLUMNS} FROM plans WHERE id = ?`,
    [planId],
  );
  return row ? parseDetailsRow(row) : null;
}

export async function findPlanRoute(executor: SqlExecutor, planId: string): Promise<Route | null> {
  const [row] = await executor.getAll<{ routeJson: string }>(
    'SELECT route_json AS routeJson FROM plan_routes WHERE plan_id = ?',
    [planId],
  );
  return row ? JSON.parse(row.routeJson) : null;
}

export async function findPlan(executor: SqlExecutor, planId: string): Promise<Plan | null> {
  const details = await findPlanDetails(executor, planId);
  const route = await findPlanRoute(executor, planId);
  return details && route && { ...details, route };
}

/** Returns the user's plans by start time, earliest first. */
export async function listPlanSummaries(
  executor: SqlExecutor,
  userId: string | null,
): Promise<PlanSummary[]> {
  const rows = await executor.getAll<SummaryRow>(
    `SELECT ${SUMMARY_COLUMNS}, overview_json AS overviewJson
     FROM plans JOIN plan_routes ON plan_id = id WHERE user_id IS ? ORDER BY start_at, id`,
    [userId],
  );
  return rows.map(parseSummaryRow);
}

export function listPlanVersions(
  executor: SqlExecutor,
  userId: string,
): Promise<{ id: string; editedAt: Instant; noticeRevision: number }[]> {
  return executor.getAll(
    `SELECT id, edited_at AS editedAt, notice_revision AS noticeRevision
     FROM plans WHERE user_id = ?`,
    [userId],
  );
}

/** Returns the most recently edited other plan whose members, or whose gear, is not empty. */
export async function findLastPlanWith(
  executor: SqlExecutor,
  field: 'members' | 'gear',
  { userId, excludedPlanId }: { userId: string | null; excludedPlanId: string },
): Promise<PlanDetails | null> {
  const isFilled = field === 'members' ? `members_json <> '[]'` : `gear <> ''`;
  const [row] = await executor.getAll<DetailsRow>(
    `SELECT ${DETAIL_COLUMNS} FROM plans WHERE user_id IS ? AND id <> ? AND ${isFilled}
     ORDER BY edited_at DESC LIMIT 1`,
    [userId, excludedPlanId],
  );
  return row ? parseDetailsRow(row) : null;
}

export async function listPlanIdsNeedingElevations(
  executor: SqlExecutor,
  userId: string | null,
): Promise<string[]> {
  const rows = await executor.getAll<{ id: string }>(
    'SELECT id FROM plans JOIN plan_routes ON plan_id = id WHERE user_id IS ? AND needs_elevations',
    [userId],
  );
  return rows.map((row) => row.id);
}

export async function needsElevations(executor: SqlExecutor, planId: string): Promise<boolean> {
  const rows = await executor.getAll(
    'SELECT 1 FROM plan_routes WHERE plan_id = ? AND needs_elevations',
    [planId],
  );
  return rows.length > 0;
}

export async function markPlanActive(executor: SqlExecutor, planId: string): Promise<void> {
  await executor.run(
    `UPDATE plans SET activation_seq = (SELECT coalesce(max(activation_seq), 0) + 1 FROM plans)
     WHERE id = ?`,
    [planId],
  );
}

export async function findActivePlanId(
  executor: SqlExecutor,
  userId: string | null,
): Promise<string | null> {
  const [row] = await executor.getAll<{ id: string }>(
    `SELECT id FROM plans WHERE user_id IS ? AND activation_seq IS NOT NULL
     ORDER BY activation_seq DESC LIMIT 1`,
    [userId],
  );
  return row?.id ?? null;
}

/** Also leaves a tombstone, so that a restore that is under way cannot bring the plan back. */
export async function deletePlanRow(executor: SqlExecutor, planId: string): Promise<void> {
  await executor.run(
    'INSERT OR IGNORE INTO deleted_plans (id, user_id) SELECT id, user_id FROM plans WHERE id = ?',
    [planId],
  );
  await executor.run('DELETE FROM plans WHERE id = ?', [planId]);
}

export async function isPlanDeleted(executor: SqlExecutor, planId: string): Promise<boolean> {
  const rows = await executor.getAll('SELECT 1 FROM deleted_plans WHERE id = ?', [planId]);
  return rows.length > 0;
}
