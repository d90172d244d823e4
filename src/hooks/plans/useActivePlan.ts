import type { Plan } from '../../domain/plan/plan';
import { useActivePlanId } from './useActivePlanId';
import { usePlan } from './usePlan';

/** Returns the plan last opened or started; null while it loads and when there is none. */
export function useActivePlan(): Plan | null {
  return usePlan(useActivePlanId().data ?? null).data ?? null;
}
