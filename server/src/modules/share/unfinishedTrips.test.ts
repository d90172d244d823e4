import { beforeEach, describe, expect, it } from 'vitest';

import { createClimber } from '../../../test/createClimber';
import { getJapanTime } from '../../../test/createTestClock';
import { filePlan } from '../../../test/filePlan';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();

function fileNextWeeksPlan(climber) {
  return filePlan(climber, {
    title: 'Next week',
    editedAt: server.clock.now().toISOString(),
    startAt: getJapanTime('06:00', 7),
    plannedDescentAt: getJapanTime('16:00', 7),
  });
}

beforeEach(() => server.clock.setJapanTime('05:00'));

describe.each([
  ['an unfinished climb', (climber) => climber.uploadClimb({ title: 'Unfinished' })],
  ['a filed plan without a descent', (climber) => filePlan(climber, { title: 'Unfinished' })],
])('%s', (_, startTrip) => {
  it('stays when a plan that was filed in advance starts', async () => {
    const climber = await createClimber(server);
    await startTrip(climber);
    await fileNextWeeksPlan(climber);

    server.clock.setJapanTime('07:00', 7);

    expect((await climber.getWatchedClimb()).title).toBe('Unfinished');
  });

  it('is replaced by a plan that was written days after its descent time', async () => {
    const climber = await createClimber(server);
    await startTrip(climber);
    server.clock.setJapanTime('20:00', 4);
    await fileNextWeeksPlan(climber);

    server.clock.setJapanTime('07:00', 7);

    expect((await climber.getWatchedClimb()).title).toBe('Next week');
  });

  it('is replaced by the descent report of a plan that was filed in advance', async () => {
    const climber = await createClimber(server);
    await startTrip(climber);
    const plan = await fileNextWeeksPlan(climber);
    server.clock.setJapanTime('15:00', 7);

    await climber.http.post(`/plans/${plan.id}/descent`).expect(200);

    expect(await climber.getWatchedClimb()).toMatchObject({
      title: 'Next week',
      endedAt: getJapanTime('15:00', 7),
    });
  });

  it('does not return when the later plan has expired', async () => {
    const climber = await createClimber(server);
    await startTrip(climber);
    server.clock.setJapanTime('20:00', 4);
    const plan = await fileNextWeeksPlan(climber);
    server.clock.setJapanTime('15:00', 7);
    await climber.http.post(`/plans/${plan.id}/descent`).expect(200);

    server.clock.setJapanTime('15:00', 9);

    expect(await climber.getWatchedClimb()).toBeNull();
  });
});
