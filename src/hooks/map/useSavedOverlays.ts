import { useQueries, type UseQueryResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import type { BoundingBox } from '../../domain/geo/coordinate';
import { getViewportBounds, type Viewport } from '../../domain/map/viewport';
import type { Plan } from '../../domain/plan/plan';
import type { Route } from '../../domain/route/route';
import { planQueryKeys } from '../../lib/plans/planQueryKeys';
import { useRuntime } from '../useRuntime';
import { useMapAreas } from './useMapAreas';

const MAX_DRAWN_ROUTE_COUNT = 8;

function doBoxesOverlap([west, south, east, north]: BoundingBox, other: BoundingBox): boolean {
  return west <= other[2] && other[0] <= east && south <= other[3] && other[1] <= north;
}

function listRoutes(queries: UseQueryResult<Plan | null>[]): Route[] {
  return queries.flatMap(({ data }) => (data ? [data.route] : []));
}

/** Returns the outlines of saved areas, and the downloaded routes in view. */
export function useSavedOverlays(
  viewport: Viewport | null,
  excludedPlanIds: (string | null | undefined)[],
): { outlines: BoundingBox[]; otherRoutes: Route[] } {
  const { plans } = useRuntime();
  const areas = useMapAreas();
  const savedAreas = useMemo(() => areas.filter(({ status }) => status === 'ready'), [areas]);
  const outlines = useMemo(
    () => savedAreas.filter(({ kind }) => kind !== 'route').map(({ bbox }) => bbox),
    [savedAreas],
  );

  const planIds = savedAreas.flatMap(({ kind, sourceId, bbox }) => {
    const isInView = viewport && doBoxesOverlap(bbox, getViewportBounds(viewport));
    return kind === 'route' && isInView && !excludedPlanIds.includes(sourceId) ? [sourceId] : [];
  });
  const otherRoutes = useQueries({
    queries: [...new Set(planIds)].slice(-MAX_DRAWN_ROUTE_COUNT).map((planId) => ({
      queryKey: planQueryKeys.plan(planId),
      queryFn: () => plans.getPlan(planId),
      staleTime: Infinity,
    })),
    combine: listRoutes,
  });
  return { outlines, otherRoutes };
}
