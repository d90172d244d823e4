import type { Api, ApiSchema } from '../../api/api';
import { getErrorCode } from '../../api/apiError';
import { deleteClimb } from '../../db/climbRepository';
import type { Transaction } from '../../db/database';
import { deleteMediaRow, listClimbMedia, saveMedia } from '../../db/mediaRepository';
import { deleteNoteRow, listClimbNotes, saveNote } from '../../db/noteRepository';
import {
  findRecordTrack,
  listRecordRows,
  saveRecordRow,
  saveRecordTrack,
  saveRemoteCoverPath,
} from '../../db/recordRepository';
import { listUploads } from '../../db/uploadRepository';
import type { Upload } from '../../domain/upload/upload';
import { deleteMediaFiles } from '../media/deleteMediaFiles';
import { runInBackground } from '../runtime/runInBackground';
import { draftRemoteClimbs } from './draftRemoteClimbs';
import { purgeRecord } from './purgeRecord';
import { parseOwnRecord, parseTrack } from './recordConversions';
import type { RecordDependencies } from './recordDependencies';
import { invalidateRecords } from './recordQueryKeys';

interface Merge {
  transaction: Transaction;
  userId: string;
  /** True when the subject had a queued upload during the request, so the response may predate it. */
  isChanged(subjectId: string): boolean;
}

type RemoteRecord = ApiSchema<'OwnRecordDetail'>;

async function fetchRecordList(api: Api): Promise<ApiSchema<'OwnRecord'>[]> {
  let page = await api.request('get', '/records/mine', {});
  const records = [...page.items];
  while (page.nextCursor !== null) {
    page = await api.request('get', '/records/mine', { query: { cursor: page.nextCursor } });
    records.push(...page.items);
  }
  return records;
}

/** A record that is merely absent, as after the server restores a backup, is kept on the phone. */
async function fetchRecord(api: Api, id: string): Promise<RemoteRecord | 'deleted' | 'absent'> {
  try {
    return await api.request('get', '/records/mine/{id}', { path: { id } });
  } catch (error) {
    if (getErrorCode(error) === 'record_deleted') return 'deleted';
    if (getErrorCode(error) === 'not_found') return 'absent';
    throw error;
  }
}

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

  async function mergeMedia(remote: RemoteRecord, { transaction, userId, isChanged }: Merge) {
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
    transaction.afterCommit(() =>
      runInBackground('Deleting media files', deleteMediaFiles(services.files, removedMedia)),
    );
  }

  async function mergeNotes(remote: RemoteRecord, { transaction, userId, isChanged }: Merge) {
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

  async function mergeRecord(remote: ApiSchema<'OwnRecord'>, { transaction, userId }: Merge) {
    await saveRecordRow(transaction, parseOwnRecord(remote, userId));
    await saveRemoteCoverPath(transaction, remote.id, remote.coverThumbnailUrl);
  }

  /** Fetches one record with its track, media and notes. */
  function syncRecord(recordId: string): Promise<void> {
    return fetchAndMerge(
      (api) => fetchRecord(api, recordId),
      async (remote, merge) => {
        const { transaction } = merge;
        if (remote === 'absent') return;
        if (remote === 'deleted') {
          await purgeRecord(dependencies, transaction, recordId);
          return deleteClimb(transaction, recordId);
        }
        if (merge.isChanged(recordId)) return;
        await mergeRecord(remote, merge);
        await mergeMedia(remote, merge);
        await mergeNotes(remote, merge);
        const storedTrack = await findRecordTrack(transaction, recordId);
        if (storedTrack && storedTrack.length >= remote.track.length) return;
        await saveRecordTrack(transaction, recordId, parseTrack(remote.track));
      },
    );
  }

  /** Fetches the list. A record's track, media and notes follow when it is opened. */
  async function syncRecords(): Promise<void> {
    const absentIds = await fetchAndMerge(fetchRecordList, async (remoteRecords, merge) => {
      for (const remote of remoteRecords) {
        if (!merge.isChanged(remote.id)) await mergeRecord(remote, merge);
      }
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
