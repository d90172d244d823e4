import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../lib/toast/showToast';
import { Button } from '../common/Button';
import { ConfirmSheet } from '../common/ConfirmSheet';

interface UnlinkAccountButtonProps {
  /** Says what unlinking changes. */
  message: string;
  unlinkAccount(): Promise<unknown>;
}

export function UnlinkAccountButton({ message, unlinkAccount }: UnlinkAccountButtonProps) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  const unlink = useMutation({
    mutationFn: () => unlinkAccount(),
    onSuccess() {
      setIsConfirming(false);
      showToast(t('notice.account.unlinked'));
    },
  });

  return (
    <>
      <Button
        variant="secondary"
        label={t('notice.account.unlink')}
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={t('notice.account.unlinkTitle')}
        message={message}
        confirmLabel={t('notice.account.unlinkConfirm')}
        isLoading={unlink.isPending}
        error={unlink.error}
        onConfirm={() => unlink.mutate()}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
