import { useTranslation } from 'react-i18next';

import { SignInButton } from '../../src/components/auth/SignInButton';
import { AppText } from '../../src/components/common/AppText';
import { Banner } from '../../src/components/common/Banner';
import { Button } from '../../src/components/common/Button';
import { OfflineChip } from '../../src/components/common/OfflineChip';
import { Screen } from '../../src/components/common/Screen';
import { ProductList } from '../../src/components/purchases/ProductList';
import { StoreOutcomeBanner } from '../../src/components/purchases/StoreOutcomeBanner';
import { useStoreAction } from '../../src/hooks/purchases/useStoreAction';
import { useIsOnline } from '../../src/hooks/useIsOnline';
import { useRuntime } from '../../src/hooks/useRuntime';
import { useSession } from '../../src/hooks/useSession';

export default function PurchasesScreen() {
  const { t } = useTranslation();
  const hasStore = useRuntime().services.billing !== null;
  const isSignedIn = useSession().status === 'signedIn';
  const isOnline = useIsOnline();
  const storeAction = useStoreAction();
  const canBuy = hasStore && isSignedIn && isOnline;

  // The outcome stays in the footer, so it is in view wherever the list is scrolled to.
  const storeFooter = hasStore && (
    <>
      <StoreOutcomeBanner storeAction={storeAction} />
      <Button
        variant="text"
        label={t('purchases.restore')}
        isLoading={storeAction.isPending && storeAction.variables === 'restore'}
        isDisabled={!isOnline || storeAction.isPending}
        onPress={() => storeAction.mutate('restore')}
      />
    </>
  );

  return (
    <Screen
      title={t('purchases.title')}
      footer={hasStore && !isSignedIn ? <SignInButton /> : storeFooter}
    >
      {!hasStore && (
        <Banner
          title={t('purchases.outcomes.unavailable.title')}
          message={t('purchases.noStore')}
        />
      )}
      {hasStore && !isSignedIn && <Banner title={t('purchases.signedOut')} />}
      {hasStore && <OfflineChip detail={t('purchases.offline')} />}
      <ProductList storeAction={storeAction} canBuy={canBuy} />
      <AppText variant="caption" tone="muted">
        {t('purchases.alwaysFree')}
      </AppText>
    </Screen>
  );
}
