import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Plan } from '../../domain/plan/plan';
import { planQueryKeys } from '../../lib/plans/planQueryKeys';
import { useRuntime } from '../useRuntime';

/** `data` is null without such a plan. `data.route` keeps its identity until the route changes. */
export function usePlan(planId: string | null): UseQueryResult<Plan | null> {
  const { plans } = useRuntime();
  return useQuery({
    queryKey: planQueryKeys.plan(planId),
    queryFn: () => (planId === null ? null : plans.getPlan(planId)),
    staleTime: Infinity,
  });
}
