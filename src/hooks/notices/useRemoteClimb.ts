import { useQuery } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import type { ApiSchema } from '../../api/api';
import { runInBackground } from '../../lib/runtime/runInBackground';
import { useIsOnline } from '../useIsOnline';
import { useRuntime } from '../useRuntime';
import { useSession } from '../useSession';

export const REMOTE_CLIMBS_QUERY_KEY = ['remoteClimbs'];

/** Returns the account's newest open climb that another phone records; null while offline. */
export function useRemoteClimb(): ApiSchema<'OpenClimb'> | null {
  const { notices, queryClient } = useRuntime();
  const isOnline = useIsOnline();
  const isEnabled = useSession().status === 'signedIn' && isOnline;
  const { data } = useQuery({
    queryKey: REMOTE_CLIMBS_QUERY_KEY,
    queryFn: notices.listRemoteClimbs,
    enabled: isEnabled,
  });

  useFocusEffect(
    useCallback(() => {
      const filter = { queryKey: REMOTE_CLIMBS_QUERY_KEY };
      const refresh = queryClient.invalidateQueries(filter, { cancelRefetch: false });
      runInBackground('Refreshing open climbs', refresh);
    }, [queryClient]),
  );

  return isEnabled ? (data?.[0] ?? null) : null;
}
