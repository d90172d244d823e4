/**
 * Keeps about `maxCount` evenly spaced points, with both ends. For one part of a longer line,
 * `totalCount` is the point count of the whole line.
 */
export function sampleEvenly<Point>(
  points: Point[],
  maxCount: number,
  totalCount = points.length,
): Point[] {
  const stride = Math.ceil(totalCount / maxCount);
  return points.filter((_, index) => index % stride === 0 || index === points.length - 1);
}
