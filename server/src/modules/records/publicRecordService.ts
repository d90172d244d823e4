import { type EntityManager, In } from 'typeorm';

import { createNotFoundError } from '../../http/httpError';
import { User } from '../account/user.entity';
import type { MediaItem } from '../media/mediaItem.entity';
import { listCompleteMedia } from '../media/mediaService';
import { describePublicMedia } from '../media/mediaUrls';
import { Note } from '../notes/note.entity';
import { findCover } from './findCover';
import { Publication } from './publication.entity';
import type { Page, PublicRecord, PublicRecordQuery, PublicRecordSummary } from './recordSchemas';
import { searchPublications } from './searchPublications';
import { isKept, isPublic, TripRecord } from './tripRecord.entity';

const PAGE_SIZE = 24;

export async function listPublicRecords(
  manager: EntityManager,
  query: PublicRecordQuery,
): Promise<Page<PublicRecordSummary>> {
  const matches = await searchPublications(manager, query, PAGE_SIZE + 1);
  const ids = matches.slice(0, PAGE_SIZE).map((match) => match.id);
  const [records, media] = await Promise.all([
    manager.findBy(TripRecord, { id: In(ids) }),
    listCompleteMedia(manager, ids),
  ]);
  const authors = await listAuthors(manager, records);
  const lastMatch = matches.length > PAGE_SIZE ? matches[PAGE_SIZE - 1] : undefined;
  return {
    items: records
      .filter(isPublic)
      .sort((first, second) => ids.indexOf(first.id) - ids.indexOf(second.id))
      .map((record) => summarizeRecord(record, authors, media)),
    nextCursor: lastMatch ? `${lastMatch.publishedAt.getTime()}_${lastMatch.id}` : null,
  };
}

/** Returns the kept part of a public record, or null for any other id. */
export async function findPublicRecord(
  manager: EntityManager,
  id: string,
): Promise<PublicRecord | null> {
  const [record, publication] = await Promise.all([
    manager.findOneBy(TripRecord, { id }),
    manager.findOneBy(Publication, { id }),
  ]);
  if (!record || !publication) return null;
  const [authors, media, notes] = await Promise.all([
    listAuthors(manager, [record]),
    listCompleteMedia(manager, [id]),
    manager.find(Note, { where: { climbId: id }, order: { at: 'ASC' } }),
  ]);
  return {
    ...summarizeRecord(record, authors, media),
    body: record.body,
    coverMediaId: findCover(record, media)?.id ?? null,
    passages: record.passages.filter((passage) => isKept(record, new Date(passage.at))),
    media: media
      .filter((item) => isKept(record, item.takenAt))
      .map((item) => ({ ...describePublicMedia(item), caption: record.captions[item.id] ?? '' })),
    notes: notes.filter((note) => isKept(record, note.at)),
    track: publication.track,
  };
}

export async function getPublicRecord(manager: EntityManager, id: string): Promise<PublicRecord> {
  const record = await findPublicRecord(manager, id);
  if (!record) throw createNotFoundError('Record');
  return record;
}

function listAuthors(manager: EntityManager, records: TripRecord[]): Promise<User[]> {
  return manager.find(User, {
    select: { id: true, displayName: true },
    where: { id: In(records.map((record) => record.userId)) },
  });
}

function summarizeRecord(
  record: TripRecord,
  authors: User[],
  media: MediaItem[],
): PublicRecordSummary {
  const { id, title, startedAt, endedAt, distanceM, ascentM, highestM } = record;
  const cover = findCover(record, media);
  return {
    id,
    title,
    startedAt,
    endedAt,
    distanceM,
    ascentM,
    highestM,
    authorName: authors.find((author) => author.id === record.userId)?.displayName ?? '',
    coverThumbnailUrl: cover ? describePublicMedia(cover).thumbnailUrl : null,
  };
}
