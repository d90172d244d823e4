import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useEntitlements } from '../../hooks/purchases/useEntitlements';
import type { StoreAction } from '../../hooks/purchases/useStoreAction';
import { useRuntime } from '../../hooks/useRuntime';
import { useSession } from '../../hooks/useSession';
import { formatFullDate } from '../../i18n/formatTime';
import type { ProductId } from '../../services/billing';
import { Button } from '../common/Button';
import { ProductCard } from './ProductCard';

interface ProductListProps {
  storeAction: StoreAction;
  canBuy: boolean;
}

/** Without the server's entitlements, as when offline, it shows those of the stored profile. */
export function ProductList({ storeAction, canBuy }: ProductListProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { clock } = useRuntime().services;
  const { user } = useSession();
  const entitlements = useEntitlements().data;
  const { adsRemoved, weatherEntitled } = entitlements ?? user ?? {};

  function describeForecastEntitlement(): string | null {
    if (!weatherEntitled) return null;
    if (!entitlements) return t('purchases.active');
    const { forecastPlanExpiresAt } = entitlements;
    const expiresAt = forecastPlanExpiresAt === null ? 0 : Date.parse(forecastPlanExpiresAt);
    return expiresAt > clock.now()
      ? t('purchases.activeUntil', { date: formatFullDate(expiresAt) })
      : t('purchases.includedInMembership');
  }

  function renderBuyButton(productId: ProductId) {
    if (!canBuy) return null;
    return (
      <Button
        variant={productId === 'forecastPlan' ? 'primary' : 'secondary'}
        label={t(`purchases.products.${productId}.buy`)}
        isLoading={storeAction.isPending && storeAction.variables === productId}
        isDisabled={storeAction.isPending && storeAction.variables !== productId}
        onPress={() => storeAction.mutate(productId)}
      />
    );
  }

  return (
    <>
      <ProductCard productId="forecastPlan" ownedLabel={describeForecastEntitlement()}>
        {renderBuyButton('forecastPlan')}
        <Button
          variant="link"
          isCompact
          label={t('weather.offer.link')}
          onPress={() => router.push('/settings/weather-account')}
        />
      </ProductCard>
      <ProductCard productId="adRemoval" ownedLabel={adsRemoved ? t('purchases.owned') : null}>
        {renderBuyButton('adRemoval')}
      </ProductCard>
    </>
  );
}
