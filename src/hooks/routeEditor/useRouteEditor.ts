import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { containsCoordinate } from '../../domain/geo/boundingBox';
import type { Coordinate } from '../../domain/geo/coordinate';
import { getElement } from '../../domain/geo/getElement';
import { getViewportBounds, type Viewport } from '../../domain/map/viewport';
import type { Plan } from '../../domain/plan/plan';
import type { Route, RoutePoint } from '../../domain/route/route';
import { insertPoint, type NewPoint } from '../../domain/routeEditing/editPoints';
import {
  addShapePoint,
  closeTraceGap,
  findTraceGap,
  findUntracedLeg,
} from '../../domain/routeEditing/traceLegs';
import { isSamePosition } from '../../domain/routeEditing/routeStops';
import { MIN_TRAIL_ZOOM } from '../../domain/tiles/mapArea';
import { showToast } from '../../lib/toast/showToast';
import type { MapFocus } from '../map/useMapCamera';
import { useRouteDraft } from './useRouteDraft';

/** A point this close to the edge of the map is brought to its centre. */
const EDGE_MARGIN_PT = 56;
const PLACE_ZOOM = 13;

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
  const [focus, setFocus] = useState<MapFocus>();
  const viewportRef = useRef<Viewport | null>(null);

  /** Also ends the map's fitting of the route, which would move it at every edit. */
  const revealPoint = useCallback((center: Coordinate, minZoom?: number) => {
    const viewport = viewportRef.current;
    const isInView =
      viewport && containsCoordinate(getViewportBounds(viewport, -EDGE_MARGIN_PT), center);
    setFocus({ center: isInView && minZoom === undefined ? viewport.center : center, minZoom });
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

  const finishLeg = useCallback(() => {
    if (mode.type !== 'trace') return;
    const route = edit((previousRoute) => closeTraceGap(previousRoute, mode.seq));
    if (route) startTracing(route, mode.seq);
  }, [mode, edit, startTracing]);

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
    const seq = mode.type === 'trace' ? findPreviousTraceLeg(route, mode.seq) : null;
    setMode(seq === null ? APPEND_MODE : { type: 'trace', seq });
  }

  /** After an undo, tracing goes on in the leg that the undo changed. */
  function findPreviousTraceLeg(route: Route, currentSeq: number): number | null {
    if (route.routePoints.length !== routePoints.length) return null;
    const changedPoint = route.routePoints.find(
      ({ seq }) => seq > 0 && findTraceGap(route, seq) && !findTraceGap(draft.route, seq),
    );
    return changedPoint?.seq ?? (findTraceGap(route, currentSeq) ? currentSeq : null);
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
    pressRoutePoint,
    pressMap,
    longPressMap: mode.type === 'trace' ? pressMap : addPoint,
    onViewportChange: (viewport: Viewport) => void (viewportRef.current = viewport),
  };
}
