import type { LatLng, Map as LeafletMap } from 'leaflet';
import { useEffect, useEffectEvent } from 'react';

const LONG_PRESS_DURATION_MS = 500;

/** Reports a held mouse button or finger, and a right click. Leaflet has no event for the first. */
export function useLongPress(map: LeafletMap, onLongPress: (position: LatLng) => void): void {
  const handleLongPress = useEffectEvent(onLongPress);

  useEffect(() => {
    const container = map.getContainer();
    const controller = new AbortController();
    const options = { capture: true, signal: controller.signal };
    let timer: ReturnType<typeof setTimeout> | undefined;
    let hasFired = false;

    function cancelTimer(): void {
      clearTimeout(timer);
    }

    function fireLongPress(event: MouseEvent): void {
      cancelTimer();
      if (!hasFired) handleLongPress(map.mouseEventToLatLng(event));
      hasFired = true;
    }

    function startTimer(event: PointerEvent): void {
      cancelTimer();
      hasFired = false;
      if (event.isPrimary) timer = setTimeout(() => fireLongPress(event), LONG_PRESS_DURATION_MS);
    }

    function handleContextMenu(event: MouseEvent): void {
      event.preventDefault();
      fireLongPress(event);
    }

    container.addEventListener('pointerdown', startTimer, options);
    container.addEventListener('contextmenu', handleContextMenu, options);
    container.addEventListener('click', (event) => hasFired && event.stopPropagation(), options);
    window.addEventListener('pointerup', cancelTimer, options);
    map.on('dragstart', cancelTimer);
    return () => {
      cancelTimer();
      controller.abort();
      map.off('dragstart', cancelTimer);
    };
  }, [map]);
}
