import type { MediaItem } from '../media/mediaItem.entity';
import { isKept, type TripRecord } from './tripRecord.entity';

/** Returns the chosen cover, or else the first photo, from the kept part of the record. */
export function findCover(
  record: Pick<TripRecord, 'id' | 'coverMediaId' | 'startedAt' | 'endedAt'>,
  media: MediaItem[],
): MediaItem | undefined {
  const photos = media.filter(
    (item) => item.climbId === record.id && item.kind === 'photo' && isKept(record, item.takenAt),
  );
  return photos.find((photo) => photo.id === record.coverMediaId) ?? photos[0];
}
