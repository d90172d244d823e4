import type { Attachments } from '../../domain/record/recordView';
import { useAttachments } from '../../hooks/records/useAttachments';
import { useAttachmentMarkers } from './useAttachmentMarkers';

const NO_ATTACHMENTS: Attachments = { media: [], notes: [] };

export function useClimbMediaMarkers(climbId: string) {
  return useAttachmentMarkers(useAttachments(climbId).data ?? NO_ATTACHMENTS);
}
