import fc from 'fast-check';

import { buildCoordinate } from '../../../test/builders/buildRoute';
import { MINUTE_MS } from '../time/instant';
import { findWalkingRange } from './findWalkingRange';

const buildWalk = (minutes) => ({ minutes, speedMPerS: 1 });
const buildDrive = (minutes) => ({ minutes, speedMPerS: 12 });
const buildRest = (minutes) => ({ minutes, speedMPerS: 0 });

/** Returns a northward track with a fix every 10 s, starting at instant 0. */
function buildTrack(stages) {
  let northM = 0;
  const speeds = stages.flatMap(({ minutes, speedMPerS }) => Array(minutes * 6).fill(speedMPerS));
  return [0, ...speeds].map((speedMPerS, index) => ({
    ...buildCoordinate(0, (northM += speedMPerS * 10)),
    t: index * 10_000,
  }));
}

function findKeptMinutes(track, endedAt = track.at(-1).t) {
  const range = findWalkingRange(track, { startedAt: 0, endedAt });
  return [Math.round(range.startedAt / MINUTE_MS), Math.round(range.endedAt / MINUTE_MS)];
}

it.each([
  ['keeps a walk with rests', [buildRest(10), buildWalk(60), buildRest(30)], [0, 100]],
  ['keeps a trail run', [buildWalk(30), { minutes: 30, speedMPerS: 4 }], [0, 60]],
  ['cuts the drive at both ends', [buildDrive(20), buildWalk(120), buildDrive(30)], [21, 139]],
  [
    'cuts the hours at home after the drive',
    [buildWalk(120), buildDrive(30), buildRest(300)],
    [0, 119],
  ],
  [
    'cuts a stop at a bath house',
    [buildWalk(120), buildDrive(5), buildWalk(3), buildRest(60), buildDrive(30)],
    [0, 119],
  ],
  [
    'cuts the walk from home to the station',
    [buildWalk(15), buildDrive(60), buildWalk(120)],
    [76, 195],
  ],
  ['keeps a ropeway between two walks', [buildWalk(30), buildDrive(4), buildWalk(120)], [0, 154]],
])('%s', (_, stages, expectedMinutes) => {
  expect(findKeptMinutes(buildTrack(stages))).toEqual(expectedMinutes);
});

it('does not mistake a GPS error near the end for a drive', () => {
  const track = buildTrack([buildWalk(60)]);
  track[340] = { ...track[340], lon: track[340].lon + 0.01 };

  expect(findKeptMinutes(track)).toEqual([0, 60]);
});

it('cuts a climb that was resumed at home, after a pause too long to show a speed', () => {
  const home = { ...buildCoordinate(0, 40_000), t: 600 * MINUTE_MS };

  expect(findKeptMinutes([...buildTrack([buildWalk(120)]), home])).toEqual([0, 119]);
});

it('cuts a long pause between the last fix and the finish', () => {
  expect(findKeptMinutes(buildTrack([buildWalk(120)]), 300 * MINUTE_MS)).toEqual([0, 120]);
});

it('keeps the whole climb when nothing was logged', () => {
  expect(findKeptMinutes([], 60 * MINUTE_MS)).toEqual([0, 60]);
});

it('returns an ordered range within the climb for any journey', () => {
  const stage = fc.record({
    minutes: fc.integer({ min: 1, max: 15 }),
    speedMPerS: fc.integer({ min: -20, max: 20 }),
  });
  const property = fc.property(fc.array(stage, { minLength: 1, maxLength: 6 }), (stages) => {
    const track = buildTrack(stages);
    const { startedAt, endedAt } = findWalkingRange(track, {
      startedAt: 0,
      endedAt: track.at(-1).t,
    });
    return startedAt >= 0 && startedAt <= endedAt && endedAt <= track.at(-1).t;
  });

  fc.assert(property, { seed: 1 });
});
