import fc from 'fast-check';

import { offsetCoordinate } from '../geo/geometry';
import { buildSharedTrack, MAX_SHARED_TRACK_POINT_COUNT } from './buildSharedTrack';

const ORIGIN = { lat: 36.25, lon: 137.64 };

function buildFix(seconds, northM, eastM = 0) {
  return { ...offsetCoordinate(ORIGIN, eastM, northM), at: seconds * 1000, accuracyM: 5 };
}

it('reduces a straight walk to its two ends', () => {
  const fixes = [0, 10, 20, 30].map((seconds) => buildFix(seconds, seconds));

  expect(buildSharedTrack(fixes, null).map((point) => point.at)).toEqual([0, 30_000]);
});

it('omits the fixes that the server has acknowledged', () => {
  const fixes = [0, 10, 20].map((seconds) => buildFix(seconds, seconds));

  expect(buildSharedTrack(fixes, 10_000)).toMatchObject([{ at: 20_000, isAfterGap: false }]);
});

it('keeps both sides of a gap and marks the later one', () => {
  const fixes = [10, 20, 900, 910].map((seconds) => buildFix(seconds, seconds));

  const gapFlags = buildSharedTrack(fixes, 0).map((point) => point.isAfterGap);

  expect(gapFlags).toEqual([false, false, true, false]);
});

it('fits any backlog in one request that ends at the newest fix', () => {
  const step = fc.record({
    seconds: fc.constantFrom(10, 10, 10, 10, 600),
    eastM: fc.integer({ min: -300, max: 300 }),
  });
  fc.assert(
    fc.property(fc.array(step, { minLength: 2500, maxLength: 8000, size: 'max' }), (steps) => {
      let seconds = 0;
      const fixes = steps.map((step, index) =>
        buildFix((seconds += step.seconds), index * 5, step.eastM),
      );

      const track = buildSharedTrack(fixes, null);

      expect(track.length).toBeLessThanOrEqual(MAX_SHARED_TRACK_POINT_COUNT);
      expect(track.at(-1).at).toBe(fixes.at(-1).at);
    }),
    { seed: 1, numRuns: 5 },
  );
});
