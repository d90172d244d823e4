import { useQuery } from '@tanstack/react-query';

import type { Plan } from '../../domain/plan/plan';
import { planQueryKeys } from '../../lib/plans/planQueryKeys';
import { useRuntime } from '../useRuntime';
import { usePlan } from './usePlan';

/** Returns the plan last opened or started; null while it loads and when there is none. */
export function useActivePlan(): Plan | null {
  const { plans } = useRuntime();
  const { data: planId = null } = useQuery({
    queryKey: planQueryKeys.activeId,
    queryFn: plans.getActivePlanId,
  });
  return usePlan(planId).data ?? null;
}
