import { pointToTile } from '@mapbox/tilebelt';
import fc from 'fast-check';

import { buildPath } from '../../../test/builders/buildRoute';
import { getBoundingBox } from '../geo/boundingBox';
import { getDestination } from '../geo/geometry';
import { FULL_ZOOM_RANGE } from './mapArea';
import {
  countTiles,
  iterateTileBatches,
  listBoxSpans,
  listCorridorSpans,
  listTiles,
} from './tileSpans';

const offsetM = fc.integer({ min: -4000, max: 4000 });
const vertices = fc.array(fc.record({ eastM: offsetM, northM: offsetM }), {
  minLength: 1,
  maxLength: 4,
});
const getKey = ({ z, x, y }) => `${z}/${x}/${y}`;

it('holds, once each, the tiles within the radius of a path at every zoom level', () => {
  fc.assert(
    fc.property(vertices, fc.nat(), fc.nat(359), (pathVertices, index, bearingDeg) => {
      const path = buildPath(pathVertices);
      const keys = listTiles(listCorridorSpans(path, 2000, FULL_ZOOM_RANGE)).map(getKey);
      const { lat, lon } = getDestination(path[index % path.length], 1995, bearingDeg);

      expect(new Set(keys).size).toBe(keys.length);
      for (let z = 10; z <= 16; z++) {
        const [x, y] = pointToTile(lon, lat, z);
        expect(keys).toContain(getKey({ z, x, y }));
      }
    }),
    { seed: 1, numRuns: 30 },
  );
});

it('needs far fewer tiles for a diagonal corridor than for its box', () => {
  const path = buildPath([{}, { eastM: 40_000, northM: 40_000 }]);

  expect(countTiles(listCorridorSpans(path, 2000, FULL_ZOOM_RANGE))).toBeLessThan(
    countTiles(listBoxSpans(getBoundingBox(path), FULL_ZOOM_RANGE)) / 3,
  );
});

it('splits spans into batches without losing a tile', () => {
  const spans = [
    { z: 16, x: 1, minY: 0, maxY: 4 },
    { z: 16, x: 2, minY: 7, maxY: 8 },
  ];

  expect([...iterateTileBatches(spans, 3)].map((batch) => batch.length)).toEqual([3, 3, 1]);
});
