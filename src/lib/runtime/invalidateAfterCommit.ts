import type { QueryClient, QueryKey } from '@tanstack/react-query';

import type { Transaction } from '../../db/database';
import { runInBackground } from './runInBackground';

/** Refreshes the screens that read `queryKey` once `transaction` has committed. */
export function invalidateAfterCommit(
  queryClient: QueryClient,
  transaction: Transaction,
  queryKey: QueryKey,
): void {
  transaction.afterCommit(() =>
    runInBackground(
      `Refreshing ${queryKey.join('/')}`,
      queryClient.invalidateQueries({ queryKey }),
    ),
  );
}
