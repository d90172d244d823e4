import { useQuery } from '@tanstack/react-query';

import { getUploadProgress } from '../../domain/record/uploadProgress';
import type { UploadKind } from '../../domain/upload/upload';
import { recordQueryKeys } from '../../lib/records/recordQueryKeys';
import { showErrorToast } from '../../lib/toast/showToast';
import { useOpenClimb } from '../climb/useOpenClimb';
import { useRuntime } from '../useRuntime';
import { useUploads } from '../useUploads';

/** The kinds whose subject is a climb, and so its record. */
const RECORD_KINDS: UploadKind[] = ['climb', 'trackPoints', 'record', 'recordDeletion'];
const ATTACHMENT_KINDS: UploadKind[] = ['media', 'mediaDeletion', 'note', 'noteDeletion'];

/** Returns what is left to upload for the record `recordId`, or for every record. */
export function useRecordUploads(recordId?: string) {
  const { records, uploads, services } = useRuntime();
  const openClimbId = useOpenClimb()?.id;
  const { data: batch = [] } = useQuery({
    queryKey: recordQueryKeys.uploadBatch,
    queryFn: records.listUploadBatch,
  });
  const media = batch.filter((item) => recordId === undefined || item.climbId === recordId);

  const queuedUploads = useUploads().filter(({ kind, subjectId }) => {
    if (RECORD_KINDS.includes(kind)) {
      return recordId === undefined ? subjectId !== openClimbId : subjectId === recordId;
    }
    if (kind === 'media') return media.some((item) => item.id === subjectId);
    return ATTACHMENT_KINDS.includes(kind);
  });

  const failedUploads = queuedUploads.filter((upload) => upload.errorCode !== null);
  // An upload keeps its last error during the next attempt, which shows as progress instead.
  const isDelayed =
    failedUploads.length > 0 &&
    failedUploads.every((upload) => upload.nextAttemptAt > services.clock.now());

  function retry(): void {
    Promise.all(failedUploads.map(uploads.retry)).catch(showErrorToast);
  }

  return { queuedUploads, progress: getUploadProgress(media), isDelayed, retry };
}
