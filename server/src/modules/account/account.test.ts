import { describe, expect, it } from 'vitest';

import { createClimber } from '../../../test/createClimber';
import { createSignedInUser } from '../../../test/createSignedInUser';
import { getJapanTime } from '../../../test/createTestClock';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();

describe('GET /account', () => {
  it('reports the weather entitlement only until it expires', async () => {
    const now = server.clock.now().getTime();

    const users = await Promise.all(
      [now + 1, now].map((time) =>
        createSignedInUser(server, { weatherEntitledUntil: new Date(time) }),
      ),
    );

    const responses = await Promise.all(users.map((user) => user.http.get('/account')));
    expect(responses.map(({ body }) => body.weatherEntitled)).toEqual([true, false]);
  });
});

describe('PATCH /account', () => {
  it('trims the name and changes nothing else', async () => {
    const user = await createSignedInUser(server);

    const { body } = await user.http
      .patch('/account')
      .send({ displayName: '　あき ', adsRemoved: true });

    expect(body).toMatchObject({ displayName: 'あき', adsRemoved: false });
  });

  it.each(['', '   ', 'a'.repeat(51), 'a\0'])('refuses the name %j', async (displayName) => {
    const user = await createSignedInUser(server);

    const { body } = await user.http.patch('/account').send({ displayName });

    expect(body.code).toBe('validation_failed');
  });
});

describe('PUT /account/sharing', () => {
  it('keeps a later change of the switch, and still takes the interval', async () => {
    const climber = await createClimber(server);
    await climber.setSharing(false, getJapanTime('05:30'));

    const { body } = await climber.http
      .put('/account/sharing')
      .send({ shareEnabled: true, shareIntervalMin: 15, changedAt: getJapanTime('05:00') });

    expect(body).toMatchObject({ shareEnabled: false, shareIntervalMin: 15 });
  });

  it('can be turned off after a phone with a fast clock turned it on', async () => {
    const climber = await createClimber(server);
    await climber.setSharing(true, '2040-01-01T00:00:00Z');

    const { body } = await climber.setSharing(false);

    expect(body.shareEnabled).toBe(false);
  });

  it('refuses an interval other than 5, 10 or 15 minutes', async () => {
    const user = await createSignedInUser(server);

    const { body } = await user.http
      .put('/account/sharing')
      .send({ shareEnabled: true, shareIntervalMin: 1, changedAt: getJapanTime('05:00') });

    expect(body.code).toBe('validation_failed');
  });
});
