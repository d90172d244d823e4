import { buildEntitlements } from '../../../test/builders/buildForecast';
import { createApiError } from '../../../test/fakes/createFakeApi';
import { restartRuntime } from '../../../test/startRuntime';
import { startStoreRuntime } from '../../../test/startStoreRuntime';

it('sends a paid receipt after a restart when the server could not be reached', async () => {
  const { api, runtime } = await startStoreRuntime();
  expect(await runtime.purchases.purchaseProduct('adRemoval')).toBe('unconfirmed');
  expect(runtime.session.store.getState().user.adsRemoved).toBe(false);

  api.respond('post /purchases', buildEntitlements({ adsRemoved: true }));
  const restarted = await restartRuntime(runtime);
  await restarted.uploads.flushAll();

  expect(restarted.session.store.getState().user.adsRemoved).toBe(true);
});

it('sends an accepted receipt once', async () => {
  const { api, runtime } = await startStoreRuntime();
  api.respond('post /purchases', buildEntitlements({ adsRemoved: true }));

  await runtime.purchases.purchaseProduct('adRemoval');
  await runtime.uploads.flushAll();

  expect(api.getRequests('post /purchases')).toHaveLength(1);
});

it('does not open the store for a product that the server cannot supply', async () => {
  const { api, billing, runtime } = await startStoreRuntime();
  api.respond('get /entitlements', buildEntitlements({ purchasableProductIds: ['adRemoval'] }));

  expect(await runtime.purchases.purchaseProduct('forecastPlan')).toBe('unavailable');
  expect(billing.purchase).not.toHaveBeenCalled();
});

it('restores the other purchases when one receipt is refused', async () => {
  const { api, billing, runtime } = await startStoreRuntime();
  billing.restore.mockResolvedValue(['refused', 'accepted']);
  api.respond('post /purchases', ({ body }) => {
    if (body.receipt === 'refused') throw createApiError(422, 'receipt_refused');
    return buildEntitlements({ adsRemoved: true });
  });

  expect(await runtime.purchases.restorePurchases()).toBe('restored');
});

it('does not report an expired plan as restored', async () => {
  const { api, billing, runtime } = await startStoreRuntime();
  billing.restore.mockResolvedValue(['expired']);
  api.respond('post /purchases', buildEntitlements());

  expect(await runtime.purchases.restorePurchases()).toBe('nothingToRestore');
});
