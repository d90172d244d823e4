import type { Route } from '../route/route';
import { getDefaultDescentAt, getDefaultStartAt } from './defaultDates';
import {
  MAX_PLAN_TITLE_LENGTH,
  UNFILED_NOTICE,
  type Plan,
  type PlanFields,
  type PlanSource,
} from './plan';

export type NewPlan = Partial<PlanFields> & { route?: Route; source?: PlanSource };

/** The server refuses the half of an emoji that a cut can leave. */
const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

function truncateTitle(title: string): string {
  return title.trim().slice(0, MAX_PLAN_TITLE_LENGTH).replace(TRAILING_HIGH_SURROGATE_PATTERN, '');
}

export function createDraftPlan(
  values: NewPlan,
  identity: Pick<Plan, 'id' | 'userId' | 'editedAt'>,
): Plan {
  const route = values.route ?? { routePoints: [], path: [] };
  const startAt = values.startAt ?? getDefaultStartAt(identity.editedAt);
  return {
    ...identity,
    ...UNFILED_NOTICE,
    title: truncateTitle(values.title ?? ''),
    startAt,
    plannedDescentAt: values.plannedDescentAt ?? getDefaultDescentAt(route, startAt),
    members: values.members ?? [],
    leaderPhone: values.leaderPhone ?? '',
    leaderAddress: values.leaderAddress ?? '',
    gear: values.gear ?? '',
    escapeNote: values.escapeNote ?? '',
    route,
    source: values.source ?? 'manual',
  };
}
