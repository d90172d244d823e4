import { expect, it } from 'vitest';

import { seedPlaces } from '../../../dev/seed/seedPlaces';
import {
  buildPassage,
  buildTrackPoints,
  getClimbTime,
} from '../../../test/builders/buildRecordUpload';
import { createRecord } from '../../../test/createRecord';
import { createSignedInUser } from '../../../test/createSignedInUser';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();
await seedPlaces(server.context);
const user = await createSignedInUser(server);

const summitTrack = buildTrackPoints(2).map((point) => ({ ...point, lat: 36.342, lon: 137.6476 }));
await createRecord(user, { title: 'Summit day', publishedAt: getClimbTime(300) }, summitTrack);
await createRecord(
  user,
  { title: '秋の山旅', passages: [buildPassage(1, '燕岳', 'Tsubakuro')] },
  [],
);
// These share one publication time, which paging must tell apart by id.
await Promise.all(Array.from({ length: 25 }, () => createRecord(user, { title: 'Walk' }, [])));

async function getPage(query) {
  return (await server.http.get('/records').query(query).expect(200)).body;
}

it.each([
  ['槍ケ岳', 'Summit day'],
  ['槍', 'Summit day'],
  ['やりがたけ', 'Summit day'],
  ['Mt. Yari', 'Summit day'],
  ['yari summit', 'Summit day'],
  ['燕', '秋の山旅'],
  ['tsubakuro', '秋の山旅'],
  ['山旅', '秋の山旅'],
])('finds by %s the record "%s"', async (q, title) => {
  expect((await getPage({ q })).items).toMatchObject([{ title, authorName: 'Aki' }]);
});

it.each(['富士山', 'yari 燕', '%'])('finds nothing for %s', async (q) => {
  expect(await getPage({ q })).toEqual({ items: [], nextCursor: null });
});

it('lists the newest record first', async () => {
  expect((await getPage({})).items[0].title).toBe('Summit day');
});

it.each([
  ['', 27],
  ['walk', 25],
])('pages through every match of "%s" once', async (q, recordCount) => {
  const firstPage = await getPage({ q });
  const secondPage = await getPage({ q, cursor: firstPage.nextCursor });

  const ids = [...firstPage.items, ...secondPage.items].map((item) => item.id);
  expect([ids.length, new Set(ids).size]).toEqual([recordCount, recordCount]);
  expect(secondPage.nextCursor).toBeNull();
});
