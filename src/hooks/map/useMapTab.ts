import { useFocusEffect, useLocalSearchParams, useRouter } from 'expo-router';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { BackHandler } from 'react-native';

import { getBoundingBox } from '../../domain/geo/boundingBox';
import type { Viewport } from '../../domain/map/viewport';
import type { PlacePoint } from '../../domain/place/placePoint';
import type { RoutePoint } from '../../domain/route/route';
import type { NewPoint } from '../../domain/routeEditing/editPoints';
import { useActivePlan } from '../plans/useActivePlan';
import { useDraftPlan } from './useDraftPlan';
import type { MapFocus } from './useMapCamera';
import { useMapAreas } from './useMapAreas';
import { useMapTabRoutes } from './useMapTabRoutes';

export const SEARCH_RESULT_ZOOM = 14;

function convertToPlace(point: RoutePoint): PlacePoint | null {
  const { placeId: id, name, englishName, kind, elevationM, lat, lon } = point;
  if (id === null || name === null || kind === null || elevationM === null) return null;
  return { id, name, reading: null, englishName, kind, elevationM, lat, lon };
}

/** The Map tab's selection, its camera focus, and the plans and areas that it draws. */
export function useMapTab() {
  const router = useRouter();
  const { areaId } = useLocalSearchParams<{ areaId?: string }>();
  const activePlan = useActivePlan();
  const areas = useMapAreas();
  const draft = useDraftPlan();
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [focus, setFocus] = useState<MapFocus>();
  const [selectedPlace, setSelectedPlace] = useState<PlacePoint | null>(null);
  const hasPanel = selectedPlace !== null || draft.addition !== null;
  const routeProps = useMapTabRoutes(viewport, activePlan, draft.addition !== null);
  const dismissAddition = draft.dismiss;

  const showActivePlan = useEffectEvent(() => {
    if (!activePlan?.route.path.length || draft.wasEditedHere(activePlan.id)) return;
    setFocus({ bounds: getBoundingBox(activePlan.route.path) });
  });
  const hasRoute = Boolean(activePlan?.route.path.length);
  useEffect(() => showActivePlan(), [activePlan?.id, hasRoute]);

  useEffect(() => {
    const area = areas.find(({ id }) => id === areaId);
    if (!area) return;
    setFocus({ bounds: area.bbox });
    router.setParams({ areaId: undefined });
  }, [areaId, areas, router]);

  const closePanel = useCallback(() => {
    setSelectedPlace(null);
    dismissAddition();
  }, [dismissAddition]);

  // Another screen can change the plan, and an undo from here would then discard that change.
  useFocusEffect(useCallback(() => dismissAddition, [dismissAddition]));

  useFocusEffect(
    useCallback(() => {
      if (!hasPanel) return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        closePanel();
        return true;
      });
      return () => subscription.remove();
    }, [hasPanel, closePanel]),
  );

  const selectPlace = useCallback(
    (place: PlacePoint, minZoom?: number) => {
      dismissAddition();
      setSelectedPlace(place);
      setFocus({ center: place, minZoom });
    },
    [dismissAddition],
  );

  const selectRoutePoint = useCallback(
    (point: RoutePoint) => {
      const place = convertToPlace(point);
      if (place) selectPlace(place);
    },
    [selectPlace],
  );

  return {
    activePlan,
    draft,
    selectedPlace,
    hasPanel,
    mapProps: {
      ...routeProps,
      focus,
      fallbackBounds: areas.at(-1)?.bbox,
      selectedPlace,
      onViewportChange: setViewport,
      onPlacePress: selectPlace,
      onRoutePointPress: selectRoutePoint,
      onPress: closePanel,
    },
    selectPlace,
    closePanel,
    addToPlan(target: NewPoint): void {
      setSelectedPlace(null);
      draft.addPoint(target);
    },
    openAreaPicker(): void {
      const params = viewport ? { ...viewport.center, zoom: viewport.zoom } : {};
      router.push({ pathname: '/map/download', params });
    },
  };
}
