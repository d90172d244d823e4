import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { CloudSunIcon } from 'phosphor-react-native/src/icons/CloudSun';
import { CloudWarningIcon } from 'phosphor-react-native/src/icons/CloudWarning';
import { MountainsIcon } from 'phosphor-react-native/src/icons/Mountains';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { ForecastFailure } from '../../hooks/weather/useForecast';
import { SignInButton } from '../auth/SignInButton';
import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { ForecastOffer } from './ForecastOffer';

const ICONS = {
  signedOut: CloudSunIcon,
  offline: CloudSlashIcon,
  noForecast: MountainsIcon,
  notConfigured: CloudWarningIcon,
  unavailable: CloudWarningIcon,
};

interface MissingForecastProps {
  failure: ForecastFailure;
  onRetry(): void;
}

/** Says why there is no forecast to show, and what to do about it. */
export function MissingForecast({ failure, onRetry }: MissingForecastProps) {
  const { t } = useTranslation();
  if (failure === 'notEntitled') return <ForecastOffer />;

  const actions: Partial<Record<ForecastFailure, ReactNode>> = {
    signedOut: <SignInButton />,
    unavailable: <Button variant="secondary" label={t('common.retry')} onPress={onRetry} />,
  };
  return (
    <EmptyState
      icon={ICONS[failure]}
      title={t(`weather.failures.${failure}.title`)}
      message={t(`weather.failures.${failure}.message`)}
    >
      {actions[failure]}
    </EmptyState>
  );
}
