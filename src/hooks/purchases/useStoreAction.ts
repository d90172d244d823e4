import { useMutation } from '@tanstack/react-query';

import type { ProductId } from '../../services/billing';
import { useRuntime } from '../useRuntime';

export type StoreRequest = ProductId | 'restore';

export type StoreAction = ReturnType<typeof useStoreAction>;

/** One mutation for buying and restoring, so that only the latest outcome is shown. */
export function useStoreAction() {
  const { purchases } = useRuntime();
  return useMutation({
    mutationFn: async (request: StoreRequest) =>
      request === 'restore' ? purchases.restorePurchases() : purchases.purchaseProduct(request),
  });
}
