import type { SourcePoint } from '../route/preparePath';
import type { Instant } from '../time/instant';
import type { MediaKind, Note, OptionalCoordinate } from './attachment';
import type { RecordPassage, RecordStatus, TimeRange, TrackStatistics } from './tripRecord';

export interface MediaView extends OptionalCoordinate {
  id: string;
  kind: MediaKind;
  takenAt: Instant;
  caption: string;
  /** Null when the file is neither on this phone nor on the server. */
  uri: string | null;
  thumbnailUri: string | null;
}

export type NoteView = Omit<Note, 'climbId' | 'userId'>;

export interface Attachments {
  media: MediaView[];
  notes: NoteView[];
}

export interface RecordSummary extends TimeRange, TrackStatistics {
  id: string;
  title: string;
  /** Null for the user's own record. */
  authorName: string | null;
  /** Null for another climber's record. */
  status: RecordStatus | null;
  coverUri: string | null;
}

/** The kept part of a record, the user's own or a public one, as its readers see it. */
export interface RecordView extends RecordSummary, Attachments {
  body: string;
  path: SourcePoint[];
  passages: RecordPassage[];
}

/** Returns the chosen cover if it is among `media`, and otherwise the first photo. */
export function selectCover<Item extends { id: string; kind: MediaKind }>(
  media: Item[],
  coverMediaId: string | null,
): Item | null {
  const photos = media.filter((item) => item.kind === 'photo');
  return photos.find((photo) => photo.id === coverMediaId) ?? photos[0] ?? null;
}
