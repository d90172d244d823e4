import type { Instant } from '../domain/time/instant';
import { MAX_UPLOAD_DELAY_MS } from '../domain/upload/backoff';
import type { Upload, UploadKey, UploadKind } from '../domain/upload/upload';
import type { SqlExecutor } from '../services/sqlConnection';

const UPLOAD_COLUMNS = `id, kind, subject_id AS subjectId, revision, created_at AS createdAt,
  next_attempt_at AS nextAttemptAt, attempt_count AS attemptCount, state, error_code AS errorCode`;

const HAS_NO_QUEUED_DEPENDENCY = `NOT EXISTS (
  SELECT 1 FROM json_each(uploads.dependencies_json) AS dependency
  JOIN uploads AS other ON other.kind = json_extract(dependency.value, '$.kind')
    AND other.subject_id = json_extract(dependency.value, '$.subjectId'))`;

/** Binds the current time. A delay above the maximum means that the clock has been set back. */
const NEXT_ATTEMPT_TIME = `iif(next_attempt_at > ? + ${MAX_UPLOAD_DELAY_MS}, 0, next_attempt_at)`;

/** Binds the values of `getDueParameters`. */
const IS_DUE = `user_id = ? AND kind = ? AND state = 'pending' AND ${NEXT_ATTEMPT_TIME} <= ?
  AND ${HAS_NO_QUEUED_DEPENDENCY}`;

const POSTPONE_UPLOADS = `UPDATE uploads
  SET attempt_count = attempt_count + 1, error_code = ?, next_attempt_at = ?`;

interface DueFilter {
  userId: string;
  kind: UploadKind;
  now: Instant;
}

interface Postponement {
  errorCode: string;
  nextAttemptAt: Instant;
}

function getDueParameters({ userId, kind, now }: DueFilter) {
  return [userId, kind, now, now];
}

export interface NewUpload extends UploadKey {
  userId: string | null;
  dependencies: UploadKey[];
  createdAt: Instant;
  nextAttemptAt: Instant;
}

export async function upsertUpload(executor: SqlExecutor, upload: NewUpload): Promise<void> {
  await executor.run(
    `INSERT INTO uploads (user_id, kind, subject_id, dependencies_json, created_at, next_attempt_at)
     VALUES (?, ?, ?, ?, ?, ?)
     ON CONFLICT (kind, subject_id) DO UPDATE SET
       revision = revision + 1,
       dependencies_json = excluded.dependencies_json,
       next_attempt_at = CASE state WHEN 'failed' THEN excluded.next_attempt_at
         ELSE min(next_attempt_at, excluded.next_attempt_at) END,
       state = 'pending'`,
    [
      upload.userId,
      upload.kind,
      upload.subjectId,
      JSON.stringify(upload.dependencies),
      upload.createdAt,
      upload.nextAttemptAt,
    ],
  );
}

export function listUploads(executor: SqlExecutor, userId: string | null): Promise<Upload[]> {
  return executor.getAll(`SELECT ${UPLOAD_COLUMNS} FROM uploads WHERE user_id IS ? ORDER BY id`, [
    userId,
  ]);
}

/** Returns when an account other than `userId` last queued a descent report that is unsent. */
export async function findOtherAccountReportTime(
  executor: SqlExecutor,
  userId: string | null,
): Promise<Instant | null> {
  const [row] = await executor.getAll<{ createdAt: Instant | null }>(
    `SELECT max(created_at) AS createdAt FROM uploads
     WHERE kind = 'descentReport' AND user_id IS NOT ?`,
    [userId],
  );
  return row?.createdAt ?? null;
}

export async function hasUpload(executor: SqlExecutor, key: UploadKey): Promise<boolean> {
  const rows = await executor.getAll('SELECT 1 FROM uploads WHERE kind = ? AND subject_id = ?', [
    key.kind,
    key.subjectId,
  ]);
  return rows.length > 0;
}

/** Returns, for each kind that has an unblocked pending upload, the time of its next attempt. */
export function listNextAttempts(
  executor: SqlExecutor,
  { userId, now }: { userId: string; now: Instant },
): Promise<{ kind: UploadKind; nextAttemptAt: Instant }[]> {
  return executor.getAll(
    `SELECT kind, min(${NEXT_ATTEMPT_TIME}) AS nextAttemptAt FROM uploads
     WHERE user_id = ? AND state = 'pending' AND ${HAS_NO_QUEUED_DEPENDENCY} GROUP BY kind`,
    [now, userId],
  );
}

export async function findOldestDueUpload(
  executor: SqlExecutor,
  filter: DueFilter,
): Promise<Upload | null> {
  const [upload] = await executor.getAll<Upload>(
    `SELECT ${UPLOAD_COLUMNS} FROM uploads WHERE ${IS_DUE} ORDER BY id LIMIT 1`,
    getDueParameters(filter),
  );
  return upload ?? null;
}

/** Keeps the row when its subject was enqueued again while `upload` was in flight. */
export async function completeUpload(executor: SqlExecutor, upload: Upload): Promise<void> {
  const deletedRowCount = await executor.run('DELETE FROM uploads WHERE id = ? AND revision = ?', [
    upload.id,
    upload.revision,
  ]);
  if (deletedRowCount > 0) return;
  await executor.run('UPDATE uploads SET attempt_count = 0, error_code = NULL WHERE id = ?', [
    upload.id,
  ]);
}

export async function postponeUpload(
  executor: SqlExecutor,
  upload: Upload,
  { errorCode, nextAttemptAt }: Postponement,
): Promise<void> {
  await executor.run(`${POSTPONE_UPLOADS} WHERE id = ?`, [errorCode, nextAttemptAt, upload.id]);
}

export async function postponeDueUploads(
  executor: SqlExecutor,
  filter: DueFilter,
  { errorCode, nextAttemptAt }: Postponement,
): Promise<void> {
  await executor.run(`${POSTPONE_UPLOADS} WHERE ${IS_DUE}`, [
    errorCode,
    nextAttemptAt,
    ...getDueParameters(filter),
  ]);
}

/** Returns false, and keeps the row pending, when its subject changed while it was in flight. */
export async function failUpload(
  executor: SqlExecutor,
  upload: Upload,
  errorCode: string,
): Promise<boolean> {
  const changedRowCount = await executor.run(
    `UPDATE uploads SET state = 'failed', error_code = ? WHERE id = ? AND revision = ?`,
    [errorCode, upload.id, upload.revision],
  );
  return changedRowCount > 0;
}

export async function resetUpload(executor: SqlExecutor, key: UploadKey): Promise<void> {
  await executor.run(
    `UPDATE uploads SET state = 'pending', attempt_count = 0, next_attempt_at = 0, error_code = NULL
     WHERE kind = ? AND subject_id = ?`,
    [key.kind, key.subjectId],
  );
}

export async function clearUploadDelays(executor: SqlExecutor): Promise<void> {
  await executor.run(
    `UPDATE uploads SET attempt_count = 0, next_attempt_at = 0 WHERE state = 'pending'`,
  );
}

export async function deleteUpload(executor: SqlExecutor, key: UploadKey): Promise<void> {
  await executor.run('DELETE FROM uploads WHERE kind = ? AND subject_id = ?', [
    key.kind,
    key.subjectId,
  ]);
}
