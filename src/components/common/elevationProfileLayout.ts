import { area, line } from 'd3-shape';

import { interpolateSeries } from '../../domain/geo/series';
import type { ElevationSample } from '../../domain/route/routeProfile';

const TICK_STEPS_M = [10, 20, 50, 100, 200, 500, 1000, 2000];
const MAX_TICK_COUNT = 4;
const MIN_ELEVATION_SPAN_M = 50;
const MAX_BUCKET_COUNT = 150;
/** The free space above and below the line, as a share of the elevation span. */
const VERTICAL_MARGIN = 0.08;

/** Keeps the lowest and highest point of each run of points, so no summit is flattened. */
function downsamplePoints(points: ElevationSample[]): ElevationSample[] {
  const bucketSize = Math.ceil(points.length / MAX_BUCKET_COUNT);
  const keptPoints = points.slice(0, 1);
  for (let index = 0; index < points.length; index += bucketSize) {
    const bucket = points.slice(index, index + bucketSize);
    const lowest = bucket.reduce((a, b) => (b.elevationM < a.elevationM ? b : a));
    const highest = bucket.reduce((a, b) => (b.elevationM > a.elevationM ? b : a));
    keptPoints.push(...bucket.filter((point) => point === lowest || point === highest));
  }
  return [...keptPoints, ...points.slice(-1)];
}

function listTicks(minM: number, maxM: number): number[] {
  const stepM = TICK_STEPS_M.find((step) => (maxM - minM) / step <= MAX_TICK_COUNT);
  if (stepM === undefined) return [];
  const firstIndex = Math.ceil(minM / stepM);
  const tickCount = Math.floor(maxM / stepM) - firstIndex + 1;
  return Array.from({ length: tickCount }, (_, index) => (firstIndex + index) * stepM);
}

/** Lays `points`, at least two and in order of distance, out in a `width` by `height` plot. */
export function layOutProfile(points: ElevationSample[], width: number, height: number) {
  const samples = downsamplePoints(points);
  const distances = samples.map((point) => point.distanceM);
  const elevations = samples.map((point) => point.elevationM);
  const lowestM = Math.min(...elevations);
  const highestM = Math.max(...elevations);
  const totalDistanceM = Math.max(...distances);
  const spanM = Math.max(highestM - lowestM, MIN_ELEVATION_SPAN_M) * (1 + 2 * VERTICAL_MARGIN);
  const floorM = (lowestM + highestM - spanM) / 2;

  const scaleX = (distanceM: number) => (distanceM / Math.max(totalDistanceM, 1)) * width;
  const scaleY = (elevationM: number) => height * (1 - (elevationM - floorM) / spanM);
  const getX = (point: ElevationSample) => scaleX(point.distanceM);
  const getY = (point: ElevationSample) => scaleY(point.elevationM);
  const buildArea = area<ElevationSample>(getX, height, getY);

  const interpolatePoint = (distanceM: number) => ({
    distanceM,
    elevationM: interpolateSeries(distances, elevations, distanceM),
  });

  return {
    lowestM,
    highestM,
    totalDistanceM,
    ticks: listTicks(floorM, floorM + spanM).map((valueM) => ({ valueM, y: scaleY(valueM) })),
    linePath: line(getX, getY)(samples) ?? '',
    areaPath: buildArea(samples) ?? '',
    /** Returns the filled area between two distances, and the position of its end. */
    getSection(startM: number, endM: number) {
      const end = interpolatePoint(endM);
      const inner = samples.filter(({ distanceM }) => distanceM > startM && distanceM < endM);
      const areaPath = buildArea([interpolatePoint(startM), ...inner, end]) ?? '';
      return { areaPath, endX: getX(end), endY: getY(end) };
    },
  };
}
