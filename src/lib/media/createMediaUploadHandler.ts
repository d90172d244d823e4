import type { Api } from '../../api/api';
import { ApiError } from '../../api/apiError';
import { findMedia, updateMediaUpload } from '../../db/mediaRepository';
import { getCoordinate, type MediaItem } from '../../domain/record/attachment';
import { formatIsoInstant, MINUTE_MS } from '../../domain/time/instant';
import type { Transaction } from '../../db/database';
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

  async function sendChunk(api: Api, item: MediaItem, path: string, offsetBytes: number) {
    const form = new FormData();
    const fields = {
      remoteKey: item.id,
      climbId: item.climbId,
      kind: item.kind,
      sizeBytes: item.sizeBytes,
      offsetBytes,
      takenAt: formatIsoInstant(item.takenAt),
      ...getCoordinate(item),
    };
    for (const [name, value] of Object.entries(fields)) form.append(name, String(value));
    const lengthBytes = Math.min(CHUNK_SIZE_BYTES, item.sizeBytes - offsetBytes);
    const releaseChunk = await services.files.appendChunk(form, 'chunk', {
      path,
      offsetBytes,
      lengthBytes,
    });
    try {
      return await api.request('post', '/media', { body: form, timeoutMs: CHUNK_TIMEOUT_MS });
    } finally {
      releaseChunk();
    }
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
      return async (transaction) => {
        await storeProgress(transaction, mediaId, 'done', item.sizeBytes);
      };
    },

    async onFailed(transaction, mediaId) {
      await storeProgress(transaction, mediaId, 'failed');
    },
  };
}
