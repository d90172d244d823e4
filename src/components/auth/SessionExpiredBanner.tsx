import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../hooks/useSession';
import { Banner } from '../common/Banner';

/** Asks for sign-in after a 401, without taking the climber away from the current screen. */
export function SessionExpiredBanner() {
  const { t } = useTranslation();
  const router = useRouter();
  if (useSession().status !== 'expired') return null;

  return (
    <Banner
      tone="warning"
      title={t('auth.expired.title')}
      message={t('auth.expired.message')}
      action={{ label: t('common.signIn'), onPress: () => router.push('/sign-in') }}
    />
  );
}
