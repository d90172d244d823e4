import type { ErrorBoundaryProps } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { FailureScreen } from './FailureScreen';

export function ScreenErrorBoundary({ retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  return (
    <FailureScreen
      title={t('common.failure.screenTitle')}
      message={t('common.failure.screenMessage')}
    >
      <Button label={t('common.retry')} onPress={retry} />
    </FailureScreen>
  );
}
