import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { recordQueryKeys } from '../../lib/records/recordQueryKeys';
import { useRuntime } from '../useRuntime';

/** Reads one of the account's records, or a public one. The data is null when there is neither. */
export function useRecordView(recordId: string) {
  const { records } = useRuntime();
  return useQuery({
    queryKey: recordQueryKeys.view(recordId),
    queryFn: () => records.getRecordView(recordId),
  });
}

/** Reads one of the account's records with its whole track. */
export function useEditableRecord(recordId: string) {
  const { records } = useRuntime();
  const query = useQuery({
    queryKey: recordQueryKeys.editable(recordId),
    queryFn: () => records.getOwnRecord(recordId),
    // A form takes its values once, so it must never start from a cached copy.
    gcTime: 0,
  });

  // Signing in to publish resets every query, and the editor must keep its input meanwhile.
  const [editable, setEditable] = useState(query.data);
  if (query.data !== undefined && query.data !== editable) setEditable(query.data);
  return { query, editable };
}
