import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from '../src/components/common/Button';
import { EmptyState } from '../src/components/common/EmptyState';
import { Screen } from '../src/components/common/Screen';

export default function NotFoundScreen() {
  const { t } = useTranslation();
  const router = useRouter();
  return (
    <Screen>
      <EmptyState
        illustration="map"
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}
      >
        <Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  );
}
