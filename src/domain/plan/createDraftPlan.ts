import type { Route } from '../route/route';
import { truncateText } from '../text/truncateText';
import { getDefaultDescentAt, getDefaultStartAt } from './defaultDates';
import {
  MAX_PLAN_TITLE_LENGTH,
  UNFILED_NOTICE,
  type Plan,
  type PlanFields,
  type PlanSource,
} from './plan';

export type NewPlan = Partial<PlanFields> & { route?: Route; source?: PlanSource };

export function createDraftPlan(
  values: NewPlan,
  identity: Pick<Plan, 'id' | 'userId' | 'editedAt'>,
): Plan {
  const route = values.route ?? { routePoints: [], path: [] };
  const startAt = values.startAt ?? getDefaultStartAt(identity.editedAt);
  return {
    ...identity,
    ...UNFILED_NOTICE,
    title: truncateText(values.title?.trim() ?? '', MAX_PLAN_TITLE_LENGTH),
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
