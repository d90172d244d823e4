import { expect, it } from 'vitest';

import { buildPassage } from '../../../test/builders/buildRecordUpload';
import { buildVideo } from '../../../test/builders/buildVideo';
import { createNote, createRecord, putRecord } from '../../../test/createRecord';
import { createSignedInUser } from '../../../test/createSignedInUser';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { buildMediaUpload, sendChunk, sendThumbnail, uploadMedia } from '../../../test/uploadMedia';

const MARKUP = '"><script>alert(1)</script>';

const server = await setUpTestServer();
const user = await createSignedInUser(server);
const id = await createRecord(user, { passages: [buildPassage(50, '前穂高岳', 'Mae-Hotakadake')] });
const photoId = await uploadMedia(user, { climbId: id });

it('gives a record link-preview tags with absolute URLs', async () => {
  const { text } = await server.http.get(`/trips/${id}?lang=en`);

  expect(text).toContain('<meta property="og:title" content="A clear day"');
  expect(text).toContain('content="Aki · 30 Jul 2026 · day trip · 2.2 km · ↑100 m · 1:40"');
  expect(text).toContain(`content="https://shirube.test/media/${photoId}/thumbnail"`);
});

it.each([
  ['ja', ['通過時刻', '<span>前穂高岳</span>', 'GPXをダウンロード']],
  ['en', ['Passing times', '<span>Mae-Hotakadake</span>', 'Download GPX']],
])("renders a record in the browser's language, %s", async (language, phrases) => {
  const { text } = await server.http.get(`/trips/${id}`).set('Accept-Language', language);

  expect(phrases.filter((phrase) => !text.includes(phrase))).toEqual([]);
});

it("shows a video's thumbnail as its poster", async () => {
  const bytes = buildVideo(Buffer.alloc(4));
  const videoId = await uploadMedia(user, { climbId: id, kind: 'video', bytes });
  await sendThumbnail(user, videoId);

  const { text } = await server.http.get(`/trips/${id}`);

  expect(text).toContain(`<video src="/media/${videoId}" poster="/media/${videoId}/thumbnail"`);
});

it('gives no time to a photo that has no position', async () => {
  const climbId = await createRecord(user);
  const { lat, lon, ...upload } = buildMediaUpload({ climbId });
  await sendChunk(user, upload).expect(200);

  const { text } = await server.http.get(`/trips/${climbId}?lang=en`);

  expect(text).toMatch(/alt="Photo".*<figcaption class="caption"> *<\/figcaption>/);
});

it('lists the records that match a search', async () => {
  const match = await server.http.get('/trips').query({ q: '前穂', lang: 'en' });
  const mismatch = await server.http.get('/trips').query({ q: '富士', lang: 'en' });

  expect(match.text).toContain(`href="/trips/${id}?lang=en"`);
  expect(mismatch.text).toContain('No records found');
});

it('answers a mistyped link with a page', async () => {
  const response = await server.http.get('/trips/oops?lang=en');

  expect([response.status, response.type]).toEqual([404, 'text/html']);
});

it('renders a record that has no track', async () => {
  const response = await server.http.get(`/trips/${await createRecord(user, {}, [])}?lang=en`);

  expect(response.status).toBe(200);
  expect(response.text).not.toContain('Download GPX');
});

it("keeps markup in users' text as text", async () => {
  const author = await createSignedInUser(server, { displayName: MARKUP });
  const climbId = await createRecord(author);
  const captions = { [await uploadMedia(author, { climbId })]: MARKUP };
  await createNote(author, climbId, { text: MARKUP });
  const passages = [buildPassage(1, MARKUP, MARKUP)];
  await putRecord(author, climbId, { title: MARKUP, body: MARKUP, captions, passages });

  const pages = await Promise.all([
    server.http.get(`/trips/${climbId}`),
    server.http.get('/trips').query({ q: MARKUP }),
  ]);

  for (const { text } of pages) {
    expect(text).toContain('&lt;script>alert(1)');
    expect(text).not.toContain('<script>alert');
  }
});
