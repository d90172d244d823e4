import type { MediaItem, MediaKind } from './attachment';

export interface UploadProgress {
  /** The kind and the 1-based position of the item that is being sent, or is next. */
  kind: MediaKind;
  number: number;
  total: number;
  /** By bytes, 0-1. */
  fraction: number;
}

/** Returns null when every item of `batch` is on the server. */
export function getUploadProgress(batch: MediaItem[]): UploadProgress | null {
  const remainingItems = batch.filter((item) => item.uploadState !== 'done');
  const current =
    remainingItems.find((item) => item.uploadState === 'uploading') ?? remainingItems[0];
  if (!current) return null;
  const sizeBytes = batch.reduce((sum, item) => sum + item.sizeBytes, 0);
  const uploadedBytes = batch.reduce((sum, item) => sum + item.uploadedBytes, 0);
  return {
    kind: current.kind,
    number: batch.length - remainingItems.length + 1,
    total: batch.length,
    fraction: uploadedBytes / Math.max(sizeBytes, 1),
  };
}
