import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { createStore, useStore } from 'zustand';

import type { Plan } from '../../domain/plan/plan';
import type { Route } from '../../domain/route/route';
import { showErrorToast } from '../../lib/toast/showToast';
import { usePlan } from '../plans/usePlan';
import { useRuntime } from '../useRuntime';
import { showRouteEditError } from './showRouteEditError';

/** A run of taps shares one write, which for a long route takes much longer than an edit. */
const SAVE_DELAY_MS = 600;
const MAX_UNDO_COUNT = 100;

interface DraftState {
  /** Null while the stored route is current, so that elevations added to it show. */
  unsavedRoute: Route | null;
  history: Route[];
}

/** Edits a plan's route in memory, with undo, and saves each change shortly afterwards. */
export function useRouteDraft(plan: Plan) {
  const { plans } = useRuntime();
  const planQuery = usePlan(plan.id);
  const storedRoute = planQuery.data?.route ?? plan.route;
  // A store, so that two taps before the next render build on each other.
  const [store] = useState(() =>
    createStore<DraftState>(() => ({ unsavedRoute: null, history: [] })),
  );
  const { unsavedRoute, history } = useStore(store);

  const save = useMutation({
    scope: { id: `route-${plan.id}` },
    async mutationFn() {
      const route = store.getState().unsavedRoute;
      if (!route) return;
      await plans.saveRoute(plan.id, route);
      await planQuery.refetch({ throwOnError: true });
      if (store.getState().unsavedRoute === route) store.setState({ unsavedRoute: null });
    },
  });
  const { mutate: startSave } = save;

  useEffect(() => {
    if (!unsavedRoute) return;
    const timer = setTimeout(() => startSave(), SAVE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [unsavedRoute, startSave]);

  const saveOnExit = useEffectEvent(() => {
    const route = store.getState().unsavedRoute;
    if (route) plans.saveRoute(plan.id, route).catch(showErrorToast);
  });
  useEffect(() => () => saveOnExit(), []);

  /** Returns the new route, or null when `transform` refused the edit. */
  const edit = useCallback(
    (transform: (route: Route) => Route): Route | null => {
      const state = store.getState();
      const previousRoute = state.unsavedRoute ?? storedRoute;
      try {
        const route = transform(previousRoute);
        if (route !== previousRoute) {
          const newHistory = [...state.history, previousRoute].slice(-MAX_UNDO_COUNT);
          store.setState({ unsavedRoute: route, history: newHistory });
        }
        return route;
      } catch (error) {
        showRouteEditError(error);
        return null;
      }
    },
    [store, storedRoute],
  );

  /** Returns the restored route, or null when there is nothing to undo. */
  function undo(): Route | null {
    const { history: currentHistory } = store.getState();
    const route = currentHistory.at(-1) ?? null;
    if (route) store.setState({ unsavedRoute: route, history: currentHistory.slice(0, -1) });
    return route;
  }

  return { route: unsavedRoute ?? storedRoute, canUndo: history.length > 0, edit, undo, save };
}
