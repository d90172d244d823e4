import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

import { buildClimbUpload } from '../../../test/builders/buildClimbUpload';
import {
  buildPassage,
  buildRecordUpload,
  buildTrackPoints,
  getClimbTime,
} from '../../../test/builders/buildRecordUpload';
import {
  createFinishedClimb,
  createNote,
  createRecord,
  putRecord,
} from '../../../test/createRecord';
import { createSignedInUser } from '../../../test/createSignedInUser';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { buildMediaUpload, sendChunk, uploadMedia } from '../../../test/uploadMedia';

const server = await setUpTestServer();
const owner = await createSignedInUser(server);
const otherUser = await createSignedInUser(server);

async function getOwnRecord(id) {
  return (await owner.http.get(`/records/mine/${id}`).expect(200)).body;
}

async function getTrack(id) {
  return (await owner.http.get(`/climbs/${id}/track-points`).expect(200)).body.points;
}

describe('the backup', () => {
  it('restores a draft with its media, notes and the length of its track', async () => {
    const fields = {
      state: 'draft',
      startedAt: getClimbTime(60),
      passages: [buildPassage(5, '山')],
    };
    const id = await createRecord(owner, fields);
    const mediaId = await uploadMedia(owner, { climbId: id });

    expect(await getOwnRecord(id)).toMatchObject({
      ...buildRecordUpload(fields),
      trackPointCount: 101,
      media: [{ id: mediaId, kind: 'photo' }],
      notes: [{ text: 'Water here' }],
    });
  });

  it('keeps the milliseconds and missing altitude of a track point', async () => {
    const points = [{ ...buildTrackPoints(1)[0], t: '2026-07-29T21:00:00.123Z', altM: null }];

    expect(await getTrack(await createRecord(owner, {}, points))).toEqual(points);
  });

  it('stores a repeated batch of track points once', async () => {
    const id = await createRecord(owner);

    await owner.http.post(`/climbs/${id}/track-points`).send({ points: buildTrackPoints(2000) });

    expect(await getTrack(id)).toHaveLength(2000);
  });

  it('stores overlapping batches that arrive together once', async () => {
    const id = await createFinishedClimb(owner);
    const points = buildTrackPoints(300);
    const sendBatch = (batch) =>
      owner.http.post(`/climbs/${id}/track-points`).send({ points: batch }).expect(204);

    await Promise.all([
      sendBatch(points.slice(0, 200)),
      sendBatch(points.slice(100)),
      sendBatch(points),
    ]);

    expect(await getTrack(id)).toEqual(points);
  });

  it('stores a point that one batch repeats once', async () => {
    const [point] = buildTrackPoints();

    expect(await getTrack(await createRecord(owner, {}, [point, point]))).toEqual([point]);
  });

  it('refuses more than 2,000 track points in one request', async () => {
    const id = await createFinishedClimb(owner);
    const points = buildTrackPoints(2001);

    const response = await owner.http.post(`/climbs/${id}/track-points`).send({ points });

    expect([response.status, response.body.message]).toEqual([400, expect.stringMatching(/2000/)]);
  });

  it("lists only the user's own records", async () => {
    const user = await createSignedInUser(server);
    const id = await createRecord(user, { visibility: 'private' });

    expect((await user.http.get('/records/mine')).body).toMatchObject({
      items: [{ id }],
      nextCursor: null,
    });
  });

  it('deletes a note', async () => {
    const id = await createRecord(owner);
    const [note] = (await getOwnRecord(id)).notes;

    await owner.http.delete(`/notes/${note.id}`).expect(204);

    expect((await getOwnRecord(id)).notes).toEqual([]);
  });
});

describe('a climb without a record', () => {
  async function listUnrecordedClimbs(user) {
    return (await user.http.get('/climbs/unrecorded').expect(200)).body.climbs;
  }

  it('is listed once another phone has finished it', async () => {
    const user = await createSignedInUser(server);
    const id = crypto.randomUUID();
    await user.http.put(`/climbs/${id}`).send(buildClimbUpload()).expect(200);
    const climbsWhileOpen = await listUnrecordedClimbs(user);

    const { endedAt } = (await user.http.post(`/climbs/${id}/finish`)).body;

    expect(climbsWhileOpen).toEqual([]);
    expect(await listUnrecordedClimbs(user)).toMatchObject([{ id, endedAt }]);
  });

  it("is not confused with a recorded climb, a deleted record or another user's climb", async () => {
    const user = await createSignedInUser(server);
    await createRecord(user);
    await user.http.delete(`/records/${await createRecord(user)}`);
    await createFinishedClimb(otherUser);

    expect(await listUnrecordedClimbs(user)).toEqual([]);
  });

  it('gives its track to its owner only', async () => {
    const trackPath = `/climbs/${await createFinishedClimb(owner)}/track-points`;
    await owner.http.post(trackPath).send({ points: buildTrackPoints() });

    expect((await owner.http.get(trackPath)).body.points).toEqual(buildTrackPoints());
    expect((await otherUser.http.get(trackPath)).status).toBe(404);
  });
});

