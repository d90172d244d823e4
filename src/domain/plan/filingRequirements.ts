import type { Instant } from '../time/instant';
import type { Plan } from './plan';

export type FilingRequirement =
  'routePoint' | 'startBeforeDescent' | 'futureDescent' | 'member' | 'linkedAccount';

/**
 * Returns what the plan lacks for filing. The server checks the same conditions, apart from
 * `futureDescent`: a filing that waited for a signal can arrive after its descent time.
 */
export function listUnmetRequirements(
  plan: Plan,
  { isAccountLinked, now }: { isAccountLinked: boolean; now: Instant },
): FilingRequirement[] {
  const unmet: FilingRequirement[] = [];
  if (plan.route.routePoints.length === 0) unmet.push('routePoint');
  if (plan.startAt >= plan.plannedDescentAt) unmet.push('startBeforeDescent');
  // The notification system would take the party for overdue and alert its contacts.
  else if (plan.plannedDescentAt <= now) unmet.push('futureDescent');
  if (plan.members.length === 0) unmet.push('member');
  if (!isAccountLinked) unmet.push('linkedAccount');
  return unmet;
}
