import { subDays } from 'date-fns/subDays';
import { type EntityManager, type FindOptionsWhere, In, LessThan } from 'typeorm';

import type { Config } from '../../config';
import type { Context } from '../../context';
import { createNotFoundError } from '../../http/httpError';
import { isKept, isPublic, TripRecord } from '../records/tripRecord.entity';
import { deleteMediaFiles } from './mediaFiles';
import { MediaItem } from './mediaItem.entity';

const ABANDONED_UPLOAD_AGE_DAYS = 30;

export function listCompleteMedia(
  manager: EntityManager,
  climbIds: string[],
): Promise<MediaItem[]> {
  return manager.find(MediaItem, {
    where: { climbId: In(climbIds), isComplete: true },
    order: { takenAt: 'ASC', id: 'ASC' },
  });
}

export async function isMediaPublic(manager: EntityManager, item: MediaItem): Promise<boolean> {
  const record = await manager.findOne(TripRecord, {
    select: { id: true, state: true, visibility: true, startedAt: true, endedAt: true },
    where: { id: item.climbId },
  });
  return record !== null && isPublic(record) && isKept(record, item.takenAt);
}

/** Needs a transaction: if a file cannot be removed, its row stays and a retry finds it. */
export async function deleteMediaItems(
  config: Config,
  manager: EntityManager,
  where: FindOptionsWhere<MediaItem>,
): Promise<void> {
  for (const item of await manager.find(MediaItem, {
    where,
    lock: { mode: 'pessimistic_write' },
  })) {
    await manager.delete(MediaItem, item.id);
    await deleteMediaFiles(config, item);
  }
}

export function deleteOwnMedia({ config, dataSource }: Context, userId: string, id: string) {
  return dataSource.transaction(async (manager) => {
    const item = await manager.findOneBy(MediaItem, { id });
    if (item && item.userId !== userId) throw createNotFoundError('Media item');
    await deleteMediaItems(config, manager, { id, userId });
  });
}

/** The phone keeps its copy, and a later attempt starts again from offset 0. */
export function deleteAbandonedUploads({ config, dataSource, clock }: Context): Promise<void> {
  const createdAt = LessThan(subDays(clock.now(), ABANDONED_UPLOAD_AGE_DAYS));
  return dataSource.transaction((manager) =>
    deleteMediaItems(config, manager, { isComplete: false, createdAt }),
  );
}
