import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { planQueryKeys } from '../../lib/plans/planQueryKeys';
import { useRuntime } from '../useRuntime';

/** `data` is the id of the plan last opened or started, or null when there is none. */
export function useActivePlanId(): UseQueryResult<string | null> {
  const { plans } = useRuntime();
  return useQuery({ queryKey: planQueryKeys.activeId, queryFn: plans.getActivePlanId });
}
