import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { describe, expect, it } from 'vitest';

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

describe('the backup', () => {
  it('restores a draft with its whole track, media and notes', async () => {
    const fields = {
      state: 'draft',
      startedAt: getClimbTime(60),
      passages: [buildPassage(5, '山')],
    };
    const id = await createRecord(owner, fields);
    const mediaId = await uploadMedia(owner, { climbId: id });

    expect(await getOwnRecord(id)).toMatchObject({
      ...buildRecordUpload(fields),
      track: buildTrackPoints(),
      media: [{ id: mediaId, kind: 'photo' }],
      notes: [{ text: 'Water here' }],
    });
  });

  it('keeps the milliseconds and missing altitude of a track point', async () => {
    const points = [{ ...buildTrackPoints(1)[0], t: '2026-07-29T21:00:00.123Z', altM: null }];

    expect((await getOwnRecord(await createRecord(owner, {}, points))).track).toEqual(points);
  });

  it('stores a repeated batch of track points once', async () => {
    const id = await createRecord(owner);

    await owner.http.post(`/climbs/${id}/track-points`).send({ points: buildTrackPoints(2000) });

    expect((await getOwnRecord(id)).track).toHaveLength(2000);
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

describe.each([
  ['a private record', { visibility: 'private' }],
  ['a draft', { state: 'draft' }],
])('%s', async (_, fields) => {
  const id = await createRecord(owner);
  const mediaId = await uploadMedia(owner, { climbId: id });
  await putRecord(owner, id, fields);

  it.each([
    '/records/ID',
    '/records/ID/track.gpx',
    '/trips/ID',
    '/media/MEDIA',
    '/media/MEDIA/thumbnail',
  ])('answers 404 at %s to other users and visitors', async (template) => {
    const url = template.replace('ID', id).replace('MEDIA', mediaId);

    const responses = await Promise.all([otherUser.http.get(url), server.http.get(url)]);

    expect(responses.map((response) => response.status)).toEqual([404, 404]);
  });

  it('is absent from the public list', async () => {
    expect((await server.http.get('/records')).text).not.toContain(id);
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

describe('a public record with cut ends', async () => {
  const id = await createRecord(owner);
  const keptId = await uploadMedia(owner, { climbId: id });
  const cutId = await uploadMedia(owner, { climbId: id, takenAt: getClimbTime(95) });
  await createNote(owner, id, { text: 'Secret note', at: getClimbTime(5) });
  await putRecord(owner, id, {
    startedAt: getClimbTime(20),
    endedAt: getClimbTime(80),
    altitudeOffsetM: -40,
    coverMediaId: cutId,
    captions: { [keptId]: 'The summit', [cutId]: 'Secret caption' },
    passages: [buildPassage(50, '前穂高岳'), buildPassage(99, 'Secret place')],
  });
  const record = (await server.http.get(`/records/${id}`)).body;

  it('has only the kept track, at sea level', () => {
    expect([record.track[0], record.track.at(-1)]).toEqual([
      { t: getClimbTime(20), lat: 36.254, lon: 137.65, altM: 1480 },
      { t: getClimbTime(80), lat: 36.266, lon: 137.65, altM: 1540 },
    ]);
  });

  it('replaces a cut cover with a kept photo', () => {
    expect(record).toMatchObject({ coverMediaId: keptId, media: [{ caption: 'The summit' }] });
  });

  it('serves only the kept photo', async () => {
    expect((await server.http.get(`/media/${keptId}`)).status).toBe(200);
    expect((await server.http.get(`/media/${cutId}`)).status).toBe(404);
  });

  it.each(['/records', '/records/ID', '/records/ID/track.gpx', '/trips', '/trips/ID'])(
    'shows nothing cut and nothing of the account at %s',
    async (template) => {
      const response = await server.http.get(template.replace('ID', id)).responseType('blob');

      const privateValues = ['Secret', cutId, '36.269', owner.id, '@example.com', owner.sharePath];
      expect(response.status).toBe(200);
      expect(privateValues.filter((value) => response.body.includes(value))).toEqual([]);
    },
  );

  it('is not found by a cut place', async () => {
    expect((await server.http.get('/records?q=secret')).body.items).toEqual([]);
  });
});

it('publishes track points that arrive after the record', async () => {
  const id = await createRecord(owner, {}, []);

  await owner.http.post(`/climbs/${id}/track-points`).send({ points: buildTrackPoints() });

  expect((await server.http.get(`/records/${id}`)).body.track).toHaveLength(101);
});

it('downloads GPX in which markup stays text', async () => {
  const id = await createRecord(owner, {
    title: '槍 <b>&\u0007"',
    passages: [buildPassage(0, '槍')],
  });

  const response = await server.http.get(`/records/${id}/track.gpx`).responseType('blob');

  const gpx = String(response.body);
  expect(gpx).toContain('<name>槍 &lt;b>&amp; &quot;</name>');
  expect(gpx).toContain(`<trkpt lat="36.25" lon="137.65"><ele>1500</ele><time>${getClimbTime(0)}`);
  expect(response.headers['content-disposition']).toContain(encodeURIComponent('槍-b'));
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

  it('is not brought back by a late upload', async () => {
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
