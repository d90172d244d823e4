import { deleteClimb } from '../../db/climbRepository';
import type { Transaction } from '../../db/database';
import { listClimbNotes } from '../../db/noteRepository';
import { findRecord, saveRecordRows } from '../../db/recordRepository';
import { saveRecordTrack } from '../../db/recordTrackRepository';
import { listTrackPoints } from '../../db/trackPointRepository';
import { listUploads } from '../../db/uploadRepository';
import { getStatisticsForRange } from '../../domain/record/recordTrack';
import { getRecordStatus, type TripRecord } from '../../domain/record/tripRecord';
import type { UploadKey, UploadKind } from '../../domain/upload/upload';
import { draftLocalClimb } from './draftLocalClimb';
import { purgeRecord } from './purgeRecord';
import { buildRecordUpload } from './recordConversions';
import type { RecordDependencies } from './recordDependencies';
import type { RecordEdit } from './recordForm';
import { invalidateRecords, recordQueryKeys } from './recordQueryKeys';

const REMOVAL_KINDS: UploadKind[] = ['mediaDeletion', 'noteDeletion'];

/** Creates, changes and deletes records on the phone, and uploads each change. */
export function createRecordWriter(dependencies: RecordDependencies) {
  const { services, database, session, uploads, climb, trackCache } = dependencies;

  async function refreshPublicRecords(transaction: Transaction): Promise<void> {
    invalidateRecords(dependencies, transaction, recordQueryKeys.public);
  }

  uploads.registerHandler('record', {
    async send({ subjectId: id, api }) {
      const record = await findRecord(database, id);
      if (!record) return undefined;
      await api.request('put', '/records/{id}', { path: { id }, body: buildRecordUpload(record) });
      return refreshPublicRecords;
    },
  });
  uploads.registerHandler('recordDeletion', {
    async send({ subjectId: id, api }) {
      await api.request('delete', '/records/{id}', { path: { id } });
      return async (transaction) => {
        await deleteClimb(transaction, id);
        await refreshPublicRecords(transaction);
      };
    },
  });

  climb.addObserver({
    async onEvent(transaction, event) {
      if (event.type !== 'finished') return;
      const track = await listTrackPoints(transaction, event.climb.id);
      await writeRecord(
        transaction,
        await draftLocalClimb(transaction, event.climb, track, event.at),
      );
      await saveRecordTrack(transaction, event.climb.id, track);
    },
  });

  /** A record goes public only with its whole track, its corrected notes and its removals. */
  async function listDependencies(
    transaction: Transaction,
    record: TripRecord,
  ): Promise<UploadKey[]> {
    const climbKey: UploadKey = { kind: 'climb', subjectId: record.id };
    if (getRecordStatus(record) !== 'public') return [climbKey];
    const noteIds = (await listClimbNotes(transaction, record.id)).map(({ id }) => id);
    const changes = (await listUploads(transaction, record.userId))
      .filter(({ kind, subjectId }) => REMOVAL_KINDS.includes(kind) || noteIds.includes(subjectId))
      .map(({ kind, subjectId }) => ({ kind, subjectId }));
    return [climbKey, { kind: 'trackPoints', subjectId: record.id }, ...changes];
  }

  async function writeRecord(transaction: Transaction, record: TripRecord): Promise<void> {
    await saveRecordRows(transaction, [record]);
    await uploads.enqueue(transaction, {
      kind: 'record',
      subjectId: record.id,
      userId: record.userId,
      dependencies: await listDependencies(transaction, record),
    });
    invalidateRecords(dependencies, transaction);
  }

  async function requireOwnRecord(transaction: Transaction, recordId: string): Promise<TripRecord> {
    const record = await findRecord(transaction, recordId);
    if (record?.userId === session.getOwnerId()) return record;
    throw new Error(`The current account has no record with the id ${recordId}`);
  }

  /** The server keeps the later edit, so the time must advance even if the clock is set back. */
  function getEditTime(record: TripRecord) {
    return Math.max(services.clock.now(), record.updatedAt + 1);
  }

  function saveRecord(
    recordId: string,
    edit: RecordEdit,
    state: TripRecord['state'],
  ): Promise<void> {
    const { range, captions, ...fields } = edit;
    return database.runTransaction(async (transaction) => {
      const record = await requireOwnRecord(transaction, recordId);
      const track = (await trackCache.findTrack(transaction, recordId)) ?? [];
      const updatedAt = getEditTime(record);
      await writeRecord(transaction, {
        ...record,
        ...fields,
        ...range,
        ...getStatisticsForRange(track, record, range),
        captions: Object.fromEntries(Object.entries(captions).filter(([, text]) => text !== '')),
        state,
        updatedAt,
        publishedAt: record.publishedAt ?? (state === 'published' ? updatedAt : null),
      });
    });
  }

  function makePrivate(recordId: string): Promise<void> {
    return database.runTransaction(async (transaction) => {
      const record = await requireOwnRecord(transaction, recordId);
      await writeRecord(transaction, {
        ...record,
        visibility: 'private',
        updatedAt: getEditTime(record),
      });
    });
  }

  function deleteRecord(recordId: string): Promise<void> {
    return database.runTransaction(async (transaction) => {
      const { userId } = await requireOwnRecord(transaction, recordId);
      const climbKey: UploadKey = { kind: 'climb', subjectId: recordId };
      await purgeRecord(dependencies, transaction, recordId);
      if (userId === null) {
        await uploads.discard(transaction, climbKey);
        await deleteClimb(transaction, recordId);
        return;
      }
      // The climb stays until the server has it: its finish tells the family that all is well.
      await uploads.enqueue(transaction, {
        kind: 'recordDeletion',
        subjectId: recordId,
        userId,
        dependencies: [climbKey],
      });
    });
  }

  return { saveRecord, makePrivate, deleteRecord };
}
