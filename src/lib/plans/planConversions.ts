import type { ApiSchema } from '../../api/api';
import type { Plan, PlanNotice } from '../../domain/plan/plan';
import { getRouteSchedule } from '../../domain/route/routeSchedule';
import { formatIsoInstant } from '../../domain/time/instant';
import { buildClimbRoute } from '../climb/buildClimbRoute';

export function buildPlanUpload(plan: Plan): ApiSchema<'PlanUpload'> {
  const { title, members, leaderPhone, leaderAddress, gear, escapeNote, source, route } = plan;
  return {
    title,
    startAt: formatIsoInstant(plan.startAt),
    plannedDescentAt: formatIsoInstant(plan.plannedDescentAt),
    members,
    leaderPhone,
    leaderAddress,
    gear,
    escapeNote,
    source,
    route,
    editedAt: formatIsoInstant(plan.editedAt),
    itinerary: {
      route: buildClimbRoute(route, 0),
      plannedTimes: getRouteSchedule(route, plan.startAt).arrivalTimes.map(formatIsoInstant),
    },
  };
}

export function parsePlanNotice(notice: ApiSchema<'PlanNotice'>): PlanNotice {
  const { noticeState, noticeRef, noticeRefusalReason, filedEditedAt, hasUnconfirmedFiling } =
    notice;
  return {
    noticeState,
    noticeRef,
    noticeRefusalReason,
    filedEditedAt: filedEditedAt === null ? null : Date.parse(filedEditedAt),
    hasUnconfirmedFiling,
  };
}

export function parsePlanBackup(
  backup: ApiSchema<'PlanBackup'>,
  key: { id: string; userId: string },
): Plan {
  return {
    ...backup,
    ...key,
    ...parsePlanNotice(backup),
    startAt: Date.parse(backup.startAt),
    plannedDescentAt: Date.parse(backup.plannedDescentAt),
    editedAt: Date.parse(backup.editedAt),
  };
}
