import type { ProviderDependencies } from '../../src/context';
import type { ReceiptVerifier } from '../../src/providers/receipts/receiptVerifier';

export const createFakeReceiptVerifier: (
  dependencies: ProviderDependencies,
) => ReceiptVerifier = () => ({});
