import type { Api, ApiSchema } from '../../api/api';
import { deleteClimb } from '../../db/climbRepository';
import type { Transaction } from '../../db/database';
import { deleteMediaRow, listClimbMedia, saveMedia } from '../../db/mediaRepository';
import { deleteNoteRow, listClimbNotes, saveNote } from '../../db/noteRepository';
import { listRecordRows, saveRecordRows, saveRemoteCoverPaths } from '../../db/recordRepository';
import { findRecordTrackPointCount, saveRecordTrack } from '../../db/recordTrackRepository';
import { listUploads } from '../../db/uploadRepository';
import type { Upload } from '../../domain/upload/upload';
import { deleteMediaFiles } from '../media/deleteMediaFiles';
import { runInBackground } from '../runtime/runInBackground';
import { draftRemoteClimbs } from './draftRemoteClimbs';
import { purgeRecord } from './purgeRecord';
import { parseOwnRecord } from './recordConversions';
import type { RecordDependencies } from './recordDependencies';
import { invalidateRecords } from './recordQueryKeys';
import { fetchRecord, fetchRecordList, type RemoteRecord } from './recordRequests';

interface Merge {
  transaction: Transaction;
  userId: string;
  /** True when the subject had a queued upload during the request, so the response may predate it. */
  isChanged(subjectId: string): boolean;
}

type RecordDetail = RemoteRecord['detail'];

/** Brings records back from the server. A change that this phone has not sent always wins. */
export function createRecordSync(dependencies: RecordDependencies) {
  const { services, database, session, uploads } = dependencies;

  async function fetchAndMerge<Response, Result>(
    fetchResponse: (api: Api) => Promise<Response>,
    mergeResponse: (response: Response, merge: Merge) => Promise<Result>,
  ): Promise<Result> {
    const { api, userId } = await session.requireAuthorization();
    const changedIds = new Set<string>();
    const addChanges = (queue: Upload[]) =>
      queue.forEach(({ subjectId }) => changedIds.add(subjectId));
    const unsubscribe = uploads.store.subscribe((state) => addChanges(state.uploads));
    try {
      addChanges(await listUploads(database, userId));
      const response = await fetchResponse(api);
      return await database.runTransaction(async (transaction) => {
        if (session.getOwnerId() !== userId) {
          throw new Error(`Account ${userId} signed out while its records were being fetched`);
        }
        addChanges(await listUploads(transaction, userId));
        invalidateRecords(dependencies, transaction);
        return mergeResponse(response, {
          transaction,
          userId,
          isChanged: (id) => changedIds.has(id),
        });
      });
    } finally {
      unsubscribe();
    }
  }

  async function mergeMedia(remote: RecordDetail, { transaction, userId, isChanged }: Merge) {
    for (const { url, thumbnailUrl, ...item } of remote.media.filter(({ id }) => !isChanged(id))) {
      await saveMedia(transaction, {
        ...item,
        userId,
        climbId: remote.id,
        takenAt: Date.parse(item.takenAt),
        filePath: null,
        thumbnailPath: null,
        uploadState: 'done',
        uploadedBytes: item.sizeBytes,
        remotePath: url,
        remoteThumbnailPath: thumbnailUrl,
      });
    }
    const removedMedia = (await listClimbMedia(transaction, remote.id)).filter(
      ({ id }) => !isChanged(id) && !remote.media.some((item) => item.id === id),
    );
    for (const { id } of removedMedia) await deleteMediaRow(transaction, id);
    if (removedMedia.length === 0) return;
    transaction.afterCommit(() =>
      runInBackground('Deleting media files', deleteMediaFiles(services.files, removedMedia)),
    );
  }

  async function mergeNotes(remote: RecordDetail, { transaction, userId, isChanged }: Merge) {
    for (const { id } of await listClimbNotes(transaction, remote.id)) {
      if (!isChanged(id)) await deleteNoteRow(transaction, id);
    }
    for (const note of remote.notes.filter(({ id }) => !isChanged(id))) {
      await saveNote(transaction, {
        ...note,
        userId,
        climbId: remote.id,
        at: Date.parse(note.at),
      });
    }
  }

  async function mergeRecords(remoteRecords: ApiSchema<'OwnRecord'>[], merge: Merge) {
    const records = remoteRecords.filter(({ id }) => !merge.isChanged(id));
    await saveRecordRows(
      merge.transaction,
      records.map((record) => parseOwnRecord(record, merge.userId)),
    );
    await saveRemoteCoverPaths(
      merge.transaction,
      Object.fromEntries(records.map(({ id, coverThumbnailUrl }) => [id, coverThumbnailUrl])),
    );
  }

  /** Fetches one record with its track, media and notes. */
  function syncRecord(recordId: string): Promise<void> {
    return fetchAndMerge(
      async (api) =>
        fetchRecord(api, recordId, await findRecordTrackPointCount(database, recordId)),
      async (remote, merge) => {
        const { transaction } = merge;
        // A record that is merely absent, as after the server restores a backup, stays on the phone.
        if (remote === 'absent') return;
        if (remote === 'deleted') {
          await purgeRecord(dependencies, transaction, recordId);
          return deleteClimb(transaction, recordId);
        }
        if (merge.isChanged(recordId)) return;
        await mergeRecords([remote.detail], merge);
        await mergeMedia(remote.detail, merge);
        await mergeNotes(remote.detail, merge);
        if (remote.track) await saveRecordTrack(transaction, recordId, remote.track);
      },
    );
  }

  /** Fetches the list. A record's track, media and notes follow when it is opened. */
  async function syncRecords(): Promise<void> {
    const absentIds = await fetchAndMerge(fetchRecordList, async (remoteRecords, merge) => {
      await mergeRecords(remoteRecords, merge);
      const remoteIds = new Set(remoteRecords.map(({ id }) => id));
      const storedIds = (await listRecordRows(merge.transaction, merge.userId)).map(({ id }) => id);
      return storedIds.filter((id) => !remoteIds.has(id) && !merge.isChanged(id));
    });
    for (const recordId of absentIds) await syncRecord(recordId);
    for (const recordId of await draftRemoteClimbs(dependencies)) await syncRecord(recordId);
  }

  return { syncRecord, syncRecords };
}

export type RecordSync = ReturnType<typeof createRecordSync>;
