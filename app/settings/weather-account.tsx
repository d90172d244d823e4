import { UserCircleIcon } from 'phosphor-react-native/src/icons/UserCircle';
import { useTranslation } from 'react-i18next';

import { getErrorCode } from '../../src/api/apiError';
import { SignInButton } from '../../src/components/auth/SignInButton';
import { EmptyState } from '../../src/components/common/EmptyState';
import { QueryState } from '../../src/components/common/QueryState';
import { Screen } from '../../src/components/common/Screen';
import { AccountLinkForm } from '../../src/components/settings/AccountLinkForm';
import { LinkedWeatherAccount } from '../../src/components/weather/LinkedWeatherAccount';
import { useEntitlements } from '../../src/hooks/purchases/useEntitlements';
import { useRuntime } from '../../src/hooks/useRuntime';
import { useSession } from '../../src/hooks/useSession';
import { formatError } from '../../src/i18n/formatError';

export default function WeatherAccountScreen() {
  const { t } = useTranslation();
  const { purchases } = useRuntime();
  const isSignedIn = useSession().status === 'signedIn';
  const entitlementsQuery = useEntitlements();

  if (isSignedIn && entitlementsQuery.data?.weatherAccount === null) {
    return (
      <AccountLinkForm
        title={t('weather.account.title')}
        intro={t('weather.account.intro')}
        offlineMessage={t('weather.account.offline')}
        linkAccount={purchases.linkWeatherAccount}
        describeError={(error) =>
          getErrorCode(error) === 'weather_credentials_refused'
            ? t('weather.account.refused')
            : formatError(error)
        }
      />
    );
  }

  return (
    <Screen title={t('weather.account.title')}>
      {isSignedIn ? (
        <QueryState query={entitlementsQuery}>
          {({ weatherAccount }) =>
            weatherAccount && <LinkedWeatherAccount account={weatherAccount} />
          }
        </QueryState>
      ) : (
        <EmptyState
          icon={UserCircleIcon}
          title={t('weather.account.signedOutTitle')}
          message={t('weather.account.signedOutMessage')}
        >
          <SignInButton />
        </EmptyState>
      )}
    </Screen>
  );
}
