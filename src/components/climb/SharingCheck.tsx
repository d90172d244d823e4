import { useRouter } from 'expo-router';
import { BroadcastIcon } from 'phosphor-react-native/src/icons/Broadcast';
import { useTranslation } from 'react-i18next';

import { useSharingSummary } from '../../hooks/sharing/useSharingSummary';
import { useSharingSwitch } from '../../hooks/sharing/useSharingSwitch';
import { useSession } from '../../hooks/useSession';
import { SharingConsentSheet } from '../sharing/SharingConsentSheet';
import { CheckRow } from './CheckRow';

export function SharingCheck() {
  const { t } = useTranslation();
  const router = useRouter();
  const { status } = useSession();
  const { isEnabled, intervalMin } = useSharingSummary();
  const { requestTurnOn, consentSheetProps } = useSharingSwitch();

  if (isEnabled && status === 'expired') {
    return (
      <CheckRow
        icon={BroadcastIcon}
        title={t('climb.checks.sharing.expired')}
        subtitle={t('climb.checks.sharing.offDetail')}
        fix={{ label: t('common.signIn'), onPress: () => router.push('/sign-in') }}
      />
    );
  }
  return (
    <>
      {isEnabled ? (
        <CheckRow icon={BroadcastIcon} title={t('climb.checks.sharing.on', { intervalMin })} />
      ) : (
        <CheckRow
          icon={BroadcastIcon}
          title={t('climb.checks.sharing.off')}
          subtitle={t('climb.checks.sharing.offDetail')}
          fix={{ label: t('climb.checks.sharing.turnOn'), onPress: requestTurnOn }}
        />
      )}
      <SharingConsentSheet {...consentSheetProps} />
    </>
  );
}
