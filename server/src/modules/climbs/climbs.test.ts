import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { buildClimbUpload } from '../../../test/builders/buildClimbUpload';
import { createSignedInUser } from '../../../test/createSignedInUser';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { Climb } from './climb.entity';

const server = await setUpTestServer();
const ENDED_AT = '2026-07-31T20:50:00.000Z';

async function startClimb() {
  const user = await createSignedInUser(server);
  const id = randomUUID();
  const uploadClimb = (overrides = {}) =>
    user.http.put(`/climbs/${id}`).send(buildClimbUpload(overrides));
  await uploadClimb().expect(200);
  const readClimb = () => server.dataSource.manager.findOneByOrFail(Climb, { id });
  return { user, id, uploadClimb, readClimb };
}

describe('PUT /climbs/{id}', () => {
  it('stores one climb when the same upload arrives several times at once', async () => {
    const user = await createSignedInUser(server);
    const path = `/climbs/${randomUUID()}`;

    await Promise.all(
      [1, 2, 3].map(() => user.http.put(path).send(buildClimbUpload()).expect(200)),
    );

    expect(await server.dataSource.manager.countBy(Climb, { userId: user.id })).toBe(1);
  });

  it('ignores a revision that is older than the stored one', async () => {
    const { uploadClimb, readClimb } = await startClimb();
    await uploadClimb({ revision: 3, state: 'paused', distanceM: 900 });

    const response = await uploadClimb({ revision: 2, distanceM: 400 });

    expect(response.body).toEqual({ state: 'paused', endedAt: null });
    expect(await readClimb()).toMatchObject({ revision: 3, distanceM: 900 });
  });

  it('caps the end at the time of receipt', async () => {
    const { uploadClimb } = await startClimb();

    const response = await uploadClimb({ state: 'finished', endedAt: '2030-01-01T00:00:00Z' });

    expect(response.body.endedAt).toBe(server.clock.now().toISOString());
  });

  it('refuses a finished climb without an end', async () => {
    const { uploadClimb } = await startClimb();

    const response = await uploadClimb({ state: 'finished' });

    expect(response.body).toMatchObject({ code: 'validation_failed' });
  });

  it("answers 404 for another user's climb and leaves it unchanged", async () => {
    const { id, readClimb } = await startClimb();
    const otherUser = await createSignedInUser(server);

    await otherUser.http
      .put(`/climbs/${id}`)
      .send(buildClimbUpload({ revision: 9 }))
      .expect(404);

    expect((await readClimb()).revision).toBe(1);
  });
});

describe('GET /climbs/open', () => {
  it("lists only the user's unfinished climbs", async () => {
    await startClimb();
    const { user, id } = await startClimb();
    await user.http
      .put(`/climbs/${randomUUID()}`)
      .send(buildClimbUpload({ state: 'finished', endedAt: ENDED_AT }));

    const response = await user.http.get('/climbs/open');

    expect(response.body.climbs).toMatchObject([{ id, title: 'Mae-Hotaka via Dakesawa' }]);
  });
});

describe('POST /climbs/{id}/finish', () => {
  it('keeps the first end when it is repeated', async () => {
    const { user, id } = await startClimb();
    const first = await user.http.post(`/climbs/${id}/finish`);
    server.clock.advanceTime(60_000);

    const second = await user.http.post(`/climbs/${id}/finish`);

    expect(second.body).toEqual({ state: 'finished', endedAt: first.body.endedAt });
  });

  it('is not undone by a later upload from the recording phone', async () => {
    const { user, id, uploadClimb, readClimb } = await startClimb();
    await user.http.post(`/climbs/${id}/finish`);

    const response = await uploadClimb({ revision: 7, distanceM: 4000 });

    expect(response.body.state).toBe('finished');
    expect(await readClimb()).toMatchObject({ state: 'finished', distanceM: 4000 });
  });

  it("takes the recording phone's end when that is earlier", async () => {
    const { user, id, uploadClimb } = await startClimb();
    await user.http.post(`/climbs/${id}/finish`);

    const response = await uploadClimb({ revision: 2, state: 'finished', endedAt: ENDED_AT });

    expect(response.body.endedAt).toBe(ENDED_AT);
  });

  it("answers 404 for another user's climb and leaves it open", async () => {
    const { id, readClimb } = await startClimb();
    const otherUser = await createSignedInUser(server);

    await otherUser.http.post(`/climbs/${id}/finish`).expect(404);

    expect((await readClimb()).state).toBe('active');
  });
});
