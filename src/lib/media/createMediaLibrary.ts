import { randomUUID } from 'expo-crypto';

import type { Transaction } from '../../db/database';
import {
  deleteMediaRow,
  findMedia,
  listAccountMedia,
  listUploadBatch,
  saveMedia,
} from '../../db/mediaRepository';
import {
  MAX_MEDIA_SIZE_BYTES,
  type MediaItem,
  type MediaKind,
} from '../../domain/record/attachment';
import type { PickedMedia } from '../../services/mediaPicker';
import type { RecordDependencies } from '../records/recordDependencies';
import { invalidateRecords } from '../records/recordQueryKeys';
import { createMediaUploadHandler } from './createMediaUploadHandler';
import { deleteMediaFiles } from './deleteMediaFiles';
import { locateAttachment } from './locateAttachment';

const FILE_EXTENSIONS = { photo: 'jpg', video: 'mp4' };

export interface AddMediaOutcome {
  kind: MediaKind;
  status: 'saved' | 'tooLarge' | 'notSaved';
}

/** The photos and videos of climbs: their files, rows and uploads. */
export function createMediaLibrary(dependencies: RecordDependencies) {
  const { services, database, session, uploads } = dependencies;

  uploads.registerHandler('media', createMediaUploadHandler(dependencies));
  uploads.registerHandler('mediaDeletion', {
    send: ({ subjectId: id, api }) => api.request('delete', '/media/{id}', { path: { id } }),
  });
  session.addAccountCleanup(async (userId) =>
    deleteMediaFiles(services.files, await listAccountMedia(database, userId)),
  );

  function enqueueMedia(transaction: Transaction, { id, userId, climbId }: MediaItem) {
    const dependencies = [{ kind: 'climb', subjectId: climbId } as const];
    return uploads.enqueue(transaction, { kind: 'media', subjectId: id, userId, dependencies });
  }

  async function importMedia(
    climbId: string,
    picked: PickedMedia,
  ): Promise<AddMediaOutcome['status']> {
    const { kind, thumbnailUri } = picked;
    if (picked.sizeBytes > MAX_MEDIA_SIZE_BYTES[kind]) return 'tooLarge';
    const id = randomUUID();
    const filePath = `media/${id}.${FILE_EXTENSIONS[kind]}`;
    const thumbnailPath = `media/${id}.thumbnail.jpg`;
    try {
      const sizeBytes = await services.files.importFile(picked.uri, filePath);
      if (thumbnailUri) await services.files.importFile(thumbnailUri, thumbnailPath);
      await database.runTransaction(async (transaction) => {
        const { at, ...origin } = await locateAttachment(
          dependencies,
          transaction,
          climbId,
          picked.takenAt,
        );
        const item: MediaItem = {
          id,
          climbId,
          kind,
          filePath,
          thumbnailPath: thumbnailUri ? thumbnailPath : null,
          sizeBytes,
          takenAt: at,
          ...origin,
          uploadState: 'pending',
          uploadedBytes: 0,
          remotePath: null,
          remoteThumbnailPath: null,
        };
        await saveMedia(transaction, item);
        await enqueueMedia(transaction, item);
        invalidateRecords(dependencies, transaction);
      });
      return 'saved';
    } catch (error) {
      console.warn(`Importing ${picked.uri} failed`, error);
      await services.files.deleteFiles([filePath, thumbnailPath]);
      return 'notSaved';
    }
  }

  /** Each file succeeds or fails alone, so a full disk loses nothing that is already saved. */
  async function addMedia(climbId: string, items: PickedMedia[]): Promise<AddMediaOutcome[]> {
    const outcomes: AddMediaOutcome[] = [];
    for (const item of items) {
      outcomes.push({ kind: item.kind, status: await importMedia(climbId, item) });
    }
    return outcomes;
  }

  async function enqueueDeletion(transaction: Transaction, item: MediaItem): Promise<void> {
    const uploadKey = { kind: 'media', subjectId: item.id } as const;
    // An upload under way stays queued, so that the deletion follows its chunk in flight.
    if (item.uploadState === 'uploading') await enqueueMedia(transaction, item);
    else await uploads.discard(transaction, uploadKey);
    if (item.uploadState === 'pending') return;
    await uploads.enqueue(transaction, {
      kind: 'mediaDeletion',
      subjectId: item.id,
      userId: item.userId,
      dependencies: [uploadKey],
    });
  }

  async function removeMedia(mediaId: string): Promise<void> {
    const removedItems = await database.runTransaction(async (transaction) => {
      const item = await findMedia(transaction, mediaId);
      if (!item) return [];
      await deleteMediaRow(transaction, mediaId);
      await enqueueDeletion(transaction, item);
      invalidateRecords(dependencies, transaction);
      return [item];
    });
    await deleteMediaFiles(services.files, removedItems);
  }

  return {
    addMedia,
    removeMedia,
    listUploadBatch: () => listUploadBatch(database, session.getOwnerId()),
  };
}
