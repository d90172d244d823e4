import { useQuery } from '@tanstack/react-query';

import { recordQueryKeys } from '../../lib/records/recordQueryKeys';
import { useIsOnline } from '../useIsOnline';
import { useRuntime } from '../useRuntime';
import { useSession } from '../useSession';

/** Reads the account's records from the phone, and brings them up to date from the server. */
export function useOwnRecords() {
  const { records } = useRuntime();
  const isOnline = useIsOnline();
  const isSignedIn = useSession().status === 'signedIn';
  const canSync = isOnline && isSignedIn;

  const list = useQuery({ queryKey: recordQueryKeys.ownList, queryFn: records.listOwnRecords });
  const sync = useQuery({
    queryKey: recordQueryKeys.sync,
    queryFn: () => records.syncRecords().then(() => null),
    enabled: canSync,
  });
  return { list, sync, canSync };
}
