import { getErrorCode, isNetworkError } from '../../api/apiError';
import { listClimbMedia } from '../../db/mediaRepository';
import { listClimbNotes } from '../../db/noteRepository';
import { findRecord, listRecordRows } from '../../db/recordRepository';
import type { MediaItem } from '../../domain/record/attachment';
import { getKeptPath } from '../../domain/record/recordTrack';
import {
  selectCover,
  type Attachments,
  type MediaView,
  type RecordSummary,
  type RecordView,
} from '../../domain/record/recordView';
import { getRecordStatus, isWithinRange } from '../../domain/record/tripRecord';
import { HOUR_MS, type Instant } from '../../domain/time/instant';
import { runInBackground } from '../runtime/runInBackground';
import type { RecordSync } from './createRecordSync';
import { parsePublicRecord, parsePublicSummary, resolveServerPath } from './recordConversions';
import type { RecordDependencies } from './recordDependencies';

/** An opened record is fetched again after this long. Its media URLs last a day. */
const RECORD_MAX_AGE_MS = HOUR_MS;

/** A link with a mistyped id fails validation, which to the reader is the same as not found. */
const MISSING_RECORD_CODES = ['not_found', 'validation_failed'];

/** Reads the account's records from the phone, and other climbers' from the server. */
export function createRecordReader(dependencies: RecordDependencies, sync: RecordSync) {
  const { services, database, session, trackCache } = dependencies;
  const { api, files, clock } = services;
  const syncTimesById = new Map<string, Instant>();

  async function resolveUri(filePath: string | null, remotePath: string | null) {
    const fileUri = filePath === null ? null : await files.getUri(filePath);
    return fileUri ?? resolveServerPath(api.baseUrl, remotePath);
  }

  async function buildMediaView(item: MediaItem, caption = ''): Promise<MediaView> {
    const { id, kind, takenAt, lat, lon, filePath } = item;
    const uri = await resolveUri(filePath, item.remotePath);
    const thumbnailPath = item.thumbnailPath ?? (kind === 'photo' ? filePath : null);
    const thumbnailUri = await resolveUri(thumbnailPath, item.remoteThumbnailPath);
    return { id, kind, takenAt, lat, lon, caption, uri, thumbnailUri };
  }

  async function getAttachments(climbId: string): Promise<Attachments> {
    const captions = (await findRecord(database, climbId))?.captions ?? {};
    const media = await listClimbMedia(database, climbId);
    return {
      media: await Promise.all(media.map((item) => buildMediaView(item, captions[item.id]))),
      notes: await listClimbNotes(database, climbId),
    };
  }

  async function listOwnRecords(): Promise<RecordSummary[]> {
    const rows = await listRecordRows(database, session.getOwnerId());
    return Promise.all(
      rows.map(async ({ coverFilePath, remoteCoverPath, ...row }) => ({
        ...row,
        authorName: null,
        status: getRecordStatus(row),
        coverUri: await resolveUri(coverFilePath, remoteCoverPath),
      })),
    );
  }

  async function refreshIfStale(recordId: string): Promise<void> {
    const ageMs = clock.now() - (syncTimesById.get(recordId) ?? -Infinity);
    if (ageMs < RECORD_MAX_AGE_MS || session.store.getState().status !== 'signedIn') return;
    syncTimesById.set(recordId, clock.now());
    try {
      await sync.syncRecord(recordId);
    } catch (error) {
      syncTimesById.delete(recordId);
      if (!isNetworkError(error)) throw error;
    }
  }

  async function findStoredRecord(recordId: string) {
    const record = await findRecord(database, recordId);
    if (record?.userId !== session.getOwnerId()) return null;
    return { record, track: await trackCache.findTrack(database, recordId) };
  }

  /** Waits for the server only the first time that a restored record is opened. */
  async function getOwnRecord(recordId: string) {
    let stored = await findStoredRecord(recordId);
    if (stored?.track === null) {
      await sync.syncRecord(recordId);
      syncTimesById.set(recordId, clock.now());
      stored = await findStoredRecord(recordId);
    }
    if (!stored?.track) return null;
    runInBackground('Refreshing a record', refreshIfStale(recordId));
    return { record: stored.record, track: stored.track };
  }

  async function fetchPublicRecord(id: string): Promise<RecordView | null> {
    try {
      return parsePublicRecord(
        await api.request('get', '/records/{id}', { path: { id } }),
        api.baseUrl,
      );
    } catch (error) {
      if (MISSING_RECORD_CODES.includes(getErrorCode(error) ?? '')) return null;
      throw error;
    }
  }

  /** Returns null when the record is neither the account's nor public. */
  async function getRecordView(recordId: string): Promise<RecordView | null> {
    const own = await getOwnRecord(recordId);
    if (!own) return fetchPublicRecord(recordId);
    const { record, track } = own;
    const attachments = await getAttachments(recordId);
    const media = attachments.media.filter(({ takenAt }) => isWithinRange(record, takenAt));
    return {
      ...record,
      authorName: null,
      status: getRecordStatus(record),
      coverUri: selectCover(media, record.coverMediaId)?.thumbnailUri ?? null,
      media,
      notes: attachments.notes.filter(({ at }) => isWithinRange(record, at)),
      passages: record.passages.filter(({ at }) => isWithinRange(record, at)),
      path: getKeptPath(track, record),
    };
  }

  async function searchPublicRecords(query: string, cursor?: string) {
    const page = await api.request('get', '/records', { query: { q: query, cursor } });
    return { ...page, items: page.items.map((item) => parsePublicSummary(item, api.baseUrl)) };
  }

  return { getAttachments, listOwnRecords, getOwnRecord, getRecordView, searchPublicRecords };
}
