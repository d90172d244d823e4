import type { Transaction } from '../../db/database';
import { listClimbMedia } from '../../db/mediaRepository';
import { listClimbNotes } from '../../db/noteRepository';
import { deleteRecordRows } from '../../db/recordRepository';
import type { UploadKey } from '../../domain/upload/upload';
import { deleteMediaFiles } from '../media/deleteMediaFiles';
import { runInBackground } from '../runtime/runInBackground';
import type { RecordDependencies } from './recordDependencies';
import { invalidateRecords } from './recordQueryKeys';

/** Deletes a record with its media files, and every upload that would send a part of it. */
export async function purgeRecord(
  dependencies: RecordDependencies,
  transaction: Transaction,
  recordId: string,
): Promise<void> {
  const media = await listClimbMedia(transaction, recordId);
  const notes = await listClimbNotes(transaction, recordId);
  const uploadKeys: UploadKey[] = [
    { kind: 'record', subjectId: recordId },
    { kind: 'trackPoints', subjectId: recordId },
    ...media.map(({ id }): UploadKey => ({ kind: 'media', subjectId: id })),
    ...notes.map(({ id }): UploadKey => ({ kind: 'note', subjectId: id })),
  ];
  for (const key of uploadKeys) await dependencies.uploads.discard(transaction, key);
  await deleteRecordRows(transaction, recordId);
  transaction.afterCommit(() =>
    runInBackground('Deleting media files', deleteMediaFiles(dependencies.services.files, media)),
  );
  invalidateRecords(dependencies, transaction);
}
