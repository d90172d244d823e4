import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';

import type { ClimbStart } from '../../domain/climb/climbCommand';
import { getDefaultDescentAt } from '../../domain/plan/defaultDates';
import type { Plan } from '../../domain/plan/plan';
import type { Instant } from '../../domain/time/instant';
import { showErrorToast } from '../../lib/toast/showToast';
import { useLocationAccess } from '../map/useLocationAccess';
import { useRuntime } from '../useRuntime';

/** The steps from "Start climb": the permissions never asked for, the descent time, the start. */
export function useClimbStart() {
  const { climb, position, services } = useRuntime();
  const { permission } = useLocationAccess();
  const [proposedStart, setProposedStart] = useState<ClimbStart | null>(null);

  async function proposeStart(plan: Plan | null): Promise<void> {
    if (permission !== 'granted' && (await position.requestPermission()) !== 'granted') return;
    if ((await services.notifications.getPermission()) === 'undetermined') {
      await services.notifications.requestPermission();
    }
    const route = plan?.route ?? { routePoints: [], path: [] };
    setProposedStart({ plan, plannedDescentAt: getDefaultDescentAt(route, services.clock.now()) });
  }

  return {
    isBlocked: permission === 'denied' || permission === 'blocked',
    /** Set while the descent time awaits confirmation. */
    proposedStart,
    requestStart: useMutation({ mutationFn: proposeStart, onError: showErrorToast }).mutate,
    confirmStart: (plannedDescentAt: Instant) =>
      climb.startClimb({ plan: proposedStart?.plan ?? null, plannedDescentAt }),
    cancelStart: () => setProposedStart(null),
  };
}
