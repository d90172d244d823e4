import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../hooks/useRuntime';
import { showToast } from '../../lib/toast/showToast';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface DeleteRecordSheetProps {
  recordId: string;
  isOpen: boolean;
  onClose(): void;
}

export function DeleteRecordSheet({ recordId, isOpen, onClose }: DeleteRecordSheetProps) {
  const { t } = useTranslation();
  const router = useRouter();
  const { records } = useRuntime();
  const deletion = useMutation({
    mutationFn: () => records.deleteRecord(recordId),
    onSuccess() {
      router.dismissTo('/records');
      showToast(t('record.detail.deleted'));
    },
  });
  return (
    <ConfirmSheet
      isOpen={isOpen}
      title={t('record.detail.deleteTitle')}
      message={t('record.detail.deleteMessage')}
      confirmLabel={t('common.delete')}
      isDestructive
      isLoading={deletion.isPending}
      error={deletion.error}
      onConfirm={deletion.mutate}
      onClose={onClose}
    />
  );
}
