import { useQuery } from '@tanstack/react-query';

import { recordQueryKeys } from '../../lib/records/recordQueryKeys';
import { useRuntime } from '../useRuntime';

/** Reads all the photos, videos and notes of a climb, including those in parts that are cut. */
export function useAttachments(climbId: string) {
  const { records } = useRuntime();
  return useQuery({
    queryKey: recordQueryKeys.attachments(climbId),
    queryFn: () => records.getAttachments(climbId),
  });
}
