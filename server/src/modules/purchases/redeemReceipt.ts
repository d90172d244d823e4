import type { Context } from '../../context';
import { HttpError } from '../../http/httpError';
import { requireProvider } from '../../providers/requireProvider';
import { consumeRateLimit } from '../auth/rateLimits';
import { recomputeEntitlements } from './entitlements';

/** Records the purchase that the verifier reports. Idempotent; an old receipt shortens nothing. */
export async function redeemReceipt(context: Context, userId: string, receipt: string) {
  const verifier = requireProvider(context.providers, 'receipts');
  await consumeRateLimit(context, 'receiptsPerUser', userId);
  const purchase = await verifier.verifyReceipt(receipt);
  if (!purchase) throw new HttpError(422, 'receipt_refused', 'The store refused the receipt');

  await context.dataSource.transaction(async (manager) => {
    const savedRows = await manager.query<unknown[]>(
      `INSERT INTO purchases (transaction_id, user_id, product_id, expires_at)
       VALUES ($1, $2, $3, $4)
       ON CONFLICT (transaction_id) DO UPDATE
         SET expires_at = GREATEST(purchases.expires_at, excluded.expires_at)
         WHERE purchases.user_id = excluded.user_id
       RETURNING transaction_id`,
      [purchase.transactionId, userId, purchase.productId, purchase.expiresAt],
    );
    if (savedRows.length === 0) {
      throw new HttpError(409, 'receipt_already_used', 'The receipt belongs to another account');
    }
    await recomputeEntitlements(manager, userId);
  });
}
