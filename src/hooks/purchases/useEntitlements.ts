import { useQuery } from '@tanstack/react-query';

import { ENTITLEMENTS_QUERY_KEY } from '../../lib/purchases/createPurchases';
import { useRuntime } from '../useRuntime';
import { useSession } from '../useSession';

export function useEntitlements() {
  const { purchases } = useRuntime();
  return useQuery({
    queryKey: ENTITLEMENTS_QUERY_KEY,
    queryFn: purchases.fetchEntitlements,
    enabled: useSession().status === 'signedIn',
  });
}
