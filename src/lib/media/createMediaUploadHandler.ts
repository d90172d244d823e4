import type { Api } from '../../api/api';
import { ApiError } from '../../api/apiError';
import type { Transaction } from '../../db/database';
import { findMedia, updateMediaUpload } from '../../db/mediaRepository';
import { getCoordinate, type MediaItem } from '../../domain/record/attachment';
import { formatIsoInstant, MINUTE_MS } from '../../domain/time/instant';
import type { FileChunk } from '../../services/files';
import { invalidateRecords, recordQueryKeys } from '../records/recordQueryKeys';
import type { Core } from '../runtime/core';
import type { UploadHandler } from '../uploads/uploadHandler';

export const CHUNK_SIZE_BYTES = 1024 * 1024;
/** Enough for a chunk at 50 kbit/s, as on a ridge with one bar of signal. */
const CHUNK_TIMEOUT_MS = 3 * MINUTE_MS;

/** Sends a file in chunks. The server answers each with the offset to continue from. */
export function createMediaUploadHandler(core: Core): UploadHandler {
  const { services, database } = core;

  function storeProgress(
    transaction: Transaction,
    mediaId: string,
    state: MediaItem['uploadState'],
    uploadedBytes?: number,
  ) {
    invalidateRecords(core, transaction, recordQueryKeys.uploadBatch);
    return updateMediaUpload(transaction, mediaId, state, uploadedBytes);
  }

  async function requireFilePath({ id, filePath }: MediaItem): Promise<string> {
    if (filePath !== null && (await services.files.getUri(filePath)) !== null) return filePath;
    // A refusal and not a plain Error, because no retry can bring the file back.
    const message = `The file of media item ${id} does not exist`;
    throw new ApiError({ status: 410, code: 'media_file_missing', message });
  }

  async function sendForm<Response>(
    fields: Record<string, string | number>,
    chunk: FileChunk,
    send: (options: { body: FormData; timeoutMs: number }) => Promise<Response>,
  ): Promise<Response> {
    const body = new FormData();
    for (const [name, value] of Object.entries(fields)) body.append(name, String(value));
    const releaseChunk = await services.files.appendChunk(body, 'chunk', chunk);
    try {
      return await send({ body, timeoutMs: CHUNK_TIMEOUT_MS });
    } finally {
      releaseChunk();
    }
  }

  /** The server cannot decode a video. A thumbnail is far smaller than one chunk. */
  async function sendVideoThumbnail(api: Api, { id, thumbnailPath: path }: MediaItem) {
    if (path === null || (await services.files.getUri(path)) === null) return;
    await sendForm({}, { path, offsetBytes: 0, lengthBytes: CHUNK_SIZE_BYTES }, (options) =>
      api.request('put', '/media/{id}/thumbnail', { path: { id }, ...options }),
    );
  }

  function sendChunk(api: Api, item: MediaItem, path: string, offsetBytes: number) {
    const fields = {
      remoteKey: item.id,
      climbId: item.climbId,
      kind: item.kind,
      sizeBytes: item.sizeBytes,
      offsetBytes,
      takenAt: formatIsoInstant(item.takenAt),
      ...getCoordinate(item),
    };
    const lengthBytes = Math.min(CHUNK_SIZE_BYTES, item.sizeBytes - offsetBytes);
    return sendForm(fields, { path, offsetBytes, lengthBytes }, (options) =>
      api.request('post', '/media', options),
    );
  }

  return {
    async send({ subjectId: mediaId, api }) {
      const item = await findMedia(database, mediaId);
      if (!item) return undefined;
      const path = await requireFilePath(item);
      const markUploading = (offsetBytes: number) =>
        database.runTransaction((transaction) =>
          storeProgress(transaction, mediaId, 'uploading', offsetBytes),
        );

      // Marking fails once the user has removed the item, which ends the upload between chunks.
      let offsetBytes = item.uploadedBytes;
      while (await markUploading(offsetBytes)) {
        const { isComplete, receivedBytes } = await sendChunk(api, item, path, offsetBytes);
        if (isComplete) break;
        offsetBytes = receivedBytes;
      }
      if (item.kind === 'video') await sendVideoThumbnail(api, item);
      return async (transaction) => {
        await storeProgress(transaction, mediaId, 'done', item.sizeBytes);
      };
    },

    async onFailed(transaction, mediaId) {
      await storeProgress(transaction, mediaId, 'failed');
    },
  };
}
