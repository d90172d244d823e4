import type { QueryClient } from '@tanstack/react-query';

import type { Transaction } from '../../db/database';
import { runInBackground } from '../runtime/runInBackground';

export const LIVE_SHARE_QUERY_KEY = 'liveShare';

export function invalidateLiveShare(transaction: Transaction, queryClient: QueryClient): void {
  transaction.afterCommit(() =>
    runInBackground(
      'Refreshing the sharing status',
      queryClient.invalidateQueries({ queryKey: [LIVE_SHARE_QUERY_KEY] }),
    ),
  );
}
