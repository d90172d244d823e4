import { min } from 'date-fns/min';
import { MoreThan } from 'typeorm';

import type { Context } from '../../context';
import { createNotFoundError, HttpError } from '../../http/httpError';
import { Climb } from '../climbs/climb.entity';
import type { ClimbKey } from '../climbs/climbService';
import type { MediaItem } from '../media/mediaItem.entity';
import { deleteMediaItems, listCompleteMedia } from '../media/mediaService';
import { describeOwnMedia } from '../media/mediaUrls';
import { Note } from '../notes/note.entity';
import { TrackPoint } from '../trackPoints/trackPoint.entity';
import { countTrackPoints } from '../trackPoints/trackPointQueries';
import { findCover } from './findCover';
import { lockClimbContent } from './lockClimbContent';
import { RecordDeletion } from './recordDeletion.entity';
import type {
  OwnRecord,
  OwnRecordDetail,
  Page,
  RecordUpload,
  UnrecordedClimb,
} from './recordSchemas';
import { refreshPublication } from './refreshPublication';
import { isPublic, TripRecord } from './tripRecord.entity';

const PAGE_SIZE = 100;

/** The later edit wins, except that a record is made private whatever the phone's clock says. */
export function saveRecord({ dataSource, clock }: Context, key: ClimbKey, upload: RecordUpload) {
  const updatedAt = min([upload.updatedAt, clock.now()]);
  const publishedAt = upload.publishedAt && min([upload.publishedAt, clock.now()]);

  return dataSource.transaction(async (manager) => {
    await lockClimbContent(manager, key);
    const stored = await manager.findOneBy(TripRecord, key);
    if (!stored || updatedAt >= stored.updatedAt) {
      await manager.upsert(TripRecord, { ...upload, ...key, updatedAt, publishedAt }, ['id']);
    } else if (isPublic(stored) && upload.state === 'published' && !isPublic(upload)) {
      await manager.update(TripRecord, key, { visibility: 'private' });
    }
    await refreshPublication(manager, key.id);
  });
}

/** Deletes the record with its track, notes, media and footprints. */
export function deleteRecord({ config, dataSource }: Context, { id, userId }: ClimbKey) {
  return dataSource.transaction(async (manager) => {
    const climb = await manager.findOne(Climb, {
      select: { id: true, userId: true },
      where: { id },
      lock: { mode: 'for_no_key_update' },
    });
    if (!climb) return;
    if (climb.userId !== userId) throw createNotFoundError('Record');

    await manager.upsert(RecordDeletion, { id }, ['id']);
    await manager.delete(TripRecord, id);
    await manager.delete(TrackPoint, { climbId: id });
    await manager.delete(Note, { climbId: id });
    await deleteMediaItems(config, manager, { climbId: id });
  });
}

/** `cursor` is the id of the last record of the previous page. */
export async function listOwnRecords(
  { dataSource: { manager }, clock }: Context,
  userId: string,
  cursor: string | undefined,
): Promise<Page<OwnRecord>> {
  const records = await manager.find(TripRecord, {
    where: cursor ? { userId, id: MoreThan(cursor) } : { userId },
    order: { id: 'ASC' },
    take: PAGE_SIZE,
  });
  const media = await listCompleteMedia(
    manager,
    records.map((record) => record.id),
  );
  return {
    items: records.map((record) => describeOwnRecord(record, media, clock.now())),
    nextCursor: records[PAGE_SIZE - 1]?.id ?? null,
  };
}

/** Returns the finished climbs that have no record and whose record was not deleted. */
export function listUnrecordedClimbs(
  { dataSource }: Context,
  userId: string,
): Promise<UnrecordedClimb[]> {
  return dataSource.query(
    `SELECT id, started_at AS "startedAt", ended_at AS "endedAt" FROM climbs
     WHERE user_id = $1 AND ended_at IS NOT NULL
       AND NOT EXISTS (SELECT FROM trip_records WHERE id = climbs.id)
       AND NOT EXISTS (SELECT FROM record_deletions WHERE id = climbs.id)
     ORDER BY started_at`,
    [userId],
  );
}

/** Includes the cut parts, which the owner can restore. */
export async function getOwnRecord(
  { dataSource: { manager }, clock }: Context,
  key: ClimbKey,
): Promise<OwnRecordDetail> {
  const record = await manager.findOneBy(TripRecord, key);
  if (!record) {
    // A phone deletes its copy only on this code, never because a record is absent.
    const isDeleted =
      (await manager.existsBy(Climb, key)) &&
      (await manager.existsBy(RecordDeletion, { id: key.id }));
    throw isDeleted
      ? new HttpError(410, 'record_deleted', 'The record was deleted')
      : createNotFoundError('Record');
  }
  const media = await listCompleteMedia(manager, [key.id]);
  return {
    ...describeOwnRecord(record, media, clock.now()),
    trackPointCount: await countTrackPoints(manager, key.id),
    media: media.map((item) => describeOwnMedia(item, clock.now())),
    notes: await manager.find(Note, { where: { climbId: key.id }, order: { at: 'ASC' } }),
  };
}

function describeOwnRecord(record: TripRecord, media: MediaItem[], now: Date): OwnRecord {
  const cover = findCover(record, media);
  return { ...record, coverThumbnailUrl: cover ? describeOwnMedia(cover, now).thumbnailUrl : null };
}
