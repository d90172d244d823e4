import { randomBytes } from 'node:crypto';
import { readdir, rename, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';

import fc from 'fast-check';
import sharp from 'sharp';
import supertest from 'supertest';
import { describe, expect, it, vi } from 'vitest';

import { buildClimbUpload } from '../../../test/builders/buildClimbUpload';
import { buildVideo, VIDEO_LOCATION } from '../../../test/builders/buildVideo';
import { createFinishedClimb } from '../../../test/createRecord';
import { createSignedInUser } from '../../../test/createSignedInUser';
import { setUpTestServer } from '../../../test/setUpTestServer';
import { startTestServer } from '../../../test/startTestServer';
import { buildMediaUpload, sendChunk, sendThumbnail, uploadMedia } from '../../../test/uploadMedia';
import { deleteOrphanedChunks } from './chunkFiles';
import { deleteAbandonedUploads } from './mediaService';

vi.mock('node:fs/promises', async (importOriginal) => {
  const original = await importOriginal();
  return { ...original, writeFile: vi.fn(original.writeFile) };
});

const FRAMES = randomBytes(4000);
const VIDEO = buildVideo(FRAMES);
const GPS_EXIF = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '36/1 16/1 55/1' } };

const writeToDisk = writeFile.getMockImplementation();
const server = await setUpTestServer();
const user = await createSignedInUser(server, { shareEnabled: true });
const climbId = await createFinishedClimb(user);

function buildVideoUpload(bytes = VIDEO) {
  return buildMediaUpload({ climbId, kind: 'video', bytes });
}

function createImage() {
  return sharp({ create: { width: 2000, height: 1000, channels: 3, background: 'teal' } });
}

async function downloadMedia(id, suffix = '') {
  return (await user.http.get(`/media/${id}${suffix}`).responseType('blob').expect(200)).body;
}

async function listFiles(id) {
  const fileNames = await readdir(path.join(server.context.config.mediaDirectory, user.id));
  return fileNames.filter((fileName) => fileName.startsWith(id));
}

describe('resuming', () => {
  it.each([1000, 2000, 3000, 4000])('gives identical bytes after a cut at %i', async (cutBytes) => {
    const upload = buildVideoUpload();
    for (let offset = 0; offset < cutBytes; offset += 1000) {
      await sendChunk(user, upload, offset, offset + 1000);
    }

    const { receivedBytes } = (await sendChunk(user, upload, 0, 1000)).body;
    const status = (await sendChunk(user, upload, receivedBytes)).body;

    expect(receivedBytes).toBe(cutBytes);
    expect(status).toEqual({ receivedBytes: VIDEO.length, isComplete: true });
    expect(await downloadMedia(upload.remoteKey)).toEqual(VIDEO);
  });

  it('writes a chunk once when its retry arrives at the same time', async () => {
    const upload = buildVideoUpload();

    const responses = await Promise.all([1, 2, 3].map(() => sendChunk(user, upload, 0, 1000)));

    expect(responses.map((response) => response.body.receivedBytes)).toEqual([1000, 1000, 1000]);
  });

  it('ignores a chunk beyond the received bytes', async () => {
    const response = await sendChunk(user, buildVideoUpload(), 2000);

    expect(response.body).toEqual({ receivedBytes: 0, isComplete: false });
  });

  it('answers a repeated last chunk as complete', async () => {
    const upload = buildVideoUpload();
    await sendChunk(user, upload);

    expect((await sendChunk(user, upload, 4000)).body.isComplete).toBe(true);
  });

  it('continues an upload that a stopped server process began', async () => {
    const upload = buildVideoUpload();
    const { environment, clock } = server;
    const other = await startTestServer(environment.DATABASE_URL, { environment, clock });
    const http = supertest.agent(other.url).auth(user.sessionToken, { type: 'bearer' });
    await sendChunk({ http }, upload, 0, 1500);
    await other.stop();

    await sendChunk(user, upload, 1500);

    expect(await downloadMedia(upload.remoteKey)).toEqual(VIDEO);
  });

  it('loses nothing when the disk fills in the middle of a chunk', async () => {
    const savedId = await uploadMedia(user, buildVideoUpload());
    const upload = buildVideoUpload();
    await sendChunk(user, upload, 0, 1000);
    writeFile.mockImplementationOnce(async (filePath, chunk, options) => {
      await writeToDisk(filePath, (await buffer(chunk)).subarray(0, 300), options);
      throw Object.assign(new Error('no space left on device'), { code: 'ENOSPC' });
    });

    const failure = await sendChunk(user, upload, 1000);
    const { receivedBytes } = (await sendChunk(user, upload, 1000)).body;
    await sendChunk(user, upload, receivedBytes);

    expect([failure.status, failure.body.code, receivedBytes]).toEqual([507, 'storage_full', 1300]);
    expect(await downloadMedia(upload.remoteKey)).toEqual(VIDEO);
    expect(await downloadMedia(savedId)).toEqual(VIDEO);
  });
});

