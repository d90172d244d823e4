import type { Api, ApiSchema } from '../../api/api';
import { ApiError } from '../../api/apiError';
import type { Transaction } from '../../db/database';
import { MINUTE_MS } from '../../domain/time/instant';
import type { Billing, ProductId } from '../../services/billing';
import type { Authorization, Session } from '../auth/createSession';
import type { Core } from '../runtime/core';
import { runInBackground } from '../runtime/runInBackground';
import type { UploadQueue } from '../uploads/createUploadQueue';
import { isPermanentError } from '../uploads/isPermanentError';
import { forecastQueryKeys } from '../weather/createForecasts';

export const ENTITLEMENTS_QUERY_KEY = ['entitlements'];

/** Longer than the first attempt's timeout, so the queue does not send the receipt beside it. */
const RECEIPT_RETRY_DELAY_MS = MINUTE_MS;

export type Entitlements = ApiSchema<'Entitlements'>;

/** `unconfirmed` means paid, with the receipt still queued for the server. */
export type PurchaseOutcome =
  'purchased' | 'unconfirmed' | 'pending' | 'cancelled' | 'failed' | 'unavailable';

export type RestoreOutcome = 'restored' | 'nothingToRestore' | 'unavailable';

type PurchasesDependencies = Core & { session: Session; uploads: UploadQueue };

function sendReceipt(api: Api, receipt: string): Promise<Entitlements> {
  return api.request('post', '/purchases', { body: { receipt } });
}

/** Purchases and the weather membership. Only the server's answer grants anything. */
export function createPurchases(dependencies: PurchasesDependencies) {
  const { services, database, queryClient, session, uploads } = dependencies;

  async function saveEntitlements(transaction: Transaction, userId: string, value: Entitlements) {
    const { adsRemoved, weatherEntitled } = value;
    await session.updateUser(transaction, userId, { adsRemoved, weatherEntitled });
    transaction.afterCommit(() => {
      if (session.getOwnerId() !== userId) return;
      queryClient.setQueryData(ENTITLEMENTS_QUERY_KEY, value);
      const filters = { queryKey: forecastQueryKeys.allRefreshes };
      runInBackground('Refreshing forecasts', queryClient.resetQueries(filters));
    });
  }

  async function changeEntitlements(sendChange: (api: Api) => Promise<Entitlements>) {
    const { api, userId } = await session.requireAuthorization();
    const entitlements = await sendChange(api);
    await database.runTransaction((transaction) =>
      saveEntitlements(transaction, userId, entitlements),
    );
    return entitlements;
  }

  async function fetchEntitlements(): Promise<Entitlements> {
    return (await session.requireAuthorization()).api.request('get', '/entitlements', {});
  }

  /** Queues the receipt before sending it, so that neither a crash nor an outage loses it. */
  async function redeemReceipt({ api, userId }: Authorization, receipt: string) {
    const key = { kind: 'receipt', subjectId: receipt } as const;
    await database.runTransaction((transaction) =>
      uploads.enqueue(transaction, { ...key, userId, delayMs: RECEIPT_RETRY_DELAY_MS }),
    );
    try {
      const entitlements = await sendReceipt(api, receipt);
      await database.runTransaction(async (transaction) => {
        await uploads.discard(transaction, key);
        await saveEntitlements(transaction, userId, entitlements);
      });
      return 'purchased';
    } catch (error) {
      if (error instanceof ApiError && !isPermanentError(error)) return 'unconfirmed';
      throw error;
    }
  }

  async function purchaseProduct(productId: ProductId): Promise<PurchaseOutcome> {
    if (!services.billing) return 'unavailable';
    const authorization = await session.requireAuthorization();
    // Nobody is charged for a product that the server cannot verify or supply.
    const { purchasableProductIds } = await fetchEntitlements();
    if (!purchasableProductIds.includes(productId)) return 'unavailable';

    const result = await services.billing.purchase(productId);
    return result.status === 'purchased'
      ? redeemReceipt(authorization, result.receipt)
      : result.status;
  }

  /** A refused receipt does not stop the others; it is reported only when none is accepted. */
  async function restoreReceipts(billing: Billing): Promise<RestoreOutcome> {
    let outcome: RestoreOutcome = 'nothingToRestore';
    let refusal: ApiError | null = null;
    for (const receipt of await billing.restore()) {
      try {
        const result = await changeEntitlements((api) => sendReceipt(api, receipt));
        if (result.adsRemoved || result.weatherEntitled) outcome = 'restored';
      } catch (error) {
        if (!isPermanentError(error)) throw error;
        refusal = error;
      }
    }
    if (refusal && outcome !== 'restored') throw refusal;
    return outcome;
  }

  uploads.registerHandler('receipt', {
    async send({ api, userId, subjectId }) {
      const entitlements = await sendReceipt(api, subjectId);
      return (transaction) => saveEntitlements(transaction, userId, entitlements);
    },
  });

  return {
    fetchEntitlements,
    purchaseProduct,
    restorePurchases: async (): Promise<RestoreOutcome> =>
      services.billing ? restoreReceipts(services.billing) : 'unavailable',
    linkWeatherAccount: (credentials: { email: string; password: string }) =>
      changeEntitlements((api) => api.request('put', '/weather-account', { body: credentials })),
    unlinkWeatherAccount: () =>
      changeEntitlements((api) => api.request('delete', '/weather-account', {})),
  };
}
