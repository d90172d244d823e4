import * as L from 'leaflet';
import { type ComponentChild, render } from 'preact';

import { fetchJson } from './fetchJson';
import { Icon } from './Icon';
import type { Language } from './language';

const LABELS = {
  en: { zoomIn: 'Zoom in', zoomOut: 'Zoom out', recenter: 'Re-centre the map' },
  ja: { zoomIn: '拡大', zoomOut: '縮小', recenter: '地図の表示位置を戻す' },
};

interface TileSource {
  credit: { text: string; url: string | null };
}

function addControl(map: L.Map, position: L.ControlPosition, content: ComponentChild): void {
  const element = document.createElement('div');
  render(content, element);
  L.DomEvent.disableClickPropagation(element);
  const control = new L.Control({ position });
  control.onAdd = () => element;
  control.addTo(map);
}

export function addMapButtons(
  map: L.Map,
  language: Language,
  handlers: { onZoom(step: number): void; onRecenter(): void },
): void {
  const labels = LABELS[language];
  addControl(
    map,
    'bottomright',
    <div class="map-buttons">
      <button aria-label={labels.zoomIn} onClick={() => handlers.onZoom(1)}>
        <Icon name="plus" />
      </button>
      <button aria-label={labels.zoomOut} onClick={() => handlers.onZoom(-1)}>
        <Icon name="minus" />
      </button>
      <button aria-label={labels.recenter} onClick={handlers.onRecenter}>
        <Icon name="locate" />
      </button>
    </div>,
  );
}

export async function addMapCredit(map: L.Map): Promise<void> {
  const { credit } = await fetchJson<TileSource>('/tiles/source');
  addControl(
    map,
    'bottomleft',
    <a class="map-credit" href={credit.url ?? undefined} target="_blank" rel="noreferrer">
      {credit.text}
    </a>,
  );
}
