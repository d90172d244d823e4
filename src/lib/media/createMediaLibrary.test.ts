import { Image } from 'expo-image';

import { buildPickedMedia } from '../../../test/builders/buildRecord';
import { buildCoordinate } from '../../../test/builders/buildRoute';
import { createApiError } from '../../../test/fakes/createFakeApi';
import {
  acknowledgeChunk,
  readChunkRequest,
  recordClimb,
  startRecordRuntime,
} from '../../../test/recordClimb';
import { deliverFix, startClimb, walkRoute } from '../../../test/startClimb';
import { restartRuntime } from '../../../test/startRuntime';
import { startSharingRuntime } from '../../../test/startSharing';
import { createNetworkError } from '../../api/apiError';
import { listClimbMedia } from '../../db/mediaRepository';
import { MINUTE_MS } from '../../domain/time/instant';
import { CHUNK_SIZE_BYTES } from './createMediaUploadHandler';

const VIDEO_SIZE_BYTES = 3.5 * CHUNK_SIZE_BYTES;

async function startOfflineClimb() {
  const runtime = await startRecordRuntime({ isOnline: false });
  const { id: climbId } = await startClimb(runtime);
  return { runtime, climbId, ...runtime.services };
}

async function addVideo(runtime, climbId) {
  runtime.services.files.importFile.mockImplementationOnce(async (_, path) => {
    runtime.services.files.sizesByPath.set(path, VIDEO_SIZE_BYTES);
    return VIDEO_SIZE_BYTES;
  });
  await runtime.records.addMedia(climbId, [
    buildPickedMedia({ kind: 'video', thumbnailUri: 'file:///cache/frame.jpg' }),
  ]);
  return (await listClimbMedia(runtime.database, climbId)).at(-1);
}

function reconnect(runtime) {
  runtime.services.connectivity.setOnline(true);
  return runtime.uploads.flushAll();
}

const listUploadStates = async (runtime, climbId) =>
  (await listClimbMedia(runtime.database, climbId)).map((item) => item.uploadState);

describe('adding', () => {
  it('stores a photo with the current time and the last logged position', async () => {
    const { runtime, climbId, clock } = await startOfflineClimb();
    await deliverFix(runtime, { northM: 40 });

    await runtime.records.addMedia(climbId, [buildPickedMedia()]);

    const { media } = await runtime.records.getAttachments(climbId);
    expect(media).toMatchObject([{ takenAt: clock.now(), ...buildCoordinate(0, 40) }]);
  });

  it('places a library photo where the climber was when it was taken', async () => {
    const { runtime, climbId, clock } = await startOfflineClimb();
    const takenAt = clock.now() + 10 * MINUTE_MS;
    await walkRoute(runtime, { toM: 1000, durationMin: 20 });

    await runtime.records.addMedia(climbId, [buildPickedMedia({ takenAt })]);

    const { media } = await runtime.records.getAttachments(climbId);
    expect(media).toMatchObject([{ takenAt, lat: expect.closeTo(buildCoordinate(0, 500).lat, 5) }]);
  });

  it('keeps a photo from another day in the record, without a position', async () => {
    const runtime = await startRecordRuntime();
    const recordId = await recordClimb(runtime);

    await runtime.records.addMedia(recordId, [buildPickedMedia({ takenAt: 0 })]);

    const { media } = await runtime.records.getRecordView(recordId);
    expect(media.filter((item) => item.lat === null)).toHaveLength(1);
  });

  it("shows a video's thumbnail", async () => {
    const { runtime, climbId } = await startOfflineClimb();

    const { id } = await addVideo(runtime, climbId);

    const { media } = await runtime.records.getAttachments(climbId);
    expect(media).toMatchObject([{ thumbnailUri: `file:///documents/media/${id}.thumbnail.jpg` }]);
  });

  it('refuses a file over the limit without copying it', async () => {
    const { runtime, climbId, files } = await startOfflineClimb();

    const outcomes = await runtime.records.addMedia(climbId, [
      buildPickedMedia({ sizeBytes: 26e6 }),
    ]);

    expect(outcomes).toMatchObject([{ status: 'tooLarge' }]);
    expect(files.importFile).not.toHaveBeenCalled();
  });

  it('keeps what is saved, and leaves no partial file, when the disk is full', async () => {
    const { runtime, climbId, files } = await startOfflineClimb();
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {});
    await runtime.records.addMedia(climbId, [buildPickedMedia()]);
    files.importFile.mockImplementationOnce(async (_, path) => {
      files.sizesByPath.set(path, 10);
      throw new Error('ENOSPC');
    });

    const outcomes = await runtime.records.addMedia(climbId, [buildPickedMedia()]);

    expect(outcomes).toMatchObject([{ status: 'notSaved' }]);
    const media = await listClimbMedia(runtime.database, climbId);
    expect([...files.sizesByPath.keys()]).toEqual(media.map((item) => item.filePath));
    expect(media).toHaveLength(1);
  });
});