describe('an upload that is older than the stored record', () => {
  it('does not make a private record public', async () => {
    const id = await createRecord(owner, { visibility: 'private' });

    await putRecord(owner, id, { title: 'Old', updatedAt: getClimbTime(150) });

    expect(await getOwnRecord(id)).toMatchObject({ title: 'A clear day', visibility: 'private' });
  });

  it('still makes a public record private', async () => {
    const id = await createRecord(owner);

    await putRecord(owner, id, { visibility: 'private', updatedAt: getClimbTime(150) });

    expect((await server.http.get(`/records/${id}`)).status).toBe(404);
  });
});

describe("the owner's signed media URL", async () => {
  const id = await createRecord(owner, { visibility: 'private' });
  await uploadMedia(owner, { climbId: id });
  await uploadMedia(owner, { climbId: id });
  const [item, otherItem] = (await getOwnRecord(id)).media;

  it('works without a bearer token', async () => {
    expect((await server.http.get(item.thumbnailUrl)).type).toBe('image/jpeg');
  });

  it('does not open another item', async () => {
    expect((await server.http.get(item.url.replace(item.id, otherItem.id))).status).toBe(404);
  });

  it('expires within two days', async () => {
    server.clock.advanceTime(2 * 86_400_000);

    expect((await server.http.get(item.url)).status).toBe(404);
  });
});

it("answers 404 to every write to another user's content, and changes nothing", async () => {
  const id = await createRecord(owner);
  const mediaId = await uploadMedia(owner, { climbId: id });
  const noteId = await createNote(owner, id);
  const otherClimbId = await createFinishedClimb(otherUser);
  const note = { text: 'Replaced', lat: null, lon: null, at: getClimbTime(1) };
  const before = await getOwnRecord(id);

  const responses = await Promise.all([
    otherUser.http.get(`/records/mine/${id}`),
    otherUser.http.put(`/records/${id}`).send(buildRecordUpload({ title: 'Replaced' })),
    otherUser.http.delete(`/records/${id}`),
    otherUser.http.post(`/climbs/${id}/track-points`).send({ points: buildTrackPoints(200) }),
    otherUser.http.put(`/notes/${noteId}`).send({ ...note, climbId: id }),
    otherUser.http.put(`/notes/${noteId}`).send({ ...note, climbId: otherClimbId }),
    otherUser.http.delete(`/notes/${noteId}`),
    sendChunk(otherUser, buildMediaUpload({ climbId: id })),
    sendChunk(otherUser, buildMediaUpload({ climbId: otherClimbId, remoteKey: mediaId })),
    otherUser.http.delete(`/media/${mediaId}`),
  ]);

  expect(new Set(responses.map((response) => response.status))).toEqual(new Set([404]));
  expect(await getOwnRecord(id)).toEqual(before);
});

describe('a deleted record', async () => {
  const user = await createSignedInUser(server);
  const id = await createRecord(user);
  await uploadMedia(user, { climbId: id });
  await user.http.delete(`/records/${id}`).expect(204);

  it('leaves no track, note or file', async () => {
    const rows = await server.dataSource.query(
      'SELECT FROM track_points WHERE climb_id = $1 UNION SELECT FROM notes WHERE climb_id = $1',
      [id],
    );

    expect(rows).toEqual([]);
    expect(await readdir(path.join(server.context.config.mediaDirectory, user.id))).toEqual([]);
  });

  it('is not restored by a late upload', async () => {
    expect((await user.http.put(`/records/${id}`).send(buildRecordUpload())).status).toBe(404);
  });

  it('is reported as deleted to its owner only', async () => {
    expect((await user.http.get(`/records/mine/${id}`)).body.code).toBe('record_deleted');
    expect((await otherUser.http.get(`/records/mine/${id}`)).body.code).toBe('not_found');
  });

  it('can be deleted again', async () => {
    expect((await user.http.delete(`/records/${id}`)).status).toBe(204);
  });
});
