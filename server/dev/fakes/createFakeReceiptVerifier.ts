import type { ReceiptVerifier } from '../../src/providers/receipts/receiptVerifier';

const FORECAST_PLAN_DURATION_MS = 30 * 86_400_000;
/** The format of the app's fake store: the product, the purchase time in epoch ms, and an id. */
const RECEIPT_PATTERN = /^fake-receipt:(adRemoval|forecastPlan):(\d{1,13}):([\w-]{1,100})$/;

export function createFakeReceiptVerifier(): ReceiptVerifier {
  return {
    async verifyReceipt(receipt) {
      const [, productId, purchasedAtMs, transactionId] = RECEIPT_PATTERN.exec(receipt) ?? [];
      if (!transactionId) return null;
      if (productId === 'adRemoval') return { transactionId, productId, expiresAt: null };
      const expiresAt = new Date(Number(purchasedAtMs) + FORECAST_PLAN_DURATION_MS);
      return { transactionId, productId: 'forecastPlan', expiresAt };
    },
  };
}
