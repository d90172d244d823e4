import { pointToTile } from '@mapbox/tilebelt';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { buildTrackPoints, getClimbTime } from '../../../test/builders/buildRecordUpload';
import { createRecord, putRecord } from '../../../test/createRecord';
import { createSignedInUser } from '../../../test/createSignedInUser';
import { setUpTestServer } from '../../../test/setUpTestServer';

const server = await setUpTestServer();
const user = await createSignedInUser(server);

/** Each test walks at a longitude of its own. */
function createRecordAt(lon, author = user) {
  const points = buildTrackPoints().map((point) => ({ ...point, lon }));
  return createRecord(author, {}, points);
}

async function loadTileAtStart(lon, z = 15) {
  const [x, y] = pointToTile(lon, 36.25, z);
  const response = await server.http.get(`/footprints/${z}/${x}/${y}.png`).expect(200);
  return sharp(response.body);
}

async function measureMeanAlpha(lon, z) {
  return (await (await loadTileAtStart(lon, z)).stats()).channels[3].mean;
}

it.each([9, 12, 16])('draws a public track in orange at zoom %i', async (z) => {
  await createRecordAt(130);

  const [red, green, blue] = (await (await loadTileAtStart(130, z)).flatten().stats()).channels;

  expect(red.mean).toBeGreaterThan(green.mean);
  expect(green.mean).toBeGreaterThan(blue.mean);
});

it('is denser where more people walked', async () => {
  await createRecordAt(131);
  const singleAlpha = await measureMeanAlpha(131);

  await Promise.all(
    [1, 2, 3].map(async () => createRecordAt(131, await createSignedInUser(server))),
  );

  expect(await measureMeanAlpha(131)).toBeGreaterThan(1.5 * singleAlpha);
});

it('is no denser where one person walked again', async () => {
  await createRecordAt(135);
  const singleAlpha = await measureMeanAlpha(135);

  await createRecordAt(135);

  expect(await measureMeanAlpha(135)).toBe(singleAlpha);
});

it.each([
  ['made private', 132, (id) => putRecord(user, id, { visibility: 'private' })],
  ['deleted', 133, (id) => user.http.delete(`/records/${id}`)],
  ['cut there', 134, (id) => putRecord(user, id, { startedAt: getClimbTime(60) })],
])('is transparent once the record is %s', async (_, lon, changeRecord) => {
  const id = await createRecordAt(lon);
  expect(await measureMeanAlpha(lon)).toBeGreaterThan(0);

  await changeRecord(id);

  expect(await measureMeanAlpha(lon)).toBe(0);
});
