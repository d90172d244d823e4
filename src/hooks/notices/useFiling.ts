import { useState } from 'react';

import {
  listUnmetRequirements,
  type FilingRequirement,
} from '../../domain/plan/filingRequirements';
import type { Plan } from '../../domain/plan/plan';
import { useRuntime } from '../useRuntime';

/** Files a plan, or reports everything that it lacks. */
export function useFiling() {
  const { services, session, notices } = useRuntime();
  const [unmetRequirements, setUnmetRequirements] = useState<FilingRequirement[]>([]);

  async function filePlan(plan: Plan): Promise<void> {
    const unmet = listUnmetRequirements(plan, {
      isAccountLinked: session.store.getState().user?.noticeAccountLinked ?? false,
      now: services.clock.now(),
    });
    setUnmetRequirements(unmet);
    if (unmet.length === 0) await notices.filePlan(plan.id);
  }

  return { filePlan, unmetRequirements, dismissRequirements: () => setUnmetRequirements([]) };
}