describe('chunk files', () => {
  const { chunkDirectory } = server.context.config;

  it.each([
    ['accepted', {}],
    ['invalid', { sizeBytes: 10 }],
    ['too large', { bytes: Buffer.alloc(5 * 2 ** 20) }],
  ])('leaves none after a chunk that is %s', async (_, fields) => {
    await sendChunk(user, buildMediaUpload({ climbId, ...fields }));

    await expect.poll(() => readdir(chunkDirectory)).toEqual([]);
  });

  it('answers with a retryable status when a chunk cannot be written', async () => {
    await rename(chunkDirectory, `${chunkDirectory}.moved`);

    const response = await sendChunk(user, buildVideoUpload());

    await rename(`${chunkDirectory}.moved`, chunkDirectory);
    expect(response.status).toBe(500);
  });

  it('deletes an old chunk file and keeps a recent one', async () => {
    await writeFile(path.join(chunkDirectory, 'recent'), '');
    await writeFile(path.join(chunkDirectory, 'old'), '');
    await utimes(path.join(chunkDirectory, 'old'), 0, 0);

    await deleteOrphanedChunks(server.context);

    expect(await readdir(chunkDirectory)).toEqual(['recent']);
  });
});

it('accepts a live position while more uploads than database connections wait', async () => {
  const liveClimbId = crypto.randomUUID();
  await user.http.put(`/climbs/${liveClimbId}`).send(buildClimbUpload()).expect(200);
  let releaseDisk;
  const diskReady = new Promise((resolve) => (releaseDisk = resolve));
  writeFile.mockClear().mockImplementation((...args) => diskReady.then(() => writeToDisk(...args)));
  const uploads = Array.from({ length: 15 }, () => uploadMedia(user, buildVideoUpload()));
  await expect.poll(() => writeFile.mock.calls.length, { timeout: 10_000 }).toBeGreaterThan(2);

  const position = { climbId: liveClimbId, lat: 36.26, lon: 137.65, at: server.clock.now() };
  const response = await user.http.put('/live').send(position);

  releaseDisk();
  await Promise.all(uploads);
  expect(response.status).toBe(200);
});

describe('photos', () => {
  it('removes EXIF and applies its orientation, in the photo and its thumbnail', async () => {
    const bytes = await createImage()
      .withExif(GPS_EXIF)
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();

    const id = await uploadMedia(user, { climbId, bytes });

    const photo = await sharp(await downloadMedia(id)).metadata();
    const thumbnail = await sharp(await downloadMedia(id, '/thumbnail')).metadata();
    expect([photo.width, photo.height, photo.exif]).toEqual([1000, 2000, undefined]);
    expect([thumbnail.width, thumbnail.height, thumbnail.exif]).toEqual([480, 960, undefined]);
  });

  it('refuses and removes a truncated photo', async () => {
    const bytes = (await createImage().jpeg().toBuffer()).subarray(0, 2000);
    const upload = buildMediaUpload({ climbId, bytes });

    const response = await sendChunk(user, upload);

    expect([response.status, response.body.code]).toEqual([415, 'unsupported_media']);
    expect(await listFiles(upload.remoteKey)).toEqual([]);
  });
});

