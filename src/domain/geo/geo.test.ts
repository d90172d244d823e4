import { nearestPointOnLine } from '@turf/nearest-point-on-line';
import fc from 'fast-check';

import { buildCoordinate, ORIGIN } from '../../../test/builders/buildRoute';
import { containsCoordinate, expandBoundingBox, getBoundingBox } from './boundingBox';
import { getBearingDeg, getDestination, getDistanceM } from './geometry';
import { findNearestProjection, findProjectionsWithin } from './pathProjection';
import { interpolateSeries } from './series';
import { simplifyPath } from './simplifyPath';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 100 };
const offsetsM = fc.integer({ min: -3000, max: 3000 });
const coordinates = fc.tuple(offsetsM, offsetsM).map((offset) => buildCoordinate(...offset));
const paths = fc.array(coordinates, { minLength: 2, maxLength: 40, size: 'max' });

it('measures a minute of latitude as 1,849 m at 36 degrees north', () => {
  expect(getDistanceM({ lat: 36, lon: 138 }, { lat: 36 + 1 / 60, lon: 138 })).toBeCloseTo(1849, 0);
});

it('finds a destination at the given distance and bearing', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 10, max: 5000 }),
      fc.integer({ min: 1, max: 359 }),
      (distanceM, bearingDeg) => {
        const destination = getDestination(ORIGIN, distanceM, bearingDeg);

        expect(getDistanceM(ORIGIN, destination) / distanceM).toBeCloseTo(1, 3);
        expect(getBearingDeg(ORIGIN, destination)).toBeCloseTo(bearingDeg, 1);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

it('bounds every coordinate', () => {
  fc.assert(
    fc.property(paths, (path) =>
      path.every((point) => containsCoordinate(getBoundingBox(path), point)),
    ),
    PROPERTY_OPTIONS,
  );
});

it('expands a bounding box by a margin in metres', () => {
  const bbox = expandBoundingBox(getBoundingBox([ORIGIN]), 100);

  expect(containsCoordinate(bbox, buildCoordinate(99, -99))).toBe(true);
  expect(containsCoordinate(bbox, buildCoordinate(101, 0))).toBe(false);
});

it('refuses to bound no coordinates', () => {
  expect(() => getBoundingBox([])).toThrow(RangeError);
});

it('finds the same distance to a path as turf', () => {
  fc.assert(
    fc.property(paths, coordinates, (path, coordinate) => {
      const line = { type: 'LineString', coordinates: path.map(({ lat, lon }) => [lon, lat]) };
      const turfPoint = nearestPointOnLine(line, [coordinate.lon, coordinate.lat], {
        units: 'meters',
      });

      const { crossTrackDistanceM } = findNearestProjection(path, coordinate);

      // turf measures great circles on a sphere.
      const toleranceM = 2 + crossTrackDistanceM * 0.005;
      expect(Math.abs(crossTrackDistanceM - turfPoint.properties.dist)).toBeLessThan(toleranceM);
    }),
    PROPERTY_OPTIONS,
  );
});

it('projects onto each pass of a path that doubles back', () => {
  const path = [buildCoordinate(), buildCoordinate(0, 1000), buildCoordinate()];

  const projections = findProjectionsWithin(path, buildCoordinate(30, 200), 100);

  expect(projections.map((projection) => Math.round(projection.alongTrackDistanceM))).toEqual([
    200, 1800,
  ]);
});

it('keeps a simplified path within the tolerance, with both ends', () => {
  fc.assert(
    fc.property(paths, (path) => {
      const simplifiedPath = simplifyPath(path, 500);

      expect([simplifiedPath[0], simplifiedPath.at(-1)]).toEqual([path[0], path.at(-1)]);
      for (const point of path) {
        expect(findNearestProjection(simplifiedPath, point).crossTrackDistanceM).toBeLessThan(501);
      }
    }),
    PROPERTY_OPTIONS,
  );
});

it('interpolates a series, and clamps outside it', () => {
  const outputs = [-5, 5, 10, 20, 99].map((input) =>
    interpolateSeries([0, 10, 10, 30], [0, 1, 2, 4], input),
  );

  expect(outputs).toEqual([0, 0.5, 2, 3, 4]);
});
