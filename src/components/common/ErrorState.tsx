import { ArrowClockwiseIcon } from 'phosphor-react-native/src/icons/ArrowClockwise';
import { CloudSlashIcon } from 'phosphor-react-native/src/icons/CloudSlash';
import { WarningCircleIcon } from 'phosphor-react-native/src/icons/WarningCircle';
import { useTranslation } from 'react-i18next';

import { isNetworkError } from '../../api/apiError';
import { useIsOnline } from '../../hooks/useIsOnline';
import { formatError } from '../../i18n/formatError';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  error: unknown;
  onRetry(): void;
  title?: string;
}

/** A failed read. A request that failed for lack of a signal is shown as offline, not as a fault. */
export function ErrorState({ error, onRetry, title }: ErrorStateProps) {
  const { t } = useTranslation();
  const isOffline = !useIsOnline() && isNetworkError(error);
  return (
    <EmptyState
      icon={isOffline ? CloudSlashIcon : WarningCircleIcon}
      title={
        isOffline ? t('common.failure.offlineTitle') : (title ?? t('common.failure.loadTitle'))
      }
      message={isOffline ? t('common.failure.offlineMessage') : formatError(error)}
    >
      <Button
        variant="secondary"
        icon={ArrowClockwiseIcon}
        label={t('common.retry')}
        onPress={onRetry}
      />
    </EmptyState>
  );
}
