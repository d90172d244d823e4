import { replaceEqualDeep, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PlanSummary } from '../../domain/plan/plan';
import { planQueryKeys } from '../../lib/plans/planQueryKeys';
import { useRuntime } from '../useRuntime';

/**
 * Keeps the object of each unchanged plan. The query's own sharing pairs plans by index, so one
 * insertion would make every later card redraw its thumbnail and check its saved tiles again.
 */
function reuseUnchangedPlans(previousPlans: PlanSummary[], plans: PlanSummary[]): PlanSummary[] {
  const previousPlansById = new Map(previousPlans.map((plan) => [plan.id, plan]));
  return plans.map((plan) => replaceEqualDeep(previousPlansById.get(plan.id), plan));
}

/** Returns the current account's plans by start time, earliest first. */
export function usePlanSummaries(): UseQueryResult<PlanSummary[]> {
  const { plans } = useRuntime();
  return useQuery({
    queryKey: planQueryKeys.summaries,
    async queryFn({ client, queryKey }) {
      const summaries = await plans.listPlans();
      return reuseUnchangedPlans(client.getQueryData<PlanSummary[]>(queryKey) ?? [], summaries);
    },
    structuralSharing: false,
  });
}
