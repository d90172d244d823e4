import type { Instant } from '../domain/time/instant';

export const THUMBNAIL_SIDE_PX = 960;

export type MediaSource = 'photoCamera' | 'videoCamera' | 'library';

export interface PickedMedia {
  /** A photo is always a JPEG. */
  kind: 'photo' | 'video';
  /** A temporary file; pass it to `FileStore.importFile`. */
  uri: string;
  sizeBytes: number;
  /** A temporary JPEG of at most THUMBNAIL_SIDE_PX; null when a video's frame cannot be read. */
  thumbnailUri: string | null;
  /** The capture time in the file's metadata, when it has one. */
  takenAt: Instant | null;
}

export type MediaPickResult =
  | { status: 'picked'; items: PickedMedia[] }
  | { status: 'cancelled' }
  | { status: 'permissionDenied' };

export interface MediaPicker {
  pickMedia(source: MediaSource): Promise<MediaPickResult>;
  /** Returns, once, the result of a `pickMedia` during which the system ended the app's screen. */
  takeInterruptedMedia(): Promise<PickedMedia[]>;
}
