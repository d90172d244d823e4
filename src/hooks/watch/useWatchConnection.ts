import { useQuery } from '@tanstack/react-query';

import { SECOND_MS } from '../../domain/time/instant';
import type { Wearable } from '../../services/wearable';

const REFETCH_INTERVAL_MS = 15 * SECOND_MS;

export function useWatchConnection(wearable: Wearable) {
  return useQuery({
    queryKey: ['watchConnection'],
    queryFn: () => wearable.getConnection(),
    networkMode: 'always',
    refetchInterval: REFETCH_INTERVAL_MS,
    retry: false,
  });
}
