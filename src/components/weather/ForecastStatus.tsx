import { useRouter } from 'expo-router';
import { ClockIcon } from 'phosphor-react-native/src/icons/Clock';
import { useTranslation } from 'react-i18next';

import { MINUTE_MS } from '../../domain/time/instant';
import type { Forecast } from '../../domain/weather/forecast';
import { useNow } from '../../hooks/useNow';
import type { ForecastFailure } from '../../hooks/weather/useForecast';
import { joinDetails } from '../../i18n/formatQuantity';
import { formatAge, formatTimeFromNow } from '../../i18n/formatTime';
import { Badge } from '../common/Badge';
import { Banner } from '../common/Banner';
import { OfflineChip } from '../common/OfflineChip';

interface ForecastStatusProps {
  forecast: Forecast;
  failure: ForecastFailure | null;
  isRefreshing: boolean;
  onRetry(): void;
}

/** The age of the forecast on screen, and the reason why it is not newer. */
export function ForecastStatus({ forecast, failure, isRefreshing, onRetry }: ForecastStatusProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const now = useNow(MINUTE_MS);
  const age = t('weather.loadedAt', {
    time: formatTimeFromNow(forecast.fetchedAt, now),
    age: formatAge(forecast.fetchedAt, now),
  });
  if (failure === 'offline') return <OfflineChip detail={age} />;

  const retryAction = { label: t('common.retry'), onPress: onRetry };
  const actions = {
    signedOut: { label: t('common.signIn'), onPress: () => router.push('/sign-in') },
    notEntitled: { label: t('weather.renew'), onPress: () => router.push('/settings/purchases') },
    noForecast: retryAction,
    notConfigured: undefined,
    unavailable: retryAction,
  };

  return (
    <>
      <Badge icon={ClockIcon} label={joinDetails(isRefreshing && t('weather.refreshing'), age)} />
      {failure && (
        <Banner
          tone="warning"
          title={t(`weather.failures.${failure}.banner`)}
          message={t('weather.showingSaved')}
          action={actions[failure]}
        />
      )}
    </>
  );
}
