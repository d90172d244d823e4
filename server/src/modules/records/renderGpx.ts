import { h as createElement } from 'preact';
import { renderToString } from 'preact-render-to-string';

import type { Coordinate } from '../../geo/coordinate';
import type { PublicRecord } from './recordSchemas';

const GPX_ATTRIBUTES = {
  version: '1.1',
  creator: 'Shirube',
  xmlns: 'http://www.topografix.com/GPX/1/1',
};

/** XML 1.0 cannot represent most of these, even escaped. */
const CONTROL_CHARACTER_PATTERN = /[\p{Control}\uFFFE\uFFFF]/gu;

/** Renders GPX 1.1, with a waypoint for each named place that the climber passed. */
export function renderGpx({ title, passages, track }: PublicRecord): string {
  const waypoints = passages
    .filter((passage) => passage.name)
    .map(({ elevationM, at, name, ...passage }) =>
      createPoint('wpt', passage, { ele: elevationM, time: at, name }),
    );
  const trackPoints = track.map((point) =>
    createPoint('trkpt', point, { ele: point.altM, time: point.t }),
  );
  const gpx = createElement(
    'gpx',
    GPX_ATTRIBUTES,
    createElement('metadata', null, createFields({ name: title })),
    waypoints,
    createElement(
      'trk',
      null,
      createFields({ name: title }),
      createElement('trkseg', null, trackPoints),
    ),
  );
  return `<?xml version="1.0" encoding="UTF-8"?>\n${renderToString(gpx)}\n`;
}

type Fields = Record<string, string | number | null>;

function createPoint(tagName: string, { lat, lon }: Coordinate, fields: Fields) {
  return createElement(tagName, { lat, lon }, createFields(fields));
}

function createFields(fields: Fields) {
  return Object.entries(fields)
    .filter(([, value]) => value !== null)
    .map(([tagName, value]) =>
      createElement(tagName, null, String(value).replace(CONTROL_CHARACTER_PATTERN, ' ')),
    );
}
