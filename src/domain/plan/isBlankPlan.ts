import { getDefaultDescentAt, getDefaultStartAt } from './defaultDates';
import type { Plan } from './plan';

/** True when the plan holds nothing that the user entered. */
export function isBlankPlan(plan: Plan): boolean {
  const { title, leaderPhone, leaderAddress, gear, escapeNote, members, route } = plan;
  return (
    [title, leaderPhone, leaderAddress, gear, escapeNote, members, route.path].every(
      (value) => value.length === 0,
    ) &&
    plan.noticeState === 'draft' &&
    plan.startAt === getDefaultStartAt(plan.editedAt) &&
    plan.plannedDescentAt === getDefaultDescentAt(route, plan.startAt)
  );
}
