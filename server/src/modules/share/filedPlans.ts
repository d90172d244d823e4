import { subHours } from 'date-fns/subHours';
import type { EntityManager } from 'typeorm';

import type { User } from '../account/user.entity';
import type { Itinerary } from '../plans/planSchemas';
import { buildLaterPlanSql } from './buildLaterPlanSql';
import { type PlanDetails, SharedPlan } from './sharedPlan.entity';
import { FINISHED_VISIBILITY_HOURS, getPlanExpiry } from './shareExpiry';

/**
 * A plan ends with its descent report, or with any climb made in its time: a climber who started
 * without choosing the plan, or whose report is stuck, must not be shown as overdue. The
 * earliest unfinished plan comes first, since its climber may need help.
 */
const FILED_PLANS_SQL = `
  SELECT plan.id, plan.title, plan.gear, plan.itinerary, plan.escape_note AS "escapeNote",
    plan.start_at AS "startAt", plan.planned_descent_at AS "plannedDescentAt",
    plan.edited_at AS "editedAt", plan.notice_ref AS "noticeRef",
    jsonb_array_length(plan.members) AS "partySize",
    ending.ended_at AS "endedAt", shared.details AS "sharedDetails"
  FROM plans plan
  LEFT JOIN shared_plans shared ON shared.plan_id = plan.id
  CROSS JOIN LATERAL (
    SELECT least(plan.descended_at, min(climb.ended_at)) AS ended_at
    FROM climbs climb
    WHERE climb.user_id = plan.user_id AND climb.ended_at >= plan.start_at
      AND (climb.plan_id = plan.id OR climb.started_at >= plan.start_at - interval '6 hours')
  ) ending
  WHERE plan.user_id = $1 AND plan.notice_state IN ('filed', 'descended')
    AND (ending.ended_at IS NULL OR (ending.ended_at > $2 AND ending.ended_at >= plan.start_at))
    AND (ending.ended_at IS NOT NULL OR NOT ${buildLaterPlanSql('$1', 'plan.planned_descent_at')})
  ORDER BY ending.ended_at DESC NULLS FIRST, plan.start_at`;

interface FiledPlanRow {
  id: string;
  title: string;
  gear: string;
  itinerary: Itinerary;
  escapeNote: string;
  startAt: Date;
  plannedDescentAt: Date;
  editedAt: Date;
  noticeRef: string | null;
  partySize: number;
  endedAt: Date | null;
  sharedDetails: PlanDetails | null;
}

export interface WatchedPlan {
  details: PlanDetails;
  noticeRef: string | null;
  endedAt: Date | null;
  expiresAt: Date;
}

type Owner = Pick<User, 'id' | 'shareEnabled' | 'shareChangedAt'>;

function listFiledPlans(manager: EntityManager, userId: string, now: Date) {
  const earliestEnd = subHours(now, FINISHED_VISIBILITY_HOURS);
  return manager.query<FiledPlanRow[]>(FILED_PLANS_SQL, [userId, earliestEnd]);
}

function isSharedNow({ endedAt }: FiledPlanRow, owner: Owner): boolean {
  return owner.shareEnabled && (endedAt === null || endedAt >= owner.shareChangedAt);
}

function getCurrentDetails(plan: FiledPlanRow): PlanDetails {
  const { title, gear, escapeNote, partySize, itinerary } = plan;
  return {
    title,
    gear,
    escapeNote,
    partySize,
    route: itinerary.route,
    plannedPointTimes: itinerary.plannedTimes,
    startedAt: plan.startAt.toISOString(),
    plannedDescentAt: plan.plannedDescentAt.toISOString(),
  };
}

/** Lists the filed plans that watchers may see now or from their start, unfinished ones first. */
export async function listWatchedPlans(
  manager: EntityManager,
  owner: Owner,
  now: Date,
): Promise<WatchedPlan[]> {
  return (await listFiledPlans(manager, owner.id, now)).flatMap((plan) => {
    const isShared = isSharedNow(plan, owner);
    const details = isShared ? getCurrentDetails(plan) : plan.sharedDetails;
    if (!details) return [];
    const expiresAt = getPlanExpiry(details.plannedDescentAt, plan.endedAt);
    const noticeRef = isShared ? plan.noticeRef : null;
    return expiresAt > now ? [{ details, noticeRef, endedAt: plan.endedAt, expiresAt }] : [];
  });
}

/** Keeps a copy of each plan that watchers could see when `owner` turned sharing off at `offAt`. */
export async function copyWatchedPlans(manager: EntityManager, owner: Owner, offAt: Date) {
  const copies = (await listFiledPlans(manager, owner.id, offAt))
    .filter((plan) => isSharedNow(plan, owner) && plan.startAt <= offAt && plan.editedAt <= offAt)
    .map((plan) => ({ planId: plan.id, details: getCurrentDetails(plan) }));
  await manager.save(SharedPlan, copies);
}
