import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../hooks/useRuntime';
import { formatFullDate } from '../../i18n/formatTime';
import type { Entitlements } from '../../lib/purchases/createPurchases';
import { EmptyState } from '../common/EmptyState';
import { UnlinkAccountButton } from '../settings/UnlinkAccountButton';

interface LinkedWeatherAccountProps {
  account: NonNullable<Entitlements['weatherAccount']>;
}

export function LinkedWeatherAccount({ account: { email, expiresAt } }: LinkedWeatherAccountProps) {
  const { t } = useTranslation();
  const { purchases, services } = useRuntime();
  const expiry = expiresAt === null ? 0 : Date.parse(expiresAt);
  const state = expiry > services.clock.now() ? 'active' : 'inactive';

  return (
    <EmptyState
      icon={CloudSunIcon}
      title={t(`weather.account.${state}Title`)}
      message={t(`weather.account.${state}Message`, { email, date: formatFullDate(expiry) })}
    >
      <UnlinkAccountButton
        message={t('weather.account.unlinkMessage')}
        unlinkAccount={purchases.unlinkWeatherAccount}
      />
    </EmptyState>
  );
}
