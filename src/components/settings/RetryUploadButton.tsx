import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { UploadKey } from '../../domain/upload/upload';
import { useRuntime } from '../../hooks/useRuntime';
import { showErrorToast } from '../../lib/toast/showToast';
import { Button } from '../common/Button';

export function RetryUploadButton({ uploads }: { uploads: UploadKey[] }) {
  const { t } = useTranslation();
  const uploadQueue = useRuntime().uploads;
  const retry = useMutation({
    mutationFn: () => Promise.all(uploads.map(uploadQueue.retry)),
    onError: showErrorToast,
  });
  return (
    <Button
      variant="link"
      isCompact
      label={t('settings.uploads.retry')}
      onPress={() => retry.mutate()}
    />
  );
}
