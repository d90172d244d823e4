import { useStore } from 'zustand';

import type { Instant } from '../domain/time/instant';
import type { Upload, UploadKind } from '../domain/upload/upload';
import { useRuntime } from './useRuntime';

/** Returns the current account's waiting and failed uploads, oldest first. */
export function useUploads(): Upload[] {
  return useStore(useRuntime().uploads.store, (state) => state.uploads);
}

export function useOtherAccountReportTime(): Instant | null {
  return useStore(useRuntime().uploads.store, (state) => state.otherAccountReportAt);
}

export function useUpload(kind: UploadKind, subjectId: string): Upload | undefined {
  return useStore(useRuntime().uploads.store, ({ uploads }) =>
    uploads.find((upload) => upload.kind === kind && upload.subjectId === subjectId),
  );
}
