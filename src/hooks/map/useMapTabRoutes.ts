import { useMemo } from 'react';
import { useStore } from 'zustand';

import type { Viewport } from '../../domain/map/viewport';
import type { Plan } from '../../domain/plan/plan';
import { useRuntime } from '../useRuntime';
import { useSavedOverlays } from './useSavedOverlays';

/**
 * Returns what the Map tab draws. An open climb's route is always drawn. It is the main route,
 * which has the pins, except while a point is being added to a draft.
 */
export function useMapTabRoutes(
  viewport: Viewport | null,
  activePlan: Plan | null,
  isEditingDraft: boolean,
) {
  const { store } = useRuntime().climb;
  const climbRoute = useStore(store, (state) => state.climb?.route);
  const climbedPlanId = useStore(store, (state) => state.climb?.planId);
  const { outlines, otherRoutes } = useSavedOverlays(viewport, [activePlan?.id, climbedPlanId]);
  const planRoute = climbRoute && activePlan?.id === climbedPlanId ? null : activePlan?.route;

  return useMemo(() => {
    const routes = isEditingDraft ? [planRoute, climbRoute] : [climbRoute, planRoute];
    const [route, ...secondaryRoutes] = routes.filter((candidate) => !!candidate);
    return { route, outlines, otherRoutes: [...otherRoutes, ...secondaryRoutes] };
  }, [isEditingDraft, planRoute, climbRoute, outlines, otherRoutes]);
}
