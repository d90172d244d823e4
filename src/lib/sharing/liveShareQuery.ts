import type { QueryClient } from '@tanstack/react-query';

import type { Transaction } from '../../db/database';
import { invalidateAfterCommit } from '../runtime/invalidateAfterCommit';

export const LIVE_SHARE_QUERY_KEY = 'liveShare';

export function invalidateLiveShare(transaction: Transaction, queryClient: QueryClient): void {
  invalidateAfterCommit(queryClient, transaction, [LIVE_SHARE_QUERY_KEY]);
}
