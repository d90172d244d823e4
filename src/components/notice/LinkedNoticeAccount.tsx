import { useMutation } from '@tanstack/react-query';
import { SealCheckIcon } from 'phosphor-react-native/src/icons/SealCheck';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useRuntime } from '../../hooks/useRuntime';
import { showToast } from '../../lib/toast/showToast';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';
import { EmptyState } from '../common/EmptyState';

export function LinkedNoticeAccount() {
  const { t } = useTranslation();
  const { notices } = useRuntime();
  const [isConfirming, setIsConfirming] = useState(false);
  const unlink = useMutation({
    mutationFn: notices.unlinkAccount,
    onSuccess: () => showToast(t('notice.account.unlinked')),
  });

  return (
    <EmptyState
      icon={SealCheckIcon}
      title={t('notice.account.linked')}
      message={t('notice.account.linkedMessage')}
    >
      <Button
        variant="secondary"
        label={t('notice.account.unlink')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={t('notice.account.unlinkTitle')}
        message={t('notice.account.unlinkMessage')}
        confirmLabel={t('notice.account.unlinkConfirm')}
        isLoading={unlink.isPending}
        error={unlink.error}
        onConfirm={() => unlink.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </EmptyState>
  );
}
