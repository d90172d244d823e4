import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PlanSummary } from '../../domain/plan/plan';
import { planQueryKeys } from '../../lib/plans/planQueryKeys';
import { useRuntime } from '../useRuntime';

/** Returns the current account's plans by start time, earliest first. */
export function usePlanSummaries(): UseQueryResult<PlanSummary[]> {
  const { plans } = useRuntime();
  return useQuery({ queryKey: planQueryKeys.summaries, queryFn: plans.listPlans });
}
