import { formatIsoInstant } from '../../src/domain/time/instant';
import { buildRoute } from './buildRoute';

/** Returns one `trkpt`, `rtept` or `wpt` element. Fixes and path points both fit. */
export function buildGpxPoint(tag, { lat, lon, altitudeM, elevationM = altitudeM, at, name }) {
  const children = [
    typeof elevationM === 'number' && `<ele>${elevationM.toFixed(1)}</ele>`,
    typeof at === 'number' && `<time>${formatIsoInstant(at)}</time>`,
    name && `<name>${name}</name>`,
  ];
  return `<${tag} lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}">${children.filter(Boolean).join('')}</${tag}>\n`;
}

export function buildGpxDocument(body) {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Test" xmlns="http://www.topografix.com/GPX/1/1">
${body}</gpx>
`;
}

/** Returns the text of a GPX file with one track. */
export function buildGpx({ name = 'Test track', points = buildRoute().path, waypoints = [] } = {}) {
  const waypointElements = waypoints.map((waypoint) => buildGpxPoint('wpt', waypoint)).join('');
  const pointElements = points.map((point) => buildGpxPoint('trkpt', point)).join('');
  return buildGpxDocument(
    `${waypointElements}<trk><name>${name}</name><trkseg>\n${pointElements}</trkseg></trk>\n`,
  );
}
