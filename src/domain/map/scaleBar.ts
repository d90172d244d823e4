import { calculateMetersPerPoint, type Camera } from './viewport';

/** Returns the longest distance of 1, 2 or 5 times a power of ten that fits in `maxWidthPt`. */
export function getScaleBar(
  camera: Camera,
  maxWidthPt: number,
): { distanceM: number; widthPt: number } {
  const metersPerPoint = calculateMetersPerPoint(camera);
  const maxDistanceM = maxWidthPt * metersPerPoint;
  const magnitudeM = 10 ** Math.floor(Math.log10(maxDistanceM));
  const factor = [5, 2].find((candidate) => candidate * magnitudeM <= maxDistanceM) ?? 1;
  return { distanceM: factor * magnitudeM, widthPt: (factor * magnitudeM) / metersPerPoint };
}
