import { useQuery } from '@tanstack/react-query';

import type { PlanDetails } from '../../domain/plan/plan';
import { planQueryKeys } from '../../lib/plans/planQueryKeys';
import { useRuntime } from '../useRuntime';

/** Returns the most recently edited plan, other than `planId`, in which `field` is filled. */
export function useLastPlanWith(field: 'members' | 'gear', planId: string): PlanDetails | null {
  const { plans } = useRuntime();
  const { data } = useQuery({
    queryKey: planQueryKeys.lastWith(field, planId),
    queryFn: () => plans.getLastPlanWith(field, planId),
  });
  return data ?? null;
}
