import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../common/Button';

export function SignInButton() {
  const { t } = useTranslation();
  const router = useRouter();
  return <Button label={t('common.signIn')} onPress={() => router.push('/sign-in')} />;
}
