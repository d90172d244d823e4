import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getJapanTime } from '../../../test/createTestClock';
import { splitTrack } from './trackSegments';

function buildPoint(clockTime, lat, { isAfterGap = false, dayOffset = 0 } = {}) {
  return [Date.parse(getJapanTime(clockTime, dayOffset)), lat, 137, isAfterGap];
}

function listLatitudes(segments) {
  return segments.map(({ coordinates }) => coordinates.map(([lat]) => lat));
}

describe('splitTrack', () => {
  it('makes a gap a segment of its own', () => {
    const segments = splitTrack([
      buildPoint('06:00', 1),
      buildPoint('06:10', 2),
      buildPoint('08:00', 3, { isAfterGap: true }),
      buildPoint('08:10', 4),
    ]);

    expect(segments.map(({ isGap }) => isGap)).toEqual([false, true, false]);
    expect(listLatitudes(segments)[1]).toEqual([2, 3]);
  });

  it('splits at midnight in Japan, and not at midnight UTC', () => {
    const segments = splitTrack([
      buildPoint('08:00', 1),
      buildPoint('08:30', 2),
      buildPoint('23:59', 3),
      buildPoint('00:01', 4, { dayOffset: 1 }),
    ]);

    expect(listLatitudes(segments)).toEqual([
      [1, 2, 3],
      [3, 4],
    ]);
  });

  it('draws every step of any track exactly once', () => {
    const property = fc.property(fc.array(fc.boolean(), { minLength: 1 }), (gapFlags) => {
      const points = gapFlags.map((isAfterGap, index) => [index * 2e7, index, 137, isAfterGap]);

      const stepEnds = listLatitudes(splitTrack(points)).flatMap((segment) => segment.slice(1));

      expect(stepEnds).toEqual(points.slice(1).map(([, lat]) => lat));
    });

    fc.assert(property, { seed: 1 });
  });
});
