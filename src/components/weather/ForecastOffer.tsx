import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../constants/theme';
import { useEntitlements } from '../../hooks/purchases/useEntitlements';
import { useStoreAction } from '../../hooks/purchases/useStoreAction';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { StoreOutcomeBanner } from '../purchases/StoreOutcomeBanner';

/** The two ways to an entitlement: a purchased plan, or the provider's own membership. */
export function ForecastOffer() {
  const { t } = useTranslation();
  const router = useRouter();
  const storeAction = useStoreAction();
  const linkedAccount = useEntitlements().data?.weatherAccount;

  return (
    <>
      <StoreOutcomeBanner storeAction={storeAction} />
      {linkedAccount && (
        <Banner title={t('weather.account.inactiveMessage', { email: linkedAccount.email })} />
      )}
      <EmptyState
        illustration="ridges"
        title={t('weather.offer.title')}
        message={t('weather.offer.message')}
      >
        <Button
          label={t('purchases.products.forecastPlan.buy')}
          isLoading={storeAction.isPending}
          onPress={() => storeAction.mutate('forecastPlan')}
        />
        <Button
          variant="secondary"
          style={styles.linkButton}
          label={t('weather.offer.link')}
          onPress={() => router.push('/settings/weather-account')}
        />
        <Button
          variant="text"
          label={t('purchases.restore')}
          isDisabled={storeAction.isPending}
          onPress={() => storeAction.mutate('restore')}
        />
      </EmptyState>
    </>
  );
}

const styles = StyleSheet.create({ linkButton: { marginTop: spacing.xs } });
