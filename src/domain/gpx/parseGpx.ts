import { convert } from 'encoding-japanese';

import { getDistanceM } from '../geo/geometry';
import type { Waypoint } from '../route/landmarks';
import type { SourcePoint } from '../route/preparePath';
import { truncateText } from '../text/truncateText';
import type { Instant } from '../time/instant';
import { assertGpxSize, GpxError } from './gpxError';
import {
  getAttribute,
  getChildren,
  getChildText,
  parseGpxElement,
  type XmlElement,
} from './parseXml';

const MAX_TRACED_JOIN_M = 500;
const MAX_WAYPOINT_NAME_LENGTH = 120;
const MIN_ELEVATION_M = -500;
const MAX_ELEVATION_M = 9000;
/** Kashmir 3D, the most used GPX editor in Japan, writes these for an unknown elevation. */
const UNKNOWN_ELEVATIONS_M = [-1, -0.001];
/** Numbers that devices and editors assign, such as 001, #001, No. 5, AM0004 and WPT 12. */
const GENERATED_NAME_PATTERN =
  /^(?:#|no\.?|wpt?|rpt?|pt|(?:way ?)?point)?[\s_-]*\d+$|^[a-z]{1,4}\d{3,}$/i;
/** In an elevation such as 1,500, the comma can be a thousands separator. */
const AMBIGUOUS_COMMA_PATTERN = /^\d,\d{3}$/;
const TIME_ZONE_PATTERN = /(?:Z|[+-]\d\d:?\d\d)$/i;

export interface GpxPoint extends SourcePoint {
  at: Instant | null;
  name: string | null;
}

export interface Gpx {
  name: string | null;
  /** The path in the file, before downsampling. It holds at least two distinct points. */
  points: GpxPoint[];
  /** The points of the file that a person named. */
  waypoints: Waypoint[];
}

/** Accepts a decimal comma, which exporters write under a European locale. */
function parseDecimal(text: string | null): number {
  return text === null ? NaN : Number(text.replace(',', '.'));
}

function readElevationM(element: XmlElement): number | null {
  const text = getChildText(element, 'ele');
  if (text === null || AMBIGUOUS_COMMA_PATTERN.test(text)) return null;
  const elevationM = parseDecimal(text);
  const isPossible = elevationM >= MIN_ELEVATION_M && elevationM <= MAX_ELEVATION_M;
  return isPossible && !UNKNOWN_ELEVATIONS_M.includes(elevationM) ? elevationM : null;
}

function readTime(element: XmlElement): Instant | null {
  const text = getChildText(element, 'time');
  if (text === null) return null;
  // GPX times are UTC, but Date.parse reads a time without a zone as local.
  const at = Date.parse(TIME_ZONE_PATTERN.test(text) ? text : `${text}Z`);
  return Number.isNaN(at) ? null : at;
}

function readPoint(element: XmlElement): GpxPoint {
  const lat = parseDecimal(getAttribute(element, 'lat'));
  const lon = parseDecimal(getAttribute(element, 'lon'));
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    const cause = new RangeError(`lat and lon must be valid degrees, received ${lat} and ${lon}`);
    throw new GpxError('invalidCoordinate', { cause });
  }
  const name = getChildText(element, 'name');
  return { lat, lon, elevationM: readElevationM(element), at: readTime(element), name };
}

/** Receivers write 0, 0 until their first fix. */
function hasPosition({ lat, lon }: GpxPoint): boolean {
  return lat !== 0 || lon !== 0;
}

function joinSegments(segments: XmlElement[], pointTag: string): GpxPoint[] {
  const points: GpxPoint[] = [];
  for (const segment of segments) {
    const previous = points[points.length - 1];
    const segmentPoints = getChildren(segment, pointTag).map(readPoint).filter(hasPosition);
    segmentPoints.forEach((point, index) => {
      const isUntraced =
        index === 0 && previous && getDistanceM(previous, point) > MAX_TRACED_JOIN_M;
      points.push(isUntraced ? { ...point, isUntracedFromPrev: true } : point);
    });
  }
  return points;
}

function hasDistinctPoints(points: GpxPoint[]): boolean {
  return points.some(({ lat, lon }) => lat !== points[0]?.lat || lon !== points[0].lon);
}

function listNamedPoints(points: GpxPoint[]): Waypoint[] {
  return points.flatMap(({ lat, lon, name }) =>
    name === null || GENERATED_NAME_PATTERN.test(name)
      ? []
      : [{ lat, lon, name: truncateText(name, MAX_WAYPOINT_NAME_LENGTH) }],
  );
}

/** Reads the path of the first of `trk`, `rte` and `wpt` with two distinct points. Throws GpxError. */
export function parseGpx(bytes: Uint8Array): Gpx {
  assertGpxSize(bytes.length);
  const root = parseGpxElement(convert(bytes, { to: 'UNICODE', type: 'string' }));
  const tracks = getChildren(root, 'trk');
  const routes = getChildren(root, 'rte');
  const trackSegments = tracks.flatMap((track) => getChildren(track, 'trkseg'));
  const routePoints = joinSegments(routes, 'rtept');
  const waypoints = joinSegments([root], 'wpt');

  const points = [joinSegments(trackSegments, 'trkpt'), routePoints, waypoints].find(
    hasDistinctPoints,
  );
  if (!points) throw new GpxError('tooFewPoints');

  const names = [...getChildren(root, 'metadata'), root, ...tracks, ...routes].map((element) =>
    getChildText(element, 'name'),
  );
  return {
    name: names.find((name) => name !== null) ?? null,
    points,
    waypoints: listNamedPoints([...waypoints, ...routePoints]),
  };
}
