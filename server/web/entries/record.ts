import '../records/record.css';

import * as L from 'leaflet';

import { createTrailMap } from '../common/createTrailMap';
import { PIN_RADIUS_PX } from '../common/layOutPins';
import { readPageData } from '../common/readPageData';
import type { PhotoPin } from '../records/buildRecordGeometry';
import { openPhotoViewer } from '../records/openPhotoViewer';
import type { RecordPageData } from '../records/renderRecordPage';

const PHOTO_PIN_SIZE_PX = 30;

const { language, scene, photoPins } = readPageData<RecordPageData>().data;

function addPhotoPin(map: L.Map, { id, lat, lon }: PhotoPin): void {
  const link = document.querySelector<HTMLAnchorElement>(`#photo-${id}`);
  const image = link?.querySelector('img');
  if (!link || !image) return;
  const icon = L.icon({
    iconUrl: image.src,
    className: 'photo-pin',
    iconSize: [PHOTO_PIN_SIZE_PX, PHOTO_PIN_SIZE_PX],
    // Above its position, because most photos are taken at a place that has a pin of its own.
    iconAnchor: [PHOTO_PIN_SIZE_PX / 2, PHOTO_PIN_SIZE_PX + PIN_RADIUS_PX],
  });
  // Place pins and their labels stay above photos.
  L.marker([lat, lon], { icon, alt: image.alt, zIndexOffset: -1000, keyboard: false })
    .on('click', () => openPhotoViewer(link, language))
    .addTo(map);
}

for (const link of document.querySelectorAll<HTMLAnchorElement>('.media a')) {
  link.addEventListener('click', (event) => {
    event.preventDefault();
    openPhotoViewer(link, language);
  });
}

const mapElement = document.getElementById('map');
if (mapElement) {
  const { leafletMap, showScene } = createTrailMap(mapElement, language);
  for (const pin of photoPins) addPhotoPin(leafletMap, pin);
  showScene(scene);
}