describe('videos', () => {
  it('removes every location and leaves the frames in place', async () => {
    const bytes = buildVideo(FRAMES, { hasLocation: true });

    const video = await downloadMedia(await uploadMedia(user, buildVideoUpload(bytes)));

    expect(video.includes(VIDEO_LOCATION)).toBe(false);
    expect(video.indexOf(FRAMES)).toBe(bytes.indexOf(FRAMES));
  });

  it('serves the uploaded thumbnail without its EXIF', async () => {
    const id = await uploadMedia(user, buildVideoUpload());
    const bytes = await createImage().withExif(GPS_EXIF).jpeg().toBuffer();

    await sendThumbnail(user, id, bytes).expect(204);

    const thumbnail = await sharp(await downloadMedia(id, '/thumbnail')).metadata();
    expect([thumbnail.width, thumbnail.exif]).toEqual([960, undefined]);
  });

  it('refuses a thumbnail that is not an image, and then has none', async () => {
    const id = await uploadMedia(user, buildVideoUpload());

    const response = await sendThumbnail(user, id, VIDEO);

    expect(response.status).toBe(415);
    expect((await user.http.get(`/media/${id}/thumbnail`)).body.code).toBe('not_found');
  });

  it("refuses a thumbnail for another user's video", async () => {
    const id = await uploadMedia(user, buildVideoUpload());

    const response = await sendThumbnail(await createSignedInUser(server), id);

    expect(response.status).toBe(404);
  });

  it('serves a byte range', async () => {
    const id = await uploadMedia(user, buildVideoUpload());

    const response = await user.http.get(`/media/${id}`).set('Range', 'bytes=100-199');

    expect([response.status, response.type]).toEqual([206, 'video/mp4']);
    expect(response.body).toEqual(VIDEO.subarray(100, 200));
  });

  it('accepts or refuses a video with any byte corrupted, and never fails', async () => {
    const original = buildVideo(FRAMES.subarray(0, 4), { hasLocation: true });
    const property = fc.asyncProperty(
      fc.nat(original.length - 1),
      fc.constantFrom(0, 1, 9, 255),
      async (index, value) => {
        const bytes = Buffer.from(original).fill(value, index, index + 1);
        expect([200, 415]).toContain((await sendChunk(user, buildVideoUpload(bytes))).status);
      },
    );

    await fc.assert(property, { seed: 1, numRuns: 40 });
  });
});

it.each([
  ['SVG as a photo', { bytes: Buffer.from('<svg xmlns="http://www.w3.org/2000/svg"/>') }, 415],
  ['a photo as a video', { kind: 'video' }, 415],
  ['a photo over 25 MB', { sizeBytes: 26 * 2 ** 20 }, 413],
  ['a video over 500 MB', { kind: 'video', bytes: VIDEO, sizeBytes: 501 * 2 ** 20 }, 413],
  ['a chunk over 4 MB', { bytes: Buffer.alloc(5 * 2 ** 20) }, 413],
  ['more bytes than sizeBytes', { sizeBytes: 10 }, 400],
])('refuses %s', async (_, fields, status) => {
  const response = await sendChunk(user, buildMediaUpload({ climbId, ...fields }));

  expect(response.status).toBe(status);
});

it('deletes an item with its files, and accepts the request again', async () => {
  const id = await uploadMedia(user, { climbId });

  await user.http.delete(`/media/${id}`).expect(204);
  await user.http.delete(`/media/${id}`).expect(204);

  expect(await listFiles(id)).toEqual([]);
});

it('deletes an upload that is still incomplete after 30 days', async () => {
  const completeId = await uploadMedia(user, buildVideoUpload());
  const upload = buildVideoUpload();
  await sendChunk(user, upload, 0, 1000);
  server.clock.advanceTime(31 * 86_400_000);

  await deleteAbandonedUploads(server.context);

  expect(await listFiles(upload.remoteKey)).toEqual([]);
  expect(await listFiles(completeId)).toEqual([`${completeId}.mp4`]);
});
