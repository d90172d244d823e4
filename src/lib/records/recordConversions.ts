import type { ApiSchema } from '../../api/api';
import type { RecordSummary, RecordView } from '../../domain/record/recordView';
import type { RecordPassage, TripRecord } from '../../domain/record/tripRecord';
import { formatIsoInstant } from '../../domain/time/instant';

/** Turns a path that the server returned, such as that of a photo, into a full URL. */
export function resolveServerPath(baseUrl: string, path: string | null): string | null {
  return path === null ? null : baseUrl + path;
}

export function buildRecordUpload({
  id,
  userId,
  ...record
}: TripRecord): ApiSchema<'RecordUpload'> {
  return {
    ...record,
    startedAt: formatIsoInstant(record.startedAt),
    endedAt: formatIsoInstant(record.endedAt),
    updatedAt: formatIsoInstant(record.updatedAt),
    publishedAt: record.publishedAt === null ? null : formatIsoInstant(record.publishedAt),
    passages: record.passages.map((passage) => ({ ...passage, at: formatIsoInstant(passage.at) })),
  };
}

function parsePassage(passage: ApiSchema<'Passage'>): RecordPassage {
  return { ...passage, at: Date.parse(passage.at) };
}

export function parseOwnRecord(
  { coverThumbnailUrl, ...record }: ApiSchema<'OwnRecord'>,
  userId: string,
): TripRecord {
  return {
    ...record,
    userId,
    startedAt: Date.parse(record.startedAt),
    endedAt: Date.parse(record.endedAt),
    updatedAt: Date.parse(record.updatedAt),
    publishedAt: record.publishedAt === null ? null : Date.parse(record.publishedAt),
    passages: record.passages.map(parsePassage),
  };
}

export function parsePublicSummary(
  record: ApiSchema<'PublicRecordSummary'>,
  baseUrl: string,
): RecordSummary {
  const { id, title, authorName, distanceM, ascentM, highestM } = record;
  return {
    id,
    title,
    authorName,
    distanceM,
    ascentM,
    highestM,
    status: null,
    startedAt: Date.parse(record.startedAt),
    endedAt: Date.parse(record.endedAt),
    coverUri: resolveServerPath(baseUrl, record.coverThumbnailUrl),
  };
}

export function parsePublicRecord(record: ApiSchema<'PublicRecord'>, baseUrl: string): RecordView {
  const media = record.media.map(({ url, thumbnailUrl, takenAt, ...item }) => ({
    ...item,
    takenAt: Date.parse(takenAt),
    uri: resolveServerPath(baseUrl, url),
    thumbnailUri: resolveServerPath(baseUrl, thumbnailUrl),
  }));
  return {
    ...parsePublicSummary(record, baseUrl),
    body: record.body,
    media,
    notes: record.notes.map((note) => ({ ...note, at: Date.parse(note.at) })),
    passages: record.passages.map(parsePassage),
    path: record.track.map(({ t, lat, lon, altM }) => ({
      at: Date.parse(t),
      lat,
      lon,
      elevationM: altM,
    })),
  };
}
