import { convert } from 'encoding-japanese';

import { getDistanceM } from '../geo/geometry';
import type { Waypoint } from '../route/landmarks';
import type { SourcePoint } from '../route/preparePath';
import { truncateText } from '../text/truncateText';
import type { Instant } from '../time/instant';
import { findOutliers } from './findOutliers';
import { assertGpxSize, GpxError } from './gpxError';
import {
  getAttribute,
  getChildren,
  getChildText,
  getPointTexts,
  getTrackPointTexts,
  parseGpxElement,
  type PointTexts,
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
  /** Null for a track point, whose name is not read. */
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

function parseElevationM(text: string | null): number | null {
  if (text === null || AMBIGUOUS_COMMA_PATTERN.test(text)) return null;
  const elevationM = parseDecimal(text);
  const isPossible = elevationM >= MIN_ELEVATION_M && elevationM <= MAX_ELEVATION_M;
  return isPossible && !UNKNOWN_ELEVATIONS_M.includes(elevationM) ? elevationM : null;
}

function parseTime(text: string | null): Instant | null {
  if (text === null) return null;
  // GPX times are UTC, but Date.parse reads a time without a zone as local.
  const at = Date.parse(TIME_ZONE_PATTERN.test(text) ? text : `${text}Z`);
  return Number.isNaN(at) ? null : at;
}

function readPoint(element: XmlElement, { elevation, time, name }: PointTexts): GpxPoint {
  const lat = parseDecimal(getAttribute(element, 'lat'));
  const lon = parseDecimal(getAttribute(element, 'lon'));
  if (!(Math.abs(lat) <= 90 && Math.abs(lon) <= 180)) {
    const cause = new RangeError(`lat and lon must be valid degrees, received ${lat} and ${lon}`);
    throw new GpxError('invalidCoordinate', { cause });
  }
  return { lat, lon, elevationM: parseElevationM(elevation), at: parseTime(time), name };
}

/** Receivers write 0, 0 until their first fix. */
function hasPosition({ lat, lon }: GpxPoint): boolean {
  return lat !== 0 || lon !== 0;
}

function readSegments(segments: XmlElement[], pointTag: 'trkpt' | 'rtept' | 'wpt'): GpxPoint[][] {
  const getTexts = pointTag === 'trkpt' ? getTrackPointTexts : getPointTexts;
  return segments.map((segment) =>
    getChildren(segment, pointTag)
      .map((element) => readPoint(element, getTexts(element)))
      .filter(hasPosition),
  );
}

/** An outlier of a recording is a GPS error. Any other may be a stop of the route, so it throws. */
function removeOutliers(segments: GpxPoint[][], isTrack: boolean): GpxPoint[][] {
  const outliers = new Set(findOutliers(segments.flat()));
  for (const coordinate of outliers) {
    if (!isTrack || coordinate.at === null) throw new GpxError('outlierPoint', { coordinate });
  }
  return segments.map((segment) => segment.filter((point) => !outliers.has(point)));
}

function joinSegments(segments: GpxPoint[][]): GpxPoint[] {
  const points: GpxPoint[] = [];
  for (const segment of segments) {
    const previous = points.at(-1);
    segment.forEach((point, index) => {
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
  const trackElements = tracks.flatMap((track) => getChildren(track, 'trkseg'));
  const trackSegments = readSegments(trackElements, 'trkpt');
  const routeSegments = readSegments(routes, 'rtept');
  const waypointSegments = readSegments([root], 'wpt');

  const pathSegments = [trackSegments, routeSegments, waypointSegments].find((segments) =>
    hasDistinctPoints(segments.flat()),
  );
  const points = joinSegments(removeOutliers(pathSegments ?? [], pathSegments === trackSegments));
  if (!hasDistinctPoints(points)) throw new GpxError('tooFewPoints');

  const names = [...getChildren(root, 'metadata'), root, ...tracks, ...routes].map((element) =>
    getChildText(element, 'name'),
  );
  return {
    name: names.find((name) => name !== null) ?? null,
    points,
    waypoints: listNamedPoints([...waypointSegments, ...routeSegments].flat()),
  };
}
