import { describe, expect, it } from 'vitest';

import {
  buildPassage,
  buildTrackPoints,
  getClimbTime,
} from '../../../test/builders/buildRecordUpload';
import { createNote, createRecord, putRecord } from '../../../test/createRecord';
import { createSignedInUser } from '../../../test/createSignedInUser';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { uploadMedia } from '../../../test/uploadMedia';

const server = await setUpTestServer();
const owner = await createSignedInUser(server);
const otherUser = await createSignedInUser(server);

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
