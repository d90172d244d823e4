import { useMutation } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';

import { getNoticeStatus } from '../../domain/plan/noticeStatus';
import type { Plan } from '../../domain/plan/plan';
import type { Route } from '../../domain/route/route';
import { insertPoint, type NewPoint } from '../../domain/routeEditing/editPoints';
import { showRouteEditError } from '../routeEditor/showRouteEditError';
import { useRuntime } from '../useRuntime';

const EMPTY_ROUTE: Route = { routePoints: [], path: [] };

export interface DraftAddition {
  planId: string;
  target: NewPoint;
  /** Null when the addition created the plan. */
  previousRoute: Route | null;
  /** The plan that was active before, to show again after an undo. */
  previousPlanId: string | null;
  /** True for the first addition to a plan that was made elsewhere. */
  isPlanPreexisting: boolean;
}

/**
 * Adds points from the Map tab to the active plan while that is a draft made by hand. A plan that
 * is filed, imported, past or being climbed is left alone, and a new draft is created instead.
 */
export function useDraftPlan() {
  const { climb, plans, services, uploads } = useRuntime();
  const [addition, setAddition] = useState<DraftAddition | null>(null);
  const lastEditedPlanId = useRef<string | null>(null);

  function isEditableDraft(plan: Plan): boolean {
    const { id, source, plannedDescentAt } = plan;
    const isDraft = getNoticeStatus(plan, uploads.store.getState().uploads) === 'draft';
    const climbedPlanId = climb.store.getState().climb?.planId;
    const isUpcoming = plannedDescentAt > services.clock.now() && id !== climbedPlanId;
    return isDraft && source === 'manual' && isUpcoming;
  }

  async function createDraft(target: NewPoint, previousPlanId: string | null) {
    const { id: planId } = await plans.createPlan({ route: insertPoint(EMPTY_ROUTE, target) });
    lastEditedPlanId.current = planId;
    await plans.activatePlan(planId);
    return { planId, target, previousRoute: null, previousPlanId, isPlanPreexisting: false };
  }

  async function addPoint(target: NewPoint): Promise<DraftAddition> {
    const planId = await plans.getActivePlanId();
    const plan = planId === null ? null : await plans.getPlan(planId);
    if (!plan || !isEditableDraft(plan)) return createDraft(target, planId);
    await plans.updateRoute(plan.id, (route) => insertPoint(route, target));
    const isPlanPreexisting = lastEditedPlanId.current !== plan.id;
    lastEditedPlanId.current = plan.id;
    const previousRoute = plan.route;
    return { planId: plan.id, target, previousRoute, previousPlanId: planId, isPlanPreexisting };
  }

  async function undoAddition({ planId, previousRoute, previousPlanId }: DraftAddition) {
    if (previousRoute) return plans.saveRoute(planId, previousRoute);
    await plans.deletePlan(planId);
    if (previousPlanId) await plans.activatePlan(previousPlanId);
  }

  // The scope runs the changes one at a time, so two quick presses create one draft.
  const { mutate: runChange } = useMutation({
    scope: { id: 'draftPlan' },
    mutationFn: (change: () => Promise<DraftAddition | null>) => change(),
    onSuccess: (newAddition) => setAddition(newAddition),
    onError: showRouteEditError,
  });

  function revertAddition(createNext: (reverted: DraftAddition) => Promise<DraftAddition> | null) {
    if (!addition) return;
    setAddition(null);
    runChange(async () => {
      await undoAddition(addition);
      return createNext(addition);
    });
  }

  return {
    addition,
    wasEditedHere: (planId: string) => planId === lastEditedPlanId.current,
    addPoint: (target: NewPoint) => runChange(() => addPoint(target)),
    undo: () => revertAddition(() => null),
    moveToNewPlan: () => revertAddition(({ target, planId }) => createDraft(target, planId)),
    dismiss: useCallback(() => setAddition(null), []),
  };
}
