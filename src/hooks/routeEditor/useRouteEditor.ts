import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DEFAULT_MAP_BOUNDS } from '../../constants/map';
import { containsCoordinate, getBoundingBox } from '../../domain/geo/boundingBox';
import type { Coordinate } from '../../domain/geo/coordinate';
import { getElement } from '../../domain/geo/getElement';
import { getViewportBounds, type Viewport } from '../../domain/map/viewport';
import type { Plan } from '../../domain/plan/plan';
import type { Route, RoutePoint } from '../../domain/route/route';
import { insertPoint, type NewPoint } from '../../domain/routeEditing/editPoints';
import {
  addShapePoint,
  closeTraceGap,
  findLegToResume,
  findTraceGap,
  findUntracedLeg,
  measureTraceGapM,
} from '../../domain/routeEditing/traceLegs';
import { isSamePosition } from '../../domain/routeEditing/routeStops';
import { MIN_TRAIL_ZOOM } from '../../domain/tiles/mapArea';
import { showToast } from '../../lib/toast/showToast';
import { useMapAreas } from '../map/useMapAreas';
import type { MapFocus } from '../map/useMapCamera';
import { useRouteDraft } from './useRouteDraft';

/** A point this close to the edge of the map is brought to its centre. */
const EDGE_MARGIN_PT = 56;
const PLACE_ZOOM = 13;
/** Over a longer straight line, the trail can leave the off-route corridor. */
const MAX_UNCONFIRMED_GAP_M = 300;

/** In `trace`, `seq` ends the leg being traced. In the others it is the chosen point. */
export type EditorMode =
  { type: 'append' } | { type: 'inspect' | 'insertAfter' | 'trace'; seq: number };

const APPEND_MODE: EditorMode = { type: 'append' };

export type RouteEditor = ReturnType<typeof useRouteEditor>;

/** Turns the editor's gestures into edits of the route, according to its mode. */
export function useRouteEditor(plan: Plan) {
  const { t } = useTranslation();
  const { edit, undo, ...draft } = useRouteDraft(plan);
  const [mode, setMode] = useState(APPEND_MODE);
  const lastSavedBounds = useMapAreas().at(-1)?.bbox ?? DEFAULT_MAP_BOUNDS;
  // An explicit focus keeps the map from fitting the route again after every edit.
  const [focus, setFocus] = useState<MapFocus>(() => ({
    bounds: plan.route.path.length > 0 ? getBoundingBox(plan.route.path) : lastSavedBounds,
  }));
  const [unconfirmedGapM, setUnconfirmedGapM] = useState<number | null>(null);
  const viewportRef = useRef<Viewport | null>(null);

  const revealPoint = useCallback((center: Coordinate, minZoom?: number) => {
    const viewport = viewportRef.current;
    const isInView =
      viewport && containsCoordinate(getViewportBounds(viewport, -EDGE_MARGIN_PT), center);
    if (!isInView || minZoom !== undefined) setFocus({ center, minZoom });
  }, []);

  const addPoint = useCallback(
    (target: NewPoint, minZoom?: number) => {
      const seq = mode.type === 'insertAfter' ? mode.seq + 1 : undefined;
      edit((route) => insertPoint(route, target, seq));
      setMode(APPEND_MODE);
      revealPoint(target, minZoom);
    },
    [mode, edit, revealPoint],
  );

  const startTracing = useCallback(
    (route: Route, fromSeq = 0) => {
      const seq = findUntracedLeg(route, fromSeq);
      const gap = seq === null ? null : findTraceGap(route, seq);
      setMode(seq === null ? APPEND_MODE : { type: 'trace', seq });
      if (gap) revealPoint(getElement(route.path, gap.startIndex), MIN_TRAIL_ZOOM);
      else showToast(t('routeEditor.trace.complete'));
    },
    [revealPoint, t],
  );

  const acceptGap = useCallback(() => {
    if (mode.type !== 'trace') return;
    setUnconfirmedGapM(null);
    const route = edit((previousRoute) => closeTraceGap(previousRoute, mode.seq));
    if (route) startTracing(route, mode.seq);
  }, [mode, edit, startTracing]);

  const gapM = mode.type === 'trace' ? measureTraceGapM(draft.route, mode.seq) : 0;
  const finishLeg = useCallback(
    () => (gapM > MAX_UNCONFIRMED_GAP_M ? setUnconfirmedGapM(gapM) : acceptGap()),
    [gapM, acceptGap],
  );

  const { routePoints } = draft.route;
  const pressRoutePoint = useCallback(
    (point: RoutePoint) => {
      // Visits to one place share a pin, so the leg's end is recognised by its position.
      const legEnd = mode.type === 'trace' ? routePoints[mode.seq] : undefined;
      if (!legEnd) setMode({ type: 'inspect', seq: point.seq });
      else if (isSamePosition(point, legEnd)) finishLeg();
    },
    [mode, routePoints, finishLeg],
  );

  function pressMap(coordinate: Coordinate): void {
    if (mode.type !== 'trace') return;
    edit((route) => addShapePoint(route, mode.seq, coordinate));
    revealPoint(coordinate);
  }

  function undoEdit(): void {
    const route = undo();
    if (!route) return;
    const seq = mode.type === 'trace' ? findLegToResume(draft.route, route, mode.seq) : null;
    setMode(seq === null ? APPEND_MODE : { type: 'trace', seq });
  }

  return {
    ...draft,
    mode,
    focus,
    edit,
    undo: undoEdit,
    setMode,
    resetMode: () => setMode(APPEND_MODE),
    addPoint,
    addSearchResult: (target: NewPoint) => addPoint(target, PLACE_ZOOM),
    startTracing,
    finishLeg,
    unconfirmedGapM,
    acceptGap,
    rejectGap: () => setUnconfirmedGapM(null),
    pressRoutePoint,
    pressMap,
    longPressMap: mode.type === 'trace' ? pressMap : addPoint,
    onViewportChange: (viewport: Viewport) => void (viewportRef.current = viewport),
  };
}
