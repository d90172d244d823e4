import { expect, it } from 'vitest';

import { buildWatchedClimb } from '../../test/builders/buildWatchedClimb';
import { getJapanTime } from '../../test/createTestClock';
import { buildMapScene } from './buildMapScene';

it('dims earlier days and breaks the line at gaps', () => {
  const trackSegments = [
    { endedAt: getJapanTime('15:00', -1), isGap: false, coordinates: [] },
    { endedAt: getJapanTime('06:00'), isGap: true, coordinates: [] },
  ];

  const { lines } = buildMapScene(
    buildWatchedClimb({ trackSegments }),
    Date.parse(getJapanTime('09:00')),
  );

  expect(lines).toMatchObject([
    { kind: 'route', isUncertain: false },
    { kind: 'earlierTrack', isUncertain: false },
    { kind: 'track', isUncertain: true },
  ]);
});