describe('uploading', () => {
  /** Scripts a server that appends only a chunk at its offset, and returns the ranges it stored. */
  function receiveChunks(api, { lostResponseIndex = -1 } = {}) {
    const storedRanges = [];
    api.respond('post /media', (request) => {
      const { offsetBytes, lengthBytes } = readChunkRequest(request).chunk;
      if (offsetBytes === (storedRanges.at(-1)?.[1] ?? 0)) {
        storedRanges.push([offsetBytes, offsetBytes + lengthBytes]);
        if (storedRanges.length - 1 === lostResponseIndex) throw createNetworkError('Signal lost');
      }
      const receivedBytes = storedRanges.at(-1)?.[1] ?? 0;
      return { receivedBytes, isComplete: receivedBytes === VIDEO_SIZE_BYTES };
    });
    return storedRanges;
  }

  it.each([0, 1, 2, 3])(
    'resumes after a restart when the response to chunk %i is lost',
    async (lostResponseIndex) => {
      const { runtime, climbId, api } = await startOfflineClimb();
      await addVideo(runtime, climbId);
      const storedRanges = receiveChunks(api, { lostResponseIndex });
      await reconnect(runtime);

      const restartedRuntime = await restartRuntime(runtime);
      await restartedRuntime.uploads.flushAll();

      expect(storedRanges.flat().map((bytes) => bytes / CHUNK_SIZE_BYTES)).toEqual([
        0, 1, 1, 2, 2, 3, 3, 3.5,
      ]);
      expect(api.getRequests('post /media')).toHaveLength(5);
      expect(await listUploadStates(restartedRuntime, climbId)).toEqual(['done']);
    },
  );

  it("is done only when the server also has the video's thumbnail", async () => {
    const { runtime, climbId, api } = await startOfflineClimb();
    await addVideo(runtime, climbId);
    api.respond('put /media/{id}/thumbnail', createNetworkError('Signal lost'));
    await reconnect(runtime);
    const statesWithoutThumbnail = await listUploadStates(runtime, climbId);

    api.respond('put /media/{id}/thumbnail');
    await runtime.uploads.flushAll();

    expect(statesWithoutThumbnail).toEqual(['uploading']);
    expect(await listUploadStates(runtime, climbId)).toEqual(['done']);
  });

  it('sends a live position while a video is still uploading', async () => {
    const runtime = await startSharingRuntime({ shareEnabled: true });
    const { api, clock } = runtime.services;
    const { id: climbId } = await startClimb(runtime);
    const chunkInFlight = new Promise((resolve) =>
      api.respond('post /media', () => new Promise(() => resolve(undefined))),
    );
    await addVideo(runtime, climbId);
    await chunkInFlight;

    await deliverFix(runtime, { at: clock.now() + 6 * MINUTE_MS });

    expect(api.getRequests('put /live')).toHaveLength(1);
    expect(await listUploadStates(runtime, climbId)).toEqual(['uploading']);
  });

  it('marks a refused file failed, and still sends the next', async () => {
    const { runtime, climbId, api } = await startOfflineClimb();
    const video = await addVideo(runtime, climbId);
    await runtime.records.addMedia(climbId, [buildPickedMedia()]);
    api.respond('post /media', (request) => {
      if (readChunkRequest(request).remoteKey !== video.id) return acknowledgeChunk(request);
      throw createApiError(415, 'unsupported_media');
    });

    await reconnect(runtime);

    expect(await listUploadStates(runtime, climbId)).toEqual(['failed', 'done']);
  });

  it('fails, and does not retry for ever, when the file is gone', async () => {
    const { runtime, climbId, files } = await startOfflineClimb();
    await addVideo(runtime, climbId);
    files.sizesByPath.clear();

    await reconnect(runtime);

    expect(await listUploadStates(runtime, climbId)).toEqual(['failed']);
  });
});

describe('removing', () => {
  it('never sends a file that was removed before its upload began', async () => {
    const { runtime, climbId, api, files } = await startOfflineClimb();
    const video = await addVideo(runtime, climbId);

    await runtime.records.removeMedia(video.id);
    await reconnect(runtime);

    expect(api.getRequests().filter(({ operation }) => operation.includes('/media'))).toEqual([]);
    expect(files.sizesByPath.size).toBe(0);
  });

  it('stops an upload, and deletes it only after the chunk in flight', async () => {
    const { runtime, climbId, api } = await startOfflineClimb();
    const video = await addVideo(runtime, climbId);
    let earlyDeletions;
    api.respond('post /media', async (request) => {
      await runtime.records.removeMedia(video.id);
      await runtime.uploads.flushInOrder(['mediaDeletion']);
      earlyDeletions = api.getRequests('delete /media/{id}');
      return acknowledgeChunk(request);
    });

    await reconnect(runtime);

    expect(earlyDeletions).toEqual([]);
    expect(api.getRequests('post /media')).toHaveLength(1);
    expect(api.getRequests('delete /media/{id}')).toMatchObject([{ path: { id: video.id } }]);
  });

  it('leaves no copy of a removed item in the image cache', async () => {
    const { runtime, climbId } = await startOfflineClimb();
    const video = await addVideo(runtime, climbId);
    const clearDiskCache = jest.spyOn(Image, 'clearDiskCache').mockClear();

    await runtime.records.removeMedia(video.id);

    expect(clearDiskCache).toHaveBeenCalled();
  });

  it("deletes an account's files with the account", async () => {
    const runtime = await startRecordRuntime();
    await recordClimb(runtime);

    await runtime.session.deleteAccountData(runtime.session.getOwnerId());

    expect(runtime.services.files.sizesByPath.size).toBe(0);
  });
});
