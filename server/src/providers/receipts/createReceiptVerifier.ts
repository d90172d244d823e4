import type { ReceiptVerifier } from './receiptVerifier';

/** No store is integrated, so the production server accepts no receipt. */
export function createReceiptVerifier(): ReceiptVerifier | null {
  return null;
}
