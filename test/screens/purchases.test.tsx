import { act, screen } from '@testing-library/react-native';

import PurchasesScreen from '../../app/settings/purchases';
import { AdCard } from '../../src/components/purchases/AdCard';
import { buildEntitlements } from '../builders/buildForecast';
import { buildUser } from '../builders/buildUser';
import { createApiError } from '../fakes/createFakeApi';
import { renderComponent, renderRoutes } from '../renderRoutes';
import { expectText, pressUniqueControl } from '../screenActions';
import { startStoreRuntime } from '../startStoreRuntime';

function openPurchases(runtime) {
  return renderRoutes(runtime, { 'settings/purchases': PurchasesScreen }, '/settings/purchases');
}

describe('the Purchases screen', () => {
  describe.each([
    ['Remove ads', { adsRemoved: true }, 'Purchased'],
    [
      'Buy a forecast plan',
      { weatherEntitled: true, forecastPlanExpiresAt: '2027-11-08T00:00:00Z' },
      'Active until Mon 8 Nov 2027',
    ],
  ])('"%s"', (buttonName, granted, ownedLabel) => {
    it.each([
      ['cancelled', 'Purchase cancelled'],
      ['failed', "The purchase didn't go through"],
      ['pending', 'Waiting for the store'],
    ])('grants nothing when %s', async (status, expectedText) => {
      const { api, billing, runtime } = await startStoreRuntime();
      billing.purchase.mockResolvedValue({ status });
      await openPurchases(runtime);

      await pressUniqueControl(buttonName);

      await expectText(expectedText);
      expect(api.getRequests('post /purchases')).toEqual([]);
    });

    it.each([
      [buttonName, 'Purchase complete'],
      ['Restore purchases', 'Purchases restored'],
    ])('is owned after "%s"', async (pressedName, expectedText) => {
      const { api, billing, runtime } = await startStoreRuntime();
      billing.restore.mockResolvedValue(['receipt']);
      api.respond('post /purchases', buildEntitlements(granted));
      await openPurchases(runtime);

      await pressUniqueControl(pressedName);

      await expectText(expectedText);
      await expectText(ownedLabel);
    });
  });

  it.each([
    [422, 'receipt_refused', "The store didn't confirm this purchase"],
    [409, 'receipt_already_used', 'This purchase belongs to another account'],
    [503, 'receipts_unavailable', 'Paid, and waiting to activate'],
  ])('shows no purchase after %i %s', async (status, code, expectedText) => {
    const { api, runtime } = await startStoreRuntime();
    api.respond('post /purchases', createApiError(status, code));
    await openPurchases(runtime);

    await pressUniqueControl('Remove ads');

    await expectText(expectedText);
    expect(screen.queryByText('Purchased')).toBeNull();
  });

  it('says when there is nothing to restore', async () => {
    const { runtime } = await startStoreRuntime();
    await openPurchases(runtime);

    await pressUniqueControl('Restore purchases');

    await expectText('Nothing to restore');
  });

  it.each([
    ['a build without a store', { hasStore: false }, 'Purchases are unavailable'],
    ['a signed-out user', { user: null }, /Sign in to buy/],
  ])('sells nothing to %s', async (_, options, expectedText) => {
    const { runtime } = await startStoreRuntime(options);
    await openPurchases(runtime);

    await expectText(expectedText);
    expect(screen.queryByRole('button', { name: 'Remove ads' })).toBeNull();
  });

  it('shows what is owned while offline', async () => {
    const { connectivity, runtime } = await startStoreRuntime({
      user: buildUser({ adsRemoved: true }),
    });
    connectivity.setOnline(false);

    await openPurchases(runtime);

    await expectText('Purchased');
    await expectText('Offline · buying needs a signal');
  });
});

describe('the ad card', () => {
  it('is marked as an ad, until ads are removed', async () => {
    const { api, runtime } = await startStoreRuntime();
    await renderComponent(runtime, <AdCard />);
    await expectText('Ad');

    api.respond('post /purchases', buildEntitlements({ adsRemoved: true }));
    await act(() => runtime.purchases.purchaseProduct('adRemoval'));

    expect(screen.queryByText('Ad')).toBeNull();
  });

  it('advertises nothing that a build without a store cannot sell', async () => {
    await renderComponent((await startStoreRuntime({ hasStore: false })).runtime, <AdCard />);

    await expectText('Let family follow your climb');
    expect(screen.queryByText('Remove ads')).toBeNull();
  });
});
