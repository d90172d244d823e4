import { createSeededNoise } from './createSeededNoise';
import { DEMO_AREA, type DemoPoint, listSegments } from './demoArea';
import { projectToPlane } from './projection';

const WARP_AMPLITUDE_M = 70;
const WARP_WAVELENGTH_M = 700;
/** Outside the demo area, its terrain fades into generic mountains over this distance. */
const BLEND_DISTANCE_M = 5000;

const noise = createSeededNoise('terrain');
const [WEST, SOUTH, EAST, NORTH] = DEMO_AREA.bbox;
const NORTH_WEST = projectToPlane({ lat: NORTH, lon: WEST });
const SOUTH_EAST = projectToPlane({ lat: SOUTH, lon: EAST });
const RIDGE_SEGMENTS = projectSegments(DEMO_AREA.ridges);
const VALLEY_SEGMENTS = projectSegments(DEMO_AREA.valleys);

/** Returns the elevation in metres, without detail finer than `sampleSpacingM` can show. */
export function sampleElevation(x: number, y: number, sampleSpacingM = 0): number {
  const outsideX = Math.max(NORTH_WEST.x - x, x - SOUTH_EAST.x, 0);
  const outsideY = Math.max(NORTH_WEST.y - y, y - SOUTH_EAST.y, 0);
  const ratio = Math.min(1, Math.hypot(outsideX, outsideY) / BLEND_DISTANCE_M);
  const genericWeight = ratio * ratio * (3 - 2 * ratio);
  const demoM = genericWeight < 1 ? sampleDemoArea(x, y, sampleSpacingM) : 0;
  const genericM = genericWeight > 0 ? sampleGenericMountains(x, y, sampleSpacingM) : 0;
  return demoM + (genericM - demoM) * genericWeight;
}

function sampleDemoArea(x: number, y: number, sampleSpacingM: number): number {
  const noiseX = x / WARP_WAVELENGTH_M;
  const noiseY = y / WARP_WAVELENGTH_M;
  const warpedX = x + WARP_AMPLITUDE_M * noise(noiseX, noiseY);
  const warpedY = y + WARP_AMPLITUDE_M * noise(noiseX + 50, noiseY + 50);
  const ridge = interpolateSegments(RIDGE_SEGMENTS, warpedX, warpedY);
  const valley = interpolateSegments(VALLEY_SEGMENTS, warpedX, warpedY);
  const ridgeRatio = valley.distanceM / (valley.distanceM + ridge.distanceM);
  return (
    valley.elevationM +
    (ridge.elevationM - valley.elevationM) * ridgeRatio ** 1.25 +
    600 * ridgeRatio * (1 - ridgeRatio) * sampleRidgedNoise(x, y, 1500, 4, sampleSpacingM)
  );
}

function sampleGenericMountains(x: number, y: number, sampleSpacingM: number): number {
  const baseM = 1750 + 450 * noise(x / 45_000 + 9, y / 45_000);
  return baseM + 1100 * sampleRidgedNoise(x, y, 20_000, 7, sampleSpacingM);
}

function sampleRidgedNoise(
  x: number,
  y: number,
  firstWavelengthM: number,
  octaveCount: number,
  sampleSpacingM: number,
): number {
  let sum = 0;
  let amplitude = 1;
  let wavelengthM = firstWavelengthM;
  for (let octave = 0; octave < octaveCount && wavelengthM > 4 * sampleSpacingM; octave++) {
    sum += amplitude * (0.35 - Math.abs(noise(x / wavelengthM, y / wavelengthM)));
    amplitude *= 0.42;
    wavelengthM /= 2.1;
  }
  return sum;
}

function projectSegments(lines: DemoPoint[][]) {
  return lines.flatMap(listSegments).map(([start, end]) => {
    const { x, y } = projectToPlane(start);
    const endPoint = projectToPlane(end);
    const deltaX = endPoint.x - x;
    const deltaY = endPoint.y - y;
    return {
      x,
      y,
      deltaX,
      deltaY,
      inverseSquaredLength: 1 / (deltaX * deltaX + deltaY * deltaY),
      elevationM: start.elevationM,
      riseM: end.elevationM - start.elevationM,
    };
  });
}

/** Weights each segment by the inverse sixth power of its distance. */
function interpolateSegments(segments: typeof RIDGE_SEGMENTS, x: number, y: number) {
  let weightSum = 0;
  let elevationSum = 0;
  for (const segment of segments) {
    const offsetX = x - segment.x;
    const offsetY = y - segment.y;
    const projection =
      (offsetX * segment.deltaX + offsetY * segment.deltaY) * segment.inverseSquaredLength;
    const ratio = projection < 0 ? 0 : projection > 1 ? 1 : projection;
    const distanceX = offsetX - ratio * segment.deltaX;
    const distanceY = offsetY - ratio * segment.deltaY;
    const squaredDistance = distanceX * distanceX + distanceY * distanceY + 25;
    const weight = 1 / (squaredDistance * squaredDistance * squaredDistance);
    weightSum += weight;
    elevationSum += weight * (segment.elevationM + ratio * segment.riseM);
  }
  return { elevationM: elevationSum / weightSum, distanceM: weightSum ** (-1 / 6) };
}
