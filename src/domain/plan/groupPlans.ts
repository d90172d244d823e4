import type { Instant } from '../time/instant';
import type { PlanSummary } from './plan';

/**
 * Splits plans that are sorted by start time. `past` is latest first. A plan that is still filed
 * stays in `upcoming` after its descent time, because it needs a descent report.
 */
export function groupPlans(plans: PlanSummary[], now: Instant) {
  const isPast = ({ noticeState, plannedDescentAt }: PlanSummary) =>
    noticeState === 'descended' || (noticeState !== 'filed' && plannedDescentAt < now);
  return { upcoming: plans.filter((plan) => !isPast(plan)), past: plans.filter(isPast).reverse() };
}
